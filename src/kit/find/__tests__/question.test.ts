import fc from 'fast-check';

import { anyRandom } from '../../../../jest/seeded';
import { makeQuestion, type Question } from '../question';

const itemsUpTo = (size: number) => Array.from({ length: size }, (_, index) => ({ id: `item-${index}` }));

function series(size: number, count: number, random: () => number) {
  const questions: Question<{ id: string }>[] = [];
  // Made afresh each time, as a game may do, so only their ids are the same.
  for (let turn = 0; turn < 40; turn++)
    questions.push(makeQuestion(itemsUpTo(size), count, questions.at(-1), random));
  return questions;
}

const anySeries = fc
  .tuple(fc.integer({ min: 2, max: 29 }), fc.integer({ min: 2, max: 4 }), anyRandom)
  .map(([size, count, random]) => ({ shown: Math.min(size, count), questions: series(size, count, random) }));

test('the choices all differ, and exactly one is right', () => {
  fc.assert(
    fc.property(anySeries, ({ shown, questions }) => {
      for (const { answer, choices } of questions) {
        expect(new Set(choices.map(({ id }) => id)).size).toBe(shown);
        expect(choices.filter(({ id }) => id === answer.id)).toHaveLength(1);
      }
    }),
  );
});

test('the same thing is never asked twice running', () => {
  fc.assert(
    fc.property(anySeries, ({ questions }) =>
      questions.every(({ answer }, turn) => answer.id !== questions[turn - 1]?.answer.id),
    ),
  );
});

test('the answer visits every place, and among three or more never stays in one', () => {
  fc.assert(
    fc.property(anySeries, ({ shown, questions }) => {
      const places = questions.map(({ answer, choices }) => choices.indexOf(answer));
      expect(new Set(places).size).toBe(shown);
      if (shown > 2) expect(places.filter((place, turn) => place === places[turn - 1])).toEqual([]);
    }),
  );
});

test('out of ten things, any five questions running ask for five different ones', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      const ids = series(10, 4, random).map(({ answer }) => answer.id);
      return ids.slice(4).every((_, start) => new Set(ids.slice(start, start + 5)).size === 5);
    }),
  );
});
