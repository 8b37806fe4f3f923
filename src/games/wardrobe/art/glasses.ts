import { dots, mirrored, shape, stroke } from '@/kit/pure';

import type { Item } from '../rules';
import { EYE_LEVEL } from './body';
import { at, BLUE, GREEN, PINK, PURPLE, ring, SOOT, WHITE, YELLOW } from './sewing';

const ROUND = 'M-19 0a19 19 0 1 0 38 0a19 19 0 1 0-38 0Z';

/** A lens is drawn around 0, 0, where the eye is. */
function lens(
  outline: string,
  frame: string,
  width: number,
  glass: string = WHITE,
  tint: number = 0.12,
): string {
  return shape(outline, glass, tint) + stroke(outline, frame, width);
}

function pair(frame: string, side: string): string {
  return at(
    0,
    EYE_LEVEL,
    stroke('M-6-1Q0-6 6-1', frame, 4),
    mirrored(stroke('M46-3L60-7', frame, 4), at(26, 0, side)),
  );
}

export const GLASSES: Readonly<Record<Item<'glasses'>, string>> = {
  'round-glasses': pair(YELLOW.base, stroke(ROUND, YELLOW.deep, 8) + lens(ROUND, YELLOW.base, 5)),
  'heart-glasses': pair(
    '#DE3438',
    lens('M0 21C-36-2-18-29 0-14C18-29 36-2 0 21Z', '#DE3438', 6, PINK.base, 0.2),
  ),
  'square-glasses': pair(
    GREEN.deep,
    lens('M-15-16H16Q20-16 20-12V12Q20 16 16 16H-15Q-19 16-19 12V-12Q-19-16-15-16Z', GREEN.deep, 5.5),
  ),
  'star-glasses': pair(
    PURPLE.deep,
    lens('M0-25L9-12L23-7L15 5L15 21L0 16L-15 21L-15 5L-23-7L-9-12Z', PURPLE.deep, 5, PURPLE.base, 0.2),
  ),
  sunglasses: pair(
    SOOT,
    lens('M-19-13Q2-17 23-14Q23 17 0 17Q-19 17-19-13Z', SOOT, 5, SOOT, 0.78) +
      stroke('M8-7l-9 13M14-4l-5 7', WHITE, 2.2, 0.55),
  ),
  'flower-glasses': pair(
    PINK.base,
    dots(ring(9, 20), 6, PINK.base) + lens('M-16 0a16 16 0 1 0 32 0a16 16 0 1 0-32 0Z', PINK.deep, 4),
  ),
  goggles: at(
    0,
    EYE_LEVEL,
    mirrored(stroke('M52-3L60-5', BLUE.deep, 12)),
    lens(
      'M-32-19H32Q50-19 50 0T30 19C12 19 10 6 0 6S-12 19-30 19Q-50 19-50 0T-32-19Z',
      '#2B8FD0',
      7,
      '#BDE6FA',
      0.22,
    ),
    stroke('M-40-3q1-7 9-8', WHITE, 2.6),
  ),
  'no-glasses': '',
};
