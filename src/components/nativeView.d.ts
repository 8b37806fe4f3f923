import type { View } from 'react-native';

// React Native exports it, but its types leave it out.
declare module 'react-native' {
  export const unstable_NativeView: typeof View;
}
