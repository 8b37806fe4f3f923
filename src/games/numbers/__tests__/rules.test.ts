import fc from 'fast-check';

import { anyRandom, seededRandom } from '../../../../jest/seeded';
import { fitsRun, makeRun, NUMBERS, pickAmount, reachAfter, reachFrom, type Run } from '../rules';

const anyReach = fc.integer({ min: 3, max: 10 });

test('play starts with one to three, and seven clean rounds bring in the rest', () => {
  const reaches = [reachFrom(null)];
  for (let round = 0; round < 8; round++) reaches.push(reachFrom(String(reachAfter(reaches.at(-1)!, 0))));
  expect(reaches).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 10]);
});

test('one miss keeps the range, and two narrow it, though never below three', () => {
  expect([0, 1, 2, 9].map((misses) => reachAfter(6, misses))).toEqual([7, 6, 5, 5]);
  expect(reachAfter(3, 5)).toBe(3);
});

test('random taps in the easiest mode that counts, three cards to order, bring the range down', () => {
  const random = seededRandom(1);
  const reaches = [10];
  for (let round = 0; round < 200; round++) {
    let misses = 0;
    for (const left of [3, 2]) while (random() > 1 / left) misses++;
    reaches.push(reachAfter(reaches.at(-1)!, misses));
  }
  expect(Math.max(...reaches.slice(50))).toBeLessThanOrEqual(6);
});

test.each(['', '0', '1', '11', '4.5', '-6', 'ten'])('a saved reach of "%s" starts small again', (saved) => {
  expect(reachFrom(saved)).toBe(3);
});

test('an amount is within reach, and never the same twice running', () => {
  fc.assert(
    fc.property(anyReach, fc.constantFrom(...NUMBERS), anyRandom, (reach, last, random) => {
      const amount = pickAmount(reach, last, random);
      expect(NUMBERS.slice(0, reach)).toContain(amount);
      expect(amount).not.toBe(last);
    }),
  );
});

test('a run is three to five numbers in a row, within reach, and is never dealt in order', () => {
  fc.assert(
    fc.property(anyReach, anyRandom, (reach, random) => {
      const { inOrder, jumbled } = makeRun(reach, makeRun(reach, undefined, random), random);
      expect([3, 4, 5]).toContain(inOrder.length);
      expect(inOrder).toEqual(inOrder.map((_, place) => inOrder[0]! + place));
      expect(inOrder.at(-1)).toBeLessThanOrEqual(reach);
      expect(jumbled).not.toEqual(inOrder);
      expect([...jumbled].sort((a, b) => a - b)).toEqual(inOrder);
    }),
  );
});

test('at full reach every number comes up, to count and to order', () => {
  const random = seededRandom(1);
  const rounds = Array.from({ length: 100 });
  expect(new Set(rounds.map(() => pickAmount(10, undefined, random)))).toEqual(new Set(NUMBERS));
  expect(new Set(rounds.flatMap(() => makeRun(10, undefined, random).inOrder))).toEqual(new Set(NUMBERS));
});

test('a tap takes only the next number, and a later one fits only its own slot', () => {
  const run: Run = { inOrder: [4, 5, 6], jumbled: [6, 4, 5] };
  expect(run.inOrder.filter((amount) => fitsRun(run, [4], amount))).toEqual([5]);
  expect([0, 1, 2].filter((slot) => fitsRun(run, [], 6, slot))).toEqual([2]);
});
