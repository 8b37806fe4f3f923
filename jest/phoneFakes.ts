// Stand-ins for the native modules that have no mock of their own in jest-expo.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.mock('@/kit/motion/cssDriver', () => jest.requireActual('./fakeCssDriver'));
jest.mock('@/kit/sound/clips', () => ({
  clipOf: (lineId: string, language: string) => `assets/voice/${language}/${lineId}.m4a`,
}));
