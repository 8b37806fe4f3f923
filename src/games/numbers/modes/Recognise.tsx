import type { ReactElement } from 'react';

import { FindBoard, Tile, useStage } from '@/kit';

import { drawNumeral } from '../art';
import { layOutTiles } from '../layout';
import { findLines, wordLines } from '../lines';
import { CHOICES, type ModeProps, useQuestions } from '../rounds';
import { NUMBERS } from '../rules';
import { Scene } from '../Scene';

const NUMERALS = NUMBERS.map((amount) => ({
  id: String(amount),
  picture: drawNumeral(amount),
  label: wordLines[amount],
  ask: [findLines[amount]],
}));

/** Touch the numeral that Bobi asks for. */
export function Recognise(props: ModeProps): ReactElement {
  const stage = useStage();
  const round = useQuestions(props, () => NUMERALS);
  return (
    <Scene {...round.guides}>
      <FindBoard round={round} boxes={layOutTiles(stage, CHOICES)}>
        {(item, box, pressed) => (
          <Tile
            size={box}
            family="orange"
            picture={item.picture}
            pressed={pressed}
            outlined={round.answered && item === round.question.answer}
          />
        )}
      </FindBoard>
    </Scene>
  );
}
