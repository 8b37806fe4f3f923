import { startTransition, useEffect, useState } from 'react';

import { useShowing } from '../screen/showing';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

/** Who is talking on this screen. It follows a moment late, so that no mouth holds up a new screen or a touch's answer. */
export function useSpeaker(): Speaker | null {
  const showing = useShowing();
  const [speaker, setSpeaker] = useState<Speaker | null>(null);
  useEffect(() => {
    const follow = (): void =>
      startTransition(() => setSpeaker(showing ? useSounding.getState().speaker : null));
    follow();
    return showing ? useSounding.subscribe(follow) : undefined;
  }, [showing]);
  return speaker;
}
