import { pick, type Random, shuffled, wholeBetween } from '@/utils/random';

export const ANSWER_COUNT = 4;
const FACTORS = [3, 4, 5, 6, 7, 8, 9];
const WIDEST_STEP = 4;

export type Question = {
  readonly left: number;
  readonly right: number;
  readonly product: number;
  readonly answers: readonly number[];
};

const SUMS = FACTORS.flatMap((left) => FACTORS.map((right) => ({ left, right, product: left * right })));

/** A ladder of small random steps with the product on any rung, so neither its rank nor the gaps point to it. */
function nearMisses(product: number, random: Random): number[] {
  const widest = Math.min(WIDEST_STEP, Math.floor((product - 1) / (ANSWER_COUNT - 1)));
  let height = 0;
  const rungs = Array.from({ length: ANSWER_COUNT }, () => (height += wholeBetween(1, widest, random)));
  const shift = product - pick(rungs, random);
  return rungs.map((rung) => rung + shift);
}

/** Its product differs from the last one, so 7 × 3 is followed neither by itself nor by 3 × 7. */
export function askQuestion(lastProduct: number | null, random: Random): Question {
  const sum = pick(
    SUMS.filter(({ product }) => product !== lastProduct),
    random,
  );
  return { ...sum, answers: shuffled(nearMisses(sum.product, random), random) };
}
