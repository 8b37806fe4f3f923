import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type SquashProps = { readonly pressed: boolean; readonly children: ReactNode };

/** A guide under a finger ducks a little, with both feet still on the ground. */
export function Squash({ pressed, children }: SquashProps): ReactElement {
  return <View style={[StyleSheet.absoluteFill, pressed && styles.squashed]}>{children}</View>;
}

const styles = StyleSheet.create({ squashed: { transformOrigin: 'bottom', transform: [{ scaleY: 0.95 }] } });
