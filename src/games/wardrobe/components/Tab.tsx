import type { ReactElement } from 'react';
import { View } from 'react-native';

import { atOrigin, type Box, Drawing, inset, placeAt, Tappable, useDirector } from '@/kit';

import { TAB_PICTURES } from '../art/shelves';
import { WOOD } from '../art/room';
import type { Category } from '../rules';
import { useStrings } from '../strings';

type TabProps = {
  readonly box: Box;
  readonly category: Category;
  readonly open: boolean;
  readonly onOpen: () => void;
};

/** The open tab stands tall and light, and the others sit lower, behind the wardrobe's top. */
export function Tab({ box, category, open, onOpen }: TabProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const rim = box.height * 0.07;
  return (
    <Tappable
      box={box}
      label={t(category)}
      testID={`tab-${category}`}
      selected={open}
      onDown={() => effect('tap')}
      onTap={onOpen}
    >
      {(pressed) => {
        const sunk = box.height * ((open ? 0 : 0.14) + (pressed ? 0.06 : 0));
        const face = inset({ ...atOrigin(box), y: sunk, height: box.height - sunk }, rim / 2, 0);
        return (
          <>
            <View
              style={{
                ...placeAt(face),
                borderTopLeftRadius: rim * 4.5,
                borderTopRightRadius: rim * 4.5,
                borderWidth: rim,
                borderBottomWidth: 0,
                borderColor: open ? WOOD.base : WOOD.deep,
                backgroundColor: open ? WOOD.inside : WOOD.shaded,
              }}
            />
            <Drawing
              art={TAB_PICTURES[category]}
              box={inset({ ...face, y: face.y + rim / 2 }, rim * 1.8, rim * 1.3)}
            />
          </>
        );
      }}
    </Tappable>
  );
}
