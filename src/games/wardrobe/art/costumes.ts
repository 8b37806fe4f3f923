import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import {
  BLUE,
  bow,
  CREAM,
  heart,
  ORANGE,
  patterned,
  PINK,
  PURPLE,
  RED,
  scatter,
  SOOT,
  twinkle,
  WHITE,
  YELLOW,
} from './sewing';
import { cuff, curve, type Garment, sleeve, top, trouserLeg } from './tailoring';

function frill(hem: number, flare: number, fill: string): string {
  const scallops = dots(curve(7, (flare - 10) / 3, hem, 1.3), flare / 6.2, fill);
  return (
    shape(
      `M-32 222H32Q${flare - 12} ${hem - 44} ${flare} ${hem - 14}Q0 ${hem + 16} ${-flare} ${hem - 14}Q${12 - flare} ${hem - 44}-32 222Z`,
      fill,
    ) + scallops
  );
}

export const partyDress: Garment = {
  colour: PURPLE.base,
  leg: slab(-12.5, -134, 25, 104, 4, '#FAD3E3'),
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
    dots(curve(7, 6, 185, 1.5), 3.2, WHITE),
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

export const doctorCoat: Garment = {
  // A white scarf would be lost on Bobi's fur.
  colour: SCRUBS,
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
    `translate(12 214) rotate(${turn})`,
    oval(length, 0, length + 2, breadth + 2, '#5FB0DE'),
    oval(length, 0, length - 1, breadth - 1, '#DDF1FC'),
    stroke(`M20 0H${length * 1.7}M${length * 1.2} 0l14-9M${length * 1.2} 0l14 9`, '#9ED3EE', 2),
  );
}

export const beeCostume: Garment = {
  colour: YELLOW.base,
  wings: mirrored(wing(26, 43, 19), wing(-14, 44, 25)),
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
    dots(curve(5, 10, 177, 2), 7.5, CREAM),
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
