import { dot, oval, runningElaArt, shape, stroke, visitorArt, withoutGroundShadow } from '@/kit/pure';

import type { Scene } from '../book';
import { bobiAt, elaAt, put } from '../cast';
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
  meadow,
  MORNING,
  ridge,
  sky,
  sun,
  SUNSET,
  tree,
  WOOD,
} from '../scenery';
import { duck, sheep } from './animals';
import { bedroom, bridge, deckAt, dust, gust, kite, river, string, windCloud } from './props';

export const cover: Scene = () => [
  sky(DAY),
  cloud([-100, -300, 1.3]),
  ridge(-20, -50, 300, DAY[4]),
  kite([20, -235, 1.5, 14]),
  bobiAt([-75, 26, 0.72], 'wag'),
];

export const scenes = {
  flying: () => [
    sky(MORNING) + sun([-340, -400, 0.8]) + cloud([0, -400, 1.5]) + land(MORNING),
    tree([-480, -62, 0.7]) + fence(250, -62, 12) + bush([300, -44, 0.7]),
    string('M-78-206Q60-210 172-268'),
    kite([200, -352, 1, 18]),
    bobiAt([50, 16], 'wag') + elaAt([-180, 10, -1], 'wave', 'glad'),
    meadow(CREAM, '#F5A3C0'),
  ],
  wind: () => [
    sky(DAY) + land(DAY, 220) + tree([470, -60, 0.62, 9]),
    windCloud([-270, -390]) + gust([-140, -400]) + gust([-40, -290, 0.8, -8]) + gust([-560, -200]),
    leaf([60, -180, 0.8, -20]) + leaf([330, -130, 0.7, 30], '#F4A65A') + leaf([80, -430, 0.7, 10], GREEN[1]),
    kite([250, -366, -0.85, 52]),
    string('M-106-160q30-20 44 10t44 4'),
    bobiAt([90, 20, 0.95], 'tilt') + elaAt([-220, 16, 0.95], 'point', 'surprised'),
    meadow('#F6CB5B', CREAM),
  ],
  hill: () => [
    sky(DAY) +
      cloud([-250, -400, 1.6]) +
      ridge(-150, 80, 300, DAY[2]) +
      tree([520, -130, 0.36]) +
      tree([-520, -120, 0.3]),
    shape('M-1500 60Q-560 60-330-40T60-130T520-10T1500 40V1600H-1500Z', DAY[4]),
    stroke('M-700 70Q-480 50-320-14T60-104T520 16T1500 70', '#F4E4C1', 30),
    ridge(70, -30, 0, DAY[5]),
    gust([60, -400, 0.7]) + kite([280, -386, -0.62, 34]),
    dust([-270, -44, 1, -20]) +
      put([-180, -68, 0.86, -8], runningElaArt().markup) +
      bobiAt([110, -100, 0.86, 4], 'run'),
    meadow(CREAM, '#A996E8'),
    sheep([70, 52, -1]) + sheep([200, 58, -0.66]),
  ],
  bridge: () => [
    sky(DAY) + land(DAY, -260) + tree([-470, -64, 0.6]) + bush([450, -56, 0.8]),
    gust([70, -410, 0.6]) + kite([270, -376, -0.66, 24]),
    river() + bridge(),
    put([-150, deckAt(-150) + 6, 0.88, -8], runningElaArt().markup) +
      bobiAt([120, deckAt(120), 0.84, 10], 'run'),
    flower([-400, 70], '#F6CB5B') +
      flower([-470, 30], CREAM) +
      flower([390, 60], CREAM) +
      flower([-340, 330], CREAM) +
      flower([370, 420], '#F6CB5B'),
    duck([10, 84]),
    oval(14, 82, 62, 18, '#8FD0EC') + stroke('M-44 68q14 8 28 0t28 0t28 0t28 0', '#FFFFFF', 4),
  ],
  stuck: () => [
    sky(MORNING) +
      cloud([-250, -380, 1.5]) +
      land(MORNING, 420) +
      tree([-450, -70, 0.4]) +
      bush([450, -40, 0.8]),
    tree([150, 20, 1.15]),
    string('M66-300q-30 30-14 60t-10 50'),
    kite([80, -372, 0.8, 12]),
    oval(148, -100, 20, 28, '#6F4A34'),
    bobiAt([-40, 30, 0.62], 'tilt') + elaAt([-210, 26, -0.68], 'wave', 'plain'),
    meadow('#F08A7A', CREAM),
  ],
  squirrel: () => [
    sky(SUNSET, '#FDEBE0') + dot(-400, -190, 70, '#FBCB7A') + land(SUNSET, -120),
    stroke('M390-170Q300-150 130-176', WOOD.base, 24) +
      leaf([130, -176, -1, 20]) +
      leaf([150, -170, -0.9, -50], GREEN[1]),
    tree([400, 10, 1.6]),
    string('M52-200Q110-180 176-222'),
    kite([30, -282, -0.92, -14]),
    bobiAt([130, 40, -0.86], 'stretch') + elaAt([-190, 24], 'clap'),
    meadow('#F5A3C0', '#F6CB5B'),
    put([226, -176, -1.05], withoutGroundShadow(visitorArt('squirrel', 'pleased').markup)),
  ],
  home: () => [
    bedroom(),
    string('M240-400v-40') + dot(240, -440, 6, WOOD.base) + kite([240, -330, 0.95], true),
    elaAt([-40, 26], 'sleep') + bobiAt([226, 32], 'sleep'),
  ],
} satisfies Record<string, Scene>;
