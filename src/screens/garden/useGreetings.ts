import { use, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { TIMING } from '@/constants/timing';
import type { Today } from '@/kit/calendar/calendar';
import { IsShowingNow, useOnShow, useShowing } from '@/kit/screen/showing';
import { useIdle } from '@/kit/screen/useIdle';
import { useLater } from '@/kit/screen/useLater';
import { useSoundAllowed } from '@/kit/sound/soundAllowed';
import { useAudible } from '@/kit/sound/sound';
import { useDirector } from '@/kit/sound/useDirector';
import { createDeck } from '@/utils/random';

import { gardenStore } from './gardenStore';
import { afterSaying } from './player/speech';
import { greeting, INVITATIONS, WAVING, WELCOME_BACK } from './scenes/greetings';
import type { GardenPlay } from './useGardenPlay';

/** Long enough to learn whether a browser's first touch, which frees the sound, was on a door. */
const GREETING_WAIT_MS = 60;
/** About when the greeting's second line begins. The scenes keep quiet until it is over. */
const SECOND_LINE_MS = 2500;

let greetedThisLaunch = false;

/** What the guides do unasked: greet, welcome the child back, and invite an idle child once. */
export function useGreetings({ act, store }: GardenPlay, today: Today): void {
  const { speak } = useDirector();
  const isShowingNow = use(IsShowingNow);
  const soundAllowed = useSoundAllowed();
  const audible = useAudible();
  const later = useLater();
  // The Garden mounts with the guides waving, but that wave is lost if another screen covers it.
  const wavingAlready = useRef(useShowing());
  const [nextInvitation] = useState(() => createDeck(Object.entries(INVITATIONS), Math.random));

  const greet = useLatestCallback(() => {
    if (greetedThisLaunch || !isShowingNow() || !useSoundAllowed.getState()) return;
    greetedThisLaunch = true;
    const { introduced } = gardenStore.use.getState();
    const [hello, remark] = greeting(today, introduced, Math.random);
    speak(hello, remark);
    const now = performance.now();
    store.setState(({ talk }) => ({
      talk: afterSaying(afterSaying(talk, hello, now), remark, now + SECOND_LINE_MS),
    }));
    if (audible && !introduced) gardenStore.save({ introduced: true });
  });

  useOnShow(() => {
    const scene = greetedThisLaunch
      ? { name: 'welcomeBack', steps: WELCOME_BACK }
      : { name: 'hello', steps: WAVING };
    if (!wavingAlready.current) act({ kind: 'scene', scene });
    wavingAlready.current = false;
    later.after(GREETING_WAIT_MS, greet);
  });
  useEffect(() => {
    if (soundAllowed) later.after(GREETING_WAIT_MS, greet);
  }, [greet, later, soundAllowed]);

  useIdle(TIMING.idleReminder, () => {
    if (store.getState().playing) return;
    const [name, steps] = nextInvitation();
    act({ kind: 'scene', scene: { name, steps } });
  });
}
