import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  atOrigin,
  type Box,
  boxAround,
  COLORS,
  Draggable,
  Drawing,
  FAMILIES,
  fitInside,
  inset,
  placeAt,
  placeDroppedOn,
  type Point,
  useDirector,
} from '@/kit';

import { nicheOf, nicheRadius } from '../art/room';
import { SHELVED } from '../art/shelves';
import { itemLines } from '../lines';
import type { Item } from '../rules';

type CubbyProps = {
  readonly box: Box;
  readonly item: Item;
  readonly worn: boolean;
  /** A drop on or near this puts the item on. */
  readonly target: Box;
  /** Given where the item's picture is at that moment. */
  readonly onChoose: (from: Box) => void;
};

export function Cubby({ box, item, worn, target, onChoose }: CubbyProps): ReactElement {
  const { effect } = useDirector();
  const side = Math.min(box.width, box.height);
  const picture = fitInside(SHELVED[item].picture.box, inset(atOrigin(box), side * 0.075));
  const ring = worn ? side * 0.05 : 0;
  const drop = (at: Point): boolean => {
    const near = placeDroppedOn(at, [target]) === 0;
    if (near) onChoose(boxAround(at, picture.width, picture.height));
    return near;
  };
  const base = (held: boolean): ReactElement => (
    <>
      {(worn || held) && (
        <View
          style={{
            ...placeAt(inset(nicheOf(atOrigin(box)), -ring)),
            borderRadius: nicheRadius(box) + ring,
            // A border, since Android before 9 draws no box shadow.
            borderWidth: ring,
            borderColor: FAMILIES.purple.deep,
            backgroundColor: COLORS.card,
          }}
        />
      )}
      <Drawing art={SHELVED[item].stand} box={picture} />
    </>
  );
  return (
    <Draggable
      box={box}
      label={itemLines[item]}
      testID={`item-${item}`}
      selected={worn}
      base={base}
      onDown={() => effect('pickUp')}
      onDrop={drop}
      onTap={() => onChoose({ ...picture, x: box.x + picture.x, y: box.y + picture.y })}
    >
      <Drawing art={SHELVED[item].picture} box={picture} />
    </Draggable>
  );
}
