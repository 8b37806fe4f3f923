import { art, COLORS, FAMILIES, type Family, group, slab, stroke } from '@/kit/pure';

function block(place: string, family: Family, numeral: string): string {
  const { base, deep } = FAMILIES[family];
  return group(
    place,
    slab(-22, -21, 44, 45, 10, deep),
    slab(-22, -23, 44, 42, 10, base),
    stroke(numeral, COLORS.card, 5.5),
  );
}

export const TILE = art(
  [-50, -50, 100, 100],
  block('translate(-24 25)', 'green', 'M-8-9c2-9 17-8 16 1c-1 7-11 11-16 18h17'),
  block('translate(24 25)', 'orange', 'M-8-11c5-6 16-4 15 3q-1 6-8 6c12-1 12 13 1 13q-6 0-9-4'),
  block('translate(0 -23) rotate(-6)', 'coral', 'M-6-9l8-6v25'),
);
