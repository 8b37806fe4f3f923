import { useEffect, useEffectEvent } from 'react';

import {
  type Findable,
  type FindRound,
  type Line,
  makeQuestion,
  useCelebration,
  useFindRound,
  useLiveState,
} from '@/kit';

import { widened } from './rules';

export type ModeProps = { readonly reach: number; readonly onRoundDone: () => void };

type Rounds<Task, Piece> = {
  readonly task: Task;
  /** The pieces counted or placed so far, in turn. */
  readonly taken: readonly Piece[];
  readonly turn: number;
  readonly celebrating: boolean;
  readonly poses: ReturnType<typeof useCelebration>['poses'];
  /** `taken` at this very moment, for touch handlers. */
  readonly takenNow: () => readonly Piece[];
  readonly take: (piece: Piece) => void;
  /** Celebrates, then sets the next task. */
  readonly finish: (line?: Line) => void;
};

/** The rounds of a mode in which pieces are taken one by one. */
export function useRounds<Task, Piece>(
  { reach, onRoundDone }: ModeProps,
  makeTask: (reach: number, last?: Task) => Task,
): Rounds<Task, Piece> {
  const { celebrating, poses, celebrate } = useCelebration();
  const [round, setRound, now] = useLiveState(() => ({
    task: makeTask(reach),
    taken: [] as Piece[],
    turn: 0,
  }));
  return {
    ...round,
    celebrating,
    poses,
    takenNow: () => now().taken,
    take: (piece) => setRound({ ...now(), taken: [...now().taken, piece] }),
    finish(line) {
      onRoundDone();
      celebrate(
        () => setRound({ task: makeTask(widened(reach), round.task), taken: [], turn: round.turn + 1 }),
        line,
      );
    },
  };
}

export const CHOICES = 3;

/** The rounds of a mode in which one of three is found. `items` gives one for each number, from 1 up. */
export function useQuestions<Item extends Findable>(
  { reach, onRoundDone }: ModeProps,
  items: () => Item[],
): FindRound<Item> {
  const round = useFindRound<Item>({
    deal: (last) => makeQuestion(items().slice(0, reach), CHOICES, last, Math.random),
  });
  const done = useEffectEvent(onRoundDone);
  useEffect(() => {
    if (round.celebrating) done();
  }, [round.celebrating]);
  return round;
}
