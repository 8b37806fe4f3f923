import { art, dot, group, oval, shape, slab, star, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { leaf } from './plants';

function hangingBook(place: string, cover: string, spine: string, badge: string): string {
  return group(
    place,
    stroke('M0-42v-22', PAINT.cream, 3, 0.8),
    slab(-31, -38, 68, 82, 9, PAINT.cream),
    slab(-36, -44, 68, 82, 9, cover),
    shape('M-27-44h4v82h-4q-9 0-9-9v-64q0-9 9-9z', spine),
    badge,
  );
}

function sprig(x: number, y: number, turn: number, colour: string): string {
  return group(
    `translate(${x} ${y}) rotate(${turn}) scale(.72)`,
    leaf(colour),
    group('rotate(-62)', leaf(colour)),
  );
}

export const TREE = {
  bounds: { x: -208, y: -462, width: 416, height: 472 },
  trunk: art(
    [-110, -240, 230, 250],
    shape(
      'M-72 2q38-26 36-126l-62-88l24-16l58 62l4-72h26l2 80l54-64l24 18l-58 84q-4 96 38 122q-26 6-44-4q-30 12-58 0q-20 10-44 4z',
      PAINT.wood,
    ),
    shape('M16-120q-4 84 14 118q18 10 44 4q-42-26-38-122l58-84l-10-8z', PAINT.woodShade, 0.55),
    oval(-6, -84, 15, 20, PAINT.woodShade),
    oval(-5, -82, 10, 15, '#6F4A34'),
    stroke('M-22-44q-2 14-8 24M2-40v18', PAINT.woodShade, 4, 0.6),
  ),
  crown: art(
    [-208, -462, 416, 300],
    shape(
      'M-150-190a62 62 0 0 1-22-112a72 72 0 0 1 86-82a92 92 0 0 1 168 0a72 72 0 0 1 90 82a62 62 0 0 1-22 112a80 60 0 0 1-104 0a70 50 0 0 1-92 0a80 60 0 0 1-104 0z',
      PAINT.leafShade,
    ),
    shape(
      'M-150-222a52 52 0 0 1-12-84a66 66 0 0 1 80-70a86 86 0 0 1 158 0a62 62 0 0 1 66 92a70 60 0 0 1-96 52a70 50 0 0 1-98 6a70 50 0 0 1-98 4z',
      PAINT.leaf,
    ),
    shape('M-148-322a56 56 0 0 1 72-42a78 78 0 0 1 112-46q-60 4-84 62q-60-8-100 26z', PAINT.leafLight, 0.6),
    sprig(44, -384, 10, PAINT.leafLight),
    sprig(126, -338, 20, PAINT.leafLight),
    sprig(-166, -246, 20, PAINT.leafLight),
    sprig(-20, -222, 40, PAINT.leafShade),
    sprig(152, -222, 0, PAINT.leaf),
    hangingBook(
      'translate(-98 -258) rotate(-9)',
      PAINT.coral,
      PAINT.coralShade,
      dot(5, 1, 15, PAINT.cream) + shape('M5-15q2-10 12-10q-1 10-12 10', PAINT.cream),
    ),
    hangingBook('translate(2 -312) rotate(3)', PAINT.yellow, PAINT.yellowShade, star(5, -2, 15, PAINT.cream)),
    hangingBook(
      'translate(100 -254) rotate(10)',
      PAINT.blue,
      PAINT.blueShade,
      shape('M5 13c-30-18-16-38 0-24c16-14 30 6 0 24', PAINT.cream),
    ),
  ),
  looseLeaves: art(
    [-170, -200, 350, 90],
    group('translate(-160 -150) rotate(20)', leaf(PAINT.leaf)),
    group('translate(-84 -140) rotate(-40)', leaf(PAINT.leafShade)),
    group('translate(130 -160) rotate(50)', leaf(PAINT.leaf)),
  ),
} as const;
