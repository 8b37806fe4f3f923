import fc from 'fast-check';

import { anyRandom, seededRandom } from '../../../../jest/seeded';
import { askTyped, askWithAnswers, type Question } from '../question';

it('asks a product of 3 to 9 among four distinct near misses, never the same twice running', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      const last = askWithAnswers(null, random);
      const { left, right, product, keys: answers } = askWithAnswers(last.product, random);
      expect(product).toBe(left * right);
      expect(product).not.toBe(last.product);
      expect([left, right].every((factor) => factor >= 3 && factor <= 9)).toBe(true);
      expect(new Set(answers).size).toBe(4);
      expect(answers).toContain(product);
      expect(answers.every((answer) => answer > 0 && Math.abs(answer - product) <= 12)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

it.each([
  ['position', ({ keys: answers, product }: Question) => answers.indexOf(product)],
  ['size', ({ keys: answers, product }: Question) => answers.filter((answer) => answer < product).length],
])('does not give the right answer away by its %s', (_, rankOf) => {
  const random = seededRandom(7);
  const ranks = Array.from({ length: 8000 }, () => rankOf(askWithAnswers(null, random)));
  for (const rank of [0, 1, 2, 3]) {
    expect(Math.abs(ranks.filter((other) => other === rank).length / ranks.length - 0.25)).toBeLessThan(0.02);
  }
});

it('types only products of two unlike digits, each as often as any other, never the same twice running', () => {
  const random = seededRandom(7);
  const counts = new Map<number, number>();
  let last: number | null = null;
  for (let asked = 0; asked < 4000; asked++) {
    const { left, right, product } = askTyped(last, random);
    expect([product === left * right, product === last]).toEqual([true, false]);
    counts.set(product, (counts.get(product) ?? 0) + 1);
    last = product;
  }
  expect(counts.size).toBe(19);
  for (const [product, count] of counts) {
    expect(String(product)).toMatch(/^(\d)(?!\1)\d$/);
    expect(Math.abs(count / 4000 - 1 / 19)).toBeLessThan(0.015);
  }
});
