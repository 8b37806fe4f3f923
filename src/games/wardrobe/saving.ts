import type { GameProgress } from '@/kit/pure';

import { PALETTES, PATTERNS } from './colours';
import { type Category, type Item, ITEMS } from './items';
import { type DollId, DOLLS, type Dolls, fromShelf, type Outfit, outfitOf, type Piece } from './outfit';

type Saved = Pick<GameProgress, 'outfit' | 'doll' | 'dollOutfits'>;

const FIRST_ITEMS: Readonly<Record<DollId, { readonly [Of in Category]: Item<Of> }>> = {
  mina: { clothes: 'dungarees', shoes: 'trainers', glasses: 'no-glasses' },
  ali: { clothes: 'beach-clothes', shoes: 'sandals', glasses: 'no-glasses' },
  duru: { clothes: 'party-dress', shoes: 'ballet-shoes', glasses: 'round-glasses' },
};

function restorePiece(saved: Saved, doll: DollId, isCurrent: boolean, category: Category): Piece {
  const kept = saved.dollOutfits?.[doll]?.[category];
  const wanted = (isCurrent && saved.outfit?.[category]) || kept?.item;
  const items: readonly Item[] = ITEMS[category];
  const piece = fromShelf(items.find((item) => item === wanted) ?? FIRST_ITEMS[doll][category]);
  if (kept?.item !== piece.item) return piece;
  return {
    item: piece.item,
    colour: PALETTES[piece.item].find((colour) => colour === kept.colour) ?? piece.colour,
    pattern: PATTERNS.find((pattern) => category === 'clothes' && pattern === kept.pattern) ?? piece.pattern,
  };
}

/** A record with `outfit` alone dresses the first doll, in shelf colours. Whatever is unknown falls back by itself. */
export function restoreDolls(saved: Saved): Dolls {
  const current = DOLLS.find((doll) => doll === saved.doll) ?? DOLLS[0];
  const outfit = (doll: DollId): Outfit =>
    outfitOf((category) => restorePiece(saved, doll, doll === current, category));
  return { current, outfits: { mina: outfit('mina'), ali: outfit('ali'), duru: outfit('duru') } };
}

export function toSaved({ current, outfits }: Dolls): Saved {
  const { clothes, shoes, glasses } = outfits[current];
  return {
    outfit: { clothes: clothes.item, shoes: shoes.item, glasses: glasses.item },
    doll: current,
    dollOutfits: outfits,
  };
}
