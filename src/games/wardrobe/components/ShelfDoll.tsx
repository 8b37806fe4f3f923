import { type ReactElement, useMemo } from 'react';

import { atOrigin, type Box, Drawing, fitInside, inset, Tappable, useDirector } from '@/kit';

import { sittingDoll } from '../art/doll';
import type { DollId, Outfit } from '../outfit';
import { useStrings } from '../strings';
import { ChosenRing } from './ChosenRing';

type ShelfDollProps = {
  readonly box: Box;
  readonly doll: DollId;
  readonly outfit: Outfit;
  readonly current: boolean;
  readonly onTap: () => void;
};

export function ShelfDoll({ box, doll, outfit, current, onTap }: ShelfDollProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const drawn = useMemo(() => sittingDoll(doll, outfit), [doll, outfit]);
  const seated = (pressed: boolean): Box => {
    const room = inset(atOrigin(box), box.width * (pressed ? 0.1 : 0.06), box.height * 0.06);
    const fitted = fitInside(drawn.box, room);
    return { ...fitted, y: room.y + room.height - fitted.height };
  };
  return (
    <Tappable
      box={box}
      label={t(doll)}
      testID={`dolly-${doll}`}
      selected={current}
      onDown={() => effect('tap')}
      onTap={onTap}
    >
      {(pressed) => (
        <>
          {current && <ChosenRing size={box} />}
          <Drawing art={drawn} box={seated(pressed)} />
        </>
      )}
    </Tappable>
  );
}
