import { useForeground } from '../stores/foreground';
import { createTouchRouter } from './router';

export const touches = createTouchRouter(() => performance.now());

// A finger that lifts while the app is away is never reported.
useForeground.subscribe(touches.cancelAll);
