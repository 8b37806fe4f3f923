import { memo, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Point } from '@/utils/geometry';

import type { Move, Stance } from '../motion/moves';
import { Joint, Part } from '../motion/puppet';
import {
  type Bone,
  type Extras,
  isBone,
  type RigPart,
  partsOf,
  placed,
  type Posture,
  type Stances,
} from './rig';

const ORIGIN = { x: 0, y: 0 };
const POSE_MS = 340;
const GAZE_MS = 180;

/** Bones of these names move by themselves. */
const LIFE: Readonly<Record<string, Move>> = {
  breath: { frames: [{}, { scaleY: 1.018, scaleX: 1.006 }, {}], ms: 3600, loop: true },
  blink: { frames: [{}, { at: 0.94 }, { at: 0.965, scaleY: 0.1 }, {}], ms: 4300, loop: true },
  speech: { frames: [{}, { scaleY: 0.3 }, { scaleY: 0.85 }, { scaleY: 0.4 }, {}], ms: 760, loop: true },
};

type LimbProps = {
  readonly bone: Bone;
  readonly stances: Stances;
  readonly ms: number;
  readonly pace: number;
};

const Drawn = memo(Part);

function draw(parts: readonly RigPart[], motion: Omit<LimbProps, 'bone'>): ReactNode {
  let drawings = 0;
  return parts.map((part) =>
    isBone(part) ? <Limb key={part.name} bone={part} {...motion} /> : <Drawn key={drawings++} art={part} />,
  );
}

function Limb({ bone, ...motion }: LimbProps): ReactElement {
  const { stances, ms, pace } = motion;
  const move = useMemo(() => {
    const life = LIFE[bone.name];
    return life && { ...life, ms: life.ms * pace, frames: life.frames.map((frame) => placed(bone, frame)) };
  }, [bone, pace]);
  return (
    <Joint
      pivot={ORIGIN}
      to={placed(bone, stances[bone.name])}
      ms={bone.name === 'gaze' ? GAZE_MS : ms}
      move={move}
    >
      {draw(bone.parts, motion)}
    </Joint>
  );
}

/** Counts the swings of a posture, from zero as it is taken. Easing each from the last means none ever jumps. */
function useSwings(posture: Posture, swinging: boolean): number {
  const [count, setCount] = useState({ posture, swings: 0 });
  if (count.posture !== posture) setCount({ posture, swings: 0 });
  useEffect(() => {
    const { swing } = count.posture;
    if (!swing || !swinging) return;
    const next = { ...count, swings: count.swings + 1 };
    const timer = setTimeout(() => setCount(next), count.swings === 0 ? POSE_MS : swing.ms);
    return () => clearTimeout(timer);
  }, [count, swinging]);
  return count.swings;
}

function looking(stances: Stances, gaze: Point): Stances {
  if (gaze.x === 0 && gaze.y === 0) return stances;
  const head: Stance = { ...stances.head, rotate: (stances.head?.rotate ?? 0) + 3 * gaze.x };
  return { ...stances, head, gaze: { x: 7 * gaze.x, y: 4 * gaze.y } };
}

type JointedProps = Extras & {
  readonly posture: Posture;
  readonly speaking: boolean;
  readonly swinging: boolean;
  readonly gaze: Point;
  /** -1 where the drawing is mirrored. */
  readonly flip: number;
  /** Stretches breaths and blinks, so that the two guides are never in step. */
  readonly pace: number;
};

export function Jointed({
  posture,
  scarf,
  carrying,
  speaking,
  swinging,
  gaze,
  flip,
  pace,
}: JointedProps): ReactNode {
  const parts = useMemo(
    () => partsOf(posture, { scarf, carrying }, speaking),
    [posture, scarf, carrying, speaking],
  );
  const swings = useSwings(posture, swinging);
  const { swing } = posture;
  const stances = swings % 2 === 1 ? { ...posture.stances, ...swing?.stances } : posture.stances;
  return draw(parts, {
    stances: looking(stances, { x: gaze.x * flip, y: gaze.y }),
    ms: swing && swings > 0 ? swing.ms : POSE_MS,
    pace,
  });
}
