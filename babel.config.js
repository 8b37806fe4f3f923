module.exports = function configure(api) {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false }]],
    // A browser runs worklets as plain functions, so it needs neither their source text nor the phone branches.
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: web, substituteWebPlatformChecks: web }],
    ],
  };
};
