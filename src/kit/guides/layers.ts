import isEqual from 'fast-deep-equal';

import { type Art, group } from '@/utils/art';
import { type Box, boxHolding, type Point } from '@/utils/geometry';

import type { Move, Stance } from '../motion/moves';
import { isBone, type Posture, type RigPart } from './rig';

/** A bone as it is shown: a view that turns about its pivot, eases to a stance, and may loop a move. */
export type JointLayer = {
  readonly name: string;
  readonly pivot: Point;
  /** Left out where the bone has no stance to ease to. */
  readonly to?: Stance;
  readonly move?: Move;
  readonly layers: readonly Layer[];
  /** What a mouth shows and does, in place of all that, while the guide speaks. */
  readonly speaking?: Pick<JointLayer, 'to' | 'move' | 'layers'>;
};

/** Pivots and drawings lie where they would if no bone were moved. */
export type Layer = Art | JointLayer;

export type Timing = {
  /** Stretches breaths and blinks, so that the two guides are never in step. */
  readonly pace: number;
  /** How long the bones take to reach the posture, before they swing. */
  readonly swingDelayMs: number;
};

/** Bones of these names move by themselves, and a mouth takes `speech` while it speaks. */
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
  return new Set([...moved, ...Object.keys(OWN_MOVES), 'gaze', 'mouth']);
}

function shifted({ box, markup }: Art, { x, y }: Point): Art {
  if (x === 0 && y === 0) return { box, markup };
  const moved: Box = { ...box, x: box.x + x, y: box.y + y };
  return { box: moved, markup: group(`translate(${x} ${y})`, markup) };
}

/** Moves parts from their parent's origin to the guide's. A bone that never moves gives its parts to its parent. */
function placeParts(parts: readonly RigPart[], origin: Point, joints: ReadonlySet<string>): RigPart[] {
  return parts.flatMap((part) => {
    if (!isBone(part)) return [shifted(part, origin)];
    const at = { x: origin.x + part.at.x, y: origin.y + part.at.y };
    return joints.has(part.name) ? [{ ...part, at }] : placeParts(part.parts, at, joints);
  });
}

function motionOf(
  name: string,
  { stances, swing }: Posture,
  timing: Timing,
): Pick<JointLayer, 'to' | 'move'> {
  const own = OWN_MOVES[name];
  if (own) return { move: { ...own, ms: own.ms * timing.pace } };
  // Few postures move the mouth, and it need not ease, since its drawing changes with them.
  if (name === 'mouth' && !stances.mouth) return {};
  const to = stances[name] ?? {};
  const swung = swing?.stances[name];
  if (!swing || !swung) return { to };
  const delayMs = timing.swingDelayMs;
  return {
    to,
    move: { frames: [to, swung, to], ms: 2 * swing.ms, loop: true, delayMs, waitsInStance: true },
  };
}

/** The fewest views that can show a posture: a joint for each bone that moves, and one drawing for each run between. */
export function layersOf(
  parts: readonly RigPart[],
  posture: Posture,
  joints: ReadonlySet<string>,
  timing: Timing,
  origin: Point = { x: 0, y: 0 },
): Layer[] {
  const layers: Layer[] = [];
  for (const part of placeParts(parts, origin, joints)) {
    const last = layers.at(-1);
    if (isBone(part)) {
      layers.push({
        name: part.name,
        pivot: part.at,
        ...motionOf(part.name, posture, timing),
        layers: layersOf(part.parts, posture, joints, timing, part.at),
        speaking: part.speaking && {
          ...motionOf('speech', posture, timing),
          layers: [shifted(part.speaking, part.at)],
        },
      });
    } else if (last && !isJoint(last)) {
      layers.splice(-1, 1, { box: boxHolding(last.box, part.box), markup: last.markup + part.markup });
    } else {
      layers.push(part);
    }
  }
  return layers;
}

/** Gives each layer that equals a known one as that very object, so that a limb which stays as it is does not render. */
export function reusing(known: readonly Layer[], layers: readonly Layer[]): Layer[] {
  return layers.map((layer, place) => {
    const other = known[place];
    if (!other) return layer;
    const own =
      isJoint(layer) && isJoint(other) ? { ...layer, layers: reusing(other.layers, layer.layers) } : layer;
    return isEqual(own, other) ? other : own;
  });
}
