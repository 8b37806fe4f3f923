import type { ReactElement, ReactNode } from 'react';

import type { Family } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { type Box, inset } from '@/utils/geometry';
import { gridCells } from '@/utils/grid';

import { layOutGame } from '../game/gameLayout';
import { GestureHint } from '../game/GestureHint';
import { Round } from '../game/Round';
import { Companions } from '../guides/Companions';
import { HOP, WOBBLE } from '../motion/moves';
import { useStage } from '../screen/stage';
import { ItemCard, ReactingTappable } from './ReactingTappable';
import { type Findable, type FindQuestion, type FindRules, useFindQuestion } from './useFindQuestion';

/** How a piece answers each outcome of `choose`. */
export const REPLIES = { right: HOP, miss: WOBBLE, ignored: undefined } as const;

const LARGEST_CARD = 150;

type FindBoardProps<Item extends Findable> = {
  readonly round: FindQuestion<Item>;
  /** One for each choice. */
  readonly boxes: readonly Box[];
  /** Where a piece waits that may be dragged to the answer. The paw then shows that drag, on a first visit too. */
  readonly dragFrom?: Box;
  readonly firstVisit?: string;
  /** Draws a choice in its own points. */
  readonly children: (item: Item, box: Box, pressed: boolean) => ReactNode;
};

/** The question's choices, each with the handle `choice-<id>`. */
export function FindBoard<Item extends Findable>(props: FindBoardProps<Item>): ReactElement {
  const { round, boxes, dragFrom, firstVisit, children } = props;
  const to = !round.answered && boxes[round.question.choices.indexOf(round.question.answer)];
  return (
    <Round turn={round.turn}>
      {boxes.map((box, place) => {
        const item = round.question.choices[place];
        return (
          item && (
            <ReactingTappable
              key={item.id}
              box={box}
              label={item.label}
              testID={`choice-${item.id}`}
              onTap={() => REPLIES[round.choose(item)]}
            >
              {(pressed) => children(item, box, pressed)}
            </ReactingTappable>
          )
        );
      })}
      <GestureHint
        gesture={to && (dragFrom ? { drag: dragFrom, to } : { tap: to })}
        firstVisit={firstVisit}
      />
    </Round>
  );
}

type FindGameProps<Item extends Findable> = FindRules<Item> & { readonly family: Family };

/** A whole find game but for its backdrop: the choices on tiles, and the guides who ask. */
export function FindGame<Item extends Findable>({ family, ...rules }: FindGameProps<Item>): ReactElement {
  const stage = useStage();
  const { guides, bubble, area } = layOutGame(stage);
  const round = useFindQuestion(rules);
  const { choices, answer } = round.question;
  const columns = choices.length === 3 && !stage.portrait ? 3 : undefined;
  const grid = { largest: LARGEST_CARD * stage.unit, gap: SPACE.s, columns };
  return (
    <>
      <FindBoard round={round} boxes={gridCells(choices.length, inset(area, 0, SPACE.s), grid)}>
        {(item, box, pressed) => (
          <ItemCard
            item={item}
            size={box}
            family={family}
            pressed={pressed}
            outlined={round.answered && item === answer}
          />
        )}
      </FindBoard>
      <Companions box={guides} bubbleBox={bubble} {...round.guides} />
    </>
  );
}
