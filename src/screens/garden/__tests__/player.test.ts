import fc from 'fast-check';

import { DAYLIGHTS, SEASONS } from '@/kit/calendar/calendar';
import { VISITORS } from '@/kit/visitors/names';
import { distanceToBox, overlaps } from '@/utils/geometry';

import { anyStage } from '../../../../jest/stages';
import { CROPS, isRipe, resown, watered } from '../bed';
import { layOutGarden, PROPS, TOYS } from '../layout';
import { nextChangeAt } from '../player/player';
import type { Input } from '../player/respond';
import { MOST_REPEATS, REPEAT_WINDOW_MS } from '../player/speech';
import { CARRIED, GUIDES, homeOf, PIECES, type Subject } from '../player/state';
import { isFree, touchBox } from '../standing';
import { wavingHello } from '../scenes/greetings';
import { Play } from './play';

const SUBJECTS: Subject[] = [...GUIDES, ...PROPS, ...CARRIED, 'lawn'];
const share = fc.double({ min: 0, max: 1, noNaN: true });

const anyGarden = fc.record({
  stage: anyStage,
  season: fc.constantFrom(...SEASONS),
  daylight: fc.constantFrom(...DAYLIGHTS),
  visitor: fc.constantFrom(...VISITORS),
  calm: fc.boolean(),
  bed: fc.record({ crop: fc.constantFrom(...CROPS), waterings: fc.nat(3) }),
  moves: fc.array(
    fc.record({
      on: fc.constantFrom(...SUBJECTS),
      drags: fc.boolean(),
      // Another finger touches this while the first one drags.
      meanwhile: fc.option(fc.constantFrom(...SUBJECTS)),
      across: share,
      down: share,
      pause: fc.oneof(fc.nat(300), fc.nat(6000)),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

type Run = typeof anyGarden extends fc.Arbitrary<infer Value> ? Value : never;

function played({ stage, bed, moves, ...day }: Run) {
  const play = new Play({ ...day, layout: layOutGarden(stage) }, bed);
  for (const { on, drags, meanwhile, across, down, pause } of moves) {
    const at = { x: stage.width * across, y: stage.height * down };
    const piece = CARRIED.find((one) => one === on);
    if (piece === 'crop' && !play.state.picked) continue;
    const inputs: Input[] =
      piece && drags
        ? [
            { kind: 'drag', piece },
            { kind: 'drop', piece, at },
          ]
        : [{ kind: 'touch', on, at }];
    if (inputs.length > 1 && meanwhile) inputs.splice(1, 0, { kind: 'touch', on: meanwhile, at });
    for (const input of inputs) play.input(input).wait(pause);
  }
  return play.finish();
}

/** The guides are clear of everything, and each toy is in its place or in Ela's hands. */
function expectRest({ state, world }: Play) {
  const { layout } = world;
  expect(nextChangeAt(state)).toBe(Infinity);
  for (const who of GUIDES) {
    expect(state[who]).toMatchObject({ gait: null, pose: null });
    expect(isFree(layout, who, state[who].trip.to)).toBe(true);
  }
  expect(
    overlaps(touchBox(layout, 'ela', state.ela.trip.to), touchBox(layout, 'bobi', state.bobi.trip.to)),
  ).toBe(false);
  for (const piece of PIECES) {
    const resting =
      piece === state.chosen
        ? { place: 'ela' }
        : { place: 'home', tilt: 0, trip: { to: homeOf(layout, piece) } };
    expect(state.pieces[piece]).toMatchObject(resting);
  }
  expect(state.picked !== null).toBe(state.chosen === 'crop');
}

/** No one left the screen or held two things, and the bed only grew, or was resown when ripe. */
function expectSoundThroughout({ seen, world }: Play, run: Run) {
  const screen = { x: 0, y: 0, ...world.layout.screen };
  const faults = seen.filter((state, index) => {
    const before = seen[index - 1]?.bed ?? run.bed;
    const allowed = [before, watered(before), isRipe(before) && resown(before)];
    return (
      !allowed.some((bed) => JSON.stringify(bed) === JSON.stringify(state.bed)) ||
      GUIDES.some((who) => distanceToBox(state[who].trip.to, screen) > 0) ||
      GUIDES.some((who) => PIECES.filter((piece) => state.pieces[piece].place === who).length > 1)
    );
  });
  expect(faults.slice(0, 1)).toEqual([]);
}

it('stays sound through any run of touches, and then comes to rest', () => {
  fc.assert(
    fc.property(anyGarden, (run) => {
      const play = played(run);
      expectSoundThroughout(play, run);
      expectRest(play);
    }),
  );
});

it('answers a touch on anything at once, whatever is playing', () => {
  for (const first of SUBJECTS) {
    for (const second of [...GUIDES, ...PROPS].filter((subject) => subject !== first)) {
      const play = new Play().touch(first).wait(1500);
      const heard = play.heard.length;
      expect(play.touch(second).state.playing?.subject).toBe(second);
      expect(play.heard.length).toBeGreaterThan(heard);
    }
  }
});

it('lets a child who drums on the puddle see Ela splash in it', () => {
  const play = new Play();
  for (let tap = 0; tap < 12; tap++) play.touch('puddle').wait(300);
  expect(play.poses('ela')).toContain('jump');
});

it('says no line more than four times in ten minutes, even to a child who repeats one game', () => {
  for (const subject of ['ela', 'snail', ...TOYS] as const) {
    const play = new Play();
    while (play.now < REPEAT_WINDOW_MS) play.touch(subject).wait(4000);
    const said = play.heard
      .filter(({ name, at }) => name.startsWith('garden-') && at <= REPEAT_WINDOW_MS)
      .map(({ name }) => name);
    expect(Math.max(...said.map((id) => said.filter((other) => other === id).length))).toBe(MOST_REPEATS);
  }
});

test('the first wave ends by itself, or at a touch', () => {
  const waving = () => {
    const play = new Play();
    play.state = wavingHello(play.state, 0);
    return play;
  };
  expect(waving().wait(2000).state).toMatchObject({ ela: { pose: 'wave' }, bobi: { pose: 'wag' } });
  expect(waving().wait(3000).state).toMatchObject({ ela: { pose: null }, bobi: { pose: null } });
  expect(waving().touch('lawn').wait(300).state.ela.pose).toBeNull();
});
