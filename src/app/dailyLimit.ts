import { StackActions } from '@react-navigation/native';
import { create } from 'zustand';

import { director } from '@/kit/sound/sound';
import { useForeground } from '@/kit/stores/foreground';
import { touches } from '@/kit/touch/touches';
import { closeScreens, PARENT_SCREENS, type Routes } from '@/screens/routes';
import { type DayEnd, sleepSince } from '@/services/screen-time/dayEnd';
import { leftTodayMs, recordPlay, refreshDate } from '@/services/screen-time/screenTime';
import { createTicker } from '@/services/screen-time/ticker';
import { dateOf } from '@/utils/date';
import { momentNow } from '@/utils/moment';

import { followEvening } from './evening';
import { navigator, startingScreens } from './navigation';

export const FADE_MS = 2000;

/** Play fades to night while it is `falling`; Time's Up comes out of the night while it is `lifting`. */
export type Dusk = { readonly phase: 'falling' | 'lifting'; readonly end: DayEnd };

export const useDusk = create<Dusk | null>(() => null);

export function isDuskFalling(): boolean {
  return useDusk.getState()?.phase === 'falling';
}

function playScreen(): keyof Routes | null {
  const screen = navigator.getCurrentRoute()?.name;
  return screen === undefined || screen === 'TimesUp' || PARENT_SCREENS.includes(screen) ? null : screen;
}

function isPlaying(): boolean {
  return playScreen() !== null && useForeground.getState() && !isDuskFalling();
}

let fade: ReturnType<typeof setTimeout> | undefined;

function showTimesUp(): void {
  const dusk = useDusk.getState();
  if (dusk?.phase !== 'falling') return;
  clearTimeout(fade);
  useDusk.setState({ ...dusk, phase: 'lifting' }, true);
  // The crash guard may have got there first.
  if (navigator.getCurrentRoute()?.name !== 'TimesUp')
    navigator.dispatch(StackActions.push('TimesUp', dusk.end));
}

function endPlay(): void {
  const end = { date: dateOf(Date.now()), sleepSince: sleepSince.getState() };
  useDusk.setState({ phase: 'falling', end }, true);
  touches.settle();
  director.fadeOut(FADE_MS);
  fade = setTimeout(showTimesUp, FADE_MS);
}

/** The date that the showing screen belongs to. Time's Up belongs to the day that it ended. */
let screenDate = dateOf(Date.now());

function noteNewScreen(): void {
  if (useForeground.getState() && playScreen() !== null) screenDate = dateOf(Date.now());
}

function leaveApp(): void {
  showTimesUp();
  navigator.dispatch(closeScreens(PARENT_SCREENS));
}

function returnToApp(): void {
  if (screenDate === dateOf(Date.now())) return;
  screenDate = dateOf(Date.now());
  useDusk.setState(null, true);
  navigator.reset(startingScreens());
}

/**
 * Counts play, warns of its end and ends it at the allowance. Leaving the app ends a parent's visit, and coming back
 * on a new day opens the Garden. Gives back its own stop.
 */
export function keepDailyLimit(): () => void {
  const ticker = createTicker({
    now: momentNow,
    isPlaying,
    record: recordPlay,
    leftMs: leftTodayMs,
    onTick(leftMs) {
      refreshDate();
      followEvening(playScreen(), leftMs);
    },
    endPlay,
  });
  const stops = [
    ticker.stop,
    navigator.addListener('state', () => {
      noteNewScreen();
      ticker.tick();
    }),
    useForeground.subscribe((inFront) => {
      if (inFront) returnToApp();
      else leaveApp();
      ticker.tick();
    }),
  ];
  ticker.tick();
  return () => stops.forEach((stop) => stop());
}
