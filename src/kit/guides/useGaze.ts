import { type RefObject, startTransition, useEffect, useState } from 'react';
import type { View } from 'react-native';

import { distance, type Point } from '@/utils/geometry';

import { useLater } from '../screen/useLater';
import { touches } from '../touch/touches';
import { AHEAD, gazeToward } from './gaze';

const LINGER_MS = 900;

/** Follows the finger that moved last, and comes back to the front a moment after it lifts. */
export function useGaze(view: RefObject<View | null>, watching: boolean): Point {
  const [gaze, setGaze] = useState(AHEAD);
  const later = useLater();
  useEffect(() => {
    if (!watching) return;
    let last = AHEAD;
    let box: DOMRect | undefined;
    const look = (next: Point): void => {
      // Whatever was touched answers first.
      if (distance(last, next) > 0) startTransition(() => setGaze(next));
      last = next;
    };
    const stop = touches.watch(({ phase, finger }) => {
      if (phase === 'up' || phase === 'cancel') return later.after(LINGER_MS, () => look(AHEAD));
      later.cancel();
      if (phase === 'down' || !box) box = view.current?.getBoundingClientRect();
      if (box?.width) look(gazeToward(finger.at, box));
    });
    return () => {
      stop();
      look(AHEAD);
    };
  }, [view, watching, later]);
  return gaze;
}
