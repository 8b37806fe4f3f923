import { art, dot, group, shape, slab, softShape, star } from '@/utils/art';

import { bone, type Extras, type Face, type RigPart } from '../rig';
import { armBone, flesh, reach } from './elaArm';
import { clothesFor } from './elaClothes';
import { elaHead } from './elaHead';
import { groundShadow } from './features';

const WOOD = '#C08D5C';
const WOOD_SHADE = '#9A6844';
const SHEET = '#FFFBF2';
const SHEET_SHADE = '#E3D3B6';
const PILLOW = 'M-194-152q52-10 110 12q8 30 0 58q-54 6-110 0q-8-36 0-70z';

function post(x: number, height: number): string {
  return (
    slab(x - 10, -height, 20, height + 2, 9, WOOD) +
    dot(x, -height - 4, 14, WOOD) +
    dot(x - 4, -height - 8, 4, '#DDB184')
  );
}

const BED_FRAME = [
  slab(-208, -80, 324, 40, 16, SHEET),
  softShape(PILLOW, '#CFC4F4', 16),
  softShape(PILLOW, '#F4F0FF', 11),
  slab(-212, -50, 332, 26, 4, WOOD_SHADE),
  post(-214, 160),
  post(122, 112),
].join('');

const BED = art([-242, -194, 392, 206], groundShadow(-46, 194).markup, BED_FRAME);

const QUILT =
  'M-24-84q34-14 66 2q16 8 32 4q36-8 38 30v48q-16 10-32 0q-16 10-32 0q-16 10-32 0q-16 10-32 0q-16 10-32 0q-16 10-32 0q46-26 56-84z';

const BLANKET = art(
  [-96, -102, 214, 116],
  softShape(QUILT, '#56A3CC', 9),
  group('translate(0 -5)', softShape(QUILT, '#7DC0E2', 7)),
  star(54, -54, 9, SHEET),
  star(92, -44, 7, SHEET),
  star(70, -20, 8, SHEET),
  star(28, -22, 9, SHEET),
  star(-16, -16, 6, SHEET),
  flesh([['M-22-86q-8 54-58 82', 19]], [SHEET, SHEET_SHADE]),
);

/** Her bed before she gets in. All of it is hidden when her `sleep` pose is drawn over it. */
export const EMPTY_BED = art(
  [-242, -194, 392, 206],
  BED_FRAME,
  slab(-104, -96, 216, 56, 20, '#56A3CC'),
  slab(-104, -96, 216, 50, 20, '#7DC0E2'),
  ...[-36, 14, 64].map((x, index) => star(x, index % 2 ? -64 : -74, 9, SHEET)),
  flesh([['M-96-88v38', 19]], [SHEET, SHEET_SHADE]),
);

export const ARM_ON_BLANKET = reach([26, 22], [60, 8]);

/** She wears pyjamas in bed, whatever outfit was asked for. */
export function sleepingEla(face: Face, { hat }: Extras): readonly RigPart[] {
  const clothes = clothesFor('pyjamas');
  const shoulders = art(
    [-124, -142, 112, 88],
    shape('M-90-124q30-22 72-12l-20 78h-52q-26-30 0-66z', clothes.sleeve[0]),
  );
  return [
    BED,
    shoulders,
    bone('breath', 0, -44, BLANKET),
    armBone('near', -56, -112, { arm: ARM_ON_BLANKET, clothes, flip: -1 }),
    elaHead('front', -74, -108, face, { hat }),
  ];
}
