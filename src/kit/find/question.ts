import { pick, pickAnother, type Random, shuffled } from '@/utils/random';

export const FINDS_IN_A_ROUND = 5;

type Named = { readonly id: string };

export type Question<Item extends Named> = {
  readonly answer: Item;
  /** In the order shown. Their ids differ, and one is the answer's. */
  readonly choices: readonly Item[];
  /** The ids asked for lately, newest first. */
  readonly asked: readonly string[];
};

/** Puts the answer among the others, away from where it last was. Between two places that would be a pattern. */
export function placeAnswer<Item extends Named>(
  answer: Item,
  others: readonly Item[],
  last: Question<Item> | undefined,
  random: Random,
): Item[] {
  const places = Array.from({ length: others.length + 1 }, (_, place) => place);
  const lastPlace = places.length > 2 ? last?.choices.indexOf(last.answer) : undefined;
  const place = pickAnother(places, lastPlace, random);
  return [...others.slice(0, place), answer, ...others.slice(place)];
}

/** One of `items` to find among `count`. It is not asked for again until half of the others have been. */
export function makeQuestion<Item extends Named>(
  items: readonly Item[],
  count: number,
  last: Question<Item> | undefined,
  random: Random,
): Question<Item> {
  const resting = last?.asked.slice(0, Math.floor(items.length / 2)) ?? [];
  const answer = pick(
    items.filter(({ id }) => !resting.includes(id)),
    random,
  );
  const others = shuffled(
    items.filter((item) => item !== answer),
    random,
  ).slice(0, count - 1);
  return { answer, choices: placeAnswer(answer, others, last, random), asked: [answer.id, ...resting] };
}
