import type { ReactElement } from 'react';

import { type Findable, FindGame, FINDS_IN_A_ROUND, makeQuestion, Meadow, Modes, type Question } from '@/kit';

import { ODD_SIGN, SAME_SIGN } from './art';
import { lines } from './lines';
import { menuLines } from './menuLines';
import { makeOddQuestion } from './rules';
import { thingsAskedBy } from './things';

const ODD_THINGS = thingsAskedBy(lines.odd);
const SHOWN_THINGS = thingsAskedBy(lines.same);

function dealOdd(last: Question<Findable> | undefined): Question<Findable> {
  return makeOddQuestion(ODD_THINGS, last, Math.random);
}

function dealShown(last: Question<Findable> | undefined, solved: number): Question<Findable> {
  return makeQuestion(SHOWN_THINGS, solved < FINDS_IN_A_ROUND ? 4 : 6, last, Math.random);
}

export function Attention(): ReactElement {
  const odd = <FindGame family="orange" deal={dealOdd} />;
  const same = <FindGame family="blue" deal={dealShown} alwaysShown />;
  return (
    <>
      <Meadow family="purple" />
      <Modes
        modes={[
          { id: 'odd', picture: ODD_SIGN, family: 'orange', name: menuLines.odd, view: odd },
          { id: 'same', picture: SAME_SIGN, family: 'blue', name: menuLines.same, view: same },
        ]}
      />
    </>
  );
}
