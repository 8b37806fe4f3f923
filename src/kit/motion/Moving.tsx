import isEqual from 'fast-deep-equal';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type Box, placeAt, type Point } from '@/utils/geometry';

import { Animator } from './Animator';
import { stanceStyle, type Transition } from './motionStyle';
import type { Move, Stance } from './moves';

export type MovingProps = Transition & {
  /** Left out, it fills its parent. */
  readonly box?: Box;
  /** Eased into whenever it changes. Under reduce motion it is taken at once, and only `opacity` fades. */
  readonly to?: Stance;
  /** Plays in place of `to`, and a finished one holds its last frame. Nest two to have both. */
  readonly move?: Move;
  /** What it turns and scales about, from its own top left corner. Left out, its centre. */
  readonly pivot?: Point;
  /** Points for each unit of a stance's `x` and `y`. */
  readonly unit?: number;
  /** For a view whose stance is sure to change: it costs more to mount, and that first change saves a render. */
  readonly ready?: boolean;
  readonly style?: ViewStyle;
  readonly testID?: string;
  readonly children?: ReactNode;
};

/** A view that eases to a stance or plays a move. It runs off the JavaScript thread, with no render for each frame. */
export function Moving(props: MovingProps): ReactElement {
  const { box, to, ms, delayMs, easing, move, pivot, unit = 1, style, testID, children } = props;
  const view = useRef<View>(null);
  const [animated, setAnimated] = useState(props.ready || move !== undefined);
  // Reanimated eases only from a stance that it has seen, so the first one is kept until the animator has mounted.
  const [firstStance, setFirstStance] = useState(animated ? undefined : to);
  if (!animated && (move || !isEqual(to, firstStance))) setAnimated(true);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render must come before the next frame
    if (animated && firstStance) setFirstStance(undefined);
  }, [animated, firstStance]);

  const stance = firstStance ?? to;
  const look: ViewStyle = {
    ...(box && placeAt(box)),
    ...(pivot && { transformOrigin: [pivot.x, pivot.y, 0] }),
    ...(stance && stanceStyle(stance, unit)),
    // Changes nothing but makes React commit: until it does, iOS leaves a view where its move was cut short.
    ...(move && { backfaceVisibility: 'visible' }),
    ...style,
  };
  return (
    <>
      <View
        ref={view}
        testID={testID}
        collapsable={false}
        style={[box ? styles.placed : styles.filling, look]}
      >
        {children}
      </View>
      {animated && (
        <Animator view={view} to={stance} ms={ms} delayMs={delayMs} easing={easing} move={move} unit={unit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placed: { pointerEvents: 'box-none' },
  filling: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
