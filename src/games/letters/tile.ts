import { art, FAMILIES, type Family, group, stroke } from '@/kit/pure';

function letter(place: string, family: Family, path: string): string {
  const { base, deep } = FAMILIES[family];
  return group(place, group('translate(0 1.5)', stroke(path, deep, 6.5)), stroke(path, base, 6));
}

/** The letters that both alphabets begin with. */
export const TILE = art(
  [0, 0, 100, 100],
  letter('translate(30 36) rotate(-8) scale(2)', 'coral', 'M-11 10l11-24l11 24M-7 4h14'),
  letter(
    'translate(78 37) rotate(8) scale(1.45)',
    'blue',
    'M-8-14v24h10a6.5 6.5 0 0 0 0-13h-10h8a5.5 5.5 0 0 0 0-11z',
  ),
  letter('translate(55 80) scale(1.25)', 'green', 'M9-10a12 12 0 1 0 0 16'),
);
