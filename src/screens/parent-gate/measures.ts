import { SPACE, TOUCH } from '@/constants/sizes';

/** At ordinary text size; both grow with the text. Small answers on a small card are hard to hit by chance. */
export const CARD = { width: 320, height: 216 } as const;
export const ANSWER = { width: 52, height: TOUCH.adult, gap: SPACE.m } as const;
