import { StackActions } from '@react-navigation/native';
import { create } from 'zustand';

import { director } from '@/kit/sound/sound';
import { useForeground } from '@/kit/stores/foreground';
import { touches } from '@/kit/touch/touches';
import { closeScreens, PARENT_SCREENS } from '@/screens/routes';
import { screenDimness } from '@/services/screen-time/dimness';
import { leftTodayMs, recordPlay, refreshDate } from '@/services/screen-time/screenTime';
import { createTicker } from '@/services/screen-time/ticker';
import { momentNow } from '@/utils/moment';

import { navigator } from './navigation';

export const FADE_MS = 2000;

/** Play fades to night while it is `falling`; Time's Up comes out of the night while it is `lifting`. */
export type Dusk = { readonly phase: 'falling' | 'lifting'; readonly dimness: number };

export const useDusk = create<Dusk | null>(() => null);

export function isDuskFalling(): boolean {
  return useDusk.getState()?.phase === 'falling';
}

function isPlaying(): boolean {
  const screen = navigator.getCurrentRoute()?.name;
  const onPlayScreen = screen !== undefined && screen !== 'TimesUp' && !PARENT_SCREENS.includes(screen);
  return onPlayScreen && useForeground.getState() && !isDuskFalling();
}

let fade: ReturnType<typeof setTimeout> | undefined;

function showTimesUp(): void {
  const dusk = useDusk.getState();
  if (dusk?.phase !== 'falling') return;
  clearTimeout(fade);
  useDusk.setState({ ...dusk, phase: 'lifting' }, true);
  // The crash guard may have got there first.
  if (navigator.getCurrentRoute()?.name !== 'TimesUp') {
    navigator.dispatch(StackActions.push('TimesUp', { dimness: dusk.dimness }));
  }
}

function endPlay(): void {
  useDusk.setState({ phase: 'falling', dimness: screenDimness.getState() }, true);
  touches.settle();
  director.fadeOut(FADE_MS);
  fade = setTimeout(showTimesUp, FADE_MS);
}

/** Counts play, ends it at the allowance, and ends a parent's visit when the app is left. Gives back its own stop. */
export function keepDailyLimit(): () => void {
  const ticker = createTicker({
    now: momentNow,
    isPlaying,
    record: recordPlay,
    leftMs() {
      refreshDate();
      return leftTodayMs();
    },
    endPlay,
  });
  const stops = [
    ticker.stop,
    navigator.addListener('state', ticker.tick),
    useForeground.subscribe((inFront) => {
      if (!inFront) {
        showTimesUp();
        navigator.dispatch(closeScreens(PARENT_SCREENS));
      }
      ticker.tick();
    }),
  ];
  ticker.tick();
  return () => stops.forEach((stop) => stop());
}
