import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { touches } from '@/kit/touch/touches';
import { type Gate, type GateEvent, openGate, type Spot, stepGate } from '@/services/gate/gate';
import { recallGate, rememberGate } from '@/services/gate/memory';
import type { Point } from '@/utils/geometry';
import { momentNow } from '@/utils/moment';

const LOOK_AGAIN_MS = 100;

function remember({ lock, question }: Gate): void {
  rememberGate({ lock, lastProduct: question.product });
}

/** Runs the gate's rules on real fingers and real time. The function answers for a screen reader or a keyboard. */
export function useGate(spotAt: (point: Point) => Spot): [Gate, (answer: number) => void] {
  const [gate, setGate] = useState(() =>
    openGate(recallGate(), touches.fingersDown(), momentNow(), Math.random),
  );
  // Several fingers can land between two renders.
  const latest = useRef(gate);

  function send(event: GateEvent): void {
    const before = latest.current;
    const after = stepGate(before, event, momentNow(), Math.random);
    if (after === before) return;
    if (after.lock !== before.lock) remember(after);
    latest.current = after;
    setGate(after);
  }

  const report = useLatestCallback(send);
  const locate = useLatestCallback(spotAt);
  useEffect(() => {
    remember(latest.current);
    // The holding finger may have lifted since the first render.
    report({ kind: 'cancel', spot: 'outside', fingersDown: touches.fingersDown() });
    const timer = setInterval(() => report({ kind: 'wait' }), LOOK_AGAIN_MS);
    const stopWatching = touches.watch(({ phase, finger, fingersDown }) =>
      report({ kind: phase, spot: locate(finger.at), fingersDown }),
    );
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [locate, report]);

  return [gate, (answer) => send({ kind: 'choose', answer })];
}
