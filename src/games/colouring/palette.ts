import type { colourLines } from './lines';

export type Colour = keyof typeof colourLines;

/** Truer than the app's pastels, since each one is named. */
export const PAINTS: Readonly<Record<Colour, string>> = {
  red: '#E8483F',
  orange: '#F7963B',
  yellow: '#FBD840',
  green: '#5DBB63',
  'light-blue': '#9BD8F5',
  'dark-blue': '#3563C4',
  purple: '#9467D9',
  pink: '#F8A1C4',
  brown: '#9A6540',
  grey: '#B0B2B6',
  black: '#2A2A2E',
  white: '#FFFFFF',
};

export const COLOURS = Object.keys(PAINTS) as Colour[];
