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

/** Hands a view's motion to Reanimated: nothing until it first moves, and then each change once. */
export function createAnimator(first: Motion, nudge?: Nudge): Animator {
  let wanted = first;
  let refresh: (() => void) | undefined;

  function attach(view: View): () => void {
    let shown: Motion = { ...wanted, move: undefined };
    let driver: CssDriver | undefined;
    refresh = () => {
      const by = nudge?.getState();
      const before = shown;
      shown = by ? { ...wanted, to: movedBy(wanted.to, by) } : wanted;
      const eases = !isEqual(before.to, shown.to);
      if (!eases && isEqual(before.move, shown.move) && (!driver || before.unit === shown.unit)) return;
      if (!driver) {
        driver = driveCss(view);
        // Reanimated eases only from a stance that it has seen.
        if (eases && before.to) driver.update(styleOf(before));
      }
      driver.update(styleOf(shown));
    };
    refresh();
    const stops = [
      useReduceMotion.subscribe(() => driver?.update(styleOf(shown))),
      nudge?.subscribe(refresh),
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
      wanted = motion;
      refresh?.();
    },
  };
}
