import { type Box, FAMILIES, type Point } from '@/kit/pure';

/** Every car is drawn in this box, facing right, with its wheels on the bottom edge. */
export const CAR_BOX: Box = { x: 0, y: 0, width: 320, height: 180 };

export type Car = {
  readonly id: string;
  readonly paint: { readonly base: string; readonly deep: string };
  readonly cabin: string;
  readonly windows: string;
  /** The middles of the patches that are washed one by one. */
  readonly patches: readonly Point[];
};

const PATCH_STEP = 30;

function row(y: number, from: number, to: number): Point[] {
  const gaps = Math.round((to - from) / PATCH_STEP);
  return Array.from({ length: gaps + 1 }, (_, index) => ({
    x: Math.round(from + ((to - from) * index) / gaps),
    y,
  }));
}

/** It stops short of the face, so the car smiles all through its wash. */
const BODY = [...row(98, 42, 242), ...row(126, 34, 256)];

export const CARS: readonly Car[] = [
  {
    id: 'round',
    paint: FAMILIES.coral,
    cabin: 'M48 92C58 36 96 14 150 14S232 44 252 92z',
    windows: 'M76 78C86 46 110 31 143 29V78zM156 29C188 30 210 48 224 78H156z',
    patches: [...row(40, 118, 182), ...row(68, 86, 212), ...BODY],
  },
  {
    id: 'van',
    paint: { base: '#5CCBC0', deep: '#3DAFA4' },
    cabin: 'M14 110V42q0-30 30-30H208q20 0 30 18l34 62z',
    windows: 'M34 32H88V76H34zM103 32H156V76H103zM171 32H208q8 0 12 8l20 36H171z',
    patches: [...row(38, 42, 208), ...row(68, 40, 228), ...BODY],
  },
  {
    id: 'truck',
    paint: { base: '#F8D254', deep: '#E2B433' },
    cabin: 'M128 92V34q0-20 20-20H204q18 0 27 17l31 61zM14 110V72q0-8 8-8H128V110z',
    windows: 'M148 33H203q8 0 12 8l18 36H148z',
    patches: [...row(40, 152, 208), ...row(68, 150, 224), ...BODY],
  },
  {
    id: 'saloon',
    paint: FAMILIES.purple,
    cabin: 'M50 92L78 38q8-16 28-16H188q18 0 28 15l38 55z',
    windows: 'M78 78L94 46q3-7 12-7H142V78zM156 39H186q9 0 14 7l22 32H156z',
    patches: [...row(44, 104, 192), ...row(70, 86, 214), ...BODY],
  },
];
