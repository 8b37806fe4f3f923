import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import type { Point } from '@/utils/geometry';

import { touches } from './touches';

function forEachChanged(report: (id: number, at: Point) => void): (event: GestureTouchEvent) => void {
  return ({ changedTouches }) => changedTouches.forEach(({ id, x, y }) => report(id, { x, y }));
}

// It never activates, so scroll views, buttons and the carousel beneath it keep working.
const everyFinger = Gesture.Manual()
  .runOnJS(true)
  .onTouchesDown(forEachChanged(touches.down))
  .onTouchesMove(forEachChanged(touches.move))
  .onTouchesUp(forEachChanged(touches.up))
  .onTouchesCancelled(touches.cancelAll);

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
