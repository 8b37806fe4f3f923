import { type ReactElement, useState } from 'react';

import {
  Companions,
  createDeck,
  FADE_IN,
  type GameProps,
  layOutGame,
  Meadow,
  Moving,
  PictureMenu,
  useCelebration,
  useDirector,
  useLater,
  useLiveState,
  usePrompt,
  useStage,
} from '@/kit';

import { drawBoard, PAIR } from './art';
import { Card } from './Card';
import { chooserArea, layOutCards } from './layout';
import { lines, pairLines } from './lines';
import { PICTURES } from './pictures';
import { type Board, boardFrom, BOARDS, deal, isFaceUp, isFinished, MISMATCH_MS, turnOver } from './rules';
import { useStrings } from './strings';

const nextPairLine = createDeck(Object.values(pairLines), Math.random);
const CHOICES = BOARDS.map((name) => ({ name, picture: drawBoard(name), family: 'purple' as const }));

export function Memory({ progress, saveProgress }: GameProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const { guides, bubble } = layOutGame(stage);
  const { speak, effect } = useDirector();
  const { poses, celebrate } = useCelebration();
  const later = useLater();
  const board = boardFrom(progress.lastLevel);
  const [table, setTable, now] = useLiveState(() => deal(board, Math.random));
  const [deals, setDeals] = useState(0);

  const [alone] = table.turned.length === 1 ? table.turned.map((place) => table.cards[place]) : [];
  const task = alone
    ? { say: [lines.partner], wanted: { id: alone, picture: PICTURES[alone] } }
    : { say: [lines.begin], wanted: { id: 'pair', picture: PAIR } };
  // One key for the whole deal: a mismatch is how the game is played, so it is no miss and nothing is said again.
  const prompting = usePrompt(isFinished(table) ? null : { key: deals, ...task });

  function dealAgain(next: Board): void {
    later.cancel();
    setTable(deal(next, Math.random));
    setDeals((count) => count + 1);
  }

  function choose(next: Board): void {
    effect('tap');
    if (next === board) return;
    saveProgress({ lastLevel: next });
    dealAgain(next);
  }

  function turn(place: number): void {
    const next = turnOver(now(), place);
    if (next === now()) return;
    setTable(next);
    effect('flip');
    if (next.turned.length === 2) later.after(MISMATCH_MS, () => setTable({ ...next, turned: [] }));
    if (next.turned.length > 0) return;
    effect('right');
    speak(nextPairLine());
    // A board chosen during the celebration has been dealt already.
    if (isFinished(next)) celebrate(() => now() === next && dealAgain(board));
  }

  return (
    <>
      <Meadow family="purple" />
      <Companions box={guides} bubbleBox={bubble} {...prompting.guides} {...poses} />
      <Moving key={deals} move={FADE_IN}>
        {layOutCards(stage, board).map((box, place) => (
          <Card
            key={place}
            box={box}
            number={place + 1}
            face={isFaceUp(table, place) ? table.cards[place] : undefined}
            paired={table.paired.some((face) => face === table.cards[place])}
            onTap={() => turn(place)}
          />
        ))}
      </Moving>
      <PictureMenu
        choices={CHOICES.map((choice) => ({ ...choice, label: t(choice.name) }))}
        area={chooserArea(stage)}
        chosen={board}
        onChoose={choose}
      />
    </>
  );
}
