import { type ReactElement, useMemo, useState } from 'react';

import {
  boxAround,
  Companions,
  Drawing,
  FINDS_IN_A_ROUND,
  GestureHint,
  makeQuestion,
  type Point,
  type Question,
  Round,
  useFindQuestion,
  useStage,
} from '@/kit';

import { CART } from './art/cart';
import { drawOrchard } from './art/orchard';
import { Basket } from './Basket';
import { FruitOnPlate } from './FruitOnPlate';
import { type FruitItem, FRUITS } from './fruits';
import { fruitBoxes, layOutFruit, seatOnPlate } from './layout';
import { basketLines } from './lines';

/** Each basket starts with two questions among three fruits, and goes on among four. */
function deal(last: Question<FruitItem> | undefined, solved: number): Question<FruitItem> {
  return makeQuestion(FRUITS, solved % FINDS_IN_A_ROUND < 2 ? 3 : 4, last, Math.random);
}

export function Fruit(): ReactElement {
  const stage = useStage();
  const { guides, bubble, cart, counter, basket } = useMemo(() => layOutFruit(stage), [stage]);
  const orchard = useMemo(() => drawOrchard(stage, cart), [stage, cart]);
  const round = useFindQuestion({ deal, cheer: basketLines.full });
  const { choices, answer } = round.question;
  const boxes = fruitBoxes(choices.length, counter);
  const answerBox = boxes[choices.indexOf(answer)] ?? counter;
  const seat = seatOnPlate(answerBox);
  const [droppedAt, setDroppedAt] = useState<Point>();
  return (
    <>
      <Drawing art={orchard} />
      <Drawing art={CART} box={cart} />
      <Basket box={basket} round={round} from={droppedAt ? boxAround(droppedAt, seat.width) : seat} />
      <Companions box={guides} bubbleBox={bubble} {...round.guides} />
      <Round turn={round.turn}>
        {choices.map((fruit, place) => (
          <FruitOnPlate
            key={fruit.id}
            fruit={fruit}
            box={boxes[place] ?? counter}
            basket={basket}
            round={round}
            onFound={setDroppedAt}
          />
        ))}
      </Round>
      <GestureHint gesture={!round.answered && { tap: answerBox }} />
    </>
  );
}
