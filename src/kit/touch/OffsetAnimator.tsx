import { memo, type ReactElement, type RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import {
  createAnimatedComponent,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import type { Point } from '@/utils/geometry';

import { useReduceMotion } from '../motion/reduceMotion';
import { ViewLink } from './ViewLink';

const AnimatedLink = createAnimatedComponent(ViewLink);

type OffsetAnimatorProps = {
  readonly view: RefObject<View | null>;
  readonly shared: SharedValue<Point>;
  readonly lagMs: number;
  readonly scale: number;
  /** Render the view with this: once a view has come to rest, Reanimated leaves its place to React. */
  readonly onStyle: (style: StyleProp<ViewStyle>) => void;
};

function SharedValueAnimator({ view, shared, lagMs, scale, onStyle }: OffsetAnimatorProps): ReactElement {
  const duration = useReduceMotion((reduced) => (reduced ? 0 : lagMs));
  const followed = useAnimatedStyle(() => {
    const lag = (to: number): number =>
      duration > 0 ? withSpring(to, { duration, dampingRatio: 1, reduceMotion: ReduceMotion.Never }) : to;
    const { x, y } = shared.get();
    return { transform: [{ translateX: lag(x) }, { translateY: lag(y) }, { scale }] };
  });
  return <AnimatedLink view={view} style={followed} onStyle={onStyle} />;
}

/** Keeps a view at an offset, on the UI thread. It must not render with its parent, which `onStyle` renders. */
export const OffsetAnimator = memo(SharedValueAnimator);
