import { Dimensions } from 'react-native';

import { useForeground } from '../stores/foreground';
import { createTouchRouter } from './router';

export const touches = createTouchRouter(
  () => performance.now(),
  () => Dimensions.get('window').width,
);

// A finger that lifts while the app is away is never reported.
useForeground.subscribe(touches.cancelAll);
