import type { Colour } from '../colours';

/** One colour of cloth: its tones, the colour that patterns are printed in, and the colour of its trimmings. */
export type Dye = {
  readonly base: string;
  readonly deep: string;
  readonly light: string;
  readonly print: string;
  readonly trim: Colour;
};

const PALE = '#FFFBF0';

/** Red, orange and yellow are truer than the app's own, because these colours are named aloud. */
export const DYES: Readonly<Record<Colour, Dye>> = {
  red: { base: '#E8544B', deep: '#C93F3A', light: '#F7A29A', print: PALE, trim: 'yellow' },
  orange: { base: '#F7953B', deep: '#DE7820', light: '#FBC993', print: PALE, trim: 'blue' },
  yellow: { base: '#FAD03F', deep: '#E9B226', light: '#FDE9A0', print: '#EE7F35', trim: 'blue' },
  green: { base: '#62BC70', deep: '#479E57', light: '#BFE5BD', print: PALE, trim: 'pink' },
  blue: { base: '#52AEE4', deep: '#328FCB', light: '#B5DFF2', print: PALE, trim: 'yellow' },
  purple: { base: '#A084F0', deep: '#7B5CD9', light: '#CBBBF9', print: PALE, trim: 'pink' },
  pink: { base: '#F58FB8', deep: '#E4699C', light: '#FBCFE1', print: PALE, trim: 'purple' },
  brown: { base: '#8F5B38', deep: '#6E4227', light: '#C9996B', print: PALE, trim: 'orange' },
  white: { base: '#FFFFFF', deep: '#BFCFDC', light: '#E4EDF4', print: '#8FD3EE', trim: 'green' },
  black: { base: '#3A3238', deep: '#2B252A', light: '#7B7079', print: PALE, trim: 'yellow' },
};

/** Bobi's scarf matches the doll's clothes, but a white one would be lost on his fur. */
export function scarfFor(colour: Colour): string {
  return DYES[colour === 'white' ? 'blue' : colour].base;
}
