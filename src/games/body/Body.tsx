import type { ReactElement } from 'react';

import {
  Companions,
  GestureHint,
  layOutGame,
  ListenOrFind,
  makeQuestion,
  MoreArrow,
  picturesOfScenes,
  type Question,
  REPLIES,
  Round,
  useFindQuestion,
  useInvitation,
  usePages,
  useStage,
} from '@/kit';

import { CHARTS, onScreen } from './chart';
import { ChartBoard } from './ChartBoard';
import { inviteLines } from './lines';
import { menuLines } from './menuLines';
import { ELA_IN_A_CIRCLE, LENS_OVER_HAND } from './menuArt';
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
      <Companions box={guides} withoutEla {...listening.guides} />
      <GestureHint gesture={{ tap: area }} />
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
  const { chart, marks } = round.question.answer;
  return (
    <>
      <Round turn={CHARTS.indexOf(chart) + 1}>
        <ChartBoard chart={chart} area={area} handle="choice" onTap={(part) => REPLIES[round.choose(part)]} />
      </Round>
      <Companions box={guides} bubbleBox={bubble} withoutEla {...round.guides} />
      <GestureHint gesture={!round.answered && { tap: onScreen(marks[0], chart, area) }} />
    </>
  );
}

export function Body(): ReactElement {
  return (
    <ListenOrFind
      family="blue"
      names={menuLines}
      pictures={picturesOfScenes(ELA_IN_A_CIRCLE, LENS_OVER_HAND)}
      listen={<Listen />}
      find={<Find />}
    />
  );
}
