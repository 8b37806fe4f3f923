import { art, blossoms, COLORS, FAMILIES, FRUIT_SHAPES, group, slab } from '@/kit/pure';

const { base, deep, tint } = FAMILIES.purple;

function card(edge: string, face: string, picture: string): string {
  return slab(-22, -21, 44, 45, 9, edge) + slab(-22, -23, 44, 43, 9, face) + picture;
}

const FACE_DOWN = card(deep, base, blossoms([{ x: 0, y: -1 }], 13, tint, COLORS.gold));
const FACE_UP = card('#CFC4F4', COLORS.card, group('translate(0 16) scale(1.08)', FRUIT_SHAPES.strawberry));

/** A board with one pair turned up. */
export const TILE = art(
  [-50, -50, 100, 100],
  group('translate(24 -24)', FACE_DOWN),
  group('translate(-24 24)', FACE_DOWN),
  group('translate(-24 -24) rotate(-6)', FACE_UP),
  group('translate(24 24) rotate(6)', FACE_UP),
);
