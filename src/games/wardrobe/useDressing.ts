import { useRef, useState } from 'react';

import { type Box, createDeck, type GameProps, useDirector, useLater, useReduceMotion } from '@/kit';

import { itemLines, lines } from './lines';
import { createRemarker } from './remarks';
import {
  CATEGORIES,
  type Category,
  createWand,
  type Item,
  type Outfit,
  restoreOutfit,
  SWEEP_MS,
  SWEEP_PASSES_MS,
  wearing,
  type Worn,
} from './rules';

export const FLIGHT_MS = 320;
/** A flying item starts to turn into the worn one just before it lands, and is taken away once it has. */
const NEARLY_LANDED_MS = 260;
const LANDED_MS = 460;
const WAND_LINES = [lines.spellHocus, lines.spellTwinkle, lines.spellSwish];

export type Dressing = {
  /** What is saved. */
  readonly chosen: Outfit;
  /** What she has on, which follows `chosen` as items reach her. */
  readonly worn: Worn;
  readonly flying: { readonly item: Item; readonly from: Box } | null;
  readonly sweeping: boolean;
  readonly choose: (category: Category, item: Item, from: Box) => void;
  readonly sweep: () => void;
};

type Cues = { readonly onDressed: (category: Category) => void; readonly onSweep: () => void };

/** Saves each choice at once, and lets the doll catch up with it. */
export function useDressing({ progress, saveProgress }: GameProps, { onDressed, onSweep }: Cues): Dressing {
  const director = useDirector();
  const calm = useReduceMotion();
  const chosen = restoreOutfit(progress.outfit);
  const [worn, setWorn] = useState(wearing(chosen));
  const [flying, setFlying] = useState<Dressing['flying']>(null);
  const [sweeping, setSweeping] = useState(false);
  // Two fingers can act between one render and the next.
  const latest = useRef({ outfit: chosen, sweeping: false, choseAt: -Infinity });
  const [chance] = useState(() => ({
    wand: createWand(Math.random),
    remark: createRemarker(Math.random),
    wandLine: createDeck(WAND_LINES, Math.random),
  }));
  const arrivals = { headwear: useLater(), clothes: useLater(), shoes: useLater(), glasses: useLater() };
  const landing = useLater();
  const sweepEnd = useLater();

  function save(outfit: Outfit): void {
    latest.current.outfit = outfit;
    saveProgress({ outfit });
  }

  function putOn(piece: keyof Worn, afterMs: number): void {
    arrivals[piece].after(afterMs, () => {
      const item = wearing(latest.current.outfit)[piece];
      setWorn((before) => ({ ...before, [piece]: item }));
    });
  }

  function choose(category: Category, item: Item, from: Box): void {
    if (latest.current.outfit[category] === item) {
      director.speak(itemLines[item]);
      return onDressed(category);
    }
    save({ ...latest.current.outfit, [category]: item });
    director.effect('cloth');
    director.speak(itemLines[item], ...chance.remark(item, performance.now()));
    // One flight after another across the same place would flash.
    const hurried = performance.now() - latest.current.choseAt < LANDED_MS;
    latest.current.choseAt = performance.now();
    const flies = !calm && !hurried && item !== 'no-glasses';
    setFlying(flies ? { item, from } : null);
    const wait = flies ? NEARLY_LANDED_MS : 0;
    putOn(category, wait);
    if (category === 'clothes') putOn('headwear', wait);
    landing.after(LANDED_MS, () => {
      setFlying(null);
      onDressed(category);
    });
  }

  function sweep(): void {
    if (latest.current.sweeping) return;
    latest.current.sweeping = true;
    const outfit = chance.wand(latest.current.outfit);
    save(outfit);
    setSweeping(true);
    onSweep();
    director.stopSpeaking();
    director.effect('wand');
    for (const piece of ['headwear', ...CATEGORIES] as const) putOn(piece, calm ? 0 : SWEEP_PASSES_MS[piece]);
    sweepEnd.after(SWEEP_MS, () => {
      latest.current.sweeping = false;
      setSweeping(false);
      if (latest.current.outfit !== outfit) return;
      const [remark = chance.wandLine()] = chance.remark(outfit.clothes, performance.now());
      director.speak(itemLines[outfit.clothes], remark);
      onDressed('clothes');
    });
  }

  return { chosen, worn, flying, sweeping, choose, sweep };
}
