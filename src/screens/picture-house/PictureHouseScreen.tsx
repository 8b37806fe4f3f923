import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { Companions } from '@/kit/guides/Companions';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { Tappable } from '@/kit/touch/Tappable';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { CINEMA_DOOR, drawRoom, WINDOW_DOOR } from './art';
import { layOutHouse } from './layout';
import { doorLines } from './lines';

export function PictureHouseScreen(): ReactElement {
  const go = useGo();
  const stage = useStage();
  const room = useMemo(() => drawRoom(stage, stage.unit), [stage]);
  const layout = layOutHouse(stage);
  return (
    <ChildScreen name="picture-house" announce={usePlaceName('cinema')} onBack={go.back}>
      <Drawing art={room} />
      <Tappable
        box={layout.cinema}
        label={doorLines.cinema}
        testID="open-cinema"
        onTap={() => go.open('Cinema')}
      >
        <Drawing art={CINEMA_DOOR} />
      </Tappable>
      <Tappable
        box={layout.window}
        label={doorLines.window}
        testID="open-window"
        onTap={() => go.open('Window')}
      >
        <Drawing art={WINDOW_DOOR} />
      </Tappable>
      <Companions box={layout.guides} />
    </ChildScreen>
  );
}
