import { type ReactElement, useEffect, useState } from 'react';

import { Drawing } from '@/components/Drawing';
import { COLORS } from '@/constants/colors';
import { HOLD_MS } from '@/services/gate/hold';
import { art, dot, stroke } from '@/utils/art';

const REDRAW_MS = 40;
const RADIUS = 30;

function arc(share: number): string {
  const turn = share * 2 * Math.PI;
  const end = `${RADIUS * Math.sin(turn)} ${-RADIUS * Math.cos(turn)}`;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 ${share > 0.5 ? 1 : 0} 1 ${end}`;
}

/** Closes over the length of a hold. It shows progress, so it runs under reduce motion too. */
export function HoldRing(): ReactElement {
  const [share, setShare] = useState(0);
  useEffect(() => {
    const start = performance.now();
    // An arc whose ends meet is not drawn at all.
    const timer = setInterval(
      () => setShare(Math.min((performance.now() - start) / HOLD_MS, 0.999)),
      REDRAW_MS,
    );
    return () => clearInterval(timer);
  }, []);
  const ring = art(
    [-40, -40, 80, 80],
    dot(0, 0, 35, COLORS.card, 0.6),
    stroke(arc(share), COLORS.quietInk, 4),
  );
  return <Drawing art={ring} />;
}
