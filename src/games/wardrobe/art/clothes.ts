import { dot, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/kit/pure';

import type { Item } from '../rules';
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
  PURPLE,
  RED,
  ring,
  scatter,
  SOOT,
  stitches,
  twinkle,
  WHITE,
  YELLOW,
} from './sewing';

/** Cut into the pieces that move apart, listed from back to front. One sleeve and one leg serve both sides. */
export type Garment = {
  /** Bobi's scarf takes this. */
  readonly colour: string;
  readonly wings?: string;
  readonly hood?: string;
  readonly leg?: string;
  readonly body: string;
  readonly hat?: string;
  readonly sleeve: string;
};

function top(hem: number, flare: number): string {
  return `M-15 165Q0 178 15 165L34 171Q42 175 40 196L${flare} ${hem - 6}Q${flare + 1} ${hem} ${flare - 6} ${hem + 2}Q0 ${hem + 11} ${6 - flare} ${hem + 2}Q${-flare - 1} ${hem} ${-flare} ${hem - 6}L-40 196Q-42 175-34 171Z`;
}

function sleeve(fill: string, seam: string, length: number): string {
  return (
    shape(`M-13 0A13 13 0 0 1 13 0L15 ${length}H-15Z`, fill) +
    stroke(`M-13.2 12L-14.4 ${length - 2}`, seam, 1.6)
  );
}

function cuff(fill: string, y: number, depth: number = 9): string {
  return slab(-16, y, 32, depth, depth / 2, fill);
}

/** Narrow enough at the ankle to go inside any boot. */
function trouserLeg(fill: string): string {
  return shape('M-21-140H19L15-42H-15L-21-110Z', fill);
}

function roundCollar(fill: string): string {
  return mirrored(shape('M0 173L15 163Q27 168 24 180C20 192 2 190 0 173Z', fill));
}

const raincoat: Garment = {
  colour: YELLOW.base,
  leg:
    slab(-13, -134, 26, 102, 4, BLUE.tint) +
    repeat(5, (index) => slab(-13, -88 + index * 12, 26, 5, 0, BLUE.base)),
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
    patterned(
      'dungarees',
      top(240, 38),
      CREAM,
      repeat(6, (index) => slab(-45, 178 + index * 12, 90, 5, 0, PINK.base)),
    ),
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
  sleeve: patterned(
    'tee',
    'M-13 0A13 13 0 0 1 13 0L15 30H-15Z',
    CREAM,
    repeat(4, (index) => slab(-16, -9 + index * 11.4, 32, 5, 0, PINK.base)),
  ),
};

