import { DAYLIGHTS, SEASONS } from '@/kit/calendar/calendar';
import { VISITORS } from '@/kit/visitors/names';
import { centreOf } from '@/utils/geometry';

import { seededRandom } from '../../../../jest/seeded';
import { CROPS } from '../bed';
import { PLACES, PROPS, TOYS } from '../layout';
import { lines } from '../lines';
import { GUIDES, type Subject } from '../player/state';
import { isGuide } from '../player/whereabouts';
import { greeting, INVITATIONS, WELCOME_BACK } from '../scenes/greetings';
import { STROKING } from '../scenes/guideScenes';
import { TARGETS } from '../scenes/toyScenes';
import { toyLines } from '../toyLines';
import { visitorLines } from '../visitorLines';
import { Play } from './play';

const sounds = (play: Play) => play.heard.map(({ name }) => name);

describe('a carried toy', () => {
  it.each(SEASONS)('has a scene of its own with each receiver in %s, the same every time', (season) => {
    const performances = TOYS.flatMap((toy) =>
      TARGETS.map((target) => {
        const play = new Play({ season });
        const [first, second] = [0, 1].map(() => {
          play.touch(toy).finish().heard.length = 0;
          play.touch(target).finish();
          return sounds(play).filter((name) => !name.includes('-'));
        });
        expect(second).toEqual(first);
        return sounds(play).join();
      }),
    );
    expect(new Set(performances).size).toBe(TOYS.length * TARGETS.length);
  });

  it('plays the same scene when it is dragged, and need not be waited for when it is tapped', () => {
    const dragged = new Play().input({ kind: 'drag', piece: 'ball' });
    dragged.input({ kind: 'drop', piece: 'ball', at: centreOf(dragged.world.layout.puddle) });
    for (const play of [dragged, new Play().touch('ball', 'puddle')]) {
      expect(sounds(play.finish())).toContain('garden-ballPuddle');
      expect(play.poses('ela')).toContain('surprised');
    }
    expect(new Play().touch('can', 'bobi').finish().poses('bobi')).toContain('shake');
  });

  it('can be taken back from Bobi as he fetches it', () => {
    const play = new Play().touch('ball', 'lawn');
    while (play.state.pieces.ball.place !== 'bobi') play.wait(50);
    expect(play.touch('ball').finish().state.pieces.ball.place).toBe('ela');
  });
});

describe('the bed', () => {
  it('ripens in three waterings, and grows the next crop once this one is given', () => {
    const play = new Play();
    for (const crop of [...CROPS, CROPS[0]]) {
      for (const waterings of [1, 2, 3, 3])
        expect(play.touch('can', 'bed').finish().state.bed).toEqual({ crop, waterings });
      expect(play.touch('bed').finish().state.picked).toBe(crop);
      expect(play.touch('bobi').finish().state.bed.waterings).toBe(0);
    }
  });

  it('takes back a crop that was picked and not given', () => {
    const ripe = { crop: 'carrot', waterings: 3 } as const;
    expect(new Play({}, ripe).touch('bed').finish().touch('puddle').finish().state).toMatchObject({
      bed: ripe,
      picked: null,
    });
  });
});

it('brings the umbrella, the snail and then a rainbow with a shower, and the rainbow even if the child plays on', () => {
  const watched = new Play().touch('cloud').finish();
  expect(watched.poses('ela')).toContain('umbrella');
  expect(watched.seen.some(({ stirring }) => stirring.snail && stirring.puddle?.motion === 'swell')).toBe(
    true,
  );
  const playedOn = new Play().touch('cloud').wait(500).touch('bobi').finish();
  expect([...new Set(playedOn.seen.map(({ weather }) => weather?.kind))]).toEqual([
    'rain',
    'rainbow',
    undefined,
  ]);
});

describe('peekaboo', () => {
  function hiding() {
    const play = new Play().touch('ela').finish().touch('ela').finish().touch('ela');
    while (play.state.ela.pose !== 'hideEyes') play.wait(50);
    return play;
  }

  it('brings Ela out as soon as she is touched', () => {
    expect(hiding().wait(1000).state.ela.pose).toBe('hideEyes');
    expect(hiding().touch('ela').wait(1000).state.ela.pose).toBe('peekaboo');
  });

  it('ends at any other touch', () => {
    expect(hiding().touch('snail').finish().poses('ela')).not.toContain('peekaboo');
  });
});

it('introduces the guides once, and after that remarks on the season or the visitor', () => {
  const today = { season: 'winter', daylight: 'day', visitor: 'stork' } as const;
  const random = seededRandom(1);
  expect(greeting(today, false, random)[0]).toBe(lines.elaIntroduces);
  for (let launch = 0; launch < 20; launch++) {
    const [hello, remark] = greeting(today, true, random);
    expect(hello).not.toBe(lines.elaIntroduces);
    expect(remark.id).toMatch(/winter|stork/);
  }
});

it('has over 150 lines in each language, and a way to hear every one', () => {
  const heard = new Set<string>();
  const random = seededRandom(1);
  function hear(play: Play, times: number, ...touches: Subject[]) {
    for (let time = 0; time < times; time++) for (const subject of touches) play.touch(subject).finish();
    sounds(play).forEach((name) => heard.add(name));
  }

  VISITORS.forEach((visitor, index) => {
    const today = { visitor, season: SEASONS[index % 4], daylight: DAYLIGHTS[index % 4] };
    for (let launch = 0; launch < 20; launch++)
      greeting(today, launch > 0, random).forEach(({ id }) => heard.add(id));
    hear(new Play(today), 2, 'visitor', 'sun');
    for (const toy of TOYS) hear(new Play(today), 1, toy, 'visitor');
  });
  for (const to of [...TARGETS, 'doll'] as const) {
    for (const season of SEASONS) hear(new Play({ season }), 1, 'toy', to);
    hear(new Play(), 2, 'ball', to, 'can', to);
  }
  for (const subject of [...GUIDES, ...PROPS, 'lawn'] as const)
    hear(new Play(), isGuide(subject) ? 18 : 6, subject);
  for (const crop of CROPS) {
    hear(new Play({}, { crop, waterings: 0 }), 3, 'bed', 'bed', 'can', 'bed');
    for (const to of [...GUIDES, 'snail', 'bird', 'doll', 'visitor'] as const)
      hear(new Play({}, { crop, waterings: 3 }), 1, 'bed', to);
  }
  hear(
    new Play({}, { crop: 'flower', waterings: 2 }),
    4,
    'can',
    'bed',
    'can',
    'bed',
    'can',
    'bed',
    'bed',
    'ela',
  );
  const unasked = new Play();
  for (const steps of [WELCOME_BACK, STROKING, ...Object.values(INVITATIONS)]) {
    for (let time = 0; time < 4; time++)
      unasked.input({ kind: 'scene', scene: { name: '', steps } }).finish();
  }
  hear(unasked, 0);

  const all = [lines, toyLines, visitorLines].flatMap((group) => Object.values(group));
  const doors = new RegExp(`^garden-(${PLACES.join('|')})`);
  expect(all.filter(({ id }) => !heard.has(id) && !doors.test(id)).map(({ id }) => id)).toEqual([]);
  expect(all.filter(({ words }) => words.en && words.tr).length).toBeGreaterThanOrEqual(150);
});
