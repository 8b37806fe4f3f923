import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/sizes';

type AdultPressableProps = Omit<PressableProps, 'style' | 'children'> & {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

/** The base of every control on a parent's page: large enough for a thumb, silent, and paler while pressed. */
export function AdultPressable({ style, ...rest }: AdultPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_disableSound
      {...rest}
      style={({ pressed }) => [styles.reachable, style, (pressed || rest.disabled) && styles.pale]}
    />
  );
}

const styles = StyleSheet.create({
  reachable: {
    minWidth: TOUCH.adult,
    minHeight: TOUCH.adult,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pale: { opacity: 0.6 },
});
