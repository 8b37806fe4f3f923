import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { type Move, Moving, useLater } from '@/kit';

type ChangingProps<Value> = {
  readonly value: Value;
  readonly ms: number;
  readonly children: (value: Value) => ReactNode;
};

/** Cross-fades when its value changes. The old look stays whole until the new one is, so nothing shows through. */
export function Changing<Value extends string>({ value, ms, children }: ChangingProps<Value>): ReactElement {
  const [shown, setShown] = useState<{ now: Value; before?: Value }>({ now: value });
  const later = useLater();
  if (shown.now !== value) setShown({ now: value, before: shown.now });
  const { now, before } = shown;
  useEffect(() => {
    if (before) later.after(ms + 100, () => setShown({ now }));
  }, [now, before, ms, later]);

  const fadeIn: Move = { frames: [{ opacity: 0 }, { opacity: 1, at: 0.6 }, { opacity: 1 }], ms };
  const fadeOut: Move = { frames: [{ opacity: 1 }, { opacity: 1, at: 0.5 }, { opacity: 0 }], ms };
  return (
    <>
      {before && (
        <Moving key={before} move={fadeOut}>
          {children(before)}
        </Moving>
      )}
      <Moving key={now} move={before && fadeIn}>
        {children(now)}
      </Moving>
    </>
  );
}
