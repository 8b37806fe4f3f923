import { useEffect, useRef, useState } from 'react';

/** A large change no oftener than this stays well under three flashes a second, however fast the taps come. */
export const PACE_MS = 400;

/** Wraps the actions of controls that change much of the screen: one that comes too soon after the last is dropped. */
export function usePace(): (action: () => void) => void {
  const lastAt = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastAt.current < PACE_MS) return;
    lastAt.current = performance.now();
    action();
  };
}

/** Follows the value at that same pace, and always ends on the last one. */
export function usePaced<Value>(value: Value): Value {
  const [shown, setShown] = useState({ value, resting: false });
  if (shown.value !== value && !shown.resting) setShown({ value, resting: true });
  useEffect(() => {
    if (!shown.resting) return;
    const timer = setTimeout(() => setShown({ ...shown, resting: false }), PACE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown.value;
}
