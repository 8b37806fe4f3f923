import { useRef, useState } from 'react';

import { FLASH_SAFE_MS } from '../screen/throttle';
import { useLater } from '../screen/useLater';

/** Touches that land this close together are drumming. */
const DRUMMING_MS = 600;

type Pressing = { readonly pressed: boolean; readonly land: () => void; readonly lift: () => void };

/** Whether a target looks pressed. Under drumming it stays down between touches, so that it cannot flicker. */
export function usePressed(): Pressing {
  const [pressed, setPressed] = useState(false);
  const fingers = useRef({ count: 0, landedAt: -Infinity, drumming: false });
  const rise = useLater();
  return {
    pressed,
    land() {
      const { count, landedAt } = fingers.current;
      const now = performance.now();
      fingers.current = { count: count + 1, landedAt: now, drumming: now - landedAt < DRUMMING_MS };
      rise.cancel();
      setPressed(true);
    },
    lift() {
      if (--fingers.current.count > 0) return;
      if (fingers.current.drumming) rise.after(FLASH_SAFE_MS, () => setPressed(false));
      else setPressed(false);
    },
  };
}
