import { type Colour, PALETTES, type Pattern } from './colours';
import { CATEGORIES, type Category, type Item } from './items';

/** An item as it now looks. Only clothes have a pattern other than plain. */
export type Piece<Of extends Category = Category> = {
  readonly item: Item<Of>;
  readonly colour: Colour;
  readonly pattern: Pattern;
};

export type Outfit = { readonly [Of in Category]: Piece<Of> };

export const DOLLS = ['mina', 'ali', 'duru'] as const;

export type DollId = (typeof DOLLS)[number];

/** The doll who is being dressed, and what each doll wears. */
export type Dolls = { readonly current: DollId; readonly outfits: Readonly<Record<DollId, Outfit>> };

export function outfitOf(pieceFor: (category: Category) => Piece): Outfit {
  return Object.fromEntries(CATEGORIES.map((category) => [category, pieceFor(category)])) as Outfit;
}

export function fromShelf<Of extends Category>(item: Item<Of>): Piece<Of> {
  return { item, colour: PALETTES[item][0], pattern: item === 'pyjamas' ? 'stars' : 'plain' };
}

/** The piece in its next colour. A bare face gets glasses, so that there is always a change to see. */
export function recoloured(piece: Piece): Piece {
  if (piece.item === 'no-glasses') return fromShelf('round-glasses');
  const palette = PALETTES[piece.item];
  return { ...piece, colour: palette[palette.indexOf(piece.colour) + 1] ?? palette[0] };
}

export function dressedIn(dolls: Dolls, pieces: Partial<Record<Category, Piece>>): Dolls {
  const before = dolls.outfits[dolls.current];
  const outfit = outfitOf((category) => pieces[category] ?? before[category]);
  return { ...dolls, outfits: { ...dolls.outfits, [dolls.current]: outfit } };
}
