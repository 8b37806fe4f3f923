import { createElement, type ReactElement, useCallback, useRef } from 'react';

import { FAMILIES } from '@/constants/colors';
import { GAMES } from '@/games';
import { type Game, SetInnerBack } from '@/kit/game/game';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import {
  type GameProgress,
  saveGameProgress,
  useGameProgress,
  useSavesByOtherTabs,
} from '@/kit/stores/progress';
import { touches } from '@/kit/touch/touches';

import { type RouteProps, useGo } from '../routes';

function Play({ game }: { readonly game: Game }): ReactElement {
  const progress = useGameProgress(game.id);
  const saveProgress = useCallback(
    (change: Partial<GameProgress>) => saveGameProgress(game.id, change),
    [game.id],
  );
  // A game keeps its own copy of its progress, and would save that over another tab's. So it opens afresh.
  const key = useSavesByOtherTabs(game.id);
  return createElement(game.getComponent(), { key, progress, saveProgress });
}

/** The one screen that hosts every game. */
export function GameScreen({ route }: RouteProps<'Game'>): ReactElement {
  const go = useGo();
  const innerBack = useRef<(() => void) | null>(null);
  const setInnerBack = useCallback((action: (() => void) | null) => void (innerBack.current = action), []);
  const game = GAMES.find(({ id }) => id === route.params.id);
  if (!game) throw new Error(`There is no game called ${route.params.id}`);

  const back = (): void => {
    touches.settle();
    (innerBack.current ?? go.back)();
  };
  return (
    <ChildScreen
      name={`game-${game.id}`}
      announce={game.name}
      ground={FAMILIES[game.family].tint}
      onBack={back}
    >
      <SetInnerBack value={setInnerBack}>
        <Play game={game} />
      </SetInnerBack>
    </ChildScreen>
  );
}
