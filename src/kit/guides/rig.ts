import { art, type Art, group } from '@/utils/art';
import { type Box, inset, type Point, type Size } from '@/utils/geometry';

import type { Stance } from '../motion/moves';
import type { Outfit } from './poses';

/** Its parts are drawn about their own origin, which sits `at` a point of the parent and is what they turn on. */
export type Bone = {
  readonly name: string;
  readonly at: Point;
  readonly parts: readonly RigPart[];
  /** A mouth shows this in place of its parts while the guide speaks. */
  readonly speaking?: Art;
};

export type RigPart = Art | Bone;

export type Stances = Readonly<Record<string, Stance>>;

export type Face = {
  readonly eyes: 'open' | 'wide' | 'happy' | 'shut';
  readonly mouth: 'smile' | 'open' | 'round' | 'yawn';
};

/** What a screen may add to a guide. */
export type Extras = {
  /** The colour of Bobi's scarf. */
  readonly scarf?: string;
  /** Ela's clothes. Left out, she wears her yellow pinafore. */
  readonly outfit?: Outfit;
  /** In her hand or his mouth. The drawing's box is scaled to fit, so it should be snug. */
  readonly carrying?: Art;
  /** The bottom edge of the drawing's box rests on the head. */
  readonly hat?: Art;
};

/** A tree of bones, with the origin on the ground between the feet. */
export type Rig = (face: Face, extras: Extras) => readonly RigPart[];

export type Posture = {
  readonly rig: Rig;
  /** Postures of one frame have the same bones, and ease into one another. Others cross-fade. */
  readonly frame: string;
  readonly face: Face;
  readonly stances: Stances;
  /** The bones swing to these stances and back, taking `ms` each way. */
  readonly swing?: { readonly ms: number; readonly stances: Stances };
  /** Holds all of the still drawing: x, y, width, height. */
  readonly bounds: readonly [number, number, number, number];
};

export function bone(name: string, x: number, y: number, ...parts: RigPart[]): Bone {
  return { name, at: { x, y }, parts };
}

export function isBone(part: RigPart): part is Bone {
  return 'parts' in part;
}

export function restingBounds({ width, height }: Size): Box {
  return { x: -width / 2, y: -height, width, height };
}

/** The stance as the bone's parent sees it. */
function placed({ at }: Bone, stance: Stance = {}): Stance {
  return { ...stance, x: at.x + (stance.x ?? 0), y: at.y + (stance.y ?? 0) };
}

function markupOf(part: RigPart, stances: Stances, speaking: boolean): string {
  if (!isBone(part)) return part.markup;
  const { x, y, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = placed(part, stances[part.name]);
  const parts = speaking && part.speaking ? [part.speaking] : part.parts;
  const inside = parts.map((inner) => markupOf(inner, stances, speaking)).join('');
  const steps = [
    x || y ? `translate(${x} ${y})` : '',
    rotate ? `rotate(${rotate})` : '',
    scale * scaleX !== 1 || scale * scaleY !== 1 ? `scale(${scale * scaleX} ${scale * scaleY})` : '',
  ].filter(Boolean);
  return steps.length > 0 ? group(steps.join(' '), inside) : inside;
}

export function partsOf(posture: Posture, extras: Extras): readonly RigPart[] {
  return posture.rig(posture.face, extras);
}

/** How far a hat or a carried thing may reach outside a posture's bounds. */
const EXTRAS_REACH = 90;

/** The posture as one still drawing. */
export function flatten(posture: Posture, extras: Extras = {}, speaking: boolean = false): Art {
  const parts = partsOf(posture, extras);
  const { box, markup } = art(
    posture.bounds,
    ...parts.map((part) => markupOf(part, posture.stances, speaking)),
  );
  return { box: extras.hat || extras.carrying ? inset(box, -EXTRAS_REACH) : box, markup };
}
