const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Imports run down this list, never up it or sideways within a step. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['games', 'books', 'services'],
  ['kit'],
  ['components'],
  ['utils'],
  ['constants'],
];

/** Each native library has one owning folder. */
const OWNERS = {
  'expo-audio': 'src/kit/sound',
  'expo-file-system': 'src/services/content',
  'expo-font': 'src/components',
  'expo-image': 'src/components',
  'expo-localization': 'src/kit/stores',
  'expo-screen-orientation': 'src/app',
  'expo-video': 'src/screens/video',
  'react-native-gesture-handler': 'src/kit/touch',
  'react-native-reanimated': 'src/kit',
  'react-native-reanimated-carousel': 'src/kit/pager',
  'react-native-svg': 'src/components',
  '@expo/vector-icons': 'src/components',
  '@react-native-async-storage/async-storage': 'src/kit/stores',
  '@react-native-community/netinfo': 'src/services/content',
  '@shopify/react-native-skia': 'src/kit/skia',
};

const layerZones = LAYERS.flatMap((step, depth) =>
  step.map((layer) => ({
    target: `src/${layer}`,
    from: [
      ...LAYERS.slice(0, depth).flat(),
      ...step.filter((other) => other !== layer),
      '../scripts',
      '../host',
    ].map((above) => `src/${above}`),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
);

function libraryRules(folder) {
  const patterns = Object.entries(OWNERS)
    .filter(([, owner]) => !`${folder}/`.startsWith(`${owner}/`))
    .map(([library, owner]) => ({
      regex: `^${library}(/|$)`,
      message: `Only ${owner} may use this library.`,
    }));
  if (folder === 'src/games' || folder === 'src/books') {
    patterns.push({ regex: '^@/(?!kit(/pure|/skia)?$)', message: 'Import from @/kit or @/kit/pure.' });
  }
  const paths = [{ name: 'react-native', importNames: ['Animated', 'Linking', 'Share'] }];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const folders = [...new Set(['src', 'src/games', 'src/books', ...Object.values(OWNERS)])].sort();

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker does the work of these rules, and far quicker.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'jest/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**', 'jest/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  ...folders.map(libraryRules),
]);
