import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { AdultPressable } from './AdultPressable';
import { Writing } from './Writing';

type AdultButtonProps = {
  readonly label: string;
  readonly testID: string;
  /** For what the page is mainly for. */
  readonly main?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
};

export function AdultButton({ label, main = false, ...control }: AdultButtonProps): ReactElement {
  return (
    <AdultPressable {...control} style={[styles.button, main && styles.main]}>
      <Writing kind="heading" style={styles.label}>
        {label}
      </Writing>
    </AdultPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: SPACE.m,
    borderBottomWidth: 3,
    borderColor: COLORS.lip,
    backgroundColor: COLORS.ground,
  },
  main: { borderColor: FAMILIES.green.deep, backgroundColor: FAMILIES.green.base },
  label: { textAlign: 'center' },
});
