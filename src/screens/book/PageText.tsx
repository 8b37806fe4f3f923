import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { cornerSide } from '@/kit/pager/PageCorner';
import { useStage } from '@/kit/screen/stage';

/** Longer text than this is set smaller, so that the longest that a page may have still fits. */
const SHORT_TEXT = 240;

/** The page's words, for a parent to read aloud: between the page corners, or above them when upright. */
export function PageText({ text }: { readonly text: string }): ReactElement {
  const stage = useStage();
  const { portrait, safe, height, unit } = stage;
  const corner = cornerSide(stage);
  const side = portrait ? SPACE.m : corner;
  const bottom = height - safe.y - safe.height + (portrait ? corner : -SPACE.s);
  const fontSize = (text.length > SHORT_TEXT ? 12 : 17) * unit ** 0.8;
  return (
    <View style={[styles.place, { left: side, right: side, bottom }]}>
      <View style={styles.card}>
        <Writing testID="page-text" kind="heading" style={[styles.text, { fontSize }]}>
          {text}
        </Writing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  card: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.ground,
  },
  text: { textAlign: 'center' },
});
