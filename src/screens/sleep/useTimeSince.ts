import { useEffect, useState } from 'react';

import { useForeground } from '@/kit/stores/foreground';
import { type Moment, momentNow } from '@/utils/moment';

import { ASLEEP_MS, timeBetween } from './windDown';

/** Each step darkens by less than one of a screen's 256 levels. */
const STEP_MS = 500;

/** Milliseconds since Sleep Time opened, read from the clocks, so that time in the background counts. It never falls. */
export function useTimeSince(start: Moment): number {
  const [ms, setMs] = useState(() => Math.max(0, timeBetween(start, momentNow())));
  const asleep = ms >= ASLEEP_MS;
  useEffect(() => {
    if (asleep) return;
    const look = (): void => setMs((before) => Math.max(before, timeBetween(start, momentNow())));
    const timer = setInterval(look, STEP_MS);
    const stopWatching = useForeground.subscribe(look);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [start, asleep]);
  return ms;
}
