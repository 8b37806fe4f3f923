import { art, group, softShape } from '@/utils/art';

import { CROP_ART } from './crops';
import { BALL, FLOWER } from './playthings';
import { CAN, SEASON_TOY_ART } from './toys';

export const CARRIED_ART = { ball: BALL, can: CAN, ...SEASON_TOY_ART, ...CROP_ART };

const SNOW_CAP = 'M-26 0q0-22 16-22q10-12 22-2q14 4 14 24q-8 6-14 0q-12 8-22 0q-8 6-16 0z';

export const HATS = {
  flower: art([-56, -56, 112, 84], group('translate(0 92)', FLOWER.bloom.markup)),
  snow: art([-30, -32, 60, 26], softShape(SNOW_CAP, '#B7D0EA', 5), softShape(SNOW_CAP, '#FFFFFF', 1)),
};
