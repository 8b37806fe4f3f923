import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

// iOS reports "inactive" under the app switcher and incoming calls, where the child is not playing either.
function isInFront(status: AppStateStatus): boolean {
  return status !== 'background' && status !== 'inactive';
}

export const useForeground = create<boolean>(() => isInFront(AppState.currentState));

AppState.addEventListener('change', (status) => useForeground.setState(isInFront(status), true));
