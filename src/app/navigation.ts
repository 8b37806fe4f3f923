import {
  createNavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { Routes } from '@/screens/routes';
import { isTimeUp } from '@/services/screen-time/screenTime';

/** For what moves between screens without a touch: the crash guard and the daily limit. */
export const navigator = createNavigationContainerRef<Routes>();

/** Where a launch or a recovery from a crash begins: the Garden, under Time's Up if the day is used up. */
export function startingScreens(): PartialState<NavigationState<Routes>> {
  const timesUp = isTimeUp() ? [{ name: 'TimesUp' } as const] : [];
  return { routes: [{ name: 'Garden' }, ...timesUp], index: timesUp.length };
}
