import { startTransition, use, useEffect, useRef, useState } from 'react';

import { SpeakerNow } from '../screen/useAnnouncement';
import { useLater } from '../screen/useLater';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

/**
 * Whether this guide is speaking, or was within the last `lingerMs`. It follows a moment late, so that no mouth holds
 * up a touch's answer.
 */
export function useSpeaking(who: Speaker, lingerMs: number = 0): boolean {
  const speakerNow = use(SpeakerNow);
  const later = useLater();
  const [shown, setShown] = useState(() => speakerNow() === who);
  const wasSpeaking = useRef(shown);
  useEffect(() => {
    const follow = (): void => {
      const speaking = speakerNow() === who;
      if (speaking === wasSpeaking.current) return;
      wasSpeaking.current = speaking;
      const show = (): void => startTransition(() => setShown(speaking));
      later.cancel();
      if (speaking || lingerMs === 0) show();
      else later.after(lingerMs, show);
    };
    follow();
    return useSounding.subscribe(follow);
  }, [later, lingerMs, speakerNow, who]);
  return shown;
}
