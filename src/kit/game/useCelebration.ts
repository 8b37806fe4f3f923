import { useState } from 'react';

import { TIMING } from '@/constants/timing';
import { createDeck } from '@/utils/random';

import { useLater } from '../screen/useLater';
import { useDirector } from '../sound/useDirector';
import { touches } from '../touch/touches';
import type { Line } from '../voice/line';
import { cheerLines, praiseLines } from './lines';

export const nextPraise = createDeck(Object.values(praiseLines), Math.random);
const nextCheer = createDeck(Object.values(cheerLines), Math.random);

export type Celebration = {
  readonly celebrating: boolean;
  /** Spread on `Companions`. */
  readonly poses: { readonly ela?: 'clap'; readonly bobi?: 'wag' };
  /** Cheers once the line that is playing ends, then goes on by itself. */
  readonly celebrate: (thenGoOn: () => void, line?: Line) => void;
};

type CelebrationOptions = {
  /** For a game with no wrong touch, where a child who taps on through the celebration should be heard at once. */
  readonly keepsTouches?: boolean;
};

/** The end of a round: the same small size in every game, every time. */
export function useCelebration({ keepsTouches }: CelebrationOptions = {}): Celebration {
  const [celebrating, setCelebrating] = useState(false);
  const { effect, speakNext } = useDirector();
  const later = useLater();
  return {
    celebrating,
    poses: celebrating ? { ela: 'clap', bobi: 'wag' } : {},
    celebrate(thenGoOn, line = nextCheer()) {
      setCelebrating(true);
      effect('celebrate');
      speakNext(line);
      later.after(TIMING.celebration, () => {
        setCelebrating(false);
        if (!keepsTouches) touches.nextRound();
        thenGoOn();
      });
    },
  };
}
