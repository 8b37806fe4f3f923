import { baseUrlOf, type Development } from './address';

// metro.config.js keeps any module that holds this name out of its cache, so that each build reads the setting anew.
export const CONTENT_URL_AT_BUILD = process.env.EXPO_PUBLIC_CONTENT_URL;

const development: Development | null = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in release builds
    { host: require('expo-constants').default.expoConfig?.hostUri }
  : null;

export const BASE_URL = baseUrlOf(CONTENT_URL_AT_BUILD, development, globalThis.location?.href);
