import { type Box, clamp, layOutGame, type Move, type Random, type Stage } from '@/kit/pure';

import type { poppedLines } from './lines';

export type BalloonColour = keyof typeof poppedLines;

export type Balloon = {
  /** Never used twice in one visit. */
  readonly number: number;
  readonly colour: BalloonColour;
  /** How far up its lane it appears, from 0 to 1. */
  readonly lift: number;
  readonly lifeMs: number;
};

export const MOST_LANES = 6;
/** A balloon with its string, for each point of its width. */
export const TALLNESS = 1.6;

const FADE_MS = 700;

export function blowUp(number: number, colour: BalloonColour, random: Random): Balloon {
  return { number, colour, lift: random(), lifeMs: 11_000 + random() * 5000 };
}

/** Each balloon has a lane of its own, so none hides another, a corner button or the guides. */
export function lanesOn(stage: Stage): Box[] {
  const { area } = layOutGame(stage);
  const count = clamp(Math.floor(area.width / (96 * stage.unit ** 0.7)), 4, MOST_LANES);
  const width = area.width / count;
  return Array.from({ length: count }, (_, index) => ({ ...area, x: area.x + index * width, width }));
}

/** Where it appears, and its whole life: it fades in, drifts to the top and fades out. A calm one stays put. */
export function flightOf({ lift, lifeMs }: Balloon, lane: Box, calm: boolean): { box: Box; move: Move } {
  const height = lane.width * TALLNESS;
  const rise = (lane.height - height) * (1 - lift * (calm ? 1 : 0.5));
  const fade = FADE_MS / lifeMs;
  const lean = lift < 0.5 ? 3 : -3;
  const frames = [0, fade, 0.35, 0.65, 1 - fade, 1].map((at, index) => ({
    at,
    y: -rise * at,
    rotate: [0, 0, lean, -lean][index] ?? 0,
    opacity: at === 0 || at === 1 ? 0 : 1,
  }));
  return { box: { ...lane, y: lane.y + rise, height }, move: { frames, ms: lifeMs, easing: 'linear' } };
}
