import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, FAMILIES } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';

import type { IconName } from './Glyph';
import { Icon } from './Icon';
import { Writing } from './Writing';

/** A white card that holds one topic of a parent's page. */
export function Panel({
  title,
  children,
}: {
  readonly title?: string;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <Writing kind="heading" role="heading">
          {title}
        </Writing>
      )}
      {children}
    </View>
  );
}

/** Controls side by side, going on to a new line when the text is large. */
export function Wrap(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} style={styles.wrap} />;
}

type NoticeProps = { readonly icon: IconName; readonly testID: string; readonly children: string };

/** Something the parent should read before going on. */
export function Notice({ icon, testID, children }: NoticeProps): ReactElement {
  return (
    <View testID={testID} role="alert" style={styles.notice}>
      <Icon name={icon} size={18} />
      <Writing kind="small" style={styles.words}>
        {children}
      </Writing>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card, backgroundColor: COLORS.card },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.s, columnGap: SPACE.xs },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s + SPACE.xs,
    borderRadius: SPACE.m,
    backgroundColor: FAMILIES.orange.tint,
  },
  words: { flex: 1 },
});
