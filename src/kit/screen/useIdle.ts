import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useForeground } from '../stores/foreground';
import { touches } from '../touch/touches';
import { useShowing } from './showing';
import { useLater } from './useLater';

/** Acts once when the showing screen has gone untouched this long; only a new touch starts the wait again. */
export function useIdle(ms: number, action: () => void): void {
  const showing = useShowing();
  const inFront = useForeground();
  const later = useLater();
  const act = useLatestCallback(action);
  useEffect(() => {
    if (!showing || !inFront) return;
    const wait = (): void => later.after(ms, act);
    wait();
    const stopWatching = touches.watch(({ holding }) => holding || wait());
    return () => {
      stopWatching();
      later.cancel();
    };
  }, [showing, inFront, ms, later, act]);
}
