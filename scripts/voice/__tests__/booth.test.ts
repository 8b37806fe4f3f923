import fc from 'fast-check';

import { inOrderOfWorth } from '../booth/queue';
import { inspectTake } from '../booth/take';
import type { Cue } from '../cues';

const RATE = 8000;

/** Three seconds of a room, with a voice in the second one and a key's click near each end. */
function take({ voice = 0.3, room = 0.001, click = 0.5 }) {
  return Float32Array.from({ length: 3 * RATE }, (_, index) => {
    const time = index / RATE;
    const spoken = time >= 1 && time < 2 ? voice * Math.sin(time * 1300) : 0;
    const clicked = [0.1, 2.9].some((at) => Math.abs(time - at) < 0.015) ? click * Math.sin(time * 9000) : 0;
    return Math.max(-1, Math.min(1, spoken + clicked + room * Math.sin(index * index)));
  });
}

test.each([
  [null, {}],
  [null, { click: 3 }],
  ['silent', { voice: 0 }],
  ['silent', { voice: 0.003 }],
  ['clipped', { voice: 1.3 }],
  ['noisy', { room: 0.03 }],
  ['noisy', { voice: 0, room: 0.1 }],
])('the fault is %s for %j', (fault, sound) => {
  expect(inspectTake(take(sound), RATE).fault).toBe(fault);
});

test('a take with no samples is silent', () => {
  expect(inspectTake(new Float32Array(), RATE).fault).toBe('silent');
});

test('all of the speech is kept, and neither click', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 90 }), fc.integer({ min: 0, max: 100 }), (voice, click) => {
      const { start, end } = inspectTake(take({ voice: voice / 100, click: click / 100 }), RATE);
      return start > 0.2 && start < 1 && end > 2 && end < 2.8;
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('numbers come first, then letters, the Garden, the Wardrobe and the rest', () => {
  const names = [
    'numbers-word-2',
    'numbers-count',
    'letters-name-a',
    'garden-tent',
    'wardrobe-ali',
    'piano-ask',
  ];
  const cues = names.map((id) => ({ name: `tr/${id}` }) as Cue);
  expect(inOrderOfWorth([...cues].reverse())).toEqual(cues);
});
