import isEqual from 'fast-deep-equal';
import type { View, ViewStyle } from 'react-native';
import { css } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import { cached } from '@/utils/cached';

import { type CssDriver, driveCss } from './cssDriver';
import { animationStyle, keyframesOf, stanceStyle, type Transition, transitionStyle } from './motionStyle';
import { type Move, movedBy, type Stance } from './moves';
import { useReduceMotion } from './reduceMotion';

const loops = new Map<string, object | null>();

/** A loop on the spot, such as a breath, is the same at any size, so Reanimated prepares it once for every screen. */
function keyframesFor(move: Move, calm: boolean, unit: number): object | null {
  const { loop, take, frames } = move;
  if (!loop || calm || take !== undefined || frames.some(({ x, y }) => x || y))
    return keyframesOf(move, calm, unit);
  return cached(loops, JSON.stringify(frames), () => {
    const keyframes = keyframesOf(move, calm, unit);
    return keyframes && css.keyframes(keyframes);
  });
}

type Motion = Transition & { readonly to?: Stance; readonly move?: Move; readonly unit: number };

function styleOf(motion: Motion): ViewStyle {
  const { to, move, unit } = motion;
  const calm = useReduceMotion.getState();
  return {
    ...(to && stanceStyle(to, unit)),
    ...(to && transitionStyle(motion, calm)),
    ...(move && animationStyle(move, keyframesFor(move, calm, unit))),
  };
}

export type Nudge = StoreApi<Stance | null>;

type Animator = {
  readonly show: (motion: Motion) => void;
  /** The view's ref. It returns no clean-up, since react-native-web would drop it. */
  readonly attach: (view: View | null) => void;
};

/** Hands a view's motion to Reanimated: nothing until it first moves, then each change once. Loops wait while covered. */
export function createAnimator(first: Motion, showing: StoreApi<boolean>, nudge?: Nudge): Animator {
  let asked = first;
  let shown = first;
  let view: View | null = null;
  let driver: CssDriver | undefined;
  let stops: (() => void)[] = [];

  function wanted(): Motion {
    const { to, move } = asked;
    const by = nudge?.getState();
    const waits = move?.loop && !showing.getState();
    return { ...asked, to: by ? movedBy(to, by) : to, move: waits ? undefined : move };
  }

  function refresh(): void {
    if (!view) return;
    const before = shown;
    shown = wanted();
    if (!driver) {
      const eases = !isEqual(before.to, shown.to);
      if (!eases && !shown.move) return;
      driver = driveCss(view);
      stops.push(driver.stop, useReduceMotion.subscribe(onReduceMotion));
      // Reanimated eases only from a stance that it has seen.
      if (eases && before.to) driver.update(styleOf(before));
    }
    if (!isEqual(before, shown)) driver.update(styleOf(shown));
  }

  function onReduceMotion(): void {
    // No duration ends the transition. A phone would otherwise hold the view where it last eased to.
    driver?.update(styleOf({ ...shown, ms: 0, delayMs: 0 }));
    driver?.update(styleOf(shown));
  }

  return {
    show(motion) {
      asked = motion;
      refresh();
    },
    attach(mounted) {
      stops.forEach((stop) => stop());
      stops = mounted ? [showing, nudge].flatMap((store) => store?.subscribe(refresh) ?? []) : [];
      view = mounted;
      driver = undefined;
      shown = { ...asked, move: undefined };
      refresh();
    },
  };
}
