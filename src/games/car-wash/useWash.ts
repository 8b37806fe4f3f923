import { useRef, useState } from 'react';

import { pick, pickAnother, touches, useCelebration, useDirector, useLater } from '@/kit';

import { CARS } from './cars';
import { doneLines } from './lines';
import { begin, isStepDone, stepAfter, type Wash } from './rules';

/** The tool's sound starts again no sooner than this. */
const SOUND_MS = 450;
const NEXT_TOOL_MS = 1400;

export type Washing = {
  readonly wash: Wash;
  readonly work: (change: (wash: Wash) => Wash) => void;
};

/** Takes a car through its four steps, and then brings another. */
export function useWash(): Washing {
  const [wash, setWash] = useState(() => begin(pick(CARS, Math.random)));
  // Several moves can come between two renders.
  const latest = useRef(wash);
  const soundedAt = useRef(-Infinity);
  const { effect, speak } = useDirector();
  const { celebrate } = useCelebration();
  const later = useLater();

  const show = (next: Wash): void => {
    latest.current = next;
    setWash(next);
  };
  const finish = ({ car, step }: Wash): void => {
    const next = stepAfter(step);
    if (!next) return celebrate(() => show(begin(pickAnother(CARS, car, Math.random))), doneLines[step]);
    effect('right');
    speak(doneLines[step]);
    later.after(NEXT_TOOL_MS, () => {
      touches.settle();
      show(begin(car, next));
    });
  };
  const work: Washing['work'] = (change) => {
    const next = change(latest.current);
    if (next === latest.current) return;
    show(next);
    if (isStepDone(next)) return finish(next);
    if (performance.now() - soundedAt.current < SOUND_MS) return;
    soundedAt.current = performance.now();
    effect(next.step);
  };
  return { wash, work };
}
