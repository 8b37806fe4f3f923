import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { type ReadyItem, useContentLoaded, useReadyItems } from '@/services/content/ready';

import { drawRoom } from '../picture-house/art';
import { doorLines } from '../picture-house/lines';
import { useGo } from '../routes';

function Room(): ReactElement {
  const stage = useStage();
  return <Drawing art={useMemo(() => drawRoom(stage, stage.unit), [stage])} />;
}

type RoomScreenProps = {
  readonly name: 'cinema' | 'window';
  readonly kind: 'video' | 'picture';
  readonly whileEmpty: ReactElement;
  readonly children: (items: readonly ReadyItem[]) => ReactElement;
};

/** The room that shows the downloads of one kind. */
export function RoomScreen({ name, kind, whileEmpty, children }: RoomScreenProps): ReactElement {
  const go = useGo();
  const items = useReadyItems(kind);
  const loaded = useContentLoaded();
  return (
    <ChildScreen name={name} announce={doorLines[name]} onBack={go.back}>
      <Room />
      {items.length > 0 ? children(items) : loaded && whileEmpty}
    </ChildScreen>
  );
}
