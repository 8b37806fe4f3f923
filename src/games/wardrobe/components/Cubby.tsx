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
} from '@/kit';

import { PICTURES, STANDS } from '../art/pieces';
import { nicheOf, nicheRadius } from '../art/room';
import { itemLines } from '../lines';
import type { Category, Item } from '../rules';

type CubbyProps = {
  readonly box: Box;
  readonly category: Category;
  readonly item: Item;
  readonly worn: boolean;
  /** A drop on or near this puts the item on. */
  readonly target: Box;
  /** Given where the item's picture is at that moment. */
  readonly onChoose: (from: Box) => void;
};

export function Cubby({ box, category, item, worn, target, onChoose }: CubbyProps): ReactElement {
  const side = Math.min(box.width, box.height);
  const picture = fitInside(PICTURES[item].box, inset(atOrigin(box), side * 0.07));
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
            ...placeAt(nicheOf(atOrigin(box))),
            borderRadius: nicheRadius(box),
            backgroundColor: COLORS.card,
            boxShadow: worn ? `0 0 0 ${side * 0.05}px ${FAMILIES.purple.deep}` : undefined,
          }}
        />
      )}
      {item !== 'no-glasses' && <Drawing art={STANDS[category]} box={picture} />}
    </>
  );
  return (
    <Draggable
      box={box}
      label={itemLines[item]}
      testID={`item-${item}`}
      selected={worn}
      base={base}
      onDrop={drop}
      onTap={() => onChoose({ ...picture, x: box.x + picture.x, y: box.y + picture.y })}
    >
      <Drawing art={PICTURES[item]} box={picture} />
    </Draggable>
  );
}