const winterCoat: Garment = {
  colour: RED.base,
  leg: trouserLeg('#56648F') + cuff('#44507A', -48),
  body: [
    softShape(top(282, 50), RED.base, 6),
    stroke('M-42 214Q0 224 42 214M-45 238Q0 249 45 238M-48 262Q0 274 48 262M0 186V286', RED.deep, 2.2),
    repeat(9, (index) => dot(-48 + index * 12, 292 - (index - 4) ** 2 * 0.45, 8.5, CREAM)),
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
      ring(24, 68, (x, y) => dot(x, y * 0.94, 11, CREAM)),
    ),
  sleeve: [
    softShape('M-13 0A13 13 0 0 1 13 0L15 60H-15Z', RED.base, 4),
    stroke('M-14 18q14 5 28 0M-15 38q15 5 30 0M-15 12L-16 56', RED.deep, 2),
    oval(0, 77, 13.5, 14.5, GREEN.base),
    group('rotate(35 -10 72)', oval(-11, 73, 6.5, 9.5, GREEN.base)),
    heart(1, 79, 5, CREAM),
    repeat(4, (index) => dot(-12 + index * 8, 60, 7, CREAM)),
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
    at(
      0,
      203,
      ring(8, 14, (x, y) => dot(x, y, 2.6, YELLOW.tint)),
      dot(0, 0, 9, YELLOW.tint),
    ),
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

function frill(hem: number, flare: number, fill: string): string {
  const scallops = repeat(7, (index) =>
    dot(((index - 3) * (flare - 10)) / 3, hem - (index - 3) ** 2 * 1.3, flare / 6.2, fill),
  );
  return (
    shape(
      `M-32 222H32Q${flare - 12} ${hem - 44} ${flare} ${hem - 14}Q0 ${hem + 16} ${-flare} ${hem - 14}Q${12 - flare} ${hem - 44}-32 222Z`,
      fill,
    ) + scallops
  );
}

const partyDress: Garment = {
  colour: PURPLE.base,
  leg: slab(-12.5, -134, 25, 104, 4, WHITE),
  body: [
    frill(306, 78, '#7B5CD9'),
    frill(283, 66, PURPLE.base),
    frill(258, 52, '#C4B2F8'),
    shape(top(224, 36), PURPLE.base),
    scatter([-44, 280, -16, 285, 14, 284, 42, 279, -58, 302, -28, 308, 0, 310, 29, 307, 58, 301], (x, y) =>
      twinkle(x, y, 4.5, CREAM),
    ),
    stroke('M-33 224Q0 232 33 224', PINK.base, 9),
    bow(0, 228, 18, PINK.deep, YELLOW.base),
    repeat(7, (index) => dot((index - 3) * 6, 185 - (index - 3) ** 2 * 1.5, 3.2, WHITE)),
  ].join(''),
  hat: [
    softShape('M-24 46L-29 21L-13 32L0 15L13 32L29 21L24 46Q0 40-24 46Z', YELLOW.base, 4),
    scatter([-29, 19, 0, 13, 29, 19], (x, y) => dot(x, y, 4, PINK.base)),
    heart(0, 35, 6, PURPLE.deep),
  ].join(''),
  sleeve:
    oval(1, 5, 18, 19, '#C4B2F8') +
    stroke('M-5 0q-2 9 0 18M7 0q2 9 0 18', PURPLE.base, 1.6) +
    slab(-13, 19, 27, 7, 3.5, PURPLE.deep),
};

const COAT_SEAM = '#C3D2DE';
const SCRUBS = '#62C4B8';

const doctorCoat: Garment = {
  colour: WHITE,
  leg: trouserLeg(SCRUBS) + cuff('#47AB9F', -47, 7),
  body: [
    softShape(top(300, 54), COAT_SEAM, 3),
    shape(top(300, 54), WHITE),
    shape('M-15 165Q0 178 15 165L0 214Z', SCRUBS),
    mirrored(
      stroke('M16 166L27 186L18 191L21 198L0 218', COAT_SEAM, 2),
      shape('M20 260H44V276Q44 284 32 284T20 276Z', '#E4EDF4'),
    ),
    stroke('M0 218V305', COAT_SEAM, 2),
    repeat(3, (index) => dot(7, 238 + index * 20, 3.2, SCRUBS)),
    stroke('M-28 260v-9', BLUE.deep, 4) + stroke('M-36 260v-7', ORANGE.base, 4),
    heart(32, 272, 7, RED.base),
    stroke('M-16 168C-26 196-14 208-2 206C12 208 26 196 16 168M-2 206C-2 226-8 232-18 232', '#4E6288', 3.4),
    dot(-21, 232, 8, '#4E6288') + dot(-21, 232, 4.8, '#DCE6EE'),
  ].join(''),
  hat:
    stroke('M-61 76Q0 42 61 76', SCRUBS, 8) +
    dot(0, 56, 15, COAT_SEAM) +
    dot(0, 56, 11.5, WHITE) +
    dot(0, 56, 3.4, COAT_SEAM),
  sleeve:
    softShape('M-13 0A13 13 0 0 1 13 0L15 62H-15Z', COAT_SEAM, 3) +
    sleeve(WHITE, WHITE, 62) +
    stroke('M-14 54H14', COAT_SEAM, 1.6),
};

function wing(turn: number, length: number, breadth: number): string {
  return group(
    `translate(14 216) rotate(${turn})`,
    oval(length, 0, length + 2, breadth + 2, '#9ED3EE'),
    oval(length, 0, length - 1, breadth - 1, '#EDF8FE'),
    stroke(`M20 0H${length * 1.7}M${length * 1.2} 0l14-9M${length * 1.2} 0l14 9`, '#BFE3F5', 2),
  );
}

const beeCostume: Garment = {
  colour: YELLOW.base,
  wings: mirrored(wing(42, 44, 21), wing(0, 43, 27)),
  leg:
    slab(-13, -134, 26, 102, 4, SOOT) +
    repeat(2, (index) => slab(-13, -80 + index * 20, 26, 8, 0, YELLOW.base)),
  body: [
    patterned(
      'bee',
      'M-15 165Q0 178 15 165L34 171C48 196 58 226 56 254C54 288 28 302 0 302S-54 288-56 254C-58 226-48 196-34 171Z',
      YELLOW.base,
      repeat(3, (index) =>
        stroke(`M-62 ${200 + index * 33}Q0 ${222 + index * 33} 62 ${200 + index * 33}`, SOOT, 15),
      ),
    ),
    repeat(5, (index) => dot((index - 2) * 10, 177 - (index - 2) ** 2 * 2, 7.5, CREAM)),
  ].join(''),
  hat:
    stroke('M-58 70Q0 22 58 70', SOOT, 6) +
    mirrored(
      stroke('M20 48Q20 26 35 21', SOOT, 4),
      dot(38, 20, 9, YELLOW.base),
      dot(36, 17, 2.6, YELLOW.tint),
    ),
  sleeve: sleeve(SOOT, SOOT, 58) + cuff(YELLOW.base, 54),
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
