import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Moving } from '@/kit/motion/Moving';
import { useIdle } from '@/kit/screen/useIdle';
import { touches } from '@/kit/touch/touches';
import type { Moment } from '@/utils/moment';

import { DimmingSky } from '../sleep/DimmingSky';
import { useTimeSince } from '../sleep/useTimeSince';
import { dimnessAt } from '../sleep/windDown';

const LIT_MS = 6000;

type AfterSleepProps = { readonly since: Moment; readonly corner: ReactNode };

/** Sleep Time's own sky goes on dimming. The corner dims with it, and any touch lights the corner for a while. */
export function AfterSleep({ since, corner }: AfterSleepProps): ReactElement {
  const ms = useTimeSince(since);
  const [lit, setLit] = useState(false);
  useEffect(() => touches.watch(() => setLit(true)), []);
  useIdle(LIT_MS, () => setLit(false));
  return (
    <>
      <DimmingSky ms={ms} ela="sleep" bobi="sleep" />
      <Moving testID="corner-light" to={{ opacity: lit ? 1 : 1 - dimnessAt(ms) }}>
        {corner}
      </Moving>
    </>
  );
}
