import type { BobiPose, ElaPose } from '@/kit/guides/poses';
import type { Effect } from '@/kit/sound/library';
import type { Line, Speaker } from '@/kit/voice/line';

import type { Overlay } from '../art/overlays';
import type { Prop } from '../layout';
import type { Motion } from '../motions';
import type { Carried, Hat, Piece, Subject } from './state';

/** A point near something: `up` in parts of its height, and `out` in points toward the side it is played from. */
export type Where = { readonly of: Subject | 'tree'; readonly up: number; readonly out: number };

type Gait = {
  readonly run?: boolean;
  /** The scene goes on while they are on the way. */
  readonly meanwhile?: boolean;
};

type Flight = { readonly ms?: number; readonly arc?: boolean; readonly tilt?: number };

export type Step =
  | ({ readonly do: 'walk'; readonly who: Speaker; readonly to: Subject | Where } & Gait)
  | { readonly do: 'pose'; readonly who: 'ela'; readonly pose: ElaPose | null; readonly ms?: number }
  | { readonly do: 'pose'; readonly who: 'bobi'; readonly pose: BobiPose | null; readonly ms?: number }
  | { readonly do: 'face'; readonly who: Speaker; readonly toward: Subject | 'tree' }
  | { readonly do: 'makeRoom'; readonly who: Speaker; readonly around: Subject }
  | { readonly do: 'wear'; readonly who: Speaker; readonly hat: Hat | null }
  | { readonly do: 'pickUp'; readonly who: Speaker; readonly piece: Carried }
  | { readonly do: 'hold'; readonly who: Speaker; readonly piece: Carried }
  | ({ readonly do: 'send'; readonly piece: Piece; readonly to: Where | 'home' } & Flight)
  | { readonly do: 'vanish'; readonly piece: Carried }
  | { readonly do: 'stir'; readonly thing: Prop | Carried; readonly motion: Motion }
  | { readonly do: 'show'; readonly overlay: Overlay; readonly at: Where }
  | { readonly do: 'sound'; readonly effect: Effect }
  | { readonly do: 'say'; readonly lines: readonly Line[]; readonly needed: boolean }
  | { readonly do: 'wait'; readonly ms: number; readonly untilFound?: boolean }
  | { readonly do: 'stroll' | 'water' | 'pickCrop' | 'giveCrop' | 'shower' | 'interrupt' | 'settle' };

export type Scene = readonly Step[];

export function near(of: Where['of'], up: number = 0, out: number = 0): Where {
  return { of, up, out };
}

/** To stand beside a subject and face it, or to stand on a point. */
export function walk(who: Speaker, to: Subject | Where, gait: Gait = {}): Step {
  return { do: 'walk', who, to, ...gait };
}

/** A pose lasts until the next one or the end of the scene, or for `ms` if that is sooner. */
export function ela(pose: ElaPose | null, ms?: number): Step {
  return { do: 'pose', who: 'ela', pose, ms };
}

export function bobi(pose: BobiPose | null, ms?: number): Step {
  return { do: 'pose', who: 'bobi', pose, ms };
}

export function face(who: Speaker, toward: Subject | 'tree'): Step {
  return { do: 'face', who, toward };
}

/** Steps back from a thing, if in the way. The scene goes on meanwhile. */
export function makeRoom(who: Speaker, around: Subject): Step {
  return { do: 'makeRoom', who, around };
}

export function wear(who: Speaker, hat: Hat | null): Step {
  return { do: 'wear', who, hat };
}

/** Goes to the piece and takes it, unless they have it already. */
export function pickUp(who: Speaker, piece: Carried): Step {
  return { do: 'pickUp', who, piece };
}

export function hold(who: Speaker, piece: Carried): Step {
  return { do: 'hold', who, piece };
}

/** The scene goes on while it travels. */
export function send(piece: Piece, to: Where | 'home', flight: Flight = {}): Step {
  return { do: 'send', piece, to, ...flight };
}

/** Eaten or melted. A toy is back in its place when the scene ends. */
export function vanish(piece: Carried): Step {
  return { do: 'vanish', piece };
}

/** The thing moves where it stands, and looks awake for a while. */
export function stir(thing: Prop | Carried, motion: Motion): Step {
  return { do: 'stir', thing, motion };
}

export function show(overlay: Overlay, at: Where): Step {
  return { do: 'show', overlay, at };
}

export function sound(effect: Effect): Step {
  return { do: 'sound', effect };
}

/** Says the least recently heard of these, or nothing if the guides have talked enough. */
export function say(...lines: Line[]): Step {
  return { do: 'say', lines, needed: false };
}

/** For a line that a game depends on: it does not wait for a pause in the talk. */
export function callOut(...lines: Line[]): Step {
  return { do: 'say', lines, needed: true };
}

export function wait(ms: number): Step {
  return { do: 'wait', ms };
}

/** A wait that ends early when the child touches the guide who is hiding. */
export function waitToBeFound(ms: number): Step {
  return { do: 'wait', ms, untilFound: true };
}
