import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { DYES } from './dyes';
import { type Cloth, cut, printDown, trimOf } from './prints';
import { BLUE, bow, CREAM, heart, ORANGE, patterned, RED, scatter, SOOT, WHITE, YELLOW } from './shapes';
import { cuff, curve, type Garment, sleeve, top, trouserLeg } from './garmentParts';

function skirt(hem: number, flare: number): string {
  return `M-32 222H32Q${flare - 12} ${hem - 44} ${flare} ${hem - 14}Q0 ${hem + 16} ${-flare} ${hem - 14}Q${12 - flare} ${hem - 44}-32 222Z`;
}

function frill(hem: number, flare: number, fill: string): string {
  return shape(skirt(hem, flare), fill) + dots(curve(7, (flare - 10) / 3, hem, 1.3), flare / 6.2, fill);
}

export function partyDress(cloth: Cloth): Garment {
  const { base, deep, light } = cloth;
  const sash = trimOf(cloth);
  return {
    leg: slab(-12.5, -134, 25, 104, 4, sash.light),
    body: [
      frill(306, 76, deep),
      frill(295, 69, light),
      cut('skirt', skirt(296, 66), cloth),
      cut('bodice', top(224, 34), cloth),
      stroke('M-32 224Q0 232 32 224', sash.base, 9),
      bow(0, 228, 18, sash.deep, WHITE),
      dots(curve(7, 6, 185, 1.5), 3.2, WHITE),
    ].join(''),
    hat: [
      softShape('M-24 46L-29 21L-13 32L0 15L13 32L29 21L24 46Q0 40-24 46Z', YELLOW.base, 4),
      scatter([-29, 19, 0, 13, 29, 19], (x, y) => dot(x, y, 4, sash.base)),
      heart(0, 35, 6, deep),
    ].join(''),
    sleeve:
      oval(3, 7, 19, 20, light) +
      stroke('M3 0q0 9 1 18M12 0q3 9 0 18', base, 1.6) +
      slab(-13, 22, 28, 7, 3.5, deep),
  };
}

const SCRUBS = '#62C4B8';
const TUBE = '#4E6288';

export function doctorCoat(cloth: Cloth): Garment {
  const { deep, light } = cloth;
  return {
    leg: trouserLeg(SCRUBS) + cuff('#47AB9F', -47, 7),
    body: [
      softShape(top(300, 54), deep, 3),
      cut('doctor', top(300, 54), cloth),
      shape('M-15 165Q0 178 15 165L0 214Z', SCRUBS),
      mirrored(
        shape('M15 165L27 186L18 191L21 198L0 218V214Z', light),
        shape('M20 260H44V276Q44 284 32 284T20 276Z', light),
      ),
      stroke('M0 218V305', deep, 2),
      repeat(3, (index) => dot(7, 238 + index * 20, 3.2, TUBE)),
      stroke('M-28 260v-9', BLUE.deep, 4) + stroke('M-36 260v-7', ORANGE.base, 4),
      heart(32, 272, 7, RED.base),
      stroke('M-16 168C-26 196-14 208-2 206C12 208 26 196 16 168M-2 206C-2 226-8 232-18 232', TUBE, 3.4),
      dot(-21, 232, 8, TUBE) + dot(-21, 232, 4.8, '#DCE6EE'),
    ].join(''),
    hat: [
      stroke('M-61 76Q0 42 61 76', SCRUBS, 8),
      dot(0, 56, 15, DYES.white.deep),
      dot(0, 56, 11.5, WHITE),
      dot(0, 56, 3.4, DYES.white.deep),
    ].join(''),
    sleeve: softShape('M-14 0A14 14 0 0 1 14 0L15 60H-15Z', deep, 3) + sleeve(cloth, 60) + cuff(light, 54),
  };
}

/** Drawn down its own length, as a sleeve is, so that it takes the same pattern. */
function wing(cloth: Cloth, turn: number, length: number, breadth: number): string {
  const pale = cloth.base === DYES.yellow.base;
  const veins = stroke(`M0 30V${length * 1.75}M0 ${length * 1.2}l-10 14M0 ${length * 1.2}l10 14`, WHITE, 2.2);
  return group(
    `translate(8 208) rotate(${turn})`,
    oval(0, length, breadth + 2, length + 2, pale ? '#7FC2E6' : cloth.deep),
    oval(0, length, breadth - 1, length - 1, pale ? '#DDF1FC' : cloth.base),
    cloth.pattern === 'plain'
      ? veins
      : printDown(cloth, length * 0.7, length * 1.75, [breadth - 3, breadth - 10]),
  );
}

/** Always yellow and black: the cloth goes on the wings, and its colour on the trimmings too. */
export function beeCostume(cloth: Cloth): Garment {
  const pear =
    'M-15 165Q0 178 15 165L32 171Q40 176 39 198C44 222 52 240 51 260C50 290 26 302 0 302S-50 290-51 260C-52 240-44 222-39 198Q-40 176-32 171Z';
  const bands = repeat(3, (index) => `M-62 ${197 + index * 33}Q0 ${219 + index * 33} 62 ${197 + index * 33}`);
  const ruff = cloth.base === DYES.yellow.base ? CREAM : cloth.base;
  return {
    wings: mirrored(wing(cloth, -62, 44, 21), wing(cloth, -110, 49, 27)),
    leg:
      slab(-13, -134, 26, 102, 4, SOOT) +
      repeat(2, (index) => slab(-13, -80 + index * 20, 26, 8, 0, cloth.base)),
    body:
      patterned('bee', pear, YELLOW.base, stroke(bands, SOOT, 15)) + dots(curve(7, 10, 182, 1.3), 8.5, ruff),
    hat:
      stroke('M-58 70Q0 22 58 70', SOOT, 6) +
      mirrored(
        stroke('M20 48Q20 26 35 21', SOOT, 4),
        dot(38, 20, 10, cloth.base),
        dot(35, 17, 2.6, cloth.light),
      ),
    sleeve: sleeve({ ...DYES.yellow, pattern: 'plain' }, 26) + cuff(SOOT, 22, 8),
  };
}
