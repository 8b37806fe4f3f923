import { createContext, use, useEffect, useEffectEvent } from 'react';

/** Answers at the very moment of a touch or a timer, before React has drawn a change of screen. */
export const IsShowingNow = createContext<() => boolean>(() => false);

/** False for a screen that another covers, and for the still picture shown at launch. */
export const Showing = createContext(false);

export function useShowing(): boolean {
  return use(Showing);
}

/** Runs when the screen appears, and again each time it is uncovered. */
export function useOnShow(action: () => void): void {
  const showing = useShowing();
  const act = useEffectEvent(action);
  useEffect(() => {
    if (showing) act();
  }, [showing]);
}
