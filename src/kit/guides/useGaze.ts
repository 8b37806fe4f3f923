import { type RefObject, use, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { createStore } from 'zustand';

import type { Point } from '@/utils/geometry';

import type { Nudge } from '../motion/animator';
import type { Stance } from '../motion/moves';
import { IsShowingNow } from '../screen/showing';
import { gazeToward } from './gaze';
import type { Facing } from './poses';
import { watchedFinger } from './watchedFinger';

/** By the name of the bone that each turns. */
export type Gaze = Readonly<Record<string, Nudge>>;

const createNudge = (): Nudge => createStore<Stance | null>(() => null);

/** Turns a guide's head and eyes to the watched finger, with no render. With no `facing`, they stay ahead. */
export function useGaze(view: RefObject<View | null>, facing: Facing | null): Gaze {
  const isShowingNow = use(IsShowingNow);
  const [bones] = useState(() => ({ head: createNudge(), gaze: createNudge() }));
  useEffect(() => {
    if (!facing) return;
    const side = facing === 'left' ? -1 : 1;
    const look = (toward: Point | null): void => {
      bones.head.setState(toward && { rotate: 3 * side * toward.x }, true);
      bones.gaze.setState(toward && { x: 7 * side * toward.x, y: 4 * toward.y }, true);
    };
    const stop = watchedFinger.subscribe((finger) => {
      const box = finger && isShowingNow() ? view.current?.getBoundingClientRect() : undefined;
      look(finger && box?.width ? gazeToward(finger, box) : null);
    });
    return () => {
      stop();
      look(null);
    };
  }, [bones, facing, isShowingNow, view]);
  return bones;
}
