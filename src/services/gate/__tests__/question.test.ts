import fc from 'fast-check';

import { anyRandom, seededRandom } from '../../../../jest/seeded';
import { askQuestion, type Question } from '../question';

it('asks a product of 3 to 9 among four distinct near misses, never the same twice running', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      const last = askQuestion(null, random);
      const { left, right, product, answers } = askQuestion(last.product, random);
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
  ['position', ({ answers, product }: Question) => answers.indexOf(product)],
  ['size', ({ answers, product }: Question) => answers.filter((answer) => answer < product).length],
])('does not give the right answer away by its %s', (_, rankOf) => {
  const random = seededRandom(7);
  const ranks = Array.from({ length: 8000 }, () => rankOf(askQuestion(null, random)));
  for (const rank of [0, 1, 2, 3]) {
    expect(Math.abs(ranks.filter((other) => other === rank).length / ranks.length - 0.25)).toBeLessThan(0.02);
  }
});
