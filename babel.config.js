// A module runs when it is first used, so a launch pays only for the Garden, and a game for itself.
// Expo's two that set things up as they load are left out, as in the preset's own list.
const lazyImports = (name) => name !== 'expo' && name !== 'expo-asset';

module.exports = function configure(api) {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, lazyImports }]],
    // A browser runs worklets as plain functions, so it needs neither their source text nor the phone branches.
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: web, substituteWebPlatformChecks: web }],
    ],
  };
};
