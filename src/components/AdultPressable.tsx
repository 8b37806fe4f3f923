import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/constants/sizes';

type AdultPressableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

/** The base of every control on a parent's page: large enough for a thumb, silent, and paler while pressed. */
export function AdultPressable({ style, role = 'button', ...rest }: AdultPressableProps): ReactElement {
  const inBrowser = Platform.OS === 'web' && {
    // As on a phone, the press shows at once.
    delayPressIn: 0,
    // A browser gives the space bar to buttons only, and switches and radios are expected to take it too.
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
      if (event.nativeEvent.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      rest.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...inBrowser}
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
