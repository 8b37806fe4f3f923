import { type ReactElement, type ReactNode, use, useInsertionEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { PlainView } from '@/components/PlainView';
import { type Box, placeAt, type Point } from '@/utils/geometry';

import { ShowingStore } from '../screen/showing';
import { createAnimator, type Nudge } from './animator';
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
  /** Added to `to` as it changes, with no render. Give the same one for as long as the view is mounted. */
  readonly nudge?: Nudge;
  readonly style?: ViewStyle;
  readonly testID?: string;
  readonly children?: ReactNode;
};

/** A view that eases to a stance or plays a move. It runs off the JavaScript thread, with no render for each frame. */
export function Moving(props: MovingProps): ReactElement {
  const { box, to, ms, delayMs, easing, move, pivot, unit = 1, style, testID, children } = props;
  const showing = use(ShowingStore);
  const motion = { to, ms, delayMs, easing, unit, move };
  const [{ attach, show }] = useState(() => createAnimator(motion, showing, props.nudge));
  // Before React commits the new stance, or a phone could show it for a frame and only then ease to it.
  useInsertionEffect(() => show(motion));

  const look: ViewStyle = {
    ...(box && placeAt(box)),
    ...(pivot && { transformOrigin: [pivot.x, pivot.y, 0] }),
    ...(to && stanceStyle(to, unit)),
    // Changes nothing but makes React commit: until it does, iOS leaves a view where its move was cut short.
    ...(move && { backfaceVisibility: 'visible' }),
    ...style,
  };
  return (
    <PlainView
      ref={attach}
      testID={testID}
      collapsable={false}
      style={[box ? styles.placed : styles.filling, look]}
    >
      {children}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  placed: { pointerEvents: 'box-none' },
  filling: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
