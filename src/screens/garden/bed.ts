export const CROPS = ['flower', 'strawberry', 'carrot'] as const;
export type Crop = (typeof CROPS)[number];

export const WATERINGS_TO_RIPEN = 3;

/** It holds no date, so nothing in it can wilt. */
export type Bed = { readonly crop: Crop; readonly waterings: number };

export const FIRST_BED: Bed = { crop: 'flower', waterings: 0 };

export function isRipe({ waterings }: Bed): boolean {
  return waterings >= WATERINGS_TO_RIPEN;
}

export function watered(bed: Bed): Bed {
  return isRipe(bed) ? bed : { ...bed, waterings: bed.waterings + 1 };
}

/** Once a crop has been given away, the next kind is sown. */
export function resown({ crop }: Bed): Bed {
  return { crop: CROPS[(CROPS.indexOf(crop) + 1) % CROPS.length] ?? crop, waterings: 0 };
}
