import { useRef, useState } from 'react';

import { useLater } from '@/kit/screen/useLater';
import type { Point } from '@/utils/geometry';

import { chaseTo, landingSpot } from './fetchRules';
import type { GardenLayout } from './layout';

export const THROW_MS = 1000;
const WATCH_MS = 550;
const SNIFF_MS = 550;

const STEPS = ['watch', 'chase', 'sniff', 'carry'] as const;

/** The flick is kept, not the places, so that a resize in mid-game moves everything together. */
export type Fetch = { readonly step: (typeof STEPS)[number]; readonly flick: Point };

type FetchEvents = { readonly onThrown: () => void; readonly onFetched: () => void };

/** One game of fetch at a time, from the throw until the ball is back. */
export function useFetch(layout: GardenLayout, events: FetchEvents): [Fetch | null, (flick: Point) => void] {
  const [fetch, setFetch] = useState<Fetch | null>(null);
  const away = useRef(false);
  const later = useLater();

  function throwBall(flick: Point): void {
    if (away.current) return;
    away.current = true;
    const run = chaseTo(layout, landingSpot(layout, flick)).ms;
    const lasts = { watch: WATCH_MS, chase: run, sniff: SNIFF_MS, carry: run };
    const take = (index: number): void => {
      const step = STEPS[index];
      setFetch(step ? { step, flick } : null);
      if (step) return later.after(lasts[step], () => take(index + 1));
      away.current = false;
      events.onFetched();
    };
    take(0);
    events.onThrown();
  }

  return [fetch, throwBall];
}
