import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

import { TIMING } from '@/constants/timing';
import { type Box, placeAt, type Point } from '@/utils/geometry';

import { Showing } from '../screen/showing';
import { keyframesOf, transformOf } from './motionStyle';
import type { Easing, Move, Stance } from './moves';
import { useReduceMotion } from './reduceMotion';

// Lighter to mount than `Animated.View`, which also looks for shared values and layout animations.
const AnimatedView = createCSSAnimatedComponent(View);

export type MovingProps = {
  /** Left out, it fills its parent. */
  readonly box?: Box;
  /** Eased into whenever it changes. Under reduce motion it is taken at once, and only `opacity` fades. */
  readonly to?: Stance;
  readonly ms?: number;
  readonly delayMs?: number;
  readonly easing?: Easing;
  /** Plays in place of `to`, and a finished one holds its last frame. Nest two to have both. */
  readonly move?: Move;
  /** What it turns and scales about, from its own top left corner. Left out, its centre. */
  readonly pivot?: Point;
  /** Points for each unit of a stance's `x` and `y`. */
  readonly unit?: number;
  readonly style?: ViewStyle;
  readonly testID?: string;
  readonly children?: ReactNode;
};

function transitionStyle({ ms = TIMING.ease, delayMs = 0, easing }: MovingProps, calm: boolean): object {
  return {
    transitionProperty: calm ? ['opacity'] : ['transform', 'opacity'],
    transitionDuration: ms,
    transitionDelay: delayMs,
    transitionTimingFunction: easing ?? 'ease-in-out',
  };
}

function animationStyle(move: Move, calm: boolean, unit: number): object | null {
  const animationName = keyframesOf(move, calm, unit);
  return (
    animationName && {
      animationName,
      animationDuration: move.ms,
      animationDelay: move.delayMs ?? 0,
      animationTimingFunction: move.easing ?? 'ease-in-out',
      animationIterationCount: move.loop ? 'infinite' : 1,
      animationFillMode: move.waitsInStance ? 'forwards' : 'both',
    }
  );
}

/** A view that eases to a stance or plays a move. It runs off the JavaScript thread, with no render for each frame. */
export function Moving(props: MovingProps): ReactElement {
  const { box, to, move, pivot, unit = 1, style, testID, children } = props;
  const calm = useReduceMotion();
  const plays = move && (!move.loop || use(Showing));
  const look: ViewStyle = {
    ...(box && placeAt(box)),
    ...(pivot && { transformOrigin: [pivot.x, pivot.y, 0] }),
    ...(to && { transform: transformOf(to, unit), opacity: to.opacity ?? 1 }),
    ...(to && transitionStyle(props, calm)),
    ...(plays && animationStyle(move, calm, unit)),
    ...style,
  };
  return (
    <AnimatedView testID={testID} style={[box ? styles.placed : styles.filling, look]}>
      {children}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  placed: { pointerEvents: 'box-none' },
  filling: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
