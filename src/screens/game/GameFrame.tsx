import { memo, type ReactElement, useCallback, useRef } from 'react';

import { FAMILIES } from '@/constants/colors';
import { type Game, SetInnerBack } from '@/kit/game/game';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { type GameProgress, saveGameProgress, useGameProgress } from '@/kit/stores/progress';
import { touches } from '@/kit/touch/touches';
import { useLoaded } from '@/utils/loadable';

import { useGo } from '../routes';

type FrameProps = { readonly game: Game };

function Play({ game }: FrameProps): ReactElement | undefined {
  const code = useLoaded(game.code);
  const progress = useGameProgress(game.id);
  const save = useCallback((change: Partial<GameProgress>) => saveGameProgress(game.id, change), [game.id]);
  return code && <code.default progress={progress} saveProgress={save} />;
}

/** The frame renders again as a waiting game opens, and the game need not. */
const SteadyPlay = memo(Play);

/** The one frame that hosts every game. */
export function GameFrame({ game }: FrameProps): ReactElement {
  const go = useGo();
  const innerBack = useRef<(() => void) | null>(null);
  const setInnerBack = useCallback((action: (() => void) | null) => void (innerBack.current = action), []);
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
        <SteadyPlay game={game} />
      </SetInnerBack>
    </ChildScreen>
  );
}
