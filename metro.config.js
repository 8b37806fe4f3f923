const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Skia's engine for browsers is served with the app, never from someone else's host.
config.resolver.assetExts.push('wasm');

// Babel turns imports into requires, so that it can make them lazy.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// A release build writes EXPO_PUBLIC_CONTENT_URL into one module, and Metro's cache is keyed by the source alone.
// So that module is never taken from the cache, and every other one still is.
const holdsContentUrl = (module) => module?.output[0].data.code.includes('CONTENT_URL_AT_BUILD');

config.cacheStores = config.cacheStores.map((store) => ({
  async get(key) {
    const module = await store.get(key);
    return holdsContentUrl(module) ? null : module;
  },
  set: (key, module) => store.set(key, module),
  clear: () => store.clear(),
}));

module.exports = config;
