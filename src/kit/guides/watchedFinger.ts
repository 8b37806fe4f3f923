import { createStore } from 'zustand';

import { TIMING } from '@/constants/timing';
import type { Point } from '@/utils/geometry';

import { createLater } from '../screen/useLater';
import { touches } from '../touch/touches';

const LINGER_MS = 900;

/** Where the guides look: at the finger that moved last, from a moment later until a while after it lifts. */
export const watchedFinger = createStore<Point | null>(() => null);

const lookAway = createLater();
let unseen: Point | null = null;

function notice(): void {
  watchedFinger.setState(unseen, true);
  unseen = null;
}

touches.watch(({ phase, finger }) => {
  if (phase === 'up' || phase === 'cancel')
    return lookAway.after(LINGER_MS, () => watchedFinger.setState(null, true));
  lookAway.cancel();
  if (!unseen) setTimeout(notice, TIMING.reaction);
  unseen = finger.at;
});
