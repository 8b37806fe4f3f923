import { clamp, distance, type Point } from '@/kit/pure';

import type { Car } from './cars';

export const STEPS = ['soap', 'scrub', 'rinse', 'dry'] as const;

export type Step = (typeof STEPS)[number];

/** `done` holds the patches that this step's tool has passed over. */
export type Wash = { readonly car: Car; readonly step: Step; readonly done: ReadonlySet<Point> };

/** In the car's own points. A dab reaches further, so that a step takes a handful of taps. */
const RUB_REACH = 30;
const DAB_REACH = 52;
const ENOUGH = 0.8;

export function begin(car: Car, step: Step = 'soap'): Wash {
  return { car, step, done: new Set() };
}

export function stepAfter(step: Step): Step | undefined {
  return STEPS[STEPS.indexOf(step) + 1];
}

export function isStepDone({ car, done }: Wash): boolean {
  return done.size === car.patches.length;
}

/** How many of the steps a patch has had, from 0 for mud to 4 for a shine. */
export function stepsHad({ step, done }: Wash, patch: Point): number {
  return STEPS.indexOf(step) + (done.has(patch) ? 1 : 0);
}

/** The mud stays under the soap and the lather until the scrubbing is done. */
export function isMuddy(wash: Wash): boolean {
  return wash.car.patches.some((patch) => stepsHad(wash, patch) < 2);
}

function distanceToStroke(point: Point, from: Point, to: Point): number {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * across + (point.y - from.y) * down) / (across ** 2 + down ** 2 || 1);
  const share = clamp(along, 0, 1);
  return distance(point, { x: from.x + across * share, y: from.y + down * share });
}

/** Most of the car is enough: the last few patches follow by themselves. */
function cover(wash: Wash, reached: (patch: Point) => boolean): Wash {
  const { patches } = wash.car;
  const done = patches.filter((patch) => wash.done.has(patch) || reached(patch));
  if (done.length === wash.done.size) return wash;
  return { ...wash, done: new Set(done.length >= patches.length * ENOUGH ? patches : done) };
}

export function rub(wash: Wash, from: Point, to: Point): Wash {
  return cover(wash, (patch) => distanceToStroke(patch, from, to) <= RUB_REACH);
}

/** The nearest patch still to do, so that every tap helps, even on the same spot. */
export function nearestLeft({ car, done }: Wash, at: Point): Point {
  const left = car.patches.filter((patch) => !done.has(patch));
  return left.sort((a, b) => distance(a, at) - distance(b, at))[0] ?? at;
}

export function dab(wash: Wash, at: Point): Wash {
  return cover(wash, (patch) => distance(patch, at) <= DAB_REACH);
}
