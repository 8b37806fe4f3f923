import { startTransition, use, useEffect, useState } from 'react';

import { IsShowingNow } from '../screen/showing';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

/** Who is talking on this screen. It follows a moment late, so that no mouth holds up a new screen or a touch's answer. */
export function useSpeaker(): Speaker | null {
  const isShowingNow = use(IsShowingNow);
  const [speaker, setSpeaker] = useState<Speaker | null>(null);
  useEffect(() => {
    let last: Speaker | null = null;
    const follow = (): void => {
      const now = isShowingNow() ? useSounding.getState().speaker : null;
      if (now !== last) startTransition(() => setSpeaker(now));
      last = now;
    };
    follow();
    return useSounding.subscribe(follow);
  }, [isShowingNow]);
  return speaker;
}
