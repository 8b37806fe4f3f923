import { SPACE, TOUCH } from '@/constants/sizes';

/** At ordinary text size; all grow with the text. Small keys on a small card are hard to hit by chance. */
export const KEY = { width: 52, height: TOUCH.adult } as const;
export const ANSWERS = { card: { width: 320, height: 216 }, columns: 4, gap: SPACE.m } as const;
export const KEYPAD = { card: { width: 340, height: 312 }, columns: 5, gap: SPACE.s } as const;
