import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';

import type { IconName } from './RoundButton';

/** Goes beside words that say the same, so a screen reader skips it. */
export function Icon({ name, size = 22 }: { readonly name: IconName; readonly size?: number }): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS.ink} />;
}
