import type { ViewStyle } from 'react-native';

import { TIMING } from '@/constants/timing';

import type { Easing, Frame, Move, Stance } from './moves';

export type Transition = { readonly ms?: number; readonly delayMs?: number; readonly easing?: Easing };

function moves({ x, y, rotate, scale, scaleX, scaleY }: Stance): boolean {
  return (x ?? y ?? rotate ?? scale ?? scaleX ?? scaleY) !== undefined;
}

/** Always the same steps in the same order, so that any two stances ease into one another. */
function transformOf(stance: Stance, unit: number): NonNullable<ViewStyle['transform']> {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = stance;
  return [
    { translateX: x * unit },
    { translateY: y * unit },
    { rotate: `${rotate}deg` },
    { scaleX: scale * scaleX },
    { scaleY: scale * scaleY },
  ];
}

function framesFor(move: Move, calm: boolean): readonly Frame[] {
  if (!calm) return move.frames;
  return move.calmFrames ?? move.frames.map(({ opacity, at }) => ({ opacity, at }));
}

/** Keyframes for Reanimated's CSS animations, or `null` when reduce motion leaves nothing to play. */
export function keyframesOf(move: Move, calm: boolean, unit: number): Record<string, ViewStyle> | null {
  const frames = framesFor(move, calm);
  const travels = frames.some(moves);
  const fades = frames.some((frame) => frame.opacity !== undefined);
  if (!travels && !fades) return null;

  const keyframes: Record<string, ViewStyle> = {};
  frames.forEach((frame, index) => {
    const style = {
      ...(travels && { transform: transformOf(frame, unit) }),
      ...(fades && { opacity: frame.opacity ?? 1 }),
    };
    keyframes[`${Math.round((frame.at ?? index / (frames.length - 1)) * 1000) / 10}%`] = style;
    // Reanimated restarts an animation only when its keyframes differ, so each take adds a frame too early to see.
    if (index === 0 && move.take !== undefined) keyframes[`${((move.take % 90) + 1) / 1000}%`] = style;
  });
  return keyframes;
}

export function stanceStyle(stance: Stance, unit: number): ViewStyle {
  return { transform: transformOf(stance, unit), opacity: stance.opacity ?? 1 };
}

export function transitionStyle(
  { ms = TIMING.ease, delayMs = 0, easing }: Transition,
  calm: boolean,
): object {
  return {
    transitionProperty: calm ? ['opacity'] : ['transform', 'opacity'],
    transitionDuration: ms,
    transitionDelay: delayMs,
    transitionTimingFunction: easing ?? 'ease-in-out',
  };
}

export function animationStyle(move: Move, animationName: object | null): object | null {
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
