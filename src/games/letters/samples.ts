import { type Art, art, FAMILIES, type Family, group, stroke } from '@/kit/pure';

function letter(family: Family, path: string): Art {
  const { base, deep } = FAMILIES[family];
  return art([-19, -20, 38, 38], group('translate(0 1.2)', stroke(path, deep, 6.4)), stroke(path, base, 6));
}

/** For the menu: the letters that both alphabets begin with. */
export const SAMPLE_LETTERS = [
  letter('coral', 'M-11 10l11-24l11 24M-7 4h14'),
  letter('blue', 'M-8-14v24h10a6.5 6.5 0 0 0 0-13h-10h8a5.5 5.5 0 0 0 0-11z'),
  letter('purple', 'M9-10a12 12 0 1 0 0 16'),
] as const;
