import { type ReactElement, useEffect } from 'react';

import { Tile } from '@/components/Tile';
import { GAMES } from '@/games';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { Tappable } from '@/kit/touch/Tappable';
import { gridCells } from '@/utils/grid';

import { useGo } from '../routes';

export function PlayTentScreen(): ReactElement {
  const go = useGo();
  const cells = gridCells(GAMES.length, useStage().board, { largest: 200 });

  useEffect(() => {
    for (const game of GAMES) if (!game.heavy) game.code.load().catch(() => undefined);
  }, []);

  return (
    <ChildScreen name="tent" onBack={go.back}>
      {GAMES.map(({ id, name, family, picture }, index) => {
        const box = cells[index];
        return (
          box && (
            <Tappable
              key={id}
              box={box}
              label={name}
              testID={`tile-${id}`}
              onDown={() => go.open('Game', { id })}
            >
              {(pressed) => <Tile size={box} family={family} picture={picture} pressed={pressed} />}
            </Tappable>
          )
        );
      })}
    </ChildScreen>
  );
}
