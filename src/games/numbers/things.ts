import apple from '@assets/pictures/red-apple.webp';
import strawberry from '@assets/pictures/strawberry.webp';
import tangerine from '@assets/pictures/tangerine.webp';
import pear from '@assets/pictures/pear.webp';

import { createDeck } from '@/kit';

import { type Amount, pickAmount } from './rules';

/** Each picture is plainly one thing, as a bunch of grapes is not. */
export const THINGS = { apple, pear, strawberry, tangerine } as const;

export type Thing = keyof typeof THINGS;

export const nextThing = createDeck(Object.keys(THINGS) as Thing[], Math.random);

export type Heap = { readonly amount: Amount; readonly thing: Thing };

export function makeHeap(reach: number, last?: Heap): Heap {
  return { amount: pickAmount(reach, last?.amount, Math.random), thing: nextThing() };
}
