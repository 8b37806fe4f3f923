import { pick, pickAnother, useCelebration, useDirector, useLater, useLiveState, useThrottle } from '@/kit';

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
  const [wash, show, washNow] = useLiveState(() => begin(pick(CARS, Math.random)));
  const throttleSound = useThrottle(SOUND_MS);
  const { effect, speak } = useDirector();
  const { celebrate } = useCelebration({ keepsTouches: true });
  const later = useLater();

  const finish = ({ car, step }: Wash): void => {
    const next = stepAfter(step);
    if (!next) return celebrate(() => show(begin(pickAnother(CARS, car, Math.random))), doneLines[step]);
    effect('right');
    speak(doneLines[step]);
    later.after(NEXT_TOOL_MS, () => show(begin(car, next)));
  };
  const work: Washing['work'] = (change) => {
    const next = change(washNow());
    if (next === washNow()) return;
    show(next);
    if (isStepDone(next)) return finish(next);
    throttleSound(() => effect(next.step));
  };
  return { wash, work };
}
