const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

// Not babel.config.js: the worklets plugin adds to its options with each file, so Jest's cache would never be hit.
function babelFor(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller, configFile: false, presets: ['babel-preset-expo'] }] };
}

/** Tests that draw components, named `*.test.tsx`, run once as each kind of phone. */
function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/jest/phoneFakes.ts'],
    moduleNameMapper,
    transform: {
      ...babelFor(platform),
      '\\.(m4a|webp|ttf|png|wasm)$': '<rootDir>/jest/assetPath.js',
    },
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,scripts,host,plugins}/**/*.test.ts', '!**/*.{host,bundle}.test.ts'],
      setupFiles: ['<rootDir>/jest/seed.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^@react-native-async-storage/async-storage$':
          '@react-native-async-storage/async-storage/jest/async-storage-mock',
      },
      transformIgnorePatterns: ['/node_modules/(?!expo-file-system/|expo/virtual/)'],
      transform: { ...babelFor('ios'), '\\.(m4a|webp)$': '<rootDir>/jest/assetPath.js' },
    },
    // These need ffmpeg, nginx and openssl, so `npm test` leaves them to `npm run test:host`.
    {
      displayName: 'host',
      moduleNameMapper,
      testMatch: ['<rootDir>/{host,scripts}/**/*.host.test.ts'],
      transform: babelFor('ios'),
    },
    // These run the exported bundles, which `npm run test:phones` makes first.
    {
      displayName: 'bundles',
      moduleNameMapper,
      testMatch: ['<rootDir>/scripts/phone/**/*.bundle.test.ts'],
      transform: babelFor('ios'),
    },
    phone('ios'),
    phone('android'),
  ],
};
