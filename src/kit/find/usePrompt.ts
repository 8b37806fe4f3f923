import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { TIMING } from '@/constants/timing';

import type { Wanted } from '../guides/Bubble';
import { useShowing } from '../screen/showing';
import { useIdle } from '../screen/useIdle';
import type { Utterance } from '../sound/director';
import { useAudible } from '../sound/sound';
import { useDirector } from '../sound/useDirector';
import { useSoundOn } from '../stores/settings';

export type Prompt = {
  /** A new key is a new task: it is spoken, and misses are counted afresh. */
  readonly key: string | number;
  readonly say: readonly Utterance[];
  /** Shown in the bubble while muted, and after two misses. */
  readonly wanted?: Wanted;
  /** For a task that the words alone do not give. */
  readonly alwaysShown?: boolean;
  /** The menu has just said it, so it is only repeated. */
  readonly saidAlready?: boolean;
};

export type Prompting = {
  /** Spread on `Companions`. */
  readonly guides: { readonly wanted?: Wanted; readonly onTap: () => void };
  /** A soft sound, and the prompt again. */
  readonly miss: () => void;
};

const MISSES_BEFORE_HINT = 2;

/** Asks, and asks again on unmuting, on coming back, on a tap on a guide and once when idle. `null` asks nothing. */
export function usePrompt(prompt: Prompt | null): Prompting {
  const { speak, speakNext, effect } = useDirector();
  const soundOn = useSoundOn();
  const heard = [useShowing(), useAudible()].every(Boolean);
  const key = prompt?.key;
  const [missed, setMissed] = useState({ key, times: 0 });
  if (missed.key !== key) setMissed({ key, times: 0 });

  const ask = useLatestCallback(() => prompt && !prompt.saidAlready && speakNext(...prompt.say));
  useEffect(() => {
    if (heard) ask();
  }, [key, heard, ask]);

  const repeat = (): void => {
    if (prompt) speak(...prompt.say);
  };
  useIdle(TIMING.idleReminder, repeat);

  const hinted = !soundOn || missed.times >= MISSES_BEFORE_HINT || prompt?.alwaysShown;
  return {
    guides: { wanted: hinted ? prompt?.wanted : undefined, onTap: repeat },
    miss() {
      setMissed(({ times }) => ({ key, times: times + 1 }));
      effect('again');
      repeat();
    },
  };
}
