import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companions, type CompanionsProps } from '@/kit/guides/Companions';
import { useOnShow } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import { useDirector } from '@/kit/sound/useDirector';
import type { Line } from '@/kit/voice/line';
import type { Box } from '@/utils/geometry';

import { layOutWaiting } from './layout';

const BREATH_MS = 600;

type WaitingProps = Pick<CompanionsProps, 'ela' | 'bobi'> & {
  readonly lines: readonly [Line, ...Line[]];
  /** Draws the cinema or the window, in a box of the shape of `WAITING_BOUNDS`. */
  readonly children: (box: Box) => ReactNode;
};

/** The guides wait by a cinema or a window that has nothing in it yet. */
export function Waiting({ lines, children, ...poses }: WaitingProps): ReactElement {
  const { guides, thing } = layOutWaiting(useStage());
  const { speakNext } = useDirector();
  const later = useLater();
  useOnShow(() => later.after(BREATH_MS, () => speakNext(...lines)));
  return (
    <View testID="empty" style={StyleSheet.absoluteFill}>
      {children(thing)}
      <Companions box={guides} {...poses} />
    </View>
  );
}
