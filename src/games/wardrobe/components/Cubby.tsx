import { type ReactElement, useMemo } from 'react';

import {
  atOrigin,
  type Box,
  boxAround,
  Draggable,
  Drawing,
  fitInside,
  inset,
  placeDroppedOn,
  type Point,
  useDirector,
} from '@/kit';

import { shelved } from '../art/shelves';
import type { DollId, Piece } from '../outfit';
import { nameOf } from '../remarks';
import { ChosenRing } from './ChosenRing';

type CubbyProps = {
  readonly box: Box;
  readonly piece: Piece;
  readonly doll: DollId;
  readonly worn: boolean;
  /** A drop on or near this puts the item on. */
  readonly target: Box;
  /** Given where the item's picture is at that moment. */
  readonly onChoose: (from: Box) => void;
};

export function Cubby({ box, piece, doll, worn, target, onChoose }: CubbyProps): ReactElement {
  const { effect } = useDirector();
  const { item, colour, pattern } = piece;
  const drawn = useMemo(
    () => shelved({ item, colour, pattern }, doll).picture,
    [item, colour, pattern, doll],
  );
  const picture = fitInside(drawn.box, inset(atOrigin(box), Math.min(box.width, box.height) * 0.08));
  const drop = (at: Point): boolean => {
    const near = placeDroppedOn(at, [target]) === 0;
    if (near) onChoose(boxAround(at, picture.width, picture.height));
    return near;
  };
  return (
    <Draggable
      box={box}
      label={nameOf(piece)}
      testID={`item-${item}`}
      selected={worn}
      base={() => worn && <ChosenRing size={box} />}
      onDown={() => effect('pickUp')}
      onDrop={drop}
      onTap={() => onChoose({ ...picture, x: box.x + picture.x, y: box.y + picture.y })}
    >
      <Drawing art={drawn} box={picture} />
    </Draggable>
  );
}
