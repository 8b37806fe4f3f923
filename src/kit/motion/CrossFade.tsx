import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Move } from './moves';
import { Moving } from './Moving';

type CrossFadeProps<Value> = {
  readonly value: Value;
  readonly ms: number;
  /** Two values that are the same by this rule change in place, with no fade. */
  readonly same?: (before: Value, now: Value) => boolean;
  /** Each look hides the whole of the one before, which then need not fade. */
  readonly opaque?: boolean;
  readonly children: (value: Value) => ReactNode;
};

type Look<Value> = { readonly value: Value; readonly turn: number };

/** Cross-fades when its value changes. The old look stays whole until the new one is, so nothing shows through. */
export function CrossFade<Value>({ value, ms, same, opaque, children }: CrossFadeProps<Value>): ReactElement {
  const [{ now, before }, setLooks] = useState<{ now: Look<Value>; before?: Look<Value> }>({
    now: { value, turn: 0 },
  });
  if (now.value !== value) {
    const inPlace = same?.(now.value, value);
    setLooks(
      inPlace ? { now: { ...now, value }, before } : { now: { value, turn: now.turn + 1 }, before: now },
    );
  }
  useEffect(() => {
    if (!before) return;
    const timer = setTimeout(() => setLooks((looks) => ({ now: looks.now })), ms + 60);
    return () => clearTimeout(timer);
  }, [before, ms]);

  const fadeIn: Move = { frames: [{ opacity: 0 }, { opacity: 1, at: 0.5 }, { opacity: 1 }], ms };
  const fadeOut: Move = { frames: [{ opacity: 1 }, { opacity: 1, at: 0.5 }, { opacity: 0 }], ms };
  const draw = (look: Look<Value>, move?: Move): ReactNode => {
    const drawn = children(look.value);
    return drawn ? (
      <Moving key={look.turn} move={move}>
        {drawn}
      </Moving>
    ) : null;
  };
  // One keyed list, so that the old look keeps its views: on a phone, a drawing made again would blink.
  return <>{[before && draw(before, opaque ? undefined : fadeOut), draw(now, before && fadeIn)]}</>;
}
