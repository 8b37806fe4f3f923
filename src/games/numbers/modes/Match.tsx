import type { ReactElement, ReactNode } from 'react';

import {
  atOrigin,
  type Box,
  Carried,
  Drawing,
  type Findable,
  FindBoard,
  HOP,
  inset,
  type Move,
  Picture,
  useDirector,
  useStage,
} from '@/kit';

import { drawCard, PLATE } from '../art';
import { cardOnPlate, layOutMatch, layOutPlate } from '../layout';
import { matchLines, totalLines, wordLines } from '../lines';
import { type ModeProps, useQuestions } from '../rounds';
import { type Amount, NUMBERS } from '../rules';
import { Scene } from '../Scene';
import { nextThing, THINGS } from '../things';

type Plateful = Findable & { readonly amount: Amount; readonly draw: (box: Box) => ReactNode };

function platefuls(reach: number): Plateful[] {
  const picture = THINGS[nextThing()];
  return NUMBERS.map((amount) => ({
    id: String(amount),
    amount,
    label: wordLines[amount],
    ask: [matchLines[amount]],
    praise: totalLines[amount],
    draw: (box) => (
      <>
        <Drawing art={PLATE} box={box} />
        {layOutPlate(box, amount, reach).map((place, index) => (
          <Picture key={index} source={picture} box={place} />
        ))}
      </>
    ),
  }));
}

/** Pair the numeral with its plate: carry it there, or touch the plate. */
export function Match(props: ModeProps): ReactElement {
  const { card, plates } = layOutMatch(useStage());
  const { speak } = useDirector();
  const round = useQuestions(props, () => platefuls(props.reach));
  const { answer, choices } = round.question;
  const rightPlate = plates[choices.indexOf(answer)];

  const askAgain = (): Move => {
    speak(...answer.ask);
    return HOP;
  };
  const drop = (place: number): boolean => {
    const plateful = choices[place];
    return plateful !== undefined && round.choose(plateful) === 'right';
  };

  return (
    <Scene {...round.guides}>
      <FindBoard round={round} boxes={plates} dragFrom={card} firstVisit="numbers-match">
        {(plateful, box, pressed) => plateful.draw(inset(atOrigin(box), pressed ? box.width * 0.03 : 0))}
      </FindBoard>
      <Carried
        key={round.turn}
        box={card}
        picture={drawCard(answer.amount)}
        label={answer.label}
        testID={`numeral-${answer.amount}`}
        places={plates}
        seat={round.answered && rightPlate ? cardOnPlate(rightPlate) : undefined}
        onTap={askAgain}
        onDrop={drop}
      />
    </Scene>
  );
}
