import { dots, group, type Move, places, repeat, ringAround, shape, stroke } from '@/kit/pure';

import { dropPath } from '../art/scenery';
import { at, heart, PINK, RED, scatter, twinkle, WHITE, YELLOW } from '../art/shapes';
import type { Flourish } from './outing';

export const FLOURISH_MS = 1400;

function drift(y: number): Move {
  return {
    frames: [{ opacity: 0 }, { y: y * 0.25, at: 0.2 }, { y: y * 0.7, at: 0.7 }, { y, opacity: 0 }],
    ms: FLOURISH_MS,
    easing: 'linear',
  };
}

export function rising(markup: string): Flourish {
  return { markup, move: drift(-36) };
}

export function falling(markup: string, by: number): Flourish {
  return { markup, move: drift(by) };
}

/** Thrown up as the doll's jump lands. */
export function splash(size: number): Flourish {
  const drops = repeat(9, (index) =>
    group(
      `rotate(${(index - 4) * 19}) translate(0 ${index % 2 ? -62 : -82}) rotate(180) scale(1.4)`,
      shape(dropPath(0, 0), '#4FA5DE'),
    ),
  );
  const crown = shape(
    'M-54 0Q-66-20-70-34Q-46-26-36-14Q-34-30-26-40Q-14-24 0-12Q14-24 26-40Q34-30 36-14Q46-26 70-34Q66-20 54 0Q0 14-54 0Z',
    '#A9DAF5',
    0.9,
  );
  return {
    markup: group(`scale(${size})`, drops, crown),
    move: {
      frames: [
        { opacity: 0, scale: 0.3 },
        { scale: 0.9, at: 0.14 },
        { at: 0.45 },
        { opacity: 0, at: 0.75 },
        { opacity: 0 },
      ],
      ms: FLOURISH_MS,
      easing: 'linear',
    },
  };
}

export function sparkles(y: number): Flourish {
  const ring = ringAround({ x: 0, y }, 7, 78);
  return rising(
    ring
      .map((place, index) =>
        twinkle(place.x, place.y, 9 + (index % 2) * 4, index % 2 ? YELLOW.base : PINK.base),
      )
      .join(''),
  );
}

export function specks(y: number, colour: string, by: number): Flourish {
  const spread = places(14, (index) => ({ x: ((index * 0.618) % 1) * 170 - 85, y: y + index * 5 }));
  return falling(dots(spread, 6, colour), by);
}

export function hearts(y: number): Flourish {
  return rising(
    at(
      0,
      y,
      heart(0, -16, 24, RED.base),
      scatter([-46, 10, 48, 4], (x, up) => heart(x, up, 13, PINK.base)),
    ),
  );
}

export function notes(y: number): Flourish {
  const note = (x: number, up: number, index: number): string =>
    at(
      x,
      y + up,
      stroke('M7 0V-26l12 5', index % 2 ? PINK.deep : '#8A6FE6', 4),
      dots([{ x: 0, y: 0 }], 8.5, index % 2 ? PINK.deep : '#8A6FE6'),
    );
  return rising(scatter([-60, 0, 0, -30, 56, -4], note));
}

export const SMOKE = rising(
  stroke('M0-196q-10-12 0-22t0-22', WHITE, 9) + stroke('M0-196q-10-12 0-22t0-22', '#C5BDB8', 5),
);
