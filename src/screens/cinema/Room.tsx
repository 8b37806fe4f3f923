import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { Companions } from '@/kit/guides/Companions';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import { useOnShow } from '@/kit/screen/showing';
import { useDirector } from '@/kit/sound/useDirector';
import type { Line } from '@/kit/voice/line';
import type { Art } from '@/utils/art';

import { drawRoom } from '../picture-house/art';
import { layOutWaiting } from './layout';

export function Room(): ReactElement {
  const stage = useStage();
  return <Drawing art={useMemo(() => drawRoom(stage, stage.unit), [stage])} />;
}

const BREATH_MS = 600;

/** The guides wait by a cinema or a window that has nothing in it yet. */
export function Waiting({ at, line }: { readonly at: Art; readonly line: Line }): ReactElement {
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
