import { art, FAMILIES, type Family, group, oval, shape, softShape, stroke } from '@/kit/pure';

function balloon(place: string, family: Family): string {
  const { base, deep } = FAMILIES[family];
  return group(
    place,
    softShape('M0 24l4 6h-8z', deep, 2),
    shape('M0-25c30 0 26 42 0 51c-26-9-30-51 0-51z', deep),
    oval(-2, -3, 18.5, 21.5, base),
    stroke('M-13-6q0-8 6-12', '#FFFFFF', 4, 0.7),
  );
}

export const TILE = art(
  [-50, -50, 100, 100],
  stroke('M-20 19q8 14 18 29M20 20q-8 14-18 28M0 6v42', '#A8957E', 1.8),
  balloon('translate(-29 -6) rotate(-18) scale(.88)', 'green'),
  balloon('translate(29 -5) rotate(18) scale(.88)', 'orange'),
  balloon('translate(0 -22) scale(1.08)', 'coral'),
);
