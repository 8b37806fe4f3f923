import { oval, repeat, shape, softShape, stroke } from '@/kit/pure';

import type { Scene } from '../book';
import { bobiAt, elaAt, put, shadow, type Spot } from '../cast';
import {
  bush,
  cloud,
  CREAM,
  DAY,
  fence,
  flower,
  GREEN,
  land,
  leaf,
  type Light,
  meadow,
  ridge,
  sky,
  sun,
  tree,
  WOOD,
} from '../scenery';
import { BUTTERFLY, CAT, CHICK, FROG, LADYBIRD, VIOLET } from './creatures';

const BANDS = ['#EE5A4E', '#F7973C', '#FFD84A', '#5DBE66', '#4AA3EE', '#9666E0'] as const;
const [RED, ORANGE, YELLOW, LEAF, BLUE, PURPLE] = BANDS;
const GREY: Light = ['#B4BDC9', '#E3E6EA', '#CDD3D6', '#C0C8C9', '#B5BFBC', '#A8B3B0'];

/** The rainbow gains a band with each colour that is found. */
function rainbow(spot: Spot, bands: number, breadth: number = 23): string {
  const arcs = BANDS.slice(0, bands).map((colour, index) => {
    const radius = 340 - index * breadth;
    return stroke(`M${-radius} 60V0a${radius} ${radius} 0 0 1 ${2 * radius} 0v60`, colour, breadth + 1);
  });
  return put(spot, ...arcs);
}

/** A page washed in the colour that has just been found. */
function found(bands: number, light: Light): string {
  return sky(light) + rainbow([0, -100, 1.04], bands, 11) + land(light, bands * 170 - 500);
}

function puddle(x: number, y: number, reach: number, colour: string): string {
  return (
    oval(x, y, reach, reach / 5, colour) +
    stroke(`M${x - reach / 2} ${y}q${reach / 3} 8 ${reach * 0.7} 0`, '#FFFFFF', 4, 0.7)
  );
}

function pumpkin(spot: Spot): string {
  return put(
    spot,
    shadow(0, 0, 54),
    stroke('M0-66q0-14 10-18', GREEN[0], 8),
    oval(0, -34, 52, 36, '#E97F22'),
    oval(0, -34, 34, 36, ORANGE),
    oval(0, -34, 13, 36, '#FAAE62'),
  );
}

function reeds(spot: Spot): string {
  return put(
    spot,
    stroke('M0 0q-4-70-26-120M14 0V-150M28 0q6-60 30-96', GREEN[0], 7),
    stroke('M14-150v-34', WOOD.shade, 16),
  );
}

const rain = stroke(
  repeat(
    130,
    (drop) => `M${((drop * 0.7549) % 1) * 1400 - 700} ${((drop * 0.5698) % 1) * 1300 - 1150}l-7 22`,
  ),
  '#FFFFFF',
  4,
  0.7,
);

const umbrella =
  stroke('M0-256V24q0 16-14 14', WOOD.shade, 6) +
  softShape(`M-168-156C-150-276 150-276 168-156${'q-42-24-84 0'.repeat(4)}z`, '#8793A6', 6) +
  shape('M0-249Q-72-226-84-152q42-24 84 0q42-24 84 0Q72-226 0-249Z', '#F3F1EE');

export const cover: Scene = () => [
  sky(DAY),
  rainbow([0, -130, 0.62], 6),
  ridge(-70, -40, 300, DAY[4]),
  elaAt([0, 24, 0.72], 'clap'),
];

