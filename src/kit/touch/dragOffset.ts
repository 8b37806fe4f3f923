import { useState } from 'react';
import { makeMutable, ReduceMotion, type SharedValue, withTiming } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import { TIMING } from '@/constants/timing';
import type { Point } from '@/utils/geometry';

import { useReduceMotion } from '../motion/reduceMotion';

/** How far a view is from where it was laid out. Only the first write renders anything. */
export type DragOffset = {
  /** Empty until the first write: a shared value is costly, and most pieces are never dragged. */
  readonly shared: StoreApi<SharedValue<Point> | null>;
  /** At once, as for each move of a finger. */
  readonly moveTo: (offset: Point) => void;
  /** Eases there, or under reduce motion goes at once. */
  readonly glideTo: (offset: Point) => void;
};

function createDragOffset(): DragOffset {
  const shared = createStore<SharedValue<Point> | null>(() => null);
  function write(offset: Point): void {
    const value = shared.getState() ?? makeMutable<Point>({ x: 0, y: 0 });
    value.set(offset);
    shared.setState(value, true);
  }
  return {
    shared,
    moveTo: ({ x, y }) => write({ x, y }),
    glideTo({ x, y }) {
      const reduceMotion = useReduceMotion.getState() ? ReduceMotion.Always : ReduceMotion.Never;
      write(withTiming({ x, y }, { duration: TIMING.ease, reduceMotion }));
    },
  };
}

export function useDragOffset(): DragOffset {
  return useState(createDragOffset)[0];
}
