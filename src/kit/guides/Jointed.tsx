import isEqual from 'fast-deep-equal';
import { createContext, memo, type ReactElement, type ReactNode, use, useState } from 'react';

import { Drawing } from '@/components/Drawing';

import { Moving, type MovingProps } from '../motion/Moving';
import { boxInPoints, PuppetSpace, toPoints } from '../motion/puppet';
import type { Speaker } from '../voice/line';
import { type Character, layersFor } from './character';
import { AHEAD } from './gaze';
import { isJoint, type JointLayer, type Layer } from './layers';
import type { Extras, Posture } from './rig';
import { useGaze } from './useGaze';
import { useSpeaking } from './useSpeaking';

const POSE_MS = 340;
const GAZE_MS = 180;

const Gaze = createContext(AHEAD);

/** The head follows the finger by itself, so that no other limb renders for it. */
function Head({ to, children, ...joint }: MovingProps): ReactElement {
  const gaze = useGaze();
  return (
    <Moving {...joint} to={{ ...to, rotate: (to?.rotate ?? 0) + 3 * gaze.x }}>
      <Gaze value={gaze}>{children}</Gaze>
    </Moving>
  );
}

function Eyes({ to, ...joint }: MovingProps): ReactElement {
  const { x, y } = use(Gaze);
  return (
    <Moving {...joint} to={{ ...to, x: (to?.x ?? 0) + 7 * x, y: (to?.y ?? 0) + 4 * y }} ms={GAZE_MS} ready />
  );
}

const WATCHERS: Readonly<Record<string, typeof Moving>> = { head: Head, gaze: Eyes };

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

type JointedProps = {
  readonly character: Character;
  readonly posture: Posture;
  readonly extras: Extras;
};

function Limbs({ character, posture, extras }: JointedProps): ReactNode {
  const { talking, resting } = character;
  const space = use(PuppetSpace);
  const [firstPosture, setFirstPosture] = useState<Posture | null>(posture);
  if (firstPosture && firstPosture !== posture) setFirstPosture(null);
  const swingDelayMs = firstPosture === posture ? 0 : POSE_MS;

  function draw(layers: readonly Layer[]): ReactNode {
    let drawings = 0;
    return layers.map((layer) => {
      if (!isJoint(layer))
        return <Drawing key={drawings++} art={layer} box={boxInPoints(layer.box, space)} />;
      const { name, to, move } = layer;
      if (layer.speaking) return <Mouth key={name} who={character.speaker} layer={layer} />;
      const Limb = WATCHERS[name] ?? Moving;
      const ready = !isEqual(talking.stances[name], resting.stances[name]);
      return (
        <Limb
          key={name}
          pivot={toPoints(layer.pivot, space)}
          unit={space.unit}
          to={to}
          ms={POSE_MS}
          move={move}
          ready={ready}
        >
          {draw(layer.layers)}
        </Limb>
      );
    });
  }
  return draw(layersFor(character, posture, { extras, swingDelayMs }));
}

/** A guide's limbs. They ease between postures of one frame, and breathe, blink, speak and swing with no render. */
export const Jointed = memo(Limbs);
