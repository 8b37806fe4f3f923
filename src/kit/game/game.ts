import { type ComponentType, createContext, use, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PictureSource } from '@/components/Picture';
import type { Family } from '@/constants/colors';

import type { GameProgress } from '../stores/progress';
import type { Line } from '../voice/line';

export type GameProps = {
  readonly progress: GameProgress;
  readonly saveProgress: (change: Partial<GameProgress>) => void;
};

/** A game, as the Play Tent lists it. No field can hold a score. */
export type Game = {
  readonly id: string;
  readonly picture: PictureSource;
  readonly family: Family;
  /** Said as the game opens, and its tile's label. */
  readonly name: Line;
  /** A function, so that the game's code runs when it is first opened: every import is lazy. */
  readonly getComponent: () => ComponentType<GameProps>;
};

export const SetInnerBack = createContext<(action: (() => void) | null) => void>(() => undefined);

/** While it is given an action, the back icon does that instead of leaving the game: back to a menu, say. */
export function useInnerBack(action: (() => void) | null): void {
  const setInnerBack = use(SetInnerBack);
  const wanted = action !== null;
  const act = useLatestCallback(() => action?.());
  useEffect(() => {
    if (!wanted) return;
    setInnerBack(() => act());
    return () => setInnerBack(null);
  }, [wanted, setInnerBack, act]);
}
