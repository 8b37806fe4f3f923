import { type ReactElement, useState } from 'react';

import { type Box, Drawing, type Move, Moving, Tappable, Tile } from '@/kit';

import { CARD_BACK } from './art';
import { PICTURES } from './pictures';
import type { Face } from './rules';
import { useStrings } from './strings';

const TURN: Move = {
  frames: [{ scaleX: 0.1 }, {}],
  calmFrames: [{ opacity: 0.3 }, { opacity: 1 }],
  ms: 220,
  easing: 'ease-out',
};

type CardProps = {
  readonly box: Box;
  /** From 1, in reading order. */
  readonly number: number;
  /** Left out while the card is face down. */
  readonly face?: Face;
  readonly paired: boolean;
  readonly onTap: () => void;
};

export function Card({ box, number, face, paired, onTap }: CardProps): ReactElement {
  const t = useStrings();
  const [everUp, setEverUp] = useState(false);
  if (face && !everUp) setEverUp(true);
  const side = face ? (
    <Tile size={box} family={paired ? 'green' : 'orange'} picture={PICTURES[face]} outlined={paired} />
  ) : (
    <Drawing art={CARD_BACK} />
  );
  return (
    <Tappable
      box={box}
      label={t(face ?? 'hidden', { number })}
      testID={`card-${number}`}
      selected={paired}
      onTap={onTap}
    >
      {everUp ? (
        <Moving key={face} move={TURN}>
          {side}
        </Moving>
      ) : (
        side
      )}
    </Tappable>
  );
}
