import { useEffect, useRef, useState } from 'react';

/** A large change no oftener than this stays well under three flashes a second, however fast the taps come. */
export const FLASH_SAFE_MS = 400;

/** Runs an action unless the last one ran under `ms` ago. The default suits a control that changes much of the screen. */
export function useThrottle(ms: number = FLASH_SAFE_MS): (action: () => void) => void {
  const lastAt = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastAt.current < ms) return;
    lastAt.current = performance.now();
    action();
  };
}

/** Follows the value at most once in `FLASH_SAFE_MS`, and always ends on the last one. */
export function useThrottledValue<Value>(value: Value): Value {
  const [shown, setShown] = useState({ value, resting: false });
  if (shown.value !== value && !shown.resting) setShown({ value, resting: true });
  useEffect(() => {
    if (!shown.resting) return;
    const timer = setTimeout(() => setShown({ ...shown, resting: false }), FLASH_SAFE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown.value;
}
