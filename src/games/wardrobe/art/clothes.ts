import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { type Cloth, cut, printDown, printOver, trimOf } from './prints';
import {
  at,
  bow,
  BROWN,
  button,
  CREAM,
  flower,
  GREEN,
  heart,
  patterned,
  ring,
  stitches,
  WHITE,
  YELLOW,
} from './shapes';
import {
  cuff,
  curve,
  type Garment,
  printedLeg,
  roundCollar,
  sleeve,
  stripes,
  top,
  trouserLeg,
} from './garmentParts';

export function raincoat(cloth: Cloth): Garment {
  const { base, deep, light } = cloth;
  const hood = 'M0 20C50 24 82 56 82 104C82 150 44 176 0 176S-82 150-82 104C-82 56-50 24 0 20Z';
  return {
    leg: slab(-13, -134, 26, 102, 4, '#4F6FA8') + stripes(5, -88, 12, 26, '#A9C8EA'),
    body: [
      cut('raincoat', top(298, 60), cloth, stroke('M-66 296Q0 315 66 296', deep, 9)),
      stroke('M-5 180V302', deep, 2.4),
      mirrored(
        shape('M0 176L15 161Q28 163 31 172L20 191Z', deep),
        group('rotate(-7 34 266)', slab(21, 254, 25, 25, 8, deep), slab(19.5, 251, 28, 9, 4, light)),
      ),
      repeat(4, (index) => button(5, 200 + index * 24, 5, trimOf(cloth).deep, WHITE)),
    ].join(''),
    hood: shape(hood, base) + oval(0, 102, 74, 69, deep),
    sleeve: sleeve(cloth, 60) + cuff(deep, 55),
  };
}

export function pyjamas(cloth: Cloth): Garment {
  const { base, deep } = cloth;
  const cap = 'M-58 62C-48 22-8 8 24 14C58 20 80 44 84 78C72 66 62 62 56 62Z';
  return {
    leg: printedLeg(cloth) + cuff(WHITE, -48),
    body: [
      cut('pyjamas', top(266, 45), cloth, stroke('M-50 266Q0 281 50 266', deep, 7)),
      stroke('M0 180V270', deep, 7),
      shape('M12 198H34V213Q34 222 23 222T12 213Z', deep),
      shape('M23 202a8 8 0 1 0 7 12a6.5 6.5 0 0 1 -7-12Z', YELLOW.base),
      repeat(3, (index) => button(0, 202 + index * 22, 4, WHITE, deep)),
      roundCollar(WHITE),
    ].join(''),
    hat: [
      patterned('nightcap', cap, base, printOver(cloth, { y: 26, width: 130, height: 30 })),
      shape('M44 38Q66 52 84 78Q70 64 52 60Z', deep),
      stroke('M-55 66Q0 34 55 66', WHITE, 14),
      dot(84, 82, 10, WHITE),
    ].join(''),
    sleeve: sleeve(cloth, 60) + cuff(WHITE, 55),
  };
}

export function dungarees(cloth: Cloth): Garment {
  const { deep, light } = cloth;
  const plain = cloth.pattern === 'plain';
  // A striped shirt would fight with a pattern.
  const shirt = plain ? trimOf(cloth).base : trimOf(cloth).light;
  const shirtFill = plain ? CREAM : shirt;
  const patch = slab(-7, -86, 16, 16, 4, YELLOW.base) + stitches('M-4-83h10v10h-10Z', BROWN.base, 1.1);
  return {
    leg: printedLeg(cloth) + (plain ? group('rotate(8 1 -78)', patch) : '') + cuff(light, -52, 12),
    body: [
      patterned('shirt', top(240, 38), shirtFill, stripes(6, 178, 12, 90, shirt)),
      cut('bib', 'M-25 196H25V218Q27 232 39 234L41 274H-41L-39 234Q-27 232-25 218Z', cloth),
      mirrored(
        stroke('M21 171L18 198', deep, 8),
        button(18, 202, 4.6, YELLOW.base, BROWN.base),
        stroke('M39 258Q26 257 25 244', deep, 2),
      ),
      shape('M-13 214H13V227Q13 237 0 237T-13 227Z', deep),
      flower(0, 225, 7.5, WHITE),
      stroke('M0 262v22', deep, 1.6),
    ].join(''),
    hat:
      group('rotate(-30 -44 62)', oval(-60, 62, 11, 5, GREEN.base), oval(-28, 60, 10, 5, GREEN.deep)) +
      flower(-44, 62, 15, WHITE),
    sleeve: shape('M-14 0A14 14 0 0 1 14 0L15 30H-15Z', shirtFill) + stripes(3, 1, 12, 29, shirt),
  };
}

