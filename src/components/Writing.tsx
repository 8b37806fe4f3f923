import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { TYPE, type TypeRole } from '@/constants/type';

const FONT_FILES = { Nunito_600SemiBold, Nunito_800ExtraBold };
const FONT_NAMES = { plain: 'Nunito_600SemiBold', heavy: 'Nunito_800ExtraBold' } as const;

type WritingProps = TextProps & { readonly kind?: TypeRole; readonly quiet?: boolean };

/** All text in the app. The fonts load when text first shows, so a launch never waits for them. */
export function Writing({ kind = 'body', quiet = false, style, ...rest }: WritingProps): ReactElement {
  const [ready] = useFonts(FONT_FILES);
  const { fontSize, weight } = TYPE[kind];
  const color = quiet ? COLORS.quietInk : COLORS.ink;
  return (
    <Text
      {...rest}
      style={[{ fontSize, color, fontFamily: ready ? FONT_NAMES[weight] : undefined }, style]}
    />
  );
}
