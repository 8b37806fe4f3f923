import type { ReactElement } from 'react';

import {
  Companions,
  layOutGame,
  ListenOrFind,
  makeQuestion,
  MoreArrow,
  type Question,
  REPLIES,
  useFindQuestion,
  useInvitation,
  usePages,
  useStage,
} from '@/kit';

import { CHARTS } from './chart';
import { ChartBoard } from './ChartBoard';
import { inviteLines } from './lines';
import { type PartItem, PARTS, partsOn } from './parts';

function Listen(): ReactElement {
  const { guides, area } = layOutGame(useStage());
  const listening = useInvitation(inviteLines.touch);
  const { shown, page, turn } = usePages(CHARTS, 1);
  return (
    <>
      {shown.map((chart) => (
        <ChartBoard key={page} chart={chart} area={area} handle="item" onTap={listening.tell} />
      ))}
      <MoreArrow onTap={turn} />
      <Companions box={guides} {...listening.guides} />
    </>
  );
}

/** The choices are all the parts of the picture that holds the answer. */
function deal(last: Question<PartItem> | undefined): Question<PartItem> {
  const question = makeQuestion(PARTS, 1, last, Math.random);
  return { ...question, choices: partsOn(question.answer.chart) };
}

function Find(): ReactElement {
  const { guides, bubble, area } = layOutGame(useStage());
  const round = useFindQuestion({ deal });
  const { chart } = round.question.answer;
  return (
    <>
      <ChartBoard
        key={CHARTS.indexOf(chart)}
        chart={chart}
        area={area}
        handle="choice"
        onTap={(part) => REPLIES[round.choose(part)]}
      />
      <Companions box={guides} bubbleBox={bubble} {...round.guides} />
    </>
  );
}

export function Body(): ReactElement {
  return <ListenOrFind family="blue" listen={<Listen />} find={<Find />} />;
}
