import { useRef, useState } from 'react';

import {
  type Box,
  createDeck,
  type Line,
  useDirector,
  useLater,
  usePose,
  useReduceMotion,
  useThrottledValue,
} from '@/kit';

import { colourLineOf } from './colourLines';
import { CATEGORIES, type Category, type Item } from './items';
import { lines } from './lines';
import { type DollId, type Dolls, dressedIn, fromShelf, type Outfit, type Piece, recoloured } from './outfit';
import type { Act } from './reactions';
import { createRemarker, nameOf } from './remarks';
import { createWand, SWEEP_MS, SWEEP_PASSES_MS } from './wand';

export const FLIGHT_MS = 320;
/** A flying item starts to turn into the worn one just before it lands, and is taken away once it has. */
const NEARLY_LANDED_MS = 260;
const LANDED_MS = 460;
/** Of many quick changes of colour, only the last is named. */
const NAMING_AFTER_MS = 300;
const SPELLS = [lines.spellHocus, lines.spellTwinkle, lines.spellSwish];

export type DollStore = {
  /** Two fingers can act between one render and the next, so handlers read through this. */
  readonly read: () => Dolls;
  readonly save: (dolls: Dolls) => void;
};

export type Dressing = {
  /** What is drawn, which follows what is saved as each piece reaches the doll. */
  readonly shown: { readonly doll: DollId; readonly outfit: Outfit };
  readonly flying: { readonly piece: Piece; readonly from: Box } | null;
  readonly sweeping: boolean;
  readonly choose: (category: Category, item: Item, from: Box) => void;
  readonly recolour: (category: Category) => void;
  readonly swapTo: (doll: DollId) => void;
  /** Returns false, and does nothing, while the last sweep is still going. */
  readonly sweep: () => boolean;
};

type Cues = {
  readonly react: (act: Act) => void;
  /** Hears of each choice, and gives Bobi's reply if he had asked for one. */
  readonly onChoice: (item: Item) => Line | undefined;
};

/** Saves each change at once, and lets the doll catch up with it. */
export function useDressing({ read, save }: DollStore, { react, onChoice }: Cues): Dressing {
  const director = useDirector();
  const calm = useReduceMotion();
  const outfit = (): Outfit => read().outfits[read().current];
  const [worn, setWorn] = useState(() => ({ doll: read().current, outfit: outfit() }));
  const [flying, setFlying] = useState<Dressing['flying']>(null);
  const [sweeping = false, showSweep] = usePose<true>();
  const startedAt = useRef({ flight: -Infinity, sweep: -Infinity });
  const [chance] = useState(() => ({
    wand: createWand(Math.random),
    remark: createRemarker(Math.random),
    spell: createDeck(SPELLS, Math.random),
  }));
  const arrivals = { clothes: useLater(), shoes: useLater(), glasses: useLater() };
  const landing = useLater();
  const naming = useLater();

  function change(dolls: Dolls): void {
    naming.cancel();
    save(dolls);
  }

  function putOn(category: Category, afterMs: number): void {
    const arrive = (): void => {
      const piece = outfit()[category];
      setWorn((before) => ({ ...before, outfit: { ...before.outfit, [category]: piece } }));
    };
    if (afterMs === 0) arrive();
    else arrivals[category].after(afterMs, arrive);
  }

  function madeLine(piece: Piece): Line {
    return colourLineOf(piece.item, piece.colour) ?? nameOf(piece);
  }

  function choose(category: Category, item: Item, from: Box): void {
    const now = performance.now();
    const reply = onChoice(item);
    if (outfit()[category].item === item) {
      director.speak(nameOf(outfit()[category]), ...(reply ? [reply] : []));
      return react(category);
    }
    const piece = fromShelf(item);
    change(dressedIn(read(), { [category]: piece }));
    director.effect('cloth');
    director.speak(nameOf(piece), ...(reply ? [reply] : chance.remark(item, now)));
    // One flight after another across the same place would flash.
    const flies = item !== 'no-glasses' && now - startedAt.current.flight >= LANDED_MS;
    startedAt.current.flight = now;
    setFlying(flies ? { piece, from } : null);
    putOn(category, flies ? NEARLY_LANDED_MS : 0);
    landing.after(LANDED_MS, () => {
      setFlying(null);
      react(category);
    });
  }

  function recolour(category: Category): void {
    const before = outfit()[category];
    const piece = recoloured(before);
    change(dressedIn(read(), { [category]: piece }));
    putOn(category, 0);
    react(category);
    director.stopSpeaking();
    director.effect('twinkle');
    naming.after(NAMING_AFTER_MS, () =>
      director.speak(piece.item === before.item ? madeLine(piece) : nameOf(piece)),
    );
  }

  function swapTo(doll: DollId): void {
    change({ ...read(), current: doll });
    setWorn({ doll, outfit: outfit() });
    setFlying(null);
    react('wave');
    director.effect('cloth');
    director.speak(lines[doll]);
  }

  function sweep(): boolean {
    const now = performance.now();
    if (now - startedAt.current.sweep < SWEEP_MS) return false;
    startedAt.current.sweep = now;
    const made = chance.wand(outfit());
    const reply = onChoice(made.clothes.item);
    change(dressedIn(read(), made));
    showSweep(true, SWEEP_MS);
    director.effect('wand');
    director.speak(chance.spell());
    for (const category of CATEGORIES) putOn(category, calm ? 0 : SWEEP_PASSES_MS[category]);
    naming.after(SWEEP_MS, () => {
      const { item, pattern } = made.clothes;
      const remarks = pattern === 'plain' ? chance.remark(item, now) : [lines[pattern]];
      director.speakNext(madeLine(made.clothes), ...(reply ? [reply] : remarks));
      react('clothes');
    });
    return true;
  }

  // Clothes change the whole mirror, which must not flicker under quick taps.
  return { shown: useThrottledValue(worn), flying, sweeping, choose, recolour, swapTo, sweep };
}
