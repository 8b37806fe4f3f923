import type { Source } from './packages';
import type { Part } from './score';

/** Sampled instruments playing a score. */
interface Played {
  kind: 'played';
  parts: readonly Part[];
  /** Measured in the finished file, which is refused if it is out of tune. */
  pitchHz?: number;
}

/** A cut from a recording in a package. */
interface Recorded {
  kind: 'recorded';
  source: Source;
  path: string;
  fromSeconds?: number;
  /** Plays the cut again at each of these times, counted from when it began. */
  againAtSeconds?: readonly number[];
  /** Above 1 is quicker and higher. */
  speed?: number;
}

/** Filtered noise that swells and falls: air, paper, cloth and brushes. */
interface Brushed {
  kind: 'brushed';
  bandHz: readonly [low: number, high: number];
  strokes: number;
  /** From 0, smooth as air, to 1, crisp as dry leaves. */
  grain: number;
}

export type Take = Played | Recorded | Brushed;

export interface Recipe {
  take: Take;
  seconds: number;
  fadeInSeconds?: number;
  fadeOutSeconds: number;
  underVoiceDb: number;
  /** Rolls off what is shrill above this. */
  mellowAboveHz?: number;
}
