import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Writing } from '@/components/Writing';
import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { KEY } from './measures';

type TypedDigitsProps = { readonly firstDigit: number | null; readonly eraseKey: ReactNode };

/** Two places, with the next one marked. The second is never seen filled, since its digit sends the answer. */
export function TypedDigits({ firstDigit, eraseKey }: TypedDigitsProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.place, firstDigit === null && styles.next]}>
        <Writing kind="title" testID="gate-typed" aria-live="polite">
          {firstDigit}
        </Writing>
      </View>
      <View style={[styles.place, firstDigit !== null && styles.next]} />
      {eraseKey}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding weighs against the erase key, so that the two places are centred.
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.s, paddingLeft: KEY.width + SPACE.s },
  place: {
    minWidth: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: SPACE.s,
    borderTopRightRadius: SPACE.s,
    borderBottomWidth: 3,
    borderColor: COLORS.lip,
    backgroundColor: COLORS.ground,
  },
  next: { borderColor: FAMILIES.green.deep },
});
