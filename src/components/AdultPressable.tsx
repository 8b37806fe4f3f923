import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/constants/sizes';

import { isSecondTap, type Press } from './doubleTap';

type AdultPressableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  readonly onPress: () => void;
  /** Takes every quick press, as a rub-out key must. Whatever takes its place is still guarded. */
  readonly repeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

/** Shared by all controls, because the second tap may land on another one. */
let lastPress: Press | undefined;

function pressOf(control: View | null, event?: GestureResponderEvent): Press {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const box = x && y ? control?.getBoundingClientRect() : undefined;
  // The event's own time, since a busy phone hands over the second tap late.
  const time = event?.timeStamp ?? performance.now();
  return { control, time, place: x && y && box ? { at: { x, y }, box } : null };
}

/**
 * The base of every control on a parent's page: large enough for a thumb, silent, paler while pressed,
 * and acting once for a double tap.
 */
export function AdultPressable(props: AdultPressableProps): ReactElement {
  const { style, role = 'button', repeatable = false, onPress, ...rest } = props;
  const view = useRef<View>(null);

  function pressOnce(event?: GestureResponderEvent): void {
    const press = pressOf(view.current, event);
    if (lastPress && isSecondTap(lastPress, press, repeatable)) {
      lastPress = { ...lastPress, time: press.time };
      return;
    }
    lastPress = press;
    onPress();
  }

  const inBrowser = Platform.OS === 'web' && {
    // As on a phone, the press shows at once.
    delayPressIn: 0,
    // A browser gives the space bar to buttons only, and switches and radios are expected to take it too.
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
      if (event.nativeEvent.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      pressOnce();
    },
  };
  return (
    <Pressable
      ref={view}
      role={role}
      {...inBrowser}
      android_disableSound
      {...rest}
      onPress={pressOnce}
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
