import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/kit/pure';

import type { Item } from '../rules';
import { beeCostume, doctorCoat, partyDress } from './costumes';
import {
  at,
  BLUE,
  bow,
  BROWN,
  button,
  CREAM,
  flower,
  GREEN,
  heart,
  ORANGE,
  patterned,
  PINK,
  RED,
  ring,
  scatter,
  stitches,
  WHITE,
  YELLOW,
} from './sewing';
import { cuff, curve, type Garment, roundCollar, sleeve, stripes, top, trouserLeg } from './tailoring';

const raincoat: Garment = {
  colour: YELLOW.base,
  leg: slab(-13, -134, 26, 102, 4, '#3F7FBF') + stripes(5, -88, 12, 26, BLUE.base),
  body: [
    patterned('raincoat', top(298, 62), YELLOW.base, stroke('M-66 296Q0 315 66 296', YELLOW.deep, 9)),
    stroke('M-5 180V305', YELLOW.deep, 2.4),
    mirrored(
      shape('M0 176L15 161Q28 163 31 172L20 191Z', YELLOW.deep),
      group(
        'rotate(-7 34 266)',
        slab(21, 254, 25, 25, 8, YELLOW.deep),
        slab(19.5, 251, 28, 9, 4, YELLOW.tint),
      ),
    ),
    repeat(4, (index) => button(5, 200 + index * 24, 5, BLUE.deep, WHITE)),
  ].join(''),
  hood:
    shape('M0 20C50 24 82 56 82 104C82 150 44 176 0 176S-82 150-82 104C-82 56-50 24 0 20Z', YELLOW.base) +
    oval(0, 102, 74, 69, YELLOW.deep),
  sleeve: sleeve(YELLOW.base, YELLOW.deep, 60) + cuff(YELLOW.deep, 55),
};

const pyjamas: Garment = {
  colour: BLUE.base,
  leg:
    trouserLeg(BLUE.base) +
    scatter([5, -98, -7, -80, 6, -63], (x, y) => star(x, y, 4.5, CREAM)) +
    cuff(WHITE, -48),
  body: [
    patterned('pyjamas', top(266, 45), BLUE.base, stroke('M-50 266Q0 281 50 266', BLUE.deep, 7)),
    stroke('M0 180V272', BLUE.deep, 2),
    scatter([-22, 206, -31, 234, -15, 252, 30, 240, 16, 256], (x, y) => star(x, y, 5, CREAM)),
    shape('M22 200a11 11 0 1 0 9 17a9 9 0 0 1-9-17Z', YELLOW.base),
    repeat(3, (index) => button(0, 200 + index * 22, 4, WHITE, BLUE.deep)),
    roundCollar(WHITE),
  ].join(''),
  hat: [
    shape('M-54 60C-46 22-8 8 24 14C58 20 80 44 84 78C72 66 62 60 52 60Z', BLUE.base),
    shape('M44 38Q66 52 84 78Q70 64 52 60Z', BLUE.deep),
    scatter([-22, 36, 6, 26, 32, 31], (x, y) => star(x, y, 5, CREAM)),
    stroke('M-53 64Q0 34 53 64', WHITE, 14),
    dot(84, 82, 10, WHITE),
  ].join(''),
  sleeve:
    sleeve(BLUE.base, BLUE.deep, 60) + star(3, 14, 4.5, CREAM) + star(-2, 38, 4.5, CREAM) + cuff(WHITE, 55),
};

const dungarees: Garment = {
  colour: GREEN.base,
  leg:
    trouserLeg(GREEN.base) +
    group(
      'rotate(8 1 -78)',
      slab(-7, -86, 16, 16, 4, ORANGE.base),
      stitches('M-4-83h10v10h-10Z', CREAM, 1.1),
    ) +
    cuff('#BFE5BD', -52, 12),
  body: [
    patterned('dungarees', top(240, 38), CREAM, stripes(6, 178, 12, 90, PINK.base)),
    shape('M-24 198H24V220Q26 234 39 236L41 274H-41L-39 236Q-26 234-24 220Z', GREEN.base),
    mirrored(
      stroke('M21 171L18 200', GREEN.deep, 8),
      button(18, 204, 4.6, YELLOW.base, BROWN.base),
      stroke('M39 258Q26 257 25 244', GREEN.deep, 2),
    ),
    shape('M-14 214H14V228Q14 239 0 239T-14 228Z', GREEN.deep),
    flower(0, 226, 8, WHITE),
    stitches('M0 248V274', GREEN.deep),
    stroke('M0 274v10', GREEN.deep, 1.6),
  ].join(''),
  hat:
    group('rotate(-30 -44 62)', oval(-60, 62, 11, 5, GREEN.base), oval(-28, 60, 10, 5, GREEN.deep)) +
    flower(-44, 62, 15, WHITE),
  sleeve: patterned('tee', 'M-13 0A13 13 0 0 1 13 0L15 30H-15Z', CREAM, stripes(4, -9, 11.4, 32, PINK.base)),
};

