import { memo, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import { Drawing } from '@/components/Drawing';
import { cached } from '@/utils/cached';

import { Moving } from '../motion/Moving';
import { boxInPoints, PuppetSpace, type Space, toPoints } from '../motion/puppet';
import type { Speaker } from '../voice/line';
import { type Character, layersFor } from './character';
import { isJoint, type JointLayer, type Layer } from './layers';
import type { Extras, Posture } from './rig';
import type { Gaze } from './useGaze';
import { useSpeaking } from './useSpeaking';

const POSE_MS = 340;
const GAZE_MS = 180;

/** It follows the voice by itself, in one drawing's view: on a phone a new view would be empty for a moment. */
function Mouth({ who, layer }: { readonly who: Speaker; readonly layer: JointLayer }): ReactElement {
  const space = use(PuppetSpace);
  const { to, move, layers } = (useSpeaking(who) && layer.speaking) || layer;
  const [art] = layers;
  return (
    <Moving pivot={toPoints(layer.pivot, space)} unit={space.unit} to={to} move={move}>
      {art && !isJoint(art) && <Drawing art={art} box={boxInPoints(art.box, space)} />}
    </Moving>
  );
}

/** A limb that two postures share keeps its element, and so does not render as they change. */
function createDrawer(speaker: Speaker, space: Space, gaze: Gaze): (layers: Layer[]) => ReactNode {
  const elements = new WeakMap<Layer, ReactElement>();

  function drawJoint(layer: JointLayer): ReactElement {
    const { name, pivot, to, move } = layer;
    if (layer.speaking) return <Mouth key={name} who={speaker} layer={layer} />;
    return (
      <Moving
        key={name}
        pivot={toPoints(pivot, space)}
        unit={space.unit}
        to={to}
        ms={name === 'gaze' ? GAZE_MS : POSE_MS}
        move={move}
        nudge={gaze[name]}
      >
        {draw(layer.layers)}
      </Moving>
    );
  }

  function draw(layers: readonly Layer[]): ReactNode {
    let drawings = 0;
    return layers.map((layer) =>
      isJoint(layer) ? (
        cached(elements, layer, () => drawJoint(layer))
      ) : (
        <Drawing key={drawings++} art={layer} box={boxInPoints(layer.box, space)} />
      ),
    );
  }

  return draw;
}

type JointedProps = {
  readonly character: Character;
  readonly posture: Posture;
  readonly extras: Extras;
  readonly gaze: Gaze;
};

function Limbs({ character, posture, extras, gaze }: JointedProps): ReactNode {
  const space = use(PuppetSpace);
  const draw = useMemo(() => createDrawer(character.speaker, space, gaze), [character, space, gaze]);
  const [firstPosture, setFirstPosture] = useState<Posture | null>(posture);
  if (firstPosture && firstPosture !== posture) setFirstPosture(null);
  const swingDelayMs = firstPosture === posture ? 0 : POSE_MS;
  return draw(layersFor(character, posture, { extras, swingDelayMs }));
}

/** A guide's limbs. They ease between postures of one frame, and breathe, blink, speak and swing with no render. */
export const Jointed = memo(Limbs);
