import { createContext, use, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore } from 'zustand';

/** Answers at the very moment of a touch or a timer, before React has drawn a change of screen. */
export const IsShowingNow = createContext<() => boolean>(() => false);

/** False for a screen that another covers. */
export const Showing = createContext(false);

/** For what follows `Showing` with no render. Outside any screen, nothing covers it. */
export const ShowingStore = createContext(createStore<boolean>(() => true));

export function useShowing(): boolean {
  return use(Showing);
}

/** Runs when the screen appears, and again each time it is uncovered. */
export function useOnShow(action: () => void): void {
  const showing = useShowing();
  const act = useLatestCallback(action);
  useEffect(() => {
    if (showing) act();
  }, [act, showing]);
}
