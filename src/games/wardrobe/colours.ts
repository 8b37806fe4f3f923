import type { Item } from './items';

export type Colour =
  'red' | 'orange' | 'yellow' | 'green' | 'blue' | 'purple' | 'pink' | 'brown' | 'white' | 'black';

export const PATTERNS = ['plain', 'dots', 'stripes', 'stars', 'hearts', 'flowers'] as const;

export type Pattern = (typeof PATTERNS)[number];

/** The colours that each item comes in, in the order that they follow one another. The first is its shelf colour. */
export const PALETTES: Readonly<Record<Item, readonly [Colour, ...Colour[]]>> = {
  raincoat: ['yellow', 'red', 'blue', 'green'],
  pyjamas: ['blue', 'pink', 'green', 'purple'],
  dungarees: ['green', 'blue', 'red', 'purple'],
  'winter-coat': ['red', 'blue', 'orange', 'purple'],
  'beach-clothes': ['orange', 'green', 'pink', 'blue'],
  'party-dress': ['purple', 'pink', 'blue', 'yellow'],
  'doctor-coat': ['white', 'blue', 'pink', 'green'],
  // A bee keeps its stripes: the other colours go on its wings and trim.
  'bee-costume': ['yellow', 'pink', 'green', 'purple'],

  'rain-boots': ['red', 'yellow', 'blue', 'green'],
  slippers: ['pink', 'blue', 'yellow', 'purple'],
  trainers: ['blue', 'red', 'green', 'orange'],
  'snow-boots': ['brown', 'red', 'blue', 'purple'],
  sandals: ['orange', 'green', 'pink', 'blue'],
  'ballet-shoes': ['purple', 'pink', 'blue', 'red'],
  flippers: ['green', 'orange', 'blue', 'yellow'],
  skates: ['yellow', 'pink', 'blue', 'red'],

  'round-glasses': ['yellow', 'red', 'blue', 'green'],
  'heart-glasses': ['red', 'blue', 'pink', 'purple'],
  'square-glasses': ['green', 'red', 'blue', 'orange'],
  'star-glasses': ['purple', 'yellow', 'blue', 'pink'],
  sunglasses: ['black', 'red', 'blue', 'yellow'],
  'flower-glasses': ['pink', 'yellow', 'purple', 'orange'],
  goggles: ['blue', 'orange', 'green', 'pink'],
  // Never drawn or named.
  'no-glasses': ['white'],
};

const CLASHES: readonly (readonly [Colour, Colour])[] = [
  ['red', 'pink'],
  ['red', 'orange'],
  ['red', 'purple'],
  ['orange', 'pink'],
  ['orange', 'purple'],
];

export function goTogether(one: Colour, other: Colour): boolean {
  return one === other || !CLASHES.some((pair) => pair.includes(one) && pair.includes(other));
}
