import { useEffect, useState } from 'react';

import { useForeground } from '@/kit/stores/foreground';
import { momentNow } from '@/utils/moment';

import { ASLEEP_MS, timeBetween } from './windDown';

/** Each step darkens by less than one of a screen's 256 levels. */
const STEP_MS = 500;

/** Milliseconds since Sleep Time opened, read from the clocks, so that time in the background counts. It never falls. */
export function useTimeHere(): number {
  const [start] = useState(momentNow);
  const [ms, setMs] = useState(0);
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
