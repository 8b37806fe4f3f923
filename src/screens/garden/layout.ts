import { TOUCH } from '@/constants/sizes';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Box, clamp, type Size } from '@/utils/geometry';

export const PLACES = ['tree', 'cinema', 'tent', 'sleep'] as const;
export type Place = (typeof PLACES)[number];

export const PLAYTHINGS = ['bird', 'flower', 'puddle', 'snail'] as const;
export type Plaything = (typeof PLAYTHINGS)[number];

type Thing = Place | Plaything | 'ball' | 'ela';

/** Where a thing's feet stand, as parts of the safe area, and how large it is drawn. */
type Footing = readonly [x: number, y: number, scale: number];

type Composition = Record<Thing | 'sun', Footing> & { readonly horizon: number };

const GUIDE_SCALE = 0.47;

/** In points, on the smallest phone. */
const SIZES: Record<Thing, Size> = {
  tent: { width: 144, height: 150 },
  tree: { width: 172, height: 196 },
  cinema: { width: 146, height: 140 },
  sleep: { width: 140, height: 140 },
  bird: { width: TOUCH.control, height: 84 },
  flower: { width: 72, height: 90 },
  puddle: { width: 112, height: TOUCH.control },
  snail: { width: 92, height: 70 },
  ball: { width: TOUCH.control, height: TOUCH.control },
  ela: { width: ELA_SHAPE.width * GUIDE_SCALE, height: ELA_SHAPE.height * GUIDE_SCALE },
};

const PHONE: Composition = {
  horizon: 0.53,
  sun: [0.745, 0.115, 0.85],
  tent: [0.12, 0.69, 1],
  tree: [0.335, 0.6, 1],
  bird: [0.525, 0.35, 1],
  cinema: [0.665, 0.63, 1],
  sleep: [0.888, 0.69, 1],
  flower: [0.075, 0.99, 1],
  puddle: [0.25, 0.99, 1],
  ela: [0.465, 0.98, 1],
  ball: [0.745, 0.99, 1],
  snail: [0.905, 0.99, 1],
};

const TABLET: Composition = {
  horizon: 0.43,
  sun: [0.74, 0.12, 1.15],
  tent: [0.13, 0.66, 1.08],
  tree: [0.33, 0.51, 1.12],
  bird: [0.53, 0.33, 1],
  cinema: [0.685, 0.5, 1.04],
  sleep: [0.89, 0.7, 1],
  flower: [0.08, 0.94, 1],
  puddle: [0.25, 0.96, 1.05],
  ela: [0.455, 0.9, 1.12],
  ball: [0.75, 0.93, 0.9],
  snail: [0.9, 0.96, 1],
};

const UPRIGHT: Composition = {
  horizon: 0.335,
  sun: [0.64, 0.1, 0.85],
  tree: [0.26, 0.405, 1],
  bird: [0.555, 0.275, 1],
  cinema: [0.78, 0.41, 1],
  tent: [0.215, 0.625, 1],
  sleep: [0.79, 0.625, 1],
  ela: [0.36, 0.85, 1],
  ball: [0.87, 0.85, 1],
  flower: [0.115, 0.97, 1],
  puddle: [0.45, 0.98, 1],
  snail: [0.83, 0.98, 1],
};

export type GardenLayout = Record<Thing | 'bobi' | 'sun', Box> & {
  readonly screen: Size;
  /** Points for each point of the smallest phone. */
  readonly unit: number;
  /** The foot of the fence. */
  readonly horizon: number;
  /** Where the ball may come to rest: a strip of grass behind the guides and the playthings. */
  readonly lawn: Box;
};

export function layOutGarden({ width, height, safe, portrait }: Stage): GardenLayout {
  const [acrossAtOne, downAtOne] = portrait ? [360, 720] : [640, 344];
  const unit = Math.min(safe.width / acrossAtOne, safe.height / downAtOne);
  // From a phone's shape to a tablet's the scene spreads out by degrees, so no size falls between two compositions.
  const squareness = clamp((1.8 - safe.width / safe.height) / 0.4, 0, 1);
  const blend = (read: (composition: Composition) => number): number =>
    portrait ? read(UPRIGHT) : read(PHONE) + (read(TABLET) - read(PHONE)) * squareness;

  function stand(thing: Thing | 'sun', size: Size): Box {
    const scale = Math.max(
      unit * blend((all) => all[thing][2]),
      TOUCH.control / Math.min(size.width, size.height),
    );
    const [wide, tall] = [size.width * scale, size.height * scale];
    const left = safe.x + safe.width * blend((all) => all[thing][0]) - wide / 2;
    const top = safe.y + safe.height * blend((all) => all[thing][1]) - tall;
    return { x: clamp(left, safe.x, safe.x + safe.width - wide), y: top, width: wide, height: tall };
  }

  const things = Object.fromEntries(
    Object.entries(SIZES).map(([thing, size]) => [thing, stand(thing as Thing, size)]),
  ) as Record<Thing, Box>;
  const { ela, ball } = things;
  const guideScale = ela.height / ELA_SHAPE.height;
  const bobiSize = { width: BOBI_SHAPE.width * guideScale, height: BOBI_SHAPE.height * guideScale };
  const sun = stand('sun', { width: 96, height: 96 });

  return {
    ...things,
    bobi: { ...bobiSize, x: ela.x + ela.width, y: ela.y + ela.height - bobiSize.height },
    sun: { ...sun, y: sun.y + sun.height / 2 },
    screen: { width, height },
    unit,
    horizon: safe.y + safe.height * blend((all) => all.horizon),
    lawn: {
      x: safe.x + ball.width / 2,
      y: ela.y + ela.height - 78 * unit,
      width: safe.width - ball.width,
      height: 8 * unit,
    },
  };
}
