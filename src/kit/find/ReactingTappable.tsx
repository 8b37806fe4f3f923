import type { ReactElement, ReactNode } from 'react';

import { Tile } from '@/components/Tile';
import type { Family } from '@/constants/colors';
import { type Box, inset, type Size } from '@/utils/geometry';

import { Moving } from '../motion/Moving';
import type { Wanted } from '../guides/Bubble';
import type { Label } from '../i18n/strings';
import type { Move } from '../motion/moves';
import { useMove } from '../motion/useMove';
import { Tappable } from '../touch/Tappable';

type ReactingTappableProps = {
  readonly box: Box;
  readonly label: Label;
  readonly testID: string;
  /** Gives the move that the piece answers with, if any. */
  readonly onTap: () => Move | undefined;
  readonly children: (pressed: boolean) => ReactNode;
};

/** A touch target that stays put while its picture hops or wobbles. */
export function ReactingTappable({ onTap, children, ...target }: ReactingTappableProps): ReactElement {
  const [move, play] = useMove();
  const tap = (): void => {
    const reply = onTap();
    if (reply) play(reply);
  };
  return (
    <Tappable {...target} onTap={tap}>
      {(pressed) => <Moving move={move}>{children(pressed)}</Moving>}
    </Tappable>
  );
}

type CardProps = {
  readonly item: Wanted;
  readonly size: Size;
  readonly family: Family;
  readonly pressed: boolean;
  readonly outlined: boolean;
};

/** An item on a tile, whether it is a picture or is drawn. */
export function ItemCard({ item, ...tile }: CardProps): ReactElement {
  if ('picture' in item) return <Tile {...tile} picture={item.picture} />;
  return <Tile {...tile}>{(well) => item.draw(inset(well, well.width * 0.06))}</Tile>;
}
