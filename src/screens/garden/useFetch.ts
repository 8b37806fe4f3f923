import { useRef, useState } from 'react';

import { useLater } from '@/kit/screen/useLater';
import type { Point } from '@/utils/geometry';

import { chaseTo, dropSpot, landingSpot } from './fetchRules';
import type { GardenLayout } from './layout';

export const THROW_MS = 1000;
/** How long Bobi watches the throw, and later sniffs the ball. */
export const PAUSE_MS = 550;

const STEPS = ['watch', 'chase', 'sniff', 'carry'] as const;

/** The flick is kept, not the places, so that a resize in mid-game moves everything together. */
export type Fetch = { readonly step: (typeof STEPS)[number]; readonly flick: Point };

type FetchEvents = { readonly onThrown: () => void; readonly onFetched: (droppedAt: Point) => void };

/** One game of fetch at a time, from the throw until the ball is back. */
export function useFetch(layout: GardenLayout, events: FetchEvents): [Fetch | null, (flick: Point) => void] {
  const [fetch, setFetch] = useState<Fetch | null>(null);
  const away = useRef(false);
  const later = useLater();

  function throwBall(flick: Point): void {
    if (away.current) return;
    away.current = true;
    const chase = chaseTo(layout, landingSpot(layout, flick));
    const lasts = { watch: PAUSE_MS, chase: chase.ms, sniff: PAUSE_MS, carry: chase.ms };
    const take = (index: number): void => {
      const step = STEPS[index];
      setFetch(step ? { step, flick } : null);
      if (step) return later.after(lasts[step], () => take(index + 1));
      away.current = false;
      events.onFetched(dropSpot(layout, chase));
    };
    take(0);
    events.onThrown();
  }

  return [fetch, throwBall];
}
