import { type ReactElement, useMemo } from 'react';

import { atOrigin, type Box, Drawing, Tappable, useDirector } from '@/kit';

import { tabArt } from '../art/room';
import { tabPicture } from '../art/shelves';
import type { Category } from '../items';
import { useStrings } from '../strings';

type TabProps = {
  readonly box: Box;
  readonly category: Category;
  readonly open: boolean;
  readonly onOpen: () => void;
};

export function Tab({ box, category, open, onOpen }: TabProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const drawn = useMemo(() => tabArt(box, tabPicture(category), open), [box, category, open]);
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
        const sunk = pressed ? box.height * 0.08 : 0;
        return <Drawing art={drawn} box={{ ...atOrigin(box), y: sunk, height: box.height - sunk }} />;
      }}
    </Tappable>
  );
}
