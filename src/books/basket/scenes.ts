import { type DrawnFruit, elaArt, oval, stroke } from '@/kit/pure';

import type { Scene } from '../book';
import { bobiAt, elaAt, fruitAt, put, shadow, type Spot, visitorAt } from '../cast';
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
  bird,
  BLANKET,
  bunting,
  burrow,
  partyHat,
  strawberryPlant,
  vine,
  watermelonSlice,
  wholeWatermelon,
} from './props';

function several(fruit: DrawnFruit, ...spots: Spot[]): string {
  return spots.map((spot) => fruitAt(spot, fruit)).join('');
}

export const cover: Scene = () => [
  sky(MORNING),
  ridge(-110, -40, 300, MORNING[4]),
  basketOf([0, -20, 1.62], 'apple', 'pear', 'strawberry', 'grapes'),
];

export const scenes = {
  empty: () => [
    sky(MORNING) + sun([-20, -370, 0.9]) + land(MORNING, 120) + fence(-660, -62, 8),
    stroke('M40 10Q200-10 290-96', '#F8E6C0', 30) +
      balloon([350, -290], '#F08A7A') +
      burrow([300, -100, 0.56]),
    visitorAt([170, -96, -0.7], 'hedgehog'),
    basketOf([-30, 40, 1.1]),
    bobiAt([230, 50, -0.9], 'sniff') + elaAt([-250, 22], 'surprised') + meadow(CREAM, '#F6CB5B'),
  ],
  apple: () => [
    sky(DAY) + cloud([-280, -390, 1.6]) + land(DAY, -200) + tree([-480, -70, 0.42]) + tree([190, -6, 1.08]),
    several('apple', [110, -330, 0.9], [250, -370, 0.9], [310, -260, 0.9], [200, -270, 0.9]),
    fruitAt([22, -186], 'apple'),
    elaAt([-90, 20, -1], 'wave') + bobiAt([-300, 30, 0.8], 'wag') + meadow('#F08A7A', CREAM),
    basketOf([80, 56, 0.9]),
  ],
  pear: () => [
    sky(DAY) + land(DAY, 380) + bush([480, -50, 0.9]),
    stroke('M-330-190Q-200-220-40-330', WOOD.base, 18) +
      leaf([-50, -326, 1, 10]) +
      leaf([-140, -262, 1, 20], GREEN[1]),
    tree([-340, -10, 1.1], ['#4F9E72', '#6DB98A', '#9AD3A6']),
    several('pear', [-396, -250, 0.9], [-340, -350, 0.9], [-270, -250, 0.9]),
    bobiAt([-150, 34, 0.86], 'tilt') + elaAt([270, 22, -1], 'point', 'gazing') + meadow('#F6CB5B', CREAM),
    stroke('M12-276v-28M36-290v-38M60-276v-28', '#FFFFFF', 5),
    bird([-76, -316, 1.1]),
    fruitAt([36, -190, 1.1, 8], 'pear'),
    basketOf([40, 50], 'apple'),
  ],
  strawberry: () => [
    sky(MORNING) + cloud([40, -390, 1.7]) + sun([250, -350, 0.9]) + land(MORNING, -420) + fence(-40, -66, 19),
    oval(390, -4, 290, 52, '#D6B48A') +
      strawberryPlant([470, -20, 0.9]) +
      strawberryPlant([310, -6, 1.3]) +
      meadow(CREAM),
    stroke('M300-16q-50-40-62 8M320-12q30-14 40 4', GREEN[0], 4),
    several('strawberry', [236, 34, 1.6], [360, 30, 1.3], [452, 10, 1.1]),
    bobiAt([0, 36, 1.5], 'sniff'),
    basketOf([-290, 30, 1.3], 'apple', 'pear'),
  ],
  grapes: () => [
    sky(DAY) + land(DAY, 40) + tree([-500, -66, 0.5]) + vine([190, -50, 1.15]),
    several('grapes', [70, -280, 0.9], [190, -272, 0.9], [300, -280, 0.9]),
    elaAt([-290, 14, 0.95], 'clap') + meadow('#A996E8', CREAM),
    fruitAt([146, 16, 1.15], 'grapes') + visitorAt([236, 30, -1.55], 'rabbit', 'pleased'),
    basketOf([-70, 46], 'apple', 'pear', 'strawberry'),
  ],
  watermelon: () => [
    sky(DAY) + cloud([-60, -400, 1.7]) + land(DAY, 520) + bush([-480, -56, 0.8]),
    stroke('M-900 50Q-200 30 120 20T900 0', '#F4E4C1', 44),
    bobiAt([-290, 46, 0.76], 'walk') + shadow(90, 30, 130) + wholeWatermelon([90, -76, 1.05, -20]),
    put([-88, 30], elaArt('carry').markup),
    stroke('M110-216q50 4 86 36M140-244q40 8 66 32', '#FFFFFF', 6) + meadow('#F5A3C0', CREAM),
    basketOf([335, -10, 0.86], 'apple', 'pear', 'strawberry', 'grapes'),
  ],
  party: () => [
    sky(SUNSET, '#FDEBE0') + land(SUNSET, 260) + bunting() + meadow('#F5A3C0', '#F6CB5B'),
    balloon([-110, -290], '#7CC0E2') + balloon([130, -280], '#F08A7A') + burrow([10, -70, 0.9]) + BLANKET,
    elaAt([-280, 20, 0.92], 'clap') + bobiAt([310, 34, 0.84], 'wag'),
    visitorAt([170, -8, -1.05], 'rabbit') +
      visitorAt([-60, -16, 1.25], 'hedgehog', 'pleased') +
      partyHat([-32, -104, 0.9, 8]),
    fruitAt([-120, 56, 0.85], 'apple') + fruitAt([-66, 60, 0.85], 'pear') + watermelonSlice([30, 62, 0.85]),
    fruitAt([96, 64, 0.85], 'strawberry') + fruitAt([122, 50, 0.85, 76], 'grapes'),
    bird([14, -250, 0.8]),
  ],
} satisfies Record<string, Scene>;
