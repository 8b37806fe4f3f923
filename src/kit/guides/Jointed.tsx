import isEqual from 'fast-deep-equal';
import { createContext, memo, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import type { Point } from '@/utils/geometry';

import type { Stance } from '../motion/moves';
import { Joint, Part } from '../motion/puppet';
import { AHEAD } from './gaze';
import { isJoint, type JointLayer, jointNames, type Layer, layersOf } from './layers';
import { type Extras, partsOf, type Posture } from './rig';

const ORIGIN = { x: 0, y: 0 };
const POSE_MS = 340;
const GAZE_MS = 180;

/** Where the guide looks, as the drawing sees it. A context, so that only the eyes render for it. */
export const Gaze = createContext<Point>(AHEAD);

function looking(stance: Stance, gaze: Point): Stance {
  return { ...stance, x: (stance.x ?? 0) + 7 * gaze.x, y: (stance.y ?? 0) + 4 * gaze.y };
}

function Limb({ name, to, move, layers }: JointLayer): ReactElement {
  const eyes = name === 'gaze';
  const children = useMemo(() => draw(layers), [layers]);
  return (
    <Joint pivot={ORIGIN} to={eyes ? looking(to, use(Gaze)) : to} ms={eyes ? GAZE_MS : POSE_MS} move={move}>
      {children}
    </Joint>
  );
}

// A new posture renders only the limbs that it changes.
const MemoLimb = memo(Limb, isEqual);

function draw(layers: readonly Layer[]): ReactNode {
  let drawings = 0;
  return layers.map((layer) =>
    isJoint(layer) ? <MemoLimb key={layer.name} {...layer} /> : <Part key={drawings++} art={layer} />,
  );
}

type JointedProps = {
  readonly posture: Posture;
  readonly extras: Extras;
  readonly speaking: boolean;
  /** All of this guide's postures. */
  readonly postures: Readonly<Record<string, Posture>>;
  readonly pace: number;
};

/** A guide's limbs. They ease between postures of one frame, and breathe, blink, speak and swing with no render. */
export function Jointed({ posture, extras, speaking, postures, pace }: JointedProps): ReactNode {
  const [firstPosture, setFirstPosture] = useState<Posture | null>(posture);
  if (firstPosture && firstPosture !== posture) setFirstPosture(null);
  const swingDelayMs = firstPosture === posture ? 0 : POSE_MS;
  const joints = useMemo(() => jointNames(postures, posture.frame), [postures, posture.frame]);
  return useMemo(
    () => draw(layersOf(partsOf(posture, extras, speaking), posture, joints, { pace, swingDelayMs })),
    [posture, extras, speaking, joints, pace, swingDelayMs],
  );
}
