import { makeQuestion, placeAnswer, type Question, type Random } from '@/kit/pure';

const COPIES = 3;

/** Three of one thing and one of another. The copies' ids are numbered, so that each choice has its own. */
export function makeOddQuestion<Item extends { readonly id: string }>(
  items: readonly Item[],
  last: Question<Item> | undefined,
  random: Random,
): Question<Item> {
  const { answer, choices, asked } = makeQuestion(items, 2, last, random);
  const copies = choices
    .filter((item) => item !== answer)
    .flatMap((common) =>
      Array.from({ length: COPIES }, (_, copy) => ({ ...common, id: `${common.id}-${copy + 1}` })),
    );
  return { answer, asked, choices: placeAnswer(answer, copies, last, random) };
}
