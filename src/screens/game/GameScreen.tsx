import { memo, type ReactElement, useEffect, useState } from 'react';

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
  const [othersWaiting, setOthersWaiting] = useState(id === null);
  const showing = useShowing();

  useEffect(() => {
    if (id === null) return;
    const timer = setTimeout(() => setOthersWaiting(false), DISMISS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return (
    // A waiting game is drawn as it will be seen, so that it need not render again when it is called.
    <Showing value={showing || id === null}>
      {GAMES.filter((game) => othersWaiting || game.id === id).map((game) => (
        <Wings key={game.id} called={game.id === id}>
          <SteadyFrame game={game} />
        </Wings>
      ))}
    </Showing>
  );
}
