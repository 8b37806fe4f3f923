import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useLiveState } from '@/kit/game/useLiveState';
import { settings } from '@/kit/stores/settings';
import { touches } from '@/kit/touch/touches';
import { type Gate, type GateEvent, type Key, openGate, type Spot, stepGate } from '@/services/gate/gate';
import { recallGate, rememberGate } from '@/services/gate/memory';
import type { Point } from '@/utils/geometry';
import { momentNow } from '@/utils/moment';

const LOOK_AGAIN_MS = 100;

function beginVisit(): Gate {
  const { alwaysType } = settings.use.getState();
  const visit = { memory: recallGate(), alwaysType, fingersDown: touches.fingersDown() };
  return openGate(visit, momentNow(), Math.random);
}

/** Runs the gate's rules on real fingers and real time. The function presses a key for a screen reader or a keyboard. */
export function useGate(spotAt: (point: Point) => Spot): [Gate, (key: Key) => void] {
  const [gate, setGate, latestGate] = useLiveState(beginVisit);
  const locate = useLatestCallback(spotAt);
  const send = useLatestCallback((event: GateEvent) => {
    const before = latestGate();
    const after = stepGate(before, event, momentNow(), Math.random);
    if (after !== before) setGate(after);
  });

  useEffect(() => rememberGate(gate.memory), [gate.memory]);
  useEffect(() => {
    // The holding finger may have lifted since the first render.
    send({ kind: 'cancel', spot: 'outside', fingersDown: touches.fingersDown() });
    const timer = setInterval(() => send({ kind: 'wait' }), LOOK_AGAIN_MS);
    const stopWatching = touches.watch(({ phase, finger, fingersDown }) =>
      send({ kind: phase, spot: locate(finger.at), fingersDown }),
    );
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [locate, send]);

  return [gate, (key) => send({ kind: 'choose', key })];
}
