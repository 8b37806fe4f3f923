import { art, COLORS, FAMILIES, type Family, group, slab, stroke } from '@/kit/pure';

function block(x: number, y: number, family: Family, letter: string): string {
  const { base, deep } = FAMILIES[family];
  return group(
    `translate(${x} ${y})`,
    slab(-23, -21, 46, 45, 10, deep),
    slab(-23, -23, 46, 43, 10, base),
    stroke(letter, COLORS.card, 5.5),
  );
}

/** Three toy blocks with the letters that both alphabets begin with. */
export const BLOCKS = art(
  [0, 0, 100, 100],
  block(50, 26, 'coral', 'M-11 10l11-24l11 24M-7 4h14'),
  block(25, 74, 'blue', 'M-8-14v24h10a6.5 6.5 0 0 0 0-13h-10h8a5.5 5.5 0 0 0 0-11z'),
  block(75, 74, 'green', 'M9-10a12 12 0 1 0 0 16'),
);
