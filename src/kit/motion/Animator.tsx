import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type RefObject, use } from 'react';
import type { View } from 'react-native';
import { createCSSAnimatedComponent, css } from 'react-native-reanimated';

import { cached } from '@/utils/cached';

import { Showing } from '../screen/showing';
import { animationStyle, keyframesOf, stanceStyle, type Transition, transitionStyle } from './motionStyle';
import type { Move, Stance } from './moves';
import { useReduceMotion } from './reduceMotion';
import { ViewLink } from './ViewLink';

// Lighter to mount than `createAnimatedComponent`, which also looks for shared values and layout animations.
const AnimatedLink = createCSSAnimatedComponent(ViewLink);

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

type AnimatorProps = Transition & {
  readonly view: RefObject<View | null>;
  readonly to?: Stance;
  readonly move?: Move;
  readonly unit: number;
};

function CssAnimator(props: AnimatorProps): ReactElement {
  const { view, to, move, unit } = props;
  const calm = useReduceMotion();
  const plays = move && (!move.loop || use(Showing));
  const style = {
    ...(to && stanceStyle(to, unit)),
    ...(to && transitionStyle(props, calm)),
    ...(plays && animationStyle(move, keyframesFor(move, calm, unit))),
  };
  return <AnimatedLink view={view} style={style} />;
}

/** Hands a view's motion to Reanimated, which works through the whole style at each render, changed or not. */
export const Animator = memo(CssAnimator, isEqual);
