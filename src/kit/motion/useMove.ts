import { useRef, useState } from 'react';

import { useLater } from '../screen/useLater';
import type { Move } from './moves';

/** A move to hand to `Moving`, and a function that plays one from its start. */
export function useMove(): [Move | undefined, (move: Move) => void] {
  const [playing, setPlaying] = useState<Move>();
  const takes = useRef(0);
  const later = useLater();
  const play = (move: Move): void => {
    setPlaying({ ...move, take: takes.current++ });
    // A browser would play a leftover move again when its screen is uncovered.
    later.after(move.ms + (move.delayMs ?? 0) + 50, () => setPlaying(undefined));
  };
  return [playing, play];
}
