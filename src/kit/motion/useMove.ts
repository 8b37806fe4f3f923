import { useRef, useState } from 'react';

import { useLater } from '../screen/useLater';
import type { Move } from './moves';

/** A move to hand to `Moving`, and a function that plays one, unless it is playing already. */
export function useMove(): [Move | undefined, (move: Move) => void] {
  const [playing, setPlaying] = useState<Move>();
  const takes = useRef(0);
  const current = useRef<Move>(undefined);
  const later = useLater();
  const play = (move: Move): void => {
    // Starting again at each of many quick taps would make the piece flicker.
    if (current.current === move) return;
    current.current = move;
    setPlaying({ ...move, take: takes.current++ });
    // A browser would play a leftover move again when its screen is uncovered.
    later.after(move.ms + (move.delayMs ?? 0) + 50, () => {
      current.current = undefined;
      setPlaying(undefined);
    });
  };
  return [playing, play];
}
