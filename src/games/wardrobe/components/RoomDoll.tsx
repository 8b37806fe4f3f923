import { type ReactElement, useRef } from 'react';

import {
  type Box,
  centreOf,
  Moving,
  type Point,
  type Stance,
  Tappable,
  useDirector,
  useReduceMotion,
} from '@/kit';

import type { Category } from '../items';
import { pieceAt } from '../layout';
import type { DollId, Outfit } from '../outfit';
import type { Reaction } from '../reactions';
import { useStrings } from '../strings';
import { Doll } from './Doll';

export const STEPPING_IN_MS = 520;

function inside(mirror: Box, doll: Box): Stance {
  const [to, from] = [centreOf(mirror), centreOf(doll)];
  return { x: to.x - from.x, y: to.y - from.y, scale: (mirror.height * 0.6) / doll.height };
}

type RoomDollProps = {
  readonly box: Box;
  readonly doll: DollId;
  readonly outfit: Outfit;
  readonly reaction?: Reaction;
  /** The mirror, from when the doll steps into it until it steps back out. */
  readonly steppingInto?: Box;
  /** Given the piece that was tapped, or nothing for the hair or a bare face. */
  readonly onTap: (category?: Category) => void;
};

export function RoomDoll({ box, steppingInto, onTap, ...look }: RoomDollProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const calm = useReduceMotion();
  const touched = useRef<Point>(undefined);
  const tap = (): void => {
    // A screen reader's press has no place.
    const category = touched.current ? pieceAt(box, touched.current) : 'clothes';
    touched.current = undefined;
    onTap(category && look.outfit[category].item !== 'no-glasses' ? category : undefined);
  };
  const leaving = steppingInto && (calm ? { opacity: 0 } : inside(steppingInto, box));
  return (
    <Tappable
      box={box}
      label={t('doll')}
      testID="doll"
      onDown={() => effect('tap')}
      onEnd={({ start }, ending) => void (touched.current = ending === 'tap' ? start : undefined)}
      onTap={tap}
    >
      {(pressed) => (
        <Moving to={leaving ?? {}} ms={STEPPING_IN_MS}>
          <Doll size={box} pressed={pressed} {...look} />
        </Moving>
      )}
    </Tappable>
  );
}
