import { type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { useReduceMotion } from '@/kit/motion/reduceMotion';
import { footedAt } from '@/utils/framing';
import { distance, type Size } from '@/utils/geometry';

import { FADE_ACROSS_MS } from '../player/moving';
import type { Trip } from '../player/state';

const FADE_OUT: Move = {
  frames: [{ opacity: 1 }, { opacity: 0, at: 0.6 }, { opacity: 0 }],
  ms: FADE_ACROSS_MS,
};
const FADE_IN: Move = {
  frames: [{ opacity: 0 }, { opacity: 0, at: 0.2 }, { opacity: 1 }],
  ms: FADE_ACROSS_MS,
};
/** Shorter steps are taken without a fade. */
const LEAST_FADE = 12;

type TravellerProps = {
  readonly trip: Trip;
  readonly size: Size;
  readonly scaleAt?: (y: number) => number;
  readonly layer: ViewStyle;
  /** Under reduce motion, this fades from the old place as the children fade into the new. */
  readonly leftBehind?: ReactNode;
  readonly children: ReactNode;
};

/** Carries its children's foot along a trip, from wherever the last one had got to. */
export function Traveller({
  trip,
  size,
  scaleAt,
  layer,
  leftBehind,
  children,
}: TravellerProps): ReactElement {
  const fades = useReduceMotion() && trip.ms > 0 && distance(trip.from, trip.to) > LEAST_FADE;
  const take = Math.round(trip.since);
  const placing = { box: footedAt(0, 0, size), pivot: { x: size.width / 2, y: size.height }, style: layer };
  return (
    <>
      {fades && leftBehind && (
        <Moving {...placing} key={take} to={{ ...trip.from, scale: scaleAt?.(trip.from.y) }} move={FADE_OUT}>
          {leftBehind}
        </Moving>
      )}
      <Moving
        {...placing}
        to={{ ...trip.to, scale: scaleAt?.(trip.to.y) }}
        ms={trip.ms}
        easing="linear"
        move={fades ? { ...FADE_IN, take } : undefined}
      >
        {children}
      </Moving>
    </>
  );
}
