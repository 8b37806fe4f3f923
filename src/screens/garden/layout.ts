import { TOUCH } from '@/constants/sizes';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, clamp, type Point, type Size } from '@/utils/geometry';

/** The four doors. */
export const PLACES = ['tree', 'cinema', 'tent', 'sleep'] as const;
export type Place = (typeof PLACES)[number];

/** What can be carried. `toy` is the one that changes with the season. */
export const TOYS = ['ball', 'can', 'toy'] as const;
export type Toy = (typeof TOYS)[number];

export const PROPS = [
  'bed',
  'puddle',
  'snail',
  'bird',
  'visitor',
  'doll',
  'drawing',
  'cloud',
  'sun',
] as const;
export type Prop = (typeof PROPS)[number];

export const FIXTURES = [...PLACES, ...TOYS, ...PROPS] as const;
type Fixture = (typeof FIXTURES)[number];

/** Where a thing's foot stands, as parts of the safe area, and how large it is drawn. */
type Footing = readonly [x: number, y: number, scale?: number];

/** The footing of `guides` is the middle of the pair at launch, and their size at the front of the lawn. */
type Composition = Record<Fixture | 'guides', Footing> & { readonly horizon: number };

const SMALL: Size = { width: TOUCH.control, height: TOUCH.control };

/** In points, on the smallest phone. */
const SIZES: Record<Fixture, Size> = {
  tent: { width: 116, height: 120 },
  tree: { width: 142, height: 161 },
  cinema: { width: 116, height: 111 },
  sleep: { width: 116, height: 120 },
  ball: SMALL,
  can: SMALL,
  toy: SMALL,
  bed: { width: 80, height: TOUCH.control },
  puddle: { width: 88, height: TOUCH.control },
  snail: SMALL,
  bird: SMALL,
  visitor: SMALL,
  doll: SMALL,
  drawing: SMALL,
  cloud: { width: 88, height: TOUCH.control },
  sun: SMALL,
};

const PHONE: Composition = {
  horizon: 0.46,
  sun: [0.462, 0.2],
  cloud: [0.765, 0.188],
  tent: [0.094, 0.59],
  tree: [0.298, 0.492],
  drawing: [0.463, 0.482],
  bird: [0.567, 0.27],
  cinema: [0.714, 0.512],
  sleep: [0.906, 0.59],
  doll: [0.07, 0.795],
  bed: [0.07, 1],
  can: [0.2, 1],
  snail: [0.318, 1],
  guides: [0.49, 0.99, 0.385],
  ball: [0.672, 1],
  puddle: [0.805, 1],
  toy: [0.94, 1],
  visitor: [0.925, 0.795],
};

const TABLET: Composition = {
  horizon: 0.42,
  sun: [0.462, 0.165],
  cloud: [0.72, 0.165],
  tent: [0.095, 0.57, 1.03],
  tree: [0.3, 0.45],
  drawing: [0.465, 0.438],
  bird: [0.568, 0.285],
  cinema: [0.715, 0.46, 1.02],
  sleep: [0.905, 0.57, 1.02],
  doll: [0.075, 0.755],
  bed: [0.075, 0.94],
  can: [0.205, 0.985],
  snail: [0.322, 1],
  guides: [0.49, 0.85, 0.44],
  ball: [0.665, 1],
  puddle: [0.8, 0.975],
  toy: [0.935, 0.93],
  visitor: [0.92, 0.755],
};

const UPRIGHT: Composition = {
  horizon: 0.365,
  sun: [0.34, 0.115],
  cloud: [0.62, 0.125],
  tree: [0.205, 0.385],
  drawing: [0.505, 0.385],
  bird: [0.53, 0.245],
  cinema: [0.8, 0.395, 1.1],
  tent: [0.18, 0.575, 1.05],
  sleep: [0.82, 0.575, 1.05],
  doll: [0.11, 0.705],
  bed: [0.125, 0.85],
  can: [0.11, 0.985],
  snail: [0.345, 1],
  guides: [0.5, 0.83, 0.42],
  puddle: [0.615, 1],
  ball: [0.89, 0.985],
  toy: [0.89, 0.85],
  visitor: [0.89, 0.705],
};

export type GardenLayout = Record<Fixture, Box> & {
  readonly screen: Size;
  /** Points for each point of the smallest phone. */
  readonly unit: number;
  /** The foot of the fence. */
  readonly horizon: number;
  /** Under the bird. A touch on it is a touch on the bird. */
  readonly birdhouse: Box;
  /** The safe area below the fence. */
  readonly lawn: Box;
  /** Between the two guides' feet, at launch. */
  readonly meetingPoint: Point;
  /** Points for each unit of a guide's drawing, at the front of the lawn. */
  readonly guideScale: number;
};

export function layOutGarden({ width, height, safe, portrait }: Stage): GardenLayout {
  const [acrossAtOne, downAtOne] = portrait ? [360, 720] : [640, 344];
  const unit = Math.min(safe.width / acrossAtOne, safe.height / downAtOne);
  // From a phone's shape to a tablet's the scene spreads out by degrees, so no size falls between two compositions.
  const squareness = clamp((1.8 - safe.width / safe.height) / 0.4, 0, 1);
  const blend = (read: (composition: Composition) => number): number =>
    portrait ? read(UPRIGHT) : read(PHONE) + (read(TABLET) - read(PHONE)) * squareness;
  const scaleOf = (name: Fixture | 'guides'): number => unit * blend((all) => all[name][2] ?? 1);
  const footing = (name: Fixture | 'guides'): Point => ({
    x: safe.x + safe.width * blend((all) => all[name][0]),
    y: safe.y + safe.height * blend((all) => all[name][1]),
  });

  function stand(name: Fixture): Box {
    const size = SIZES[name];
    const scale = Math.max(scaleOf(name), TOUCH.control / Math.min(size.width, size.height));
    const [wide, tall] = [size.width * scale, size.height * scale];
    const { x, y } = footing(name);
    return {
      x: clamp(x - wide / 2, safe.x, safe.x + safe.width - wide),
      y: y - tall,
      width: wide,
      height: tall,
    };
  }

  const horizon = safe.y + safe.height * blend((all) => all.horizon);
  const bird = stand('bird');
  return {
    ...(Object.fromEntries(FIXTURES.map((name) => [name, stand(name)])) as Record<Fixture, Box>),
    screen: { width, height },
    unit,
    horizon,
    birdhouse: { ...bird, y: footOf(bird).y, height: Math.min(bird.height * 0.6, horizon - footOf(bird).y) },
    lawn: { ...safe, y: horizon, height: safe.y + safe.height - horizon },
    meetingPoint: footing('guides'),
    guideScale: scaleOf('guides'),
  };
}

export function footOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height };
}
