import type { ReactElement } from 'react';

import type { PictureSource } from '@/components/Picture';
import { Tile } from '@/components/Tile';
import type { Family } from '@/constants/colors';
import type { Box } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

import type { Label } from '../i18n/strings';
import { useStage } from '../screen/stage';
import { useThrottle } from '../screen/throttle';
import { Tappable } from '../touch/Tappable';
import { touches } from '../touch/touches';

export type MenuChoice<Name extends string> = {
  /** Its handle is `mode-<name>`. */
  readonly name: Name;
  readonly picture: PictureSource;
  readonly family: Family;
  readonly label: Label;
};

type PictureMenuProps<Name extends string> = {
  readonly choices: readonly MenuChoice<Name>[];
  readonly area: Box;
  /** Outlined, as the one in use or last used. */
  readonly chosen?: Name | null;
  readonly onChoose: (name: Name) => void;
};

const LARGEST_TILE = 200;

/** A game's ways of playing, as tiles. */
export function PictureMenu<Name extends string>(props: PictureMenuProps<Name>): ReactElement[] {
  const { choices, area, chosen, onChoose } = props;
  const cells = gridCells(choices.length, area, { largest: LARGEST_TILE * useStage().unit, gap: 4 });
  const paced = useThrottle();
  return choices.map(({ name, picture, family, label }, index) => {
    const box = cells[index] ?? area;
    const choose = (): void => {
      touches.settle();
      onChoose(name);
    };
    return (
      <Tappable
        key={name}
        box={box}
        label={label}
        testID={`mode-${name}`}
        selected={name === chosen}
        onTap={() => paced(choose)}
      >
        {(pressed) => (
          <Tile size={box} family={family} picture={picture} pressed={pressed} outlined={name === chosen} />
        )}
      </Tappable>
    );
  });
}
