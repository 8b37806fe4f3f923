import { type ReactElement, useMemo } from 'react';

import {
  atOrigin,
  type Box,
  Companions,
  Drawing,
  FindBoard,
  FINDS_IN_A_ROUND,
  inset,
  makeQuestion,
  Picture,
  type Question,
  useFindQuestion,
  useStage,
} from '@/kit';

import { CART, PLATE } from './art/cart';
import { drawOrchard } from './art/orchard';
import { Basket } from './Basket';
import { type FruitItem, FRUITS } from './fruits';
import { fruitBoxes, layOutFruit } from './layout';
import { basketLines } from './lines';

/** Each basket starts with two questions among three fruits, and goes on among four. */
function deal(last: Question<FruitItem> | undefined, solved: number): Question<FruitItem> {
  return makeQuestion(FRUITS, solved % FINDS_IN_A_ROUND < 2 ? 3 : 4, last, Math.random);
}

/** Where a fruit sits on its plate. It swells under a finger. */
function seatIn(box: Box, pressed: boolean): Box {
  const margin = box.width * (pressed ? 0.02 : 0.07);
  return inset({ ...box, y: box.y - box.width * 0.08 + margin / 2 }, margin);
}

export function Fruit(): ReactElement {
  const stage = useStage();
  const { guides, bubble, cart, counter, basket } = useMemo(() => layOutFruit(stage), [stage]);
  const orchard = useMemo(() => drawOrchard(stage, cart), [stage, cart]);
  const round = useFindQuestion({ deal, cheer: basketLines.full });
  const { choices, answer } = round.question;
  const boxes = fruitBoxes(choices.length, counter);
  return (
    <>
      <Drawing art={orchard} />
      <Drawing art={CART} box={cart} />
      <FindBoard round={round} boxes={boxes}>
        {(fruit, box, pressed) => (
          <>
            <Drawing art={PLATE} />
            {!(round.answered && fruit === answer) && (
              <Picture source={fruit.picture} box={seatIn(atOrigin(box), pressed)} />
            )}
          </>
        )}
      </FindBoard>
      <Basket box={basket} round={round} from={seatIn(boxes[choices.indexOf(answer)] ?? counter, false)} />
      <Companions box={guides} bubbleBox={bubble} {...round.guides} />
    </>
  );
}
