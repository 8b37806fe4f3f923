import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { AdultPressable } from './AdultPressable';
import type { IconName } from './Glyph';
import { Icon } from './Icon';
import { Writing } from './Writing';

type RowProps = { readonly icon: IconName; readonly label: string; readonly detail?: string };
type ControlRowProps = RowProps & { readonly testID: string };

/** An icon, a name and a quieter line beneath it, with `children` at the far end. */
export function Row({
  icon,
  label,
  detail,
  children,
}: RowProps & { readonly children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Writing>{label}</Writing>
        {detail !== undefined && (
          <Writing kind="small" quiet>
            {detail}
          </Writing>
        )}
      </View>
      {children}
    </View>
  );
}

/** Opens another page. */
export function PageRow({
  testID,
  onPress,
  ...row
}: ControlRowProps & { readonly onPress: () => void }): ReactElement {
  return (
    <AdultPressable testID={testID} onPress={onPress}>
      <Row {...row}>
        <Icon name="chevron-forward" />
      </Row>
    </AdultPressable>
  );
}

type SwitchRowProps = ControlRowProps & { readonly on: boolean; readonly onChange: (on: boolean) => void };

/** The whole row is one switch, for a thumb and for a screen reader. */
export function SwitchRow({ testID, on, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <AdultPressable testID={testID} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <Row {...row}>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.knob} />
        </View>
      </Row>
    </AdultPressable>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACE.s + SPACE.xs },
  words: { flex: 1, paddingVertical: SPACE.xs },
  track: { width: 52, padding: 3, borderRadius: SPACE.m, backgroundColor: COLORS.quietInk },
  on: { alignItems: 'flex-end', backgroundColor: FAMILIES.green.deep },
  knob: { width: 26, height: 26, borderRadius: 13, backgroundColor: COLORS.card },
});
