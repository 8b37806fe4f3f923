import { type ReactElement, useRef, useState } from 'react';

import {
  Companions,
  createDeck,
  type GameProps,
  GestureHint,
  layOutGame,
  Meadow,
  PictureMenu,
  Round,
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
import { menuLines } from './menuLines';
import { PICTURES } from './pictures';
import {
  type Board,
  boardFrom,
  BOARDS,
  deal,
  isFaceUp,
  isFinished,
  MISMATCH_MS,
  type Table,
  turnOver,
} from './rules';

const nextPairLine = createDeck(Object.values(pairLines), Math.random);
const CHOICES = BOARDS.map((id) => ({
  id,
  name: menuLines[id],
  picture: drawBoard(id),
  family: 'purple' as const,
}));

export function Memory({ progress, saveProgress }: GameProps): ReactElement {
  const stage = useStage();
  const { guides, bubble } = layOutGame(stage);
  const { speak, effect } = useDirector();
  const { poses, celebrate } = useCelebration();
  const later = useLater();
  const board = boardFrom(progress.lastLevel);
  const [table, setTable, now] = useLiveState(() => deal(board, Math.random));
  const [deals, setDeals] = useState(0);
  /** Each board is kept as it was left, so that a stray change of board loses nothing. */
  const putAside = useRef<Partial<Record<Board, Table>>>({});
  const cards = layOutCards(stage, board);
  const faceDown = cards.find((_, place) => !isFaceUp(table, place));

  const [alone] = table.turned.length === 1 ? table.turned.map((place) => table.cards[place]) : [];
  const task = alone
    ? { say: [lines.partner], wanted: { id: alone, picture: PICTURES[alone] } }
    : { say: [lines.begin], wanted: { id: 'pair', picture: PAIR } };
  // One key for the whole deal: a mismatch is how the game is played, so it is no miss and nothing is said again.
  const prompting = usePrompt(isFinished(table) ? null : { key: deals, ...task });

  function show(next: Table): void {
    later.cancel();
    setTable(next);
    setDeals((count) => count + 1);
  }

  function choose(next: Board): void {
    effect('tap');
    if (next === board) return;
    putAside.current[board] = isFinished(now()) ? undefined : { ...now(), turned: [] };
    saveProgress({ lastLevel: next });
    show(putAside.current[next] ?? deal(next, Math.random));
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
    if (isFinished(next)) celebrate(() => now() === next && show(deal(board, Math.random)));
  }

  return (
    <>
      <Meadow family="purple" />
      <Companions box={guides} bubbleBox={bubble} {...prompting.guides} {...poses} />
      <Round turn={deals}>
        {cards.map((box, place) => (
          <Card
            key={place}
            box={box}
            number={place + 1}
            face={isFaceUp(table, place) ? table.cards[place] : undefined}
            paired={table.paired.some((face) => face === table.cards[place])}
            onTap={() => turn(place)}
          />
        ))}
      </Round>
      <PictureMenu
        choices={CHOICES}
        area={chooserArea(stage)}
        marked={board}
        shortTapOnly
        onChoose={choose}
      />
      <GestureHint gesture={faceDown && { tap: faceDown }} />
    </>
  );
}
