import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { atOrigin, boxAround, centreOf, placeAt, type Size } from '@/utils/geometry';

import { Glyph, type IconName } from './Glyph';
import { lipShadow } from './lipShadow';

type RoundButtonProps = {
  /** The touch area, in whose middle the button is drawn. */
  readonly size: Size;
  readonly icon: IconName;
  readonly pressed?: boolean;
  /** Small, flat and pale, for a control that should not draw a child's eye. */
  readonly quiet?: boolean;
};

export function RoundButton({ size, icon, pressed = false, quiet = false }: RoundButtonProps): ReactElement {
  const diameter = Math.min(size.width, size.height) * (quiet ? 0.46 : 0.76);
  const lip = quiet ? 0 : Math.round(diameter * 0.07);
  const centre = centreOf(atOrigin(size));
  return (
    <View
      aria-hidden
      style={[
        placeAt(boxAround({ x: centre.x, y: centre.y + (pressed ? lip / 2 : -lip / 2) }, diameter)),
        styles.face,
        { borderRadius: diameter / 2, boxShadow: lipShadow(pressed ? 0 : lip, 'rgba(74, 52, 28, 0.16)') },
        quiet && !pressed && styles.pale,
      ]}
    >
      <Glyph name={icon} size={diameter * 0.56} color={quiet ? COLORS.quietInk : COLORS.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.card },
  pale: { opacity: 0.72 },
});
