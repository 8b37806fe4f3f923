import type { ReactElement, ReactNode } from 'react';

import { TIMING } from '@/constants/timing';
import { type Box, centreOf, distance } from '@/utils/geometry';

import { Moving } from './Moving';
import type { Move } from './moves';

type FlightProps = {
  readonly from: Box;
  /** The children are laid out at this size. */
  readonly to: Box;
  readonly ms?: number;
  readonly children: ReactNode;
};

/** Carries its children along a low arc as it mounts, and leaves them there. Under reduce motion they fade in. */
export function Flight({ from, to, ms = TIMING.flight, children }: FlightProps): ReactElement {
  const start = centreOf(from);
  const end = centreOf(to);
  const rise = distance(start, end) * 0.18;
  const startScale = from.width / to.width;
  const frames = [0, 0.2, 0.45, 0.7, 0.9, 1].map((done) => ({
    x: (start.x - end.x) * (1 - done),
    y: (start.y - end.y) * (1 - done) - rise * 4 * done * (1 - done),
    scale: startScale + (1 - startScale) * done,
  }));
  const move: Move = { frames, calmFrames: [{ opacity: 0 }, { opacity: 1 }], ms, easing: 'linear' };
  return (
    <Moving box={to} move={move}>
      {children}
    </Moving>
  );
}
