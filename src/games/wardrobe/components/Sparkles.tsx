import type { ReactElement } from 'react';

import {
  type Box,
  boxAround,
  type DragOffset,
  Drawing,
  Following,
  type Move,
  Moving,
  type Point,
} from '@/kit';

import { SPARKLES } from '../art/wand';

export const TWINKLE_MS = 1100;

const FALLING: Move = {
  frames: [
    { opacity: 0, scale: 0.5 },
    { opacity: 1, y: 3, at: 0.2 },
    { opacity: 0, y: 26 },
  ],
  ms: TWINKLE_MS,
  easing: 'ease-out',
};

const TRAIL_LAGS_MS = [260, 620, 1000];

type TwinkleProps = {
  readonly at: Point;
  readonly width: number;
  readonly delayMs?: number;
  readonly loop?: boolean;
};

/** Plays as it mounts. */
export function Twinkle({ at, width, delayMs, loop }: TwinkleProps): ReactElement {
  return (
    <Moving
      box={boxAround(at, width, width * 0.6)}
      move={{ ...FALLING, delayMs, loop }}
      testID={loop ? undefined : 'twinkle'}
    >
      <Drawing art={SPARKLES} />
    </Moving>
  );
}

/** Sparkles that fall again and again, each further behind the finger, with no render as it moves. */
export function Trail({ box, offset }: { readonly box: Box; readonly offset: DragOffset }): ReactElement {
  return (
    <>
      {TRAIL_LAGS_MS.map((lagMs, index) => (
        <Following key={lagMs} offset={offset} lagMs={lagMs} testID="wand-trail">
          <Twinkle
            at={{ x: box.width / 2, y: box.height / 2 }}
            width={box.width * (1 - index * 0.14)}
            delayMs={(index * TWINKLE_MS) / TRAIL_LAGS_MS.length}
            loop
          />
        </Following>
      ))}
    </>
  );
}
