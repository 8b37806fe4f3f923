import { clamp, pickAnother, type Random, shuffled, wholeBetween } from '@/kit/pure';

export const NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

export type Amount = (typeof NUMBERS)[number];

const FIRST_REACH = 3;

/** The largest number in play. It is never shown, and all five modes share it. */
export function reachFrom(saved: string | null): number {
  return Math.max(FIRST_REACH, NUMBERS.find((amount) => String(amount) === saved) ?? 0);
}

/** After a round that could have been missed: a clean one brings in a number, and two misses take one away. */
export function reachAfter(reach: number, misses: number): number {
  if (misses === 1) return reach;
  return clamp(reach + (misses === 0 ? 1 : -1), FIRST_REACH, NUMBERS.length);
}

/** How many to count or to place. */
export function pickAmount(reach: number, last: Amount | undefined, random: Random): Amount {
  return pickAnother(NUMBERS.slice(0, reach), last, random);
}

/** More are offered than are wanted, so the child has to stop. */
export function supplyFor(wanted: Amount): number {
  return wanted + 2;
}

export type Run = { readonly inOrder: readonly Amount[]; readonly jumbled: readonly Amount[] };

/** Three to five numbers that follow one another, never shown in order. */
export function makeRun(reach: number, last: Run | undefined, random: Random): Run {
  const length = wholeBetween(3, clamp(reach - 1, 3, 5), random);
  const first = pickAnother(NUMBERS.slice(0, reach - length + 1), last?.inOrder[0], random);
  const inOrder = NUMBERS.slice(first - 1, first - 1 + length);
  const mixed = shuffled(inOrder, random);
  const solved = mixed.every((amount, place) => amount === inOrder[place]);
  return { inOrder, jumbled: solved ? mixed.reverse() : mixed };
}

export function nextInRun({ inOrder }: Run, placed: readonly Amount[]): Amount | undefined {
  return inOrder.find((amount) => !placed.includes(amount));
}

/** The next number is taken however it comes. A later one has to be dropped on its own slot. */
export function fitsRun(run: Run, placed: readonly Amount[], amount: Amount, slot?: number): boolean {
  return amount === nextInRun(run, placed) || slot === run.inOrder.indexOf(amount);
}
