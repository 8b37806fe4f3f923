import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { Companions } from '@/kit/guides/Companions';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import { useOnShow } from '@/kit/screen/showing';
import { useDirector } from '@/kit/sound/useDirector';
import type { Line } from '@/kit/voice/line';
import { type ReadyItem, useContentLoaded, useReadyItems } from '@/services/content/ready';
import type { Art } from '@/utils/art';

import { drawRoom } from '../picture-house/art';
import { doorLines } from '../picture-house/lines';
import { useGo } from '../routes';
import { layOutWaiting } from './layout';

function Room(): ReactElement {
  const stage = useStage();
  return <Drawing art={useMemo(() => drawRoom(stage, stage.unit), [stage])} />;
}

const BREATH_MS = 600;

type WaitingProps = { readonly at: Art; readonly line: Line };

/** The guides wait by a cinema or a window that has nothing in it yet. */
function Waiting({ at, line }: WaitingProps): ReactElement {
  const { guides, thing } = layOutWaiting(useStage());
  const { speakNext } = useDirector();
  const later = useLater();
  useOnShow(() => later.after(BREATH_MS, () => speakNext(line)));
  return (
    <View testID="empty" style={StyleSheet.absoluteFill}>
      <Drawing art={at} box={thing} />
      <Companions box={guides} />
    </View>
  );
}

type RoomScreenProps = {
  readonly name: 'cinema' | 'window';
  readonly kind: 'video' | 'picture';
  readonly whileEmpty: WaitingProps;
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
      {items.length > 0 ? children(items) : loaded && <Waiting {...whileEmpty} />}
    </ChildScreen>
  );
}
