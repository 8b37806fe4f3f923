import useLatestCallback from 'use-latest-callback';

import {
  type Findable,
  type FindQuestion,
  type Line,
  makeQuestion,
  useCelebration,
  useFindQuestion,
  useLiveState,
} from '@/kit';

export type ModeProps = {
  readonly reach: number;
  /** Only for a mode in which a miss is possible: Count and Place end well whatever is touched. */
  readonly onRoundDone: (misses: number) => void;
};

type Rounds<Task, Item> = {
  readonly task: Task;
  /** The pieces counted or placed so far, in turn. */
  readonly taken: readonly Item[];
  readonly turn: number;
  readonly celebrating: boolean;
  readonly poses: ReturnType<typeof useCelebration>['poses'];
  /** `taken` at this very moment, for touch handlers. */
  readonly takenNow: () => readonly Item[];
  readonly take: (item: Item) => void;
  /** Celebrates, then sets the next task. */
  readonly finish: (line?: Line) => void;
};

/** The rounds of a mode in which pieces are taken one by one. */
export function useRounds<Task, Item>(
  reach: number,
  makeTask: (reach: number, last?: Task) => Task,
): Rounds<Task, Item> {
  const { celebrating, poses, celebrate } = useCelebration();
  const [round, setRound, now] = useLiveState(() => ({
    task: makeTask(reach),
    taken: [] as Item[],
    turn: 0,
  }));
  const startNext = useLatestCallback(() =>
    setRound({ task: makeTask(reach, round.task), taken: [], turn: round.turn + 1 }),
  );
  return {
    ...round,
    celebrating,
    poses,
    takenNow: () => now().taken,
    take: (item) => setRound({ ...now(), taken: [...now().taken, item] }),
    finish: (line) => celebrate(startNext, line),
  };
}

export const CHOICES = 3;

/** The rounds of a mode in which one of three is found. `items` gives one for each number, from 1 up. */
export function useQuestions<Item extends Findable>(
  { reach, onRoundDone }: ModeProps,
  items: () => Item[],
): FindQuestion<Item> {
  return useFindQuestion<Item>({
    deal: (last) => makeQuestion(items().slice(0, reach), CHOICES, last, Math.random),
    onRoundDone,
  });
}
