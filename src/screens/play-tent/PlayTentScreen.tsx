import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { Tile } from '@/components/Tile';
import { GAMES } from '@/games';
import { Companions } from '@/kit/guides/Companions';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { layOutTent } from './layout';
import { drawTentInside } from './tentInside';

export function PlayTentScreen(): ReactElement {
  const go = useGo();
  const { effect } = useDirector();
  const stage = useStage();
  const inside = useMemo(() => drawTentInside(stage, stage.unit), [stage]);
  const { tiles, ...guides } = layOutTent(stage, GAMES.length);

  return (
    <ChildScreen name="tent" announce={usePlaceName('tent')} onBack={go.back}>
      <Drawing art={inside} />
      {GAMES.map(({ id, name, family, picture }, index) => {
        const box = tiles[index];
        return (
          box && (
            <Tappable
              key={id}
              box={box}
              label={name}
              testID={`tile-${id}`}
              onDown={() => effect('tap')}
              onTap={() => go.open('Game', { id })}
            >
              {(pressed) => <Tile size={box} family={family} picture={picture} pressed={pressed} />}
            </Tappable>
          )
        );
      })}
      <Companions box={stage.board} apart={guides} />
    </ChildScreen>
  );
}
