import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useLater } from '../screen/useLater';
import type { Move } from './moves';
import { Moving } from './Moving';

type CrossFadeProps<Value> = {
  readonly value: Value;
  readonly ms: number;
  /** Each look hides the whole of the one before, which then need not fade. */
  readonly opaque?: boolean;
  readonly children: (value: Value) => ReactNode;
};

type Look<Value> = { readonly value: Value; readonly turn: number };

/** Cross-fades when its value changes. The old look stays whole until the new one is, so nothing shows through. */
export function CrossFade<Value>({ value, ms, opaque, children }: CrossFadeProps<Value>): ReactElement {
  const [{ now, before }, setLooks] = useState<{ now: Look<Value>; before?: Look<Value> }>({
    now: { value, turn: 0 },
  });
  const later = useLater();
  if (now.value !== value) setLooks({ now: { value, turn: now.turn + 1 }, before: now });
  useEffect(() => {
    if (before) later.after(ms + 100, () => setLooks({ now }));
  }, [now, before, ms, later]);

  const fadeIn: Move = { frames: [{ opacity: 0 }, { opacity: 1, at: 0.6 }, { opacity: 1 }], ms };
  const fadeOut: Move = { frames: [{ opacity: 1 }, { opacity: 1, at: 0.5 }, { opacity: 0 }], ms };
  const draw = (look: Look<Value>, move?: Move): ReactElement => {
    const drawn = children(look.value);
    // The first look has no animated view until it needs one, which keeps the game quick to open.
    if (!drawn || (look.turn === 0 && !move)) return <Fragment key={look.turn}>{drawn}</Fragment>;
    return (
      <Moving key={look.turn} move={move}>
        {drawn}
      </Moving>
    );
  };
  return (
    <>
      {before && draw(before, opaque ? undefined : fadeOut)}
      {draw(now, before && fadeIn)}
    </>
  );
}
