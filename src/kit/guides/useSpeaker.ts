import { use, useDeferredValue } from 'react';

import { IsShowingNow } from '../screen/showing';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

/** Who is talking on this screen. It follows a moment late, so that no mouth holds up a new screen or a touch's answer. */
export function useSpeaker(): Speaker | null {
  const isShowingNow = use(IsShowingNow);
  return useDeferredValue(useSounding(({ speaker }) => (isShowingNow() ? speaker : null)));
}
