import { use, useEffect, useRef, useState } from 'react';

import { SpeakerNow } from '../screen/useAnnouncement';
import { useLater } from '../screen/useLater';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

/** Whether this guide is speaking. It stays so through a silence of up to `pauseMs`. */
export function useSpeaking(who: Speaker, pauseMs: number = 0): boolean {
  const speakerNow = use(SpeakerNow);
  const [speaking, setSpeaking] = useState(() => speakerNow() === who);
  const shown = useRef(speaking);
  const pause = useLater();
  useEffect(() => {
    const show = (now: boolean): void => {
      if (now !== shown.current) setSpeaking(now);
      shown.current = now;
    };
    const follow = (): void => {
      const speaker = speakerNow();
      pause.cancel();
      if (speaker === null && shown.current && pauseMs > 0) pause.after(pauseMs, () => show(false));
      else show(speaker === who);
    };
    follow();
    const stop = useSounding.subscribe(follow);
    return () => {
      stop();
      pause.cancel();
    };
  }, [pause, pauseMs, speakerNow, who]);
  return speaking;
}
