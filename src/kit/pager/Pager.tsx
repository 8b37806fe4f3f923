import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';

import { useReduceMotion } from '../motion/reduceMotion';
import { useThrottle } from '../screen/throttle';
import { useStage } from '../screen/stage';
import type { Ending, Finger } from '../touch/router';
import { touches } from '../touch/touches';
import { useTouchTarget } from '../touch/useTouchTarget';
import { PageCorner } from './PageCorner';
import { type Step, stepOf } from './swipe';

const TURN_MS = 420;
const TURN = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
/** A finger that has moved less than this is only resting. */
const TREMOR = 8;

type PagerProps<Page> = {
  readonly pages: readonly Page[];
  /** The page that is showing. */
  readonly index: number;
  /** The child asks for this page. On from the last one it is `pages.length`, and the screen decides what follows. */
  readonly onTurn: (index: number) => void;
  /** Fills the screen. Only the showing page and its neighbours are mounted. */
  readonly renderPage: (page: Page, index: number) => ReactElement;
  /** The showing page's handle. */
  readonly testID?: string;
  readonly turnMs?: number;
};

function fade(distance: number): ViewStyle {
  'worklet';
  return { opacity: Math.max(0, 1 - Math.abs(distance)) };
}

function SizedPager<Page>(props: PagerProps<Page>): ReactElement {
  const { pages, index, onTurn, renderPage, testID, turnMs = TURN_MS } = props;
  const { width, height } = useStage();
  const calm = useReduceMotion();
  const [firstIndex] = useState(index);
  const offset = useSharedValue(-index * width);
  const pull = useRef<{ id: number; travel: number } | null>(null);
  const pulled = useSharedValue(false);
  const throttle = useThrottle();
  const withNeighbours = useDeferredValue(true, false);

  function rest(): void {
    const target = -index * width;
    const far = Math.abs(offset.get() - target) > 2 * width;
    offset.set(far ? target : withTiming(target, { ...TURN, duration: turnMs }));
  }
  const restOnPage = useLatestCallback(rest);
  useEffect(() => restOnPage(), [index, restOnPage]);

  function turn(step: Step): void {
    if (step === 0 || index + step < 0) return;
    // Two fingers, or a double tap, turn one page.
    touches.settle();
    onTurn(index + step);
  }

  /** The page follows the finger that has gone furthest. */
  function follow({ id, start, at }: Finger): void {
    const travel = at.x - start.x;
    if (calm || (pull.current?.id !== id && Math.abs(travel) <= Math.abs(pull.current?.travel ?? TREMOR)))
      return;
    pull.current = { id, travel };
    pulled.set(true);
    const hasNeighbour = pages[index - Math.sign(travel)] !== undefined;
    offset.set(-index * width + (hasNeighbour ? travel : travel / 4));
  }

  function letGo(finger: Finger, ending: Ending): void {
    if (pull.current?.id === finger.id) {
      pull.current = null;
      rest();
    }
    if (ending !== 'cancel') turn(stepOf(finger, performance.now() - finger.downAt));
  }

  /** A tap fades the page over: sliding pictures past the eye again and again would flash. */
  function turnByTap(step: Step): void {
    pulled.set(false);
    turn(step);
  }

  function slideOrFade(distance: number): ViewStyle {
    'worklet';
    return pulled.get()
      ? { opacity: 1, transform: [{ translateX: distance * width }] }
      : { ...fade(distance), transform: [{ translateX: 0 }] };
  }

  // A swipe that begins on a corner or a button enters the page, and goes the way that the finger does.
  const surface = useTouchTarget({ backdrop: true, onEnter: follow, onMove: follow, onEnd: letGo });

  return (
    <View ref={surface} testID={testID} collapsable={false} style={StyleSheet.absoluteFill}>
      {/* The router moves it. Its own pan would cancel the app's root gesture, and counts a resting palm in. */}
      <Carousel
        scrollEnabled={false}
        scrollOffsetValue={offset}
        data={pages as Page[]}
        defaultIndex={firstIndex}
        loop={false}
        renderWindowSize={withNeighbours ? 2 : 1}
        itemSize={width}
        itemAnimation={calm ? fade : slideOrFade}
        style={{ width, height }}
        renderItem={({ item, index: place }) => <View style={styles.page}>{renderPage(item, place)}</View>}
      />
      {index > 0 && <PageCorner step={-1} onTap={() => throttle(() => turnByTap(-1))} />}
      <PageCorner step={1} onTap={() => throttle(() => turnByTap(1))} />
    </View>
  );
}

/** Full-screen pages that slide with a swipe and fade at a tap on a corner. Under reduce motion they always fade. */
export function Pager<Page>(props: PagerProps<Page>): ReactElement {
  const { width, height } = useStage();
  // The carousel keeps its measurements and its transforms, so it starts afresh on the same page.
  return <SizedPager key={`${width} ${height} ${useReduceMotion()}`} {...props} />;
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
