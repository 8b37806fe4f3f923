import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function Dimmer({ dimness }: { readonly dimness: number }): ReactElement {
  return <View testID="dimmer" style={[styles.black, { opacity: dimness }]} />;
}

const styles = StyleSheet.create({
  black: { ...StyleSheet.absoluteFill, backgroundColor: 'black', pointerEvents: 'none' },
});
