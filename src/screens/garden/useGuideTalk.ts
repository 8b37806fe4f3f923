import { use, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { TIMING } from '@/constants/timing';
import { IsShowingNow, useOnShow } from '@/kit/screen/showing';
import { useIdle } from '@/kit/screen/useIdle';
import { useLater } from '@/kit/screen/useLater';
import { useSounding } from '@/kit/sound/director';
import { useSoundAllowed } from '@/kit/sound/soundAllowed';
import { useDirector } from '@/kit/sound/useDirector';

import type { Plaything } from './layout';
import { lines } from './lines';
import { type Cue, cueFor } from './talk';
import { daylightNow } from './useDaylight';

const CUE_MS = 2600;
/** The guides leave this much quiet between remarks on the playthings. */
const REMARK_GAP_MS = 5000;
/** Long enough to learn whether a browser's first touch, which frees the sound, was on a door. */
const GREETING_WAIT_MS = 60;

const HELLO: Cue = { line: lines.elaIntroduces, ela: 'wave', bobi: 'wag' };

let greetedThisLaunch = false;

export type GuideTalk = {
  /** What the guides are acting out. */
  readonly cue: Cue | undefined;
  readonly perform: (cue: Cue) => void;
  readonly remarkOn: (plaything: Plaything) => void;
};

/** When the guides speak in the Garden, and when they keep quiet. */
export function useGuideTalk(): GuideTalk {
  const [cue, setCue] = useState<Cue | undefined>(HELLO);
  const { speak } = useDirector();
  const isShowingNow = use(IsShowingNow);
  const soundAllowed = useSoundAllowed();
  const relax = useLater();
  const greeting = useLater();
  const lastRemarkAt = useRef(-Infinity);

  function act(next: Cue): void {
    setCue(next);
    relax.after(CUE_MS, () => setCue(undefined));
  }

  function perform(next: Cue): void {
    speak(next.line);
    act(next);
  }

  function greetSoon(): void {
    greeting.after(GREETING_WAIT_MS, () => {
      if (greetedThisLaunch || !isShowingNow()) return;
      act(HELLO);
      greetedThisLaunch = useSoundAllowed.getState();
      speak(HELLO.line, cueFor(daylightNow()).line);
    });
  }

  function remarkOn(plaything: Plaything): void {
    if (useSounding.getState().talking || performance.now() - lastRemarkAt.current < REMARK_GAP_MS) return;
    lastRemarkAt.current = performance.now();
    perform(cueFor(plaything));
  }

  useOnShow(() => (greetedThisLaunch ? perform(cueFor('return')) : greetSoon()));
  const greetOnceAllowed = useLatestCallback(greetSoon);
  useEffect(() => {
    if (soundAllowed) greetOnceAllowed();
  }, [greetOnceAllowed, soundAllowed]);
  useIdle(TIMING.idleReminder, () => perform(cueFor('idle')));

  return { cue, perform, remarkOn };
}
