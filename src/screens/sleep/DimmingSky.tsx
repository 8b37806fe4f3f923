import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useShowing } from '@/kit/screen/showing';
import { useForeground } from '@/kit/stores/foreground';

import { Dimmer } from './Dimmer';
import { SleepScene } from './SleepScene';
import { ASLEEP_MS, DIMMING_MS, dimnessAt, type Poses } from './windDown';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The night sky, `ms` into the wind-down. Until that ends it keeps the phone from locking, which would cut it short. */
export function DimmingSky({ ms, ...poses }: Poses & { readonly ms: number }): ReactElement {
  // A browser drops its wake lock in the background, so it is asked for again on return.
  const watched = [useShowing(), useForeground()].every(Boolean);
  return (
    <>
      <SleepScene {...poses} still={ms >= DIMMING_MS} />
      <Dimmer dimness={dimnessAt(ms)} />
      {watched && ms < ASLEEP_MS && <KeepAwake />}
    </>
  );
}
