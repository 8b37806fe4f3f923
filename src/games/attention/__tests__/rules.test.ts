import fc from 'fast-check';

import type { Question } from '@/kit/pure';

import { anyRandom } from '../../../../jest/seeded';
import { makeOddQuestion } from '../rules';

const THINGS = ['car', 'boat', 'drum', 'tulip'].map((id) => ({ id, picture: id }));

test('three are alike and the answer is the odd one, never the same or in the same place twice running', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      let last: Question<(typeof THINGS)[number]> | undefined;
      for (let turn = 0; turn < 8; turn++) {
        const question = makeOddQuestion(THINGS, last, random);
        const { answer, choices } = question;
        const others = choices.filter(({ picture }) => picture !== answer.picture);
        expect(others.map(({ picture }) => picture)).toEqual(Array(3).fill(others[0]!.picture));
        expect(new Set(choices.map(({ id }) => id)).size).toBe(4);
        expect(answer.id).not.toBe(last?.answer.id);
        expect(choices.indexOf(answer)).not.toBe(last?.choices.indexOf(last.answer));
        last = question;
      }
    }),
  );
});