const winterCoat: Garment = {
  colour: RED.base,
  leg: trouserLeg('#56648F') + cuff('#44507A', -48),
  body: [
    softShape(top(282, 50), RED.base, 6),
    stroke('M-42 214Q0 224 42 214M-45 238Q0 249 45 238M-48 262Q0 274 48 262M0 186V286', RED.deep, 2.2),
    dots(curve(9, 12, 292, 0.45), 8.5, CREAM),
    repeat(3, (index) => slab(-8, 206 + index * 23, 16, 5.5, 2.7, CREAM)),
    group(
      'rotate(-8 16 180)',
      slab(8, 176, 16, 48, 3, GREEN.deep),
      slab(8, 204, 16, 4, 0, CREAM),
      slab(8, 212, 16, 4, 0, CREAM),
      stroke('M10 224v5M16 224v5M22 224v5', GREEN.deep, 3),
    ),
    stroke('M-21 169Q0 184 21 169', GREEN.base, 16),
  ].join(''),
  hood:
    oval(0, 98, 85, 80, RED.base) +
    at(
      0,
      101,
      dots(
        ring(24, 68).map(({ x, y }) => ({ x, y: y * 0.94 })),
        11,
        CREAM,
      ),
    ),
  sleeve: [
    softShape('M-13 0A13 13 0 0 1 13 0L15 60H-15Z', RED.base, 4),
    stroke('M-14 18q14 5 28 0M-15 38q15 5 30 0M-15 12L-16 56', RED.deep, 2),
    oval(0, 77, 13.5, 14.5, GREEN.base),
    group('rotate(35 -10 72)', oval(-11, 73, 6.5, 9.5, GREEN.base)),
    heart(1, 79, 5, CREAM),
    dots(curve(4, 8, 60, 0), 7, CREAM),
  ].join(''),
};

const beachClothes: Garment = {
  colour: '#F7953B',
  leg:
    shape('M-21-140H20L22-94H-19Z', '#F7953B') +
    flower(6, -110, 7, WHITE) +
    slab(-20, -98, 43, 7, 3.5, WHITE),
  body: [
    slab(-39, 240, 78, 34, 6, '#F7953B'),
    patterned(
      'beach',
      top(246, 40),
      '#F7953B',
      repeat(2, (index) => stroke(`M-45 ${232 + index * 13}${'q5.6-6 11.2 0t11.2 0'.repeat(5)}`, WHITE, 4.5)),
    ),
    at(0, 203, dots(ring(8, 14), 2.6, YELLOW.tint), dot(0, 0, 9, YELLOW.tint)),
    stroke('M-15 166Q0 180 15 166', WHITE, 4),
    bow(0, 260, 8, WHITE, ORANGE.deep),
  ].join(''),
  hat: [
    shape('M-92 76C-80 40 80 40 92 76C88 88 60 68 0 68S-88 88-92 76Z', '#F3D58E'),
    shape('M-48 54C-48 6 48 6 48 54Q0 44-48 54Z', '#F8E2A8'),
    stroke('M-45 50Q0 38 45 50', '#F7953B', 10),
    stitches('M-80 72Q0 48 80 72', '#D5AE5E'),
    flower(34, 45, 11, WHITE),
  ].join(''),
  sleeve: sleeve('#F7953B', ORANGE.deep, 16) + cuff(WHITE, 13, 6),
};

export const CLOTHES: Readonly<Record<Item<'clothes'>, Garment>> = {
  raincoat,
  pyjamas,
  dungarees,
  'winter-coat': winterCoat,
  'beach-clothes': beachClothes,
  'party-dress': partyDress,
  'doctor-coat': doctorCoat,
  'bee-costume': beeCostume,
};
