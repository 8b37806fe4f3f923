import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useShowing } from '../screen/showing';
import { useForeground } from '../stores/foreground';
import { type Today, todayAt } from './calendar';
import { isSouthern } from './hemisphere';

const SOUTHERN = isSouthern(Intl.DateTimeFormat().resolvedOptions().timeZone);

const CHECK_MS = 60_000;

export function todayNow(): Today {
  return todayAt(new Date(), SOUTHERN);
}

/** Follows the clock while its screen is seen. The value is the same object until something in it changes. */
export function useToday(): Today {
  const [today, setToday] = useState(todayNow);
  const seen = [useShowing(), useForeground()].every(Boolean);
  useEffect(() => {
    if (!seen) return;
    const check = (): void => {
      const now = todayNow();
      if (!shallow(now, today)) setToday(now);
    };
    check();
    const timer = setInterval(check, CHECK_MS);
    return () => clearInterval(timer);
  }, [seen, today]);
  return today;
}