export const scenes = {
  rain: () => [
    sky(GREY, '#98A3B3') +
      cloud([-290, -400, 2.4], '#98A3B3') +
      cloud([270, -390, 2.8], '#A3ADBB') +
      land(GREY),
    tree([380, -56, 0.66], ['#8F9C9C', '#A1ADAC', '#BCC5C3']) + fence(-640, -60, 9) + rain,
    puddle(-300, 50, 96, '#D5DEE8') + puddle(270, 46, 110, '#D5DEE8'),
    put([-22, -142, 1.2, -1], umbrella),
    bobiAt([104, 24, 0.86], 'tilt') + elaAt([-108, 20], 'talk', 'surprised'),
  ],
  red: () => [
    found(1, ['#F8D5D0', '#FEF3EC', '#F3D9CF', '#E4DDBE', '#C9DFAE', '#B5D69E']),
    flower([400, -20, 2.6], RED) + flower([490, 0, 1.9], RED) + flower([-450, -20, 2.1], RED),
    shape('M-10 0Q150-80 340-10Q170 80-10 0', GREEN[1]) + stroke('M-40 8Q140 6 300-8', GREEN[0], 5),
    put([170, -8, 1.15], LADYBIRD),
    elaAt([-240, 20], 'point') + meadow(RED),
  ],
  orange: () => [
    found(2, ['#FCDDB8', '#FFF6E6', '#F8DFBA', '#EFDBA8', '#DDE0A4', '#CBD795']),
    tree([-440, -50, 0.8], ['#E97F22', ORANGE, '#FDC98F']) +
      pumpkin([350, 0, 1.2]) +
      pumpkin([460, -30, 0.8]),
    leaf([-300, 30, 0.8, 20], ORANGE) + leaf([-280, -150, 0.7, 60], ORANGE),
    put([130, 24, 1.2], CAT),
    bobiAt([-140, 26, 1.15], 'stretch') + meadow(ORANGE),
  ],
  yellow: () => [
    found(3, ['#FCEFB4', '#FFFBEA', '#F6EBB4', '#E9E6A2', '#C9E09C', '#B7D78E']),
    fence(300, -60, 10) +
      flower([-400, -30, 3.2], YELLOW) +
      flower([-510, -16, 2.4], YELLOW) +
      flower([420, -10, 2.2], YELLOW),
    put([-150, 22, 1.15], CHICK),
    shadow(-290, 40, 36) + softShape('M-326 0l18 12l18-16l18 16l18-12q0 40-36 40t-36-40z', CREAM, 4),
    elaAt([170, 22, -1], 'talk', 'glad') + meadow(YELLOW),
  ],
  green: () => [
    found(4, ['#D2EED6', '#F5FBEE', '#C5E6BE', '#AFDCA6', '#9CD394', '#8AC986']),
    tree([-480, -60, 0.66]) + bush([470, -56]),
    oval(150, 16, 290, 72, '#B8E4E4') + puddle(340, 20, 60, '#B8E4E4') + reeds([370, -20]),
    oval(140, 18, 150, 32, '#3F8F55') + oval(140, 14, 146, 28, '#86CB7C') + oval(-50, 40, 44, 11, GREEN[0]),
    put([140, 16, 1.2], FROG),
    bobiAt([-240, 20, 1.15], 'tilt') + flower([-420, 70], CREAM) + bush([-220, 330, 0.9]) + reeds([220, 420]),
  ],
  blue: () => [
    found(5, ['#BFE0FA', '#EFF8FE', '#C3DDF2', '#B9DDD8', '#B0DCB4', '#9DD2A4']),
    flower([420, -16, 2.2], BLUE) + flower([-480, -24, 1.8], BLUE) + flower([340, 10, 1.4], BLUE),
    shadow(170, 10, 70) + put([140, -60, 1.1, 12], BUTTERFLY),
    bobiAt([-100, 34, 0.9, -6], 'run') + elaAt([-310, 6, 0.9], 'point', 'gazing') + meadow(BLUE),
  ],
  purple: () => [
    found(6, ['#DED2F8', '#F9F4FE', '#DCD0F0', '#CBD3D6', '#BADAB0', '#A7D0A0']),
    bush([-460, -44, 1.1], ['#9B7FDB', '#B79FEC', CREAM]) +
      bush([470, -50, 0.9], ['#9B7FDB', '#B79FEC', CREAM]),
    put([10, 24, 1.08], VIOLET),
    bobiAt([-210, 28], 'sniff') + elaAt([260, 22, 0.95], 'clap') + meadow(PURPLE),
  ],
  together: () => [
    sky(DAY) + sun([-330, -380, 0.9]) + rainbow([0, -84, 1.08], 6) + land(DAY, 300),
    cloud([-330, -130, 2.6]) + cloud([330, -130, -2.6]),
    put([330, -10, 0.56], VIOLET) + put([110, -200, 0.38, 14], BUTTERFLY),
    bobiAt([80, 10, 0.82], 'wag') +
      elaAt([-70, 6, 0.88], 'wave', 'glad') +
      meadow(...BANDS.filter((band) => band !== LEAF)),
    put([-240, 14, 0.62], CAT) +
      put([-350, 36, -0.48], LADYBIRD) +
      put([-160, 62, 0.42], CHICK) +
      put([220, 44, 0.56], FROG),
  ],
} satisfies Record<string, Scene>;
