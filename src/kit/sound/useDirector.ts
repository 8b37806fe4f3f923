import { use, useEffect, useMemo } from 'react';

import { IsShowingNow, useShowing } from '../screen/showing';
import type { Director } from './director';
import type { Effect, Music } from './library';
import { director, useAudible } from './sound';

export type ScreenSound = Pick<Director, 'speak' | 'speakNext' | 'stopSpeaking' | 'effect' | 'warm'>;

/** The sound director as one screen may use it: a timer that fires after the screen was left makes no sound. */
export function useDirector(): ScreenSound {
  const isShowingNow = use(IsShowingNow);
  return useMemo(() => {
    const whileShowing =
      <Args extends unknown[]>(action: (...args: Args) => void) =>
      (...args: Args): void => {
        if (isShowingNow()) action(...args);
      };
    return {
      speak: whileShowing(director.speak),
      speakNext: whileShowing(director.speakNext),
      stopSpeaking: whileShowing(director.stopSpeaking),
      effect: whileShowing(director.effect),
      warm: whileShowing(director.warm),
    };
  }, [isShowingNow]);
}

/** Loops music for as long as the screen shows and can be heard. */
export function useMusic(music: Music | null): void {
  const wanted = [useShowing(), useAudible()].every(Boolean) ? music : null;
  useEffect(() => {
    if (!wanted) return;
    director.playMusic(wanted);
    return director.stopMusic;
  }, [wanted]);
}

/** Loads these effects each time the screen shows, so that they start without delay. */
export function useWarmed(effects: readonly Effect[]): void {
  const wanted = [useShowing(), useAudible()].every(Boolean);
  useEffect(() => {
    if (wanted) director.warm(effects);
  }, [wanted, effects]);
}