export function winterCoat(cloth: Cloth): Garment {
  const { base, deep } = cloth;
  const wool = trimOf(cloth);
  const quilting = 'M-42 214Q0 224 42 214M-45 238Q0 249 45 238M-48 262Q0 274 48 262';
  const fur = ring(24, 68).map(({ x, y }) => ({ x, y: y * 0.94 }));
  return {
    leg: trouserLeg('#56648F') + cuff('#44507A', -48),
    body: [
      softShape(top(282, 50), base, 6),
      cut('coat', top(282, 50), cloth, cloth.pattern === 'plain' ? stroke(quilting, deep, 2.2) : ''),
      stroke('M0 186V286', deep, 2.2),
      dots(curve(9, 12, 292, 0.45), 8.5, CREAM),
      repeat(3, (index) => slab(-8, 206 + index * 23, 16, 5.5, 2.7, BROWN.deep)),
      group(
        'rotate(-8 16 180)',
        slab(8, 176, 16, 48, 3, wool.deep),
        at(16, 0, stripes(2, 203, 9, 16, CREAM)),
        stroke('M10 224v5M16 224v5M22 224v5', wool.deep, 3),
      ),
      stroke('M-21 169Q0 184 21 169', wool.base, 16),
    ].join(''),
    hood: oval(0, 98, 85, 80, base) + at(0, 101, dots(fur, 11, CREAM)),
    sleeve: [
      sleeve(cloth, 60),
      oval(0, 77, 13.5, 14.5, wool.base),
      group('rotate(35 -10 72)', oval(-11, 73, 6.5, 9.5, wool.base)),
      heart(1, 79, 5, CREAM),
      dots(curve(4, 8, 60, 0), 7, CREAM),
    ].join(''),
  };
}

export function beachClothes(cloth: Cloth): Garment {
  const { base, deep } = cloth;
  const sunAndWaves =
    stroke(`M-45 234${'q5.6-6 11.2 0t11.2 0'.repeat(4)}`, WHITE, 4.5) +
    at(0, 204, dots(ring(8, 15), 2.8, YELLOW.tint), dot(0, 0, 9.5, YELLOW.tint));
  return {
    leg:
      shape('M-21-140H20L22-94H-19Z', base) +
      printDown(cloth, -110, -110, [20, 20]) +
      slab(-20, -98, 43, 7, 3.5, WHITE),
    body: [
      slab(-39, 240, 78, 34, 6, base),
      slab(-39, 240, 78, 20, 6, deep),
      cut('beach', top(246, 40), cloth, cloth.pattern === 'plain' ? sunAndWaves : ''),
      stroke('M-15 166Q0 180 15 166', WHITE, 4),
      bow(0, 262, 8, WHITE, deep),
    ].join(''),
    hat: [
      shape('M-92 76C-80 40 80 40 92 76C88 88 60 68 0 68S-88 88-92 76Z', '#F3D58E'),
      shape('M-50 54C-50 6 50 6 50 54Q0 44-50 54Z', '#F8E2A8'),
      stroke('M-46 50Q0 38 46 50', base, 10),
      stitches('M-80 72Q0 48 80 72', '#D5AE5E'),
    ].join(''),
    sleeve: sleeve(cloth, 24) + cuff(WHITE, 21, 6),
  };
}
