import { type Art, art, dot, group, repeat, shape, stroke } from '@/kit/pure';

import type { Wonder } from '../remarks';
import { balloon, bright, cloud, dropPath, MOON, sun } from './scenery';
import { BLUE, scatter } from './shapes';

const PICTURES: Readonly<Record<Wonder, () => string>> = {
  raincoat: () =>
    cloud(0, -16, 1.2, '#8FAEC8') + shape(scatter([-24, 24, 0, 34, 24, 24], dropPath), BLUE.deep),
  'winter-coat': () =>
    repeat(6, (index) => group(`rotate(${index * 60})`, stroke('M0 0V-42M-11-36L0-25L11-36', BLUE.base, 6))),
  pyjamas: () => dot(0, 0, 46, '#47468A') + MOON,
  'beach-clothes': () => sun(0, 0),
  'party-dress': () =>
    group(
      'scale(.8)',
      scatter([-24, -18, 24, -24], (x, y, index) => balloon(x, y, bright(index), [0, 56])),
    ),
};

/** What Bobi is wondering about, for his bubble. */
export function wonderPicture(wonder: Wonder): Art {
  return art([-50, -50, 100, 100], PICTURES[wonder]());
}
