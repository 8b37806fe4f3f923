import type { ReactElement } from 'react';

import type { Family } from '@/constants/colors';
import type { Box } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

import { ItemCard } from '../find/ReactingTappable';
import type { Wanted } from '../guides/Bubble';
import { useStage } from '../screen/stage';
import { useThrottle } from '../screen/throttle';
import { useDirector } from '../sound/useDirector';
import { Tappable } from '../touch/Tappable';
import { touches } from '../touch/touches';
import type { Line } from '../voice/line';

export type MenuChoice<Id extends string = string> = Wanted & {
  /** Its handle is `mode-<id>`. */
  readonly id: Id;
  readonly family: Family;
  /** Said as it is chosen, and its label. */
  readonly name: Line;
};

type PictureMenuProps<Id extends string> = {
  readonly choices: readonly MenuChoice<Id>[];
  readonly area: Box;
  /** Outlined, as the one in use or being named. */
  readonly marked?: Id;
  /** For a menu that stands beside play, where a choice puts that play aside. */
  readonly shortTapOnly?: boolean;
  readonly onChoose: (id: Id) => void;
};

const LARGEST_TILE = 200;

export function menuCells(count: number, area: Box, unit: number): Box[] {
  return gridCells(count, area, { largest: LARGEST_TILE * unit, gap: 4 });
}

/** A game's ways of playing, as tiles. */
export function PictureMenu<Id extends string>(props: PictureMenuProps<Id>): ReactElement[] {
  const { choices, area, marked, shortTapOnly, onChoose } = props;
  const cells = menuCells(choices.length, area, useStage().unit);
  const { speak } = useDirector();
  const throttle = useThrottle();
  return choices.map((choice, index) => {
    const { id, family, name } = choice;
    const box = cells[index] ?? area;
    const choose = (): void => {
      touches.settle();
      speak(name);
      onChoose(id);
    };
    return (
      <Tappable
        key={id}
        box={box}
        label={name}
        testID={`mode-${id}`}
        selected={id === marked}
        shortTapOnly={shortTapOnly}
        onTap={() => throttle(choose)}
      >
        {(pressed) => (
          <ItemCard item={choice} size={box} family={family} pressed={pressed} outlined={id === marked} />
        )}
      </Tappable>
    );
  });
}
