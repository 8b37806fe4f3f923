import { createContext, type RefObject, use, useEffect, useState } from 'react';
import type { View } from 'react-native';

import { distance, type Point } from '@/utils/geometry';

import { IsShowingNow, useShowing } from '../screen/showing';
import { useLater } from '../screen/useLater';
import { touches } from '../touch/touches';
import { AHEAD, gazeToward } from './gaze';
import type { Facing } from './poses';

const LINGER_MS = 900;

type Watcher = { readonly view: RefObject<View | null>; readonly facing: Facing };

/** The guide whose eyes these are, or `null` while they are shut. */
export const Watching = createContext<Watcher | null>(null);

/** Follows the finger that moved last, and comes back to the front a moment after it lifts. */
export function useGaze(): Point {
  const watcher = useShowing() ? use(Watching) : null;
  const [gaze, setGaze] = useState(AHEAD);
  if (!watcher && gaze !== AHEAD) setGaze(AHEAD);
  const isShowingNow = use(IsShowingNow);
  const later = useLater();
  useEffect(() => {
    if (!watcher) return;
    const { view, facing } = watcher;
    let last = AHEAD;
    let box: DOMRect | undefined;
    const look = (next: Point): void => {
      if (distance(last, next) > 0) setGaze(next);
      last = next;
    };
    const stop = touches.watch(({ phase, finger }) => {
      if (phase === 'up' || phase === 'cancel') return later.after(LINGER_MS, () => look(AHEAD));
      if (!isShowingNow()) return;
      later.cancel();
      if (phase === 'down' || !box) box = view.current?.getBoundingClientRect();
      if (!box?.width) return;
      const { x, y } = gazeToward(finger.at, box);
      look({ x: facing === 'left' ? -x : x, y });
    });
    return () => {
      stop();
      later.cancel();
    };
  }, [watcher, isShowingNow, later]);
  return gaze;
}
