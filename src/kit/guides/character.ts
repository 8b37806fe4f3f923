import isEqual from 'fast-deep-equal';

import { cached } from '@/utils/cached';
import type { Box } from '@/utils/geometry';

import type { Speaker } from '../voice/line';
import { jointNames, type Layer, layersOf, reusing } from './layers';
import { type Extras, partsOf, type Posture } from './rig';

export type Character = {
  readonly speaker: Speaker;
  readonly bounds: Box;
  readonly pace: number;
  readonly postures: Readonly<Record<string, Posture>>;
  /** With no pose given, the guide rests, and gestures while talking. */
  readonly resting: Posture;
  readonly talking: Posture;
};

type Variant = { readonly extras: Extras; readonly swingDelayMs: number };

const VARIANTS_KEPT = 4;

const recent = new Map<Posture, { variant: Variant; layers: Layer[] }[]>();

/** The guides take the same few postures at each line and on each screen, so the latest ones' layers are kept. */
export function layersFor(character: Character, posture: Posture, asked: Variant): Layer[] {
  const { postures, pace, resting, talking } = character;
  // A posture that does not swing is the same at any delay.
  const variant = posture.swing ? asked : { ...asked, swingDelayMs: 0 };
  const kept = cached(recent, posture, () => []);
  const found = kept.find((entry) => isEqual(entry.variant, variant));
  if (found) return found.layers;
  const { extras, swingDelayMs } = variant;
  const joints = jointNames(postures, posture.frame);
  const made = layersOf(partsOf(posture, extras), posture, joints, { pace, swingDelayMs });
  const layers = posture === talking ? reusing(layersFor(character, resting, variant), made) : made;
  if (kept.push({ variant, layers }) > VARIANTS_KEPT) kept.shift();
  return layers;
}
