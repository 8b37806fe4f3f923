import type { BoxShadowValue } from 'react-native';

/** The darker lip under a button's face. As a string, a phone would parse it for each button. */
export function lipShadow(depth: number, color: string): BoxShadowValue[] {
  return [{ offsetX: 0, offsetY: depth, color }];
}
