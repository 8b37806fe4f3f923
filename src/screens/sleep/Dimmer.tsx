import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type DimmerProps = { readonly dimness: number; readonly testID?: string };

export function Dimmer({ dimness, testID = 'dimmer' }: DimmerProps): ReactElement {
  return <View testID={testID} style={[styles.black, { opacity: dimness }]} />;
}

const styles = StyleSheet.create({
  black: { ...StyleSheet.absoluteFill, backgroundColor: 'black', pointerEvents: 'none' },
});
