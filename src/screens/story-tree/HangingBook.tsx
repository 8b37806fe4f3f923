import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Illustration } from '@/books/book';
import { COVER_FRAME } from '@/books/compose';
import { Picture } from '@/components/Picture';
import { COLORS, FAMILIES, type Family } from '@/constants/colors';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { type Box, placeAt } from '@/utils/geometry';

import { Illustrated } from '../book/Illustrated';

export type HangingBookProps = {
  readonly id: string;
  readonly title: string;
  readonly family: Family;
  readonly cover: Illustration | undefined;
  readonly box: Box;
  readonly onOpen: () => void;
};

export function HangingBook({ id, title, family, cover, box, onOpen }: HangingBookProps): ReactElement {
  const { base, deep, tint } = FAMILIES[family];
  const { effect } = useDirector();
  const rim = box.width * 0.055;
  const window = { x: rim * 2.6, y: rim, width: box.width - rim * 3.6, height: box.height - rim * 2 };
  const boards = {
    borderRadius: rim * 1.8,
    borderLeftWidth: rim * 1.7,
    borderColor: deep,
    backgroundColor: base,
    boxShadow: `${rim * 0.6}px ${rim * 0.7}px 0 ${COLORS.ground}`,
  };
  return (
    <Tappable
      box={box}
      label={title}
      testID={`book-${id}`}
      ignoresSwipes
      onDown={() => effect('tap')}
      onTap={onOpen}
    >
      <View style={[StyleSheet.absoluteFill, boards]} />
      <View style={[placeAt(window), styles.window, { borderRadius: rim, backgroundColor: tint }]}>
        {typeof cover === 'function' ? (
          <Illustrated image={cover} frame={COVER_FRAME} width={window.width} height={window.height} />
        ) : (
          cover && <Picture source={cover} fit="cover" />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
