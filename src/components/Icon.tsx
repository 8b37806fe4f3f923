import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';

import { Glyph, type IconName } from './Glyph';

/** Goes beside words that say the same, so a screen reader skips it. */
export function Icon({ name, size = 22 }: { readonly name: IconName; readonly size?: number }): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={COLORS.ink} />;
}
