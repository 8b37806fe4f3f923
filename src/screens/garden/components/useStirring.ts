import type { Move } from '@/kit/motion/moves';

import type { Prop } from '../layout';
import { MOTIONS } from '../motions';
import type { Carried } from '../player/state';
import { useGardenState } from '../useGardenPlay';

/** The move that this thing is making where it stands, for as long as it is awake. */
export function useStirring(thing: Prop | Carried): Move | undefined {
  const stirring = useGardenState((state) => state.stirring[thing]);
  return stirring && { ...MOTIONS[stirring.motion], take: Math.round(stirring.since) };
}
