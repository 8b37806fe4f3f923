import bird from '@assets/pictures/bird.webp';
import grapes from '@assets/pictures/grapes.webp';
import hedgehog from '@assets/pictures/hedgehog.webp';
import pear from '@assets/pictures/pear.webp';
import rabbit from '@assets/pictures/rabbit.webp';
import apple from '@assets/pictures/red-apple.webp';
import strawberry from '@assets/pictures/strawberry.webp';
import watermelon from '@assets/pictures/watermelon.webp';

import { oval, stroke } from '@/kit/pure';

import type { Scene } from '../book';
import { bobiAt, elaAt, picture, shadow } from '../cast';
import {
  bush,
  cloud,
  CREAM,
  DAY,
  fence,
  GREEN,
  land,
  leaf,
  meadow,
  MORNING,
  ridge,
  sky,
  sun,
  SUNSET,
  tree,
  WOOD,
} from '../scenery';
import {
  balloon,
  basketOf,
  BLANKET,
  bunting,
  burrow,
  partyHat,
  strawberryPlant,
  vine,
  wholeWatermelon,
} from './props';

export const cover: Scene = () => [
  sky(MORNING),
  ridge(-110, -40, 300, MORNING[4]),
  ...basketOf([0, -20, 1.62], apple, pear, strawberry, grapes),
];

export const scenes = {
  empty: () => [
    sky(MORNING) + sun([-20, -370, 0.9]) + land(MORNING, 120) + fence(-660, -62, 8),
    stroke('M40 10Q200-10 290-96', '#F8E6C0', 30) +
      balloon([350, -290], '#F08A7A') +
      burrow([300, -100, 0.56]),
    picture(hedgehog, 180, -84, 90),
    ...basketOf([-30, 40, 1.1]),
    bobiAt([200, 50, -0.9], 'sniff') + elaAt([-250, 22], 'talk', 'surprised') + meadow(CREAM, '#F6CB5B'),
  ],
  apple: () => [
    sky(DAY) + cloud([-280, -390, 1.6]) + land(DAY, -200) + tree([-480, -70, 0.42]) + tree([190, -6, 1.08]),
    ...(
      [
        [130, -350],
        [260, -370],
        [310, -260],
        [210, -250],
      ] as const
    ).map(([x, y]) => picture(apple, x, y, 58)),
    elaAt([-130, 20, -1], 'wave') + bobiAt([-330, 30, 0.8], 'wag') + meadow('#F08A7A', CREAM),
    picture(apple, -4, -208, 104),
    ...basketOf([70, 56, 0.9]),
  ],
  pear: () => [
    sky(DAY) + land(DAY, 380) + bush([480, -50, 0.9]),
    stroke('M-330-190Q-200-220-40-330', WOOD.base, 18) +
      leaf([-50, -326, 1, 10]) +
      leaf([-140, -262, 1, 20], GREEN[1]),
    tree([-340, -10, 1.1], ['#4F9E72', '#6DB98A', '#9AD3A6']),
    ...(
      [
        [-396, -250],
        [-340, -350],
        [-270, -250],
      ] as const
    ).map(([x, y]) => picture(pear, x, y, 64)),
    bobiAt([-150, 34, 0.86], 'tilt') + elaAt([270, 22, -1], 'point', 'gazing') + meadow('#F6CB5B', CREAM),
    stroke('M6-330v-34M36-344v-44M66-330v-34', '#FFFFFF', 5),
    picture(bird, -76, -308, 110),
    picture(pear, 36, -186, 140),
    ...basketOf([40, 50], apple),
  ],
  strawberry: () => [
    sky(MORNING) + cloud([40, -390, 1.7]) + sun([250, -350, 0.9]) + land(MORNING, -420) + fence(-40, -66, 19),
    oval(330, -4, 330, 52, '#D6B48A') +
      strawberryPlant([420, -20, 0.9]) +
      strawberryPlant([240, -6, 1.45]) +
      meadow(CREAM),
    picture(strawberry, 396, 4, 50),
    picture(strawberry, 200, 40, 140),
    bobiAt([-50, 36, 1.35], 'sniff'),
    ...basketOf([-320, 10, 0.95], apple, pear),
  ],
  grapes: () => [
    sky(DAY) + land(DAY, 40) + tree([-500, -66, 0.5]) + vine([190, -50, 1.15]),
    ...[70, 190, 300].map((x) => picture(grapes, x, -280, 70)),
    elaAt([-290, 14, 0.95], 'clap') + shadow(240, 26, 80) + meadow('#A996E8', CREAM),
    picture(rabbit, 250, 34, 220),
    picture(grapes, 120, -10, 140),
    ...basketOf([-90, 46], apple, pear, strawberry),
  ],
  watermelon: () => [
    sky(DAY) + cloud([-60, -400, 1.7]) + land(DAY, 520) + bush([-480, -56, 0.8]),
    stroke('M-900 50Q-200 30 120 20T900 0', '#F4E4C1', 44),
    bobiAt([-316, 46, 0.76], 'run') +
      shadow(90, 30, 130) +
      wholeWatermelon([90, -88, 1.2, -20]) +
      elaAt([-190, 26], 'pat'),
    stroke('M110-240q50 4 86 36M140-268q40 8 66 32', '#FFFFFF', 6) + meadow('#F5A3C0', CREAM),
    ...basketOf([345, -20, 0.76], apple, pear, strawberry, grapes),
  ],
  party: () => [
    sky(SUNSET, '#FDEBE0') + land(SUNSET, 260) + bunting() + meadow('#F5A3C0', '#F6CB5B'),
    balloon([-110, -290], '#7CC0E2') + balloon([130, -280], '#F08A7A') + burrow([10, -70, 0.9]) + BLANKET,
    elaAt([-270, 20, 0.92], 'clap') + bobiAt([300, 34, 0.84], 'wag'),
    picture(rabbit, 180, 0, 130),
    picture(hedgehog, 10, 14, 190),
    partyHat([-44, -100, 1, -24]),
    ...[apple, pear, watermelon, strawberry, grapes].map((fruit, index) =>
      picture(fruit, index * 70 - 120, 62, 68),
    ),
    picture(bird, 20, -246, 70),
  ],
} satisfies Record<string, Scene>;
