// What React Native's libraries need from a bundler that is not Metro, and what a browser can do without.
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** The carousel's hooks learn what they depend on from the worklets plugin. No other code on the web needs it. */
const carouselWorklets: Plugin = {
  name: 'carousel-worklets',
  enforce: 'pre',
  transform: {
    filter: { id: [/react-native-reanimated-carousel\/.*\.[jt]sx?$/, /kit\/pager\/Pager\.tsx$/] },
    async handler(code, filename) {
      const caller = { name: 'vite', platform: 'web', supportsStaticESM: true };
      return { code: (await transformAsync(code, { filename, caller }))?.code ?? code, map: null };
    },
  },
};

/** These build every component as they load, used or not. A module that is used is still kept whole. */
const onlyWhatIsUsed: Plugin = {
  name: 'only-what-is-used',
  transform: {
    filter: {
      id: [/react-native-reanimated\//, /react-native-gesture-handler\/lib\/module\/(components|handlers)\//],
    },
    handler: () => ({ moduleSideEffects: false }),
  },
};

/** Named by code that is kept, and never called in this app. Each gives way to a stand-in that throws. */
const NEVER_RUN = [
  // Gesture-handler's older engine, and its bridge to Reanimated's thread, which browsers lack.
  /react-native-gesture-handler\/lib\/module\/(web_hammer\/|handlers\/gestures\/reanimatedWrapper)/,
  // No screen has a virtual list.
  /react-native-web\/dist\/exports\/(FlatList|SectionList)\//,
  // The navigator's headers, which are not shown, mix colours.
  /node_modules\/color\//,
];

const leaveOut: Plugin = {
  name: 'leave-out',
  enforce: 'pre',
  load: {
    filter: { id: NEVER_RUN },
    handler: () =>
      `export default class { constructor() { throw new Error('Left out by scripts/web/libraries.ts'); } }`,
  },
};

export const LIBRARY_PLUGINS: Plugin[] = [carouselWorklets, onlyWhatIsUsed, leaveOut];
