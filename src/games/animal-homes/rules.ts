import { pick, type Random, shuffled } from '@/kit/pure';

export const ANIMALS = ['dog', 'cat', 'cow', 'sheep', 'pig', 'hen', 'duck', 'frog', 'bird', 'owl'] as const;

/** Also names the animal's home and its recording. */
export type Animal = (typeof ANIMALS)[number];

/** Whose homes a child could fairly send each animal to, besides its own. */
const ALSO_AT_HOME_WITH: Record<Animal, readonly Animal[]> = {
  dog: ['cat'],
  cat: ['dog', 'cow'],
  cow: ['sheep'],
  sheep: ['cow'],
  pig: ['cow', 'sheep'],
  hen: ['cow', 'sheep', 'bird', 'cat'],
  duck: ['frog', 'hen', 'bird', 'pig', 'cow', 'sheep'],
  frog: ['duck', 'pig'],
  bird: ['owl', 'hen'],
  owl: ['bird', 'cow'],
};

export function couldShare(one: Animal, other: Animal): boolean {
  return ALSO_AT_HOME_WITH[one].includes(other) || ALSO_AT_HOME_WITH[other].includes(one);
}

function companionsOf(animal: Animal): Animal[] {
  return ANIMALS.slice(ANIMALS.indexOf(animal) + 1).filter((other) => !couldShare(animal, other));
}

/** Every three animals of whom no two could share a home. */
export const TRIOS: readonly (readonly Animal[])[] = ANIMALS.flatMap((first) =>
  companionsOf(first).flatMap((second) =>
    companionsOf(second)
      .filter((third) => !couldShare(first, third))
      .map((third) => [first, second, third]),
  ),
);

export type Round = { readonly animals: readonly Animal[]; readonly homes: readonly Animal[] };

/** Three animals that were not in the last round. One is drawn first, so those with few companions get their turn. */
export function makeRound(last: readonly Animal[], random: Random): Round {
  const fresh = TRIOS.filter((trio) => !trio.some((animal) => last.includes(animal)));
  const first = pick([...new Set(fresh.flat())], random);
  const trio = pick(
    fresh.filter((each) => each.includes(first)),
    random,
  );
  return { animals: shuffled(trio, random), homes: shuffled(trio, random) };
}

export type Play = Round & {
  /** Goes up by one with each round. */
  readonly turn: number;
  readonly arrived: readonly Animal[];
  /** The one that a tap on a home sends there. There is none once all have arrived. */
  readonly picked?: Animal;
};

export function nextPlay(last: Play | undefined, random: Random): Play {
  const round = makeRound(last?.animals ?? [], random);
  return { ...round, turn: (last?.turn ?? 0) + 1, arrived: [], picked: round.animals[0] };
}

export function arrive(play: Play, animal: Animal): Play {
  const arrived = [...play.arrived, animal];
  return { ...play, arrived, picked: play.animals.find((each) => !arrived.includes(each)) };
}
