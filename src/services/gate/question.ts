import { pick, pickAnother, type Random, shuffled, wholeBetween } from '@/utils/random';

const ANSWER_COUNT = 4;
export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0];
const FACTORS = [3, 4, 5, 6, 7, 8, 9];
const WIDEST_STEP = 4;

export type Question = {
  readonly left: number;
  readonly right: number;
  readonly product: number;
  /** Whether the product is typed as two digits, or chosen among four answers. */
  readonly typed: boolean;
  /** The four answers, or the ten digits, in the order shown. */
  readonly keys: readonly number[];
};

const SUMS = FACTORS.flatMap((left) => FACTORS.map((right) => ({ left, right, product: left * right })));

/** Two digits that are neither the same nor neighbours, so drumming on one key or counting along the keys never passes. */
const TYPED_PRODUCTS = [...new Set(SUMS.map(({ product }) => product))].filter(
  (product) => product >= 10 && Math.abs(Math.floor(product / 10) - (product % 10)) > 1,
);

/** A ladder of small random steps with the product on any rung, so neither its rank nor the gaps point to it. */
function nearMisses(product: number, random: Random): number[] {
  const widest = Math.min(WIDEST_STEP, Math.floor((product - 1) / (ANSWER_COUNT - 1)));
  let height = 0;
  const rungs = Array.from({ length: ANSWER_COUNT }, () => (height += wholeBetween(1, widest, random)));
  const shift = product - pick(rungs, random);
  return rungs.map((rung) => rung + shift);
}

/** Its product differs from the last one, so 7 × 3 is followed neither by itself nor by 3 × 7. */
export function askWithAnswers(lastProduct: number | null, random: Random): Question {
  const sum = pick(
    SUMS.filter(({ product }) => product !== lastProduct),
    random,
  );
  return { ...sum, typed: false, keys: shuffled(nearMisses(sum.product, random), random) };
}

/** The product is drawn first, so that 24, which four sums give, is no better a guess than 25. */
export function askTyped(lastProduct: number | null, random: Random): Question {
  const drawn = pickAnother(TYPED_PRODUCTS, lastProduct ?? undefined, random);
  const sum = pick(
    SUMS.filter(({ product }) => product === drawn),
    random,
  );
  return { ...sum, typed: true, keys: DIGITS };
}
