import type { ReactElement } from 'react';

import {
  atOrigin,
  type Box,
  Draggable,
  Drawing,
  type FindQuestion,
  Moving,
  Picture,
  placeDroppedOn,
  type Point,
  REPLIES,
  useMove,
} from '@/kit';

import { PLATE } from './art/cart';
import type { FruitItem } from './fruits';
import { seatOnPlate } from './layout';

type FruitOnPlateProps = {
  readonly fruit: FruitItem;
  readonly box: Box;
  readonly basket: Box;
  readonly round: FindQuestion<FruitItem>;
  /** The right fruit has been chosen, and leaves for the basket from here. */
  readonly onFound: (from: Point | undefined) => void;
};

/** A fruit is chosen by a tap, or by being carried to the basket. */
export function FruitOnPlate({ fruit, box, basket, round, onFound }: FruitOnPlateProps): ReactElement {
  const [move, play] = useMove();
  const choose = (from?: Point): boolean => {
    const outcome = round.choose(fruit);
    if (outcome === 'right') onFound(from);
    if (outcome === 'miss') play(REPLIES.miss);
    return outcome === 'right';
  };
  return (
    <Draggable
      box={box}
      label={fruit.label}
      testID={`choice-${fruit.id}`}
      base={() => <Drawing art={PLATE} />}
      onTap={() => choose()}
      onDrop={(at, ending) => ending === 'lift' && placeDroppedOn(at, [box, basket]) === 1 && choose(at)}
    >
      {!(round.answered && fruit === round.question.answer) && (
        <Moving move={move}>
          <Picture source={fruit.picture} box={seatOnPlate(atOrigin(box))} />
        </Moving>
      )}
    </Draggable>
  );
}
