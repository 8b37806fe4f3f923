import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  makeMutable,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { TIMING } from '@/constants/timing';
import { type Box, placeAt, type Point } from '@/utils/geometry';

import { useReduceMotion } from '../motion/reduceMotion';

/** How far a view is from where it was laid out. Writing it renders nothing. */
export type DragOffset = {
  readonly shared: SharedValue<Point>;
  /** At once, as for each move of a finger. */
  readonly moveTo: (offset: Point) => void;
  /** Eases there, or under reduce motion goes at once. */
  readonly glideTo: (offset: Point) => void;
};

function createDragOffset(): DragOffset {
  // Made at first use: a shared value is costly, and most pieces are never dragged.
  let made: SharedValue<Point> | undefined;
  const shared = (): SharedValue<Point> => (made ??= makeMutable<Point>({ x: 0, y: 0 }));
  return {
    get shared() {
      return shared();
    },
    moveTo: ({ x, y }) => shared().set({ x, y }),
    glideTo({ x, y }) {
      const reduceMotion = useReduceMotion.getState() ? ReduceMotion.Always : ReduceMotion.Never;
      shared().set(withTiming({ x, y }, { duration: TIMING.ease, reduceMotion }));
    },
  };
}

export function useDragOffset(): DragOffset {
  return useState(createDragOffset)[0];
}

type FollowingProps = {
  readonly offset: DragOffset;
  /** Where it is at no offset. Left out, it fills its parent. */
  readonly box?: Box;
  /** Trails this far behind, so several on one offset make a trail. Under reduce motion nothing trails. */
  readonly lagMs?: number;
  readonly scale?: number;
  readonly testID?: string;
  readonly children: ReactNode;
};

/** A view that follows an offset on the UI thread. */
export function Following({
  offset,
  box,
  lagMs = 0,
  scale = 1,
  testID,
  children,
}: FollowingProps): ReactElement {
  const { shared } = offset;
  const duration = useReduceMotion((reduced) => (reduced ? 0 : lagMs));
  const followed = useAnimatedStyle(() => {
    const lag = (to: number): number =>
      duration > 0 ? withSpring(to, { duration, dampingRatio: 1, reduceMotion: ReduceMotion.Never }) : to;
    const { x, y } = shared.get();
    return { transform: [{ translateX: lag(x) }, { translateY: lag(y) }, { scale }] };
  });
  return (
    <Animated.View
      testID={testID}
      style={[box ? placeAt(box) : StyleSheet.absoluteFill, styles.passive, followed]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
