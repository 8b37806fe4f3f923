import { Platform, type ViewProps } from 'react-native';

import { type Label, labelText } from '../i18n/strings';
import { useCurrentLanguage } from '../stores/settings';

/** Props that let a screen reader or a keyboard press a touch target. */
export function useButtonRole(label: Label, press: () => void, selected?: boolean): ViewProps {
  const name = labelText(label, useCurrentLanguage());
  if (Platform.OS !== 'web') {
    // No `aria-` props, which a `PlainView` would drop.
    return {
      role: 'button',
      accessible: true,
      accessibilityLabel: name,
      accessibilityState: selected === undefined ? undefined : { selected },
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: press,
      // VoiceOver's double tap comes here, and never as the action above.
      onAccessibilityTap: press,
    };
  }
  const inBrowser = {
    'aria-pressed': selected,
    // A click with no click count came from a key or a screen reader; a finger's has already been routed.
    onClick: (event: { detail: number }) => event.detail === 0 && press(),
  };
  return { role: 'button', 'aria-label': name, ...inBrowser };
}
