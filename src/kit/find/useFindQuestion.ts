import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { nextPraise, useCelebration } from '../game/useCelebration';
import type { Wanted } from '../guides/Bubble';
import type { CompanionsProps } from '../guides/Companions';
import type { Label } from '../i18n/strings';
import { useLater } from '../screen/useLater';
import type { Utterance } from '../sound/director';
import { useDirector } from '../sound/useDirector';
import { touches } from '../touch/touches';
import type { Line } from '../voice/line';
import { FINDS_IN_A_ROUND, type Question } from './question';
import { usePrompt } from './usePrompt';

/** Something to find: how it looks, what a screen reader calls it, and how it is asked for. */
export type Findable = Wanted & {
  readonly label: Label;
  readonly ask: readonly Utterance[];
  /** Left out, one of the lines that all games share. */
  readonly praise?: Line;
};

export type FindRules<Item extends Findable> = {
  /** `solved` counts the right answers since the game opened. */
  readonly deal: (last: Question<Item> | undefined, solved: number) => Question<Item>;
  /** Said when a round is complete. */
  readonly cheer?: Line;
  /** Hears how many misses the round had, as it is completed. */
  readonly onRoundDone?: (misses: number) => void;
  /** The bubble shows the answer from the start. */
  readonly alwaysShown?: boolean;
};

export type FindQuestion<Item extends Findable> = {
  readonly question: Question<Item>;
  /** Goes up by one with each question. */
  readonly turn: number;
  /** From the right answer until the next question. */
  readonly answered: boolean;
  /** This round's right answers so far. */
  readonly found: readonly Item[];
  readonly celebrating: boolean;
  /** Says how the touched piece should answer. Nothing counts while `answered`. */
  readonly choose: (item: Item) => 'right' | 'miss' | 'ignored';
  /** Spread on `Companions`. */
  readonly guides: Pick<CompanionsProps, 'ela' | 'bobi' | 'wanted' | 'onTap'>;
};

const PRAISE_MS = 1800;

/** Question after question, with a celebration at every fifth. */
export function useFindQuestion<Item extends Findable>(rules: FindRules<Item>): FindQuestion<Item> {
  const { cheer, alwaysShown, onRoundDone } = rules;
  const deal = useLatestCallback(rules.deal);
  const { speak, effect } = useDirector();
  const { celebrating, poses, celebrate } = useCelebration();
  const later = useLater();
  const [{ question, turn, answered, found }, setPlay] = useState(() => ({
    question: rules.deal(undefined, 0),
    turn: 0,
    answered: false,
    found: [] as readonly Item[],
  }));
  // Two fingers can lift before React has drawn the first one's answer.
  const answeredTurn = useRef(-1);
  const misses = useRef(0);
  const { answer } = question;
  const prompting = usePrompt(answered ? null : { key: turn, say: answer.ask, wanted: answer, alwaysShown });

  function askNext(kept: readonly Item[]): void {
    touches.nextRound();
    setPlay({ question: deal(question, turn + 1), turn: turn + 1, answered: false, found: kept });
  }

  function finishRound(): void {
    onRoundDone?.(misses.current);
    misses.current = 0;
    celebrate(() => askNext([]), cheer);
  }

  function miss(): void {
    misses.current++;
    prompting.miss();
  }

  function accept(): void {
    const gathered = [...found, answer];
    answeredTurn.current = turn;
    setPlay({ question, turn, answered: true, found: gathered });
    effect('right');
    speak(answer.praise ?? nextPraise());
    later.after(PRAISE_MS, () => (gathered.length < FINDS_IN_A_ROUND ? askNext(gathered) : finishRound()));
  }

  return {
    question,
    turn,
    answered,
    found,
    celebrating,
    guides: { ...prompting.guides, ...(answered && { bobi: 'wag' }), ...poses },
    choose(item) {
      if (answeredTurn.current === turn) return 'ignored';
      const right = item.id === answer.id;
      (right ? accept : miss)();
      return right ? 'right' : 'miss';
    },
  };
}
