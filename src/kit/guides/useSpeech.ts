import { startTransition, use, useEffect, useRef, useState } from 'react';

import { SpeakerNow } from '../screen/useAnnouncement';
import { useLater } from '../screen/useLater';
import { useSounding } from '../sound/director';
import type { Speaker } from '../voice/line';

type Speech = 'speaking' | 'pausing' | 'quiet';

/** Just over the gap between a menu's names, so that a guide's hand does not drop and rise again for each. */
const PAUSE_MS = 600;

/** How far this guide is with talking. It follows a moment late, so that no mouth holds up a touch's answer. */
export function useSpeech(who: Speaker): Speech {
  const speakerNow = use(SpeakerNow);
  const later = useLater();
  const [speech, setSpeech] = useState<Speech>(() => (speakerNow() === who ? 'speaking' : 'quiet'));
  const wasSpeaking = useRef(speech === 'speaking');
  useEffect(() => {
    const show = (next: Speech): void => startTransition(() => setSpeech(next));
    const follow = (): void => {
      const speaking = speakerNow() === who;
      if (speaking === wasSpeaking.current) return;
      wasSpeaking.current = speaking;
      show(speaking ? 'speaking' : 'pausing');
      if (speaking) later.cancel();
      else later.after(PAUSE_MS, () => show('quiet'));
    };
    follow();
    return useSounding.subscribe(follow);
  }, [later, speakerNow, who]);
  return speech;
}
