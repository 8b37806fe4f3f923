import createIconSet from '@expo/vector-icons/createIconSet';
import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

import { GLYPHS } from '@/constants/glyphs';

export type IconName = keyof typeof GLYPHS;

export const Glyph = createIconSet(GLYPHS, 'ionicons', font);
