import { createNavigationContainerRef } from '@react-navigation/native';

import type { Routes } from '@/screens/routes';

/** For what moves between screens without a touch: the crash guard and the daily limit. */
export const navigator = createNavigationContainerRef<Routes>();
