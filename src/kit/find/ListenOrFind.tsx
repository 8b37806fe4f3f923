import { type ReactElement, type ReactNode, useState } from 'react';

import type { PictureSource } from '@/components/Picture';
import type { Family } from '@/constants/colors';
import { gridCells } from '@/utils/grid';

import { layOutGame } from '../game/gameLayout';
import { GestureHint } from '../game/GestureHint';
import { Meadow } from '../game/Meadow';
import { Modes } from '../game/Modes';
import { MoreArrow } from '../game/MoreArrow';
import { usePages } from '../game/usePages';
import { Companions } from '../guides/Companions';
import { HOP, type Move } from '../motion/moves';
import { useThrottledValue } from '../screen/throttle';
import { useStage } from '../screen/stage';
import type { Utterance } from '../sound/director';
import { useDirector } from '../sound/useDirector';
import type { Line } from '../voice/line';
import type { MenuPictures } from './menuPictures';
import { ItemCard, ReactingTappable } from './ReactingTappable';
import type { Findable } from './useFindQuestion';
import { type Prompting, usePrompt } from './usePrompt';

/** Something that says what it is when touched. */
export type Hearable = Findable & {
  readonly tell: readonly Utterance[];
  /** Shown large in the guides' bubble once it is touched. */
  readonly example?: PictureSource;
};

const MOST_ON_A_PAGE = 12;
const LARGEST_CARD = 106;

type ListenOrFindProps = {
  readonly family: Family;
  readonly names: Readonly<Record<'listen' | 'find', Line>>;
  readonly pictures: MenuPictures;
  readonly listen: ReactNode;
  readonly find: ReactNode;
};

/** The frame of a learning game: a meadow, and a menu of its two ways to play. */
export function ListenOrFind({ family, names, pictures, listen, find }: ListenOrFindProps): ReactElement {
  return (
    <>
      <Meadow family={family} />
      <Modes
        modes={[
          { id: 'listen', draw: pictures.listen, family: 'purple', name: names.listen, view: listen },
          { id: 'find', draw: pictures.find, family: 'green', name: names.find, view: find },
        ]}
      />
    </>
  );
}

type Invitation = {
  /** The item touched last. */
  readonly told?: Hearable;
  readonly tell: (item: Hearable) => Move;
  /** Spread on `Companions`. */
  readonly guides: Prompting['guides'];
};

/** Invites the child to touch things, and names each one that is touched. */
export function useInvitation(invitation: Line): Invitation {
  const { speak } = useDirector();
  const { guides } = usePrompt({ key: invitation.id, say: [invitation] });
  const [touched, setTouched] = useState<Hearable>();
  const told = useThrottledValue(touched);
  return {
    told,
    guides: {
      ...guides,
      wanted: told?.example === undefined ? undefined : { id: told.id, picture: told.example },
    },
    tell(item) {
      setTouched(item);
      speak(...item.tell);
      return HOP;
    },
  };
}

type ListenBoardProps = {
  readonly items: readonly Hearable[];
  readonly family: Family;
  readonly invitation: Line;
};

/** Tiles to touch and hear, each with the handle `item-<id>`, in pages of about the same length. */
export function ListenBoard({ items, family, invitation }: ListenBoardProps): ReactElement {
  const stage = useStage();
  const { guides, bubble, area } = layOutGame(stage);
  const listening = useInvitation(invitation);
  const perPage = Math.ceil(items.length / Math.ceil(items.length / MOST_ON_A_PAGE));
  const { shown, count, turn } = usePages(items, perPage);
  const boxes = gridCells(shown.length, area, { largest: LARGEST_CARD * stage.unit });
  return (
    <>
      {shown.map((item, place) => {
        const box = boxes[place] ?? area;
        const outlined = item.id === listening.told?.id;
        return (
          <ReactingTappable
            key={item.id}
            box={box}
            label={item.label}
            testID={`item-${item.id}`}
            onTap={() => listening.tell(item)}
          >
            {(pressed) => (
              <ItemCard item={item} size={box} family={family} pressed={pressed} outlined={outlined} />
            )}
          </ReactingTappable>
        );
      })}
      {count > 1 && <MoreArrow onTap={turn} />}
      <Companions box={guides} bubbleBox={bubble} {...listening.guides} />
      <GestureHint gesture={{ tap: boxes[0] ?? area }} />
    </>
  );
}
