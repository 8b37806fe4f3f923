import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { Tile } from '@/components/Tile';
import { GAMES } from '@/games';
import { Companions } from '@/kit/guides/Companions';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useOnShow } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import { Tappable } from '@/kit/touch/Tappable';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { layOutTent } from './layout';
import { drawTentInside } from './tentInside';

/** The tent's own first frames come first. */
const PREPARE_AFTER_MS = 250;

export function PlayTentScreen(): ReactElement {
  const go = useGo();
  const stage = useStage();
  const inside = useMemo(() => drawTentInside(stage, stage.unit), [stage]);
  const { tiles, ...guides } = layOutTent(stage, GAMES.length);

  const later = useLater();
  useOnShow(() =>
    later.after(PREPARE_AFTER_MS, async () => {
      await Promise.allSettled(GAMES.map(({ code }) => code.load()));
      // Thirteen hidden games cost a phone native views and battery, which cannot be weighed without one.
      if (Platform.OS === 'web') go.prepare('Game', { id: null });
    }),
  );

  return (
    <ChildScreen name="tent" announce={usePlaceName('tent')} onBack={() => go.close(['PlayTent', 'Game'])}>
      <Drawing art={inside} />
      {GAMES.map(({ id, name, family, picture }, index) => {
        const box = tiles[index];
        return (
          box && (
            // On touch-down: small children press long, and a game that waits for the lift seems broken to them.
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
      <Companions box={stage.board} apart={guides} />
    </ChildScreen>
  );
}
