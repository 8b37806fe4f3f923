import { createContext, use, useCallback, useLayoutEffect, useRef } from 'react';

import { useSounding } from '../sound/director';
import { isAudible } from '../sound/sound';
import { useDirector } from '../sound/useDirector';
import type { Line, Speaker } from '../voice/line';
import { IsShowingNow } from './showing';

/** Who is talking on this screen. While it mounts, that is who will announce it, so that a guide is not drawn twice. */
export const SpeakerNow = createContext((): Speaker | null => useSounding.getState().speaker);

/** Says the line once, as the screen first appears. Gives the screen's `SpeakerNow`. */
export function useAnnouncement(line: Line | undefined): () => Speaker | null {
  const isShowingNow = use(IsShowingNow);
  const { speak } = useDirector();
  const unsaid = useRef(line);
  // A layout effect, so that the name comes before anything that the children say as they mount.
  useLayoutEffect(() => {
    const announcement = unsaid.current;
    unsaid.current = undefined;
    if (announcement) speak(announcement);
  }, [speak]);
  return useCallback(() => {
    if (!isShowingNow() || !isAudible()) return null;
    return (unsaid.current ?? useSounding.getState()).speaker;
  }, [isShowingNow]);
}
