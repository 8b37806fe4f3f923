import { useEffect, useState } from 'react';

import { useShowing } from '@/kit/screen/showing';
import { useForeground } from '@/kit/stores/foreground';

import { type Daylight, daylightAt } from './daylight';

const CHECK_MS = 60_000;

export function daylightNow(): Daylight {
  return daylightAt(new Date().getHours());
}

export function useDaylight(): Daylight {
  const [daylight, setDaylight] = useState(daylightNow);
  const seen = [useShowing(), useForeground()].every(Boolean);
  useEffect(() => {
    if (!seen) return;
    const check = (): void => setDaylight(daylightNow());
    check();
    const timer = setInterval(check, CHECK_MS);
    return () => clearInterval(timer);
  }, [seen]);
  return daylight;
}
