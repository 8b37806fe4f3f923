import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Stance } from '../motion/moves';
import { Joint, Part } from '../motion/puppet';
import { isJoint, type JointLayer, jointNames, type Layer, layersOf } from './layers';
import { type Extras, partsOf, type Posture } from './rig';
import { useGaze } from './useGaze';

const ORIGIN = { x: 0, y: 0 };
const POSE_MS = 340;
const GAZE_MS = 180;

/** The eyes follow the finger by themselves, so that no other limb renders for it. */
function Gazing({ to, children }: { readonly to: Stance; readonly children: ReactNode }): ReactElement {
  const { x, y } = useGaze();
  const looking = { ...to, x: (to.x ?? 0) + 7 * x, y: (to.y ?? 0) + 4 * y };
  return (
    <Joint pivot={ORIGIN} to={looking} ms={GAZE_MS}>
      {children}
    </Joint>
  );
}

function Limb({ name, to, move, layers }: JointLayer): ReactElement {
  if (name === 'gaze') return <Gazing to={to}>{draw(layers)}</Gazing>;
  return (
    <Joint pivot={ORIGIN} to={to} ms={POSE_MS} move={move}>
      {draw(layers)}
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
