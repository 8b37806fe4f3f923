import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Follows the system setting live; Reanimated's own hook is fixed at launch. */
export const useReduceMotion = create<boolean>(() => false);

export async function followReduceMotion(): Promise<void> {
  const follow = (reduced: boolean): void => useReduceMotion.setState(reduced, true);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  follow(await AccessibilityInfo.isReduceMotionEnabled().catch(() => false));
}
