import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { createSavedStore } from './savedStore';

const text = v.fallback(v.string(), '');

const piece = v.fallback(v.nullable(v.object({ item: text, colour: text, pattern: text })), null);
const dollOutfit = v.fallback(v.nullable(v.object({ clothes: piece, shoes: piece, glasses: piece })), null);

const GameProgressSchema = v.object({
  lastLevel: v.fallback(v.nullable(v.string()), null),
  /** For each drawing, the colour of each region that has one. */
  colouringSaved: v.fallback(
    v.nullable(v.record(v.string(), v.fallback(v.record(v.string(), text), {}))),
    null,
  ),
  /** The items on the doll who is being dressed. */
  outfit: v.fallback(v.nullable(v.object({ clothes: text, shoes: text, glasses: text })), null),
  doll: v.fallback(v.nullable(v.string()), null),
  /** For each doll, what it wears, with colours and patterns. */
  dollOutfits: v.fallback(v.nullable(v.record(v.string(), dollOutfit)), null),
});

/** What a game remembers. No field can hold a score. */
export type GameProgress = v.InferOutput<typeof GameProgressSchema>;

const FRESH: GameProgress = v.parse(GameProgressSchema, {});

export const progress = createSavedStore<{ games: Record<string, GameProgress> }>({
  name: 'progress',
  schema: v.object({ games: v.fallback(v.record(v.string(), v.fallback(GameProgressSchema, FRESH)), {}) }),
});

export function useGameProgress(gameId: string): GameProgress {
  return progress.use((state) => state.games[gameId] ?? FRESH);
}

/** Counts the times that another browser tab has changed this game's progress. */
export function useSavesByOtherTabs(gameId: string): number {
  const [saves, setSaves] = useState(0);
  useEffect(
    () =>
      progress.watchOtherTabs(({ games }, before) => {
        const textOf = (saved?: GameProgress): string =>
          JSON.stringify(v.parse(GameProgressSchema, saved ?? {}));
        if (textOf(games[gameId]) !== textOf(before.games[gameId])) setSaves((count) => count + 1);
      }),
    [gameId],
  );
  return saves;
}

export function saveGameProgress(gameId: string, change: Partial<GameProgress>): void {
  progress.save(({ games }) => ({
    games: { ...games, [gameId]: { ...FRESH, ...games[gameId], ...change } },
  }));
}
