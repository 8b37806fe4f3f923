import fc from 'fast-check';

import { bobi, declareLines, ela } from '../../voice/line';
import { createDirector, useSounding } from '../director';

const lines = declareLines('test', { one: ela('One', 'Bir'), two: bobi('Two', 'İki') });

function setUp() {
  const world = { audible: true, effects: 0 };
  const playing = new Set<{ name: string; volume: number; end?: () => void }>();
  const start = (name: string, end?: () => void) => {
    const player = { name, volume: 1, end };
    playing.add(player);
    return {
      stop: () => void playing.delete(player),
      setVolume: (volume: number) => void (player.volume = volume),
    };
  };
  const director = createDirector({ audible: () => world.audible, language: () => 'tr' });
  director.attach({
    voice: (said, language, onEnd) =>
      start(`${language}/${typeof said === 'object' && 'id' in said ? said.id : said}`, onEnd),
    music: (music) => start(music),
    effect: () => void world.effects++,
    warm() {},
    stopEffects: () => void (world.effects = 0),
  });
  director.hush();
  const voices = () => [...playing].filter(({ end }) => end);
  return {
    director,
    world,
    playing,
    voices,
    names: () => [...playing].map(({ name }) => name),
    finish: () => voices()[0]?.end?.(),
  };
}

it('lets the newest line win, and moves only its speaker’s mouth', () => {
  const { director, names, finish } = setUp();
  director.speak(lines.one);
  director.speak(lines.two);
  expect([names(), useSounding.getState().speaker]).toEqual([['tr/test-two'], 'bobi']);
  finish();
  expect([names(), useSounding.getState().speaker]).toEqual([[], null]);
});

it('says a waiting line after the one that is playing', () => {
  const { director, names, finish } = setUp();
  director.speak(lines.one);
  director.speakNext('cow');
  expect(names()).toEqual(['tr/test-one']);
  finish();
  expect([names(), useSounding.getState().speaker]).toEqual([['tr/cow'], null]);
});

it('lets no later line cut a whole one short, and then says the newest', () => {
  const { director, names, finish } = setUp();
  const onSaid = jest.fn();
  director.speakWhole(lines.one, onSaid);
  director.speak('cow');
  director.stopSpeaking();
  director.speakWhole(lines.one, onSaid);
  director.speak(lines.two);
  expect([names(), onSaid.mock.calls.length]).toEqual([['tr/test-one'], 0]);
  finish();
  expect([names(), onSaid.mock.calls.length]).toEqual([['tr/test-two'], 1]);
  director.speak('cow');
  expect(names()).toEqual(['tr/cow']);
});

it('does not report a whole line that was hushed or muted', () => {
  const { director, world, names, finish } = setUp();
  const onSaid = jest.fn();
  director.speakWhole(lines.one, onSaid);
  director.hush();
  world.audible = false;
  director.speakWhole(lines.one, onSaid);
  world.audible = true;
  director.speak(lines.two);
  expect(names()).toEqual(['tr/test-two']);
  finish();
  expect(onSaid).not.toHaveBeenCalled();
});

it('dips music beneath a voice', () => {
  const { director, playing, finish } = setUp();
  director.playMusic('lullaby');
  const [music] = playing;
  director.speak(lines.one);
  expect(music.volume).toBeLessThan(0.5);
  finish();
  expect(music.volume).toBe(1);
});

it('fades everything to silence, until it is hushed', () => {
  jest.useFakeTimers();
  const { director, playing } = setUp();
  director.speak(lines.one);
  director.fadeOut(2000);
  jest.advanceTimersByTime(1000);
  expect([...playing][0].volume).toBeCloseTo(0.5);
  jest.advanceTimersByTime(1200);
  expect([...playing][0].volume).toBe(0);
  director.hush();
  expect([useSounding.getState().volume, jest.getTimerCount()]).toEqual([1, 0]);
  jest.useRealTimers();
});

it('never has two voices at once, and starts nothing while it cannot be heard', () => {
  const acts = fc.constantFrom('speak', 'speakNext', 'finish', 'effect', 'music', 'switch');
  fc.assert(
    fc.property(fc.array(acts, { maxLength: 40 }), (steps) => {
      const { director, world, playing, voices, finish } = setUp();
      const act = {
        speak: () => director.speak(lines.one, lines.two),
        speakNext: () => director.speakNext(lines.two),
        finish,
        effect: () => director.effect('tap'),
        music: () => director.playMusic('lullaby'),
        switch() {
          world.audible = !world.audible;
          director.hush();
        },
      };
      for (const step of steps) {
        act[step]();
        expect(voices().length).toBe(useSounding.getState().talking ? 1 : 0);
        if (!world.audible) expect(playing.size + world.effects).toBe(0);
      }
    }),
  );
});
