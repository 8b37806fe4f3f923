import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { GLYPHS } from '../glyphs';

test('each glyph is where the installed font has it', () => {
  expect(ionicons).toMatchObject(GLYPHS);
});
