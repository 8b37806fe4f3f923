import { createContext, type RefObject, use, useEffect, useState } from 'react';
import type { View } from 'react-native';

import { TIMING } from '@/constants/timing';
import { distance, type Point } from '@/utils/geometry';

import { useShowing } from '../screen/showing';
import { useLater } from '../screen/useLater';
import { touches } from '../touch/touches';
import { AHEAD, gazeToward } from './gaze';
import type { Facing } from './poses';

const LINGER_MS = 900;

type Watcher = { readonly view: RefObject<View | null>; readonly facing: Facing };

/** The guide whose eyes these are, or `null` while they are shut. */
export const Watching = createContext<Watcher | null>(null);

/** Follows the finger that moved last, a moment late, and comes back to the front after it lifts. */
export function useGaze(): Point {
  const watcher = useShowing() ? use(Watching) : null;
  const [gaze, setGaze] = useState(AHEAD);
  if (!watcher && gaze !== AHEAD) setGaze(AHEAD);
  const later = useLater();
  useEffect(() => {
    if (!watcher) return;
    const { view, facing } = watcher;
    let last = AHEAD;
    let fingerAt: Point | undefined;
    let lifted = false;
    const look = (next: Point): void => {
      if (distance(last, next) > 0) setGaze(next);
      last = next;
    };
    const linger = (): void => later.after(LINGER_MS, () => look(AHEAD));
    const react = (): void => {
      const box = view.current?.getBoundingClientRect();
      const { x, y } = fingerAt && box?.width ? gazeToward(fingerAt, box) : AHEAD;
      fingerAt = undefined;
      look({ x: facing === 'left' ? -x : x, y });
      if (lifted) linger();
    };
    const stop = touches.watch(({ phase, finger }) => {
      const reacting = fingerAt !== undefined;
      lifted = phase === 'up' || phase === 'cancel';
      if (!lifted) fingerAt = finger.at;
      if (reacting) return;
      if (lifted) linger();
      else later.after(TIMING.reaction, react);
    });
    return () => {
      stop();
      later.cancel();
    };
  }, [watcher, later]);
  return gaze;
}
