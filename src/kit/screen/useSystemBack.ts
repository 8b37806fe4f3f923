import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { BackHandler, Platform } from 'react-native';

import { useShowing } from './showing';

/** Gives Android's Back to the showing screen. Without an action, Back is left to the system. */
export function useSystemBack(action: (() => void) | undefined): void {
  const listening = useShowing() && action !== undefined && Platform.OS === 'android';
  const act = useLatestCallback(() => action?.());
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      act();
      return true;
    });
    return () => subscription.remove();
  }, [act, listening]);
}
