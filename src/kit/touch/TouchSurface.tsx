import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { touches } from './touches';
import { createTouchFeed, type TouchReport } from './touchFeed';

const feed = createTouchFeed(touches, Platform.OS === 'ios');

function report(phase: TouchReport['phase'], event: GestureTouchEvent, ended: boolean): void {
  'worklet';
  scheduleOnRN(feed, { phase, changed: event.changedTouches, ended });
}

// It never activates, so scroll views and buttons beneath it keep working.
const everyFinger = Gesture.Manual()
  .onTouchesDown((event) => report('down', event, false))
  .onTouchesMove((event) => report('move', event, false))
  .onTouchesUp((event, gesture) => {
    const last = event.numberOfTouches === 0;
    report('up', event, last);
    // A manual gesture never ends by itself, and only a worklet can end it. Failing cancels no other gesture.
    if (last) gesture.fail();
  })
  .onTouchesCancelled((event) => report('cancel', event, false));

/** The app's one gesture: it feeds every finger to the touch router. */
export function TouchSurface({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={everyFinger}>
        <View testID="touch-surface" collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
