import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';

import { GAMES } from '@/games';
import { Showing, useShowing } from '@/kit/screen/showing';

import type { RouteProps } from '../routes';
import { GameFrame } from './GameFrame';
import { Wings } from './Wings';

/** The games that were not chosen are let go once the chosen one has settled. */
const DISMISS_AFTER_MS = 700;

const SteadyFrame = memo(GameFrame);

/** Prepared with no id, it draws every game unseen, so that opening one has only to show it. */
export function GameScreen({ route }: RouteProps<'Game'>): ReactElement {
  const { id } = route.params;
  // One at a time: React starts its idle work afresh whenever a guide moves, so a long piece would never end.
  const [waiting, setWaiting] = useState(id === null ? 1 : 0);
  const drawNext = useCallback(() => setWaiting((count) => count && count + 1), []);
  const showing = useShowing();

  useEffect(() => {
    if (id === null) return;
    const timer = setTimeout(() => setWaiting(0), DISMISS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return (
    // A waiting game is drawn as it will be seen, so that it need not render again when it is called.
    <Showing value={showing || id === null}>
      {GAMES.filter((game, index) => index < waiting || game.id === id).map((game) => (
        <Wings key={game.id} called={game.id === id} onDrawn={drawNext}>
          <SteadyFrame game={game} />
        </Wings>
      ))}
    </Showing>
  );
}
