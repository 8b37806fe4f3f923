import { type Art, group } from '@/utils/art';
import { type Box, boxHolding, type Point } from '@/utils/geometry';

import type { Move, Stance } from '../motion/moves';
import { type Bone, isBone, placed, type Posture, type RigPart } from './rig';

/** A bone as it is shown: a view that eases to its stance, and may loop a move. */
export type JointLayer = {
  readonly name: string;
  readonly to: Stance;
  readonly move?: Move;
  readonly layers: readonly Layer[];
};

export type Layer = Art | JointLayer;

export type Timing = {
  /** Stretches breaths and blinks, so that the two guides are never in step. */
  readonly pace: number;
  /** How long the bones take to reach the posture, before they swing. */
  readonly swingDelayMs: number;
};

/** Bones of these names move by themselves. */
const OWN_MOVES: Readonly<Record<string, Move>> = {
  breath: { frames: [{}, { scaleY: 1.018, scaleX: 1.006 }, {}], ms: 3600, loop: true },
  blink: { frames: [{}, { at: 0.94 }, { at: 0.965, scaleY: 0.1 }, {}], ms: 4300, loop: true },
  speech: { frames: [{}, { scaleY: 0.3 }, { scaleY: 0.85 }, { scaleY: 0.4 }, {}], ms: 760, loop: true },
};

export function isJoint(layer: Layer): layer is JointLayer {
  return 'layers' in layer;
}

/** The bones that need a view of their own: those that a frame's postures move, and those that move by themselves. */
export function jointNames(postures: Readonly<Record<string, Posture>>, frame: string): ReadonlySet<string> {
  const moved = Object.values(postures)
    .filter((posture) => posture.frame === frame)
    .flatMap(({ stances, swing }) => Object.keys({ ...stances, ...swing?.stances }));
  return new Set([...moved, ...Object.keys(OWN_MOVES), 'gaze']);
}

function shifted({ box, markup }: Art, { x, y }: Point): Art {
  if (x === 0 && y === 0) return { box, markup };
  const moved: Box = { ...box, x: box.x + x, y: box.y + y };
  return { box: moved, markup: group(`translate(${x} ${y})`, markup) };
}

/** Gives a bone's parts to its parent, where the bone never moves. */
function withoutFixedBones(parts: readonly RigPart[], joints: ReadonlySet<string>): RigPart[] {
  return parts.flatMap((part) => {
    if (!isBone(part) || joints.has(part.name)) return [part];
    return withoutFixedBones(part.parts, joints).map((inner) =>
      isBone(inner)
        ? { ...inner, at: { x: inner.at.x + part.at.x, y: inner.at.y + part.at.y } }
        : shifted(inner, part.at),
    );
  });
}

function moveOf(bone: Bone, { stances, swing }: Posture, { pace, swingDelayMs }: Timing): Move | undefined {
  const swung = swing?.stances[bone.name];
  if (swing && swung) {
    const frames = [stances[bone.name], swung, stances[bone.name]].map((frame) => placed(bone, frame));
    return { frames, ms: 2 * swing.ms, loop: true, delayMs: swingDelayMs, waitsInStance: true };
  }
  const own = OWN_MOVES[bone.name];
  return own && { ...own, ms: own.ms * pace, frames: own.frames.map((frame) => placed(bone, frame)) };
}

/** The fewest views that can show a posture: a joint for each bone that moves, and one drawing for each run between. */
export function layersOf(
  parts: readonly RigPart[],
  posture: Posture,
  joints: ReadonlySet<string>,
  timing: Timing,
): Layer[] {
  const layers: Layer[] = [];
  for (const part of withoutFixedBones(parts, joints)) {
    const last = layers.at(-1);
    if (isBone(part)) {
      layers.push({
        name: part.name,
        to: placed(part, posture.stances[part.name]),
        move: moveOf(part, posture, timing),
        layers: layersOf(part.parts, posture, joints, timing),
      });
    } else if (last && !isJoint(last)) {
      layers.splice(-1, 1, { box: boxHolding(last.box, part.box), markup: last.markup + part.markup });
    } else {
      layers.push(part);
    }
  }
  return layers;
}
