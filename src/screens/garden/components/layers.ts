import type { ViewStyle } from 'react-native';

/** Things are stacked by the height of their feet on the screen. These lie under or over all of them. */
export const ON_THE_GROUND: ViewStyle = { zIndex: 1 };
export const IN_THE_AIR: ViewStyle = { zIndex: 5000 };
export const OVER_ALL: ViewStyle = { zIndex: 5001 };

export function standingAt(y: number): ViewStyle {
  return { zIndex: Math.max(2, Math.round(y)) };
}
