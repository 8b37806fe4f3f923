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
  /** The view's ref. */
  readonly attach: (view: View) => () => void;
};

/** Hands a view's motion to Reanimated: nothing until it first moves, then each change once. Loops wait while covered. */
export function createAnimator(first: Motion, showing: StoreApi<boolean>, nudge?: Nudge): Animator {
  let asked = first;
  let refresh: (() => void) | undefined;

  function wanted(): Motion {
    const { to, move } = asked;
    const by = nudge?.getState();
    return {
      ...asked,
      to: by ? movedBy(to, by) : to,
      move: move?.loop && !showing.getState() ? undefined : move,
    };
  }

  function attach(view: View): () => void {
    let shown: Motion = { ...asked, move: undefined };
    let driver: CssDriver | undefined;
    refresh = () => {
      const before = shown;
      shown = wanted();
      const eases = !isEqual(before.to, shown.to);
      if (driver ? isEqual(before, shown) : !eases && !shown.move) return;
      if (!driver) {
        driver = driveCss(view);
        // Reanimated eases only from a stance that it has seen.
        if (eases && before.to) driver.update(styleOf(before));
      }
      driver.update(styleOf(shown));
    };
    refresh();
    const stops = [
      showing.subscribe(refresh),
      nudge?.subscribe(refresh),
      useReduceMotion.subscribe(() => driver?.update(styleOf(shown))),
    ];
    return () => {
      refresh = undefined;
      stops.forEach((stop) => stop?.());
      driver?.stop();
    };
  }

  return {
    attach,
    show(motion) {
      asked = motion;
      refresh?.();
    },
  };
}
