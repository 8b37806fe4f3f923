import type { TouchNews } from '@/kit/touch/router';
import { dateOf } from '@/utils/date';
import type { Moment } from '@/utils/moment';
import type { Random } from '@/utils/random';

import { afterFailure, type Lock, lockAt, lockLeftMs, NO_LOCK } from './lock';
import { askTyped, askWithAnswers, type Question } from './question';

/** How long the screen must go untouched before the keys light up. */
const CALM_MS = 1000;
const GATE_IDLE_MS = 20_000;

/** One of the four answers, a digit, or the key that rubs a digit out. */
export type Key = number | 'erase';

/** What lies under a finger: a key, the rest of the card, or the screen around it. */
export type Spot = Key | 'card' | 'outside';

export type GateEvent =
  | { readonly kind: TouchNews['phase']; readonly spot: Spot; readonly fingersDown: number }
  /** A key pressed with a screen reader or a keyboard. */
  | { readonly kind: 'choose'; readonly key: Key }
  | { readonly kind: 'wait' };

/** What the gate remembers from one visit to the next. */
export type GateMemory = {
  readonly lock: Lock;
  readonly lastProduct: number | null;
  /** The date of a wrong answer that no right one has followed. On that day, answers are typed. */
  readonly typedOn: string | null;
  /** For Settings to show, as an ISO time. */
  readonly lastLockedAt: string | null;
};

export const NO_MEMORY: GateMemory = { lock: NO_LOCK, lastProduct: null, typedOn: null, lastLockedAt: null };

type Visit = {
  readonly memory: GateMemory;
  readonly alwaysType: boolean;
  /** On opening, this counts the finger that made the hold, if it is still there. */
  readonly fingersDown: number;
};

export type Gate = Visit & {
  readonly outcome: 'asking' | 'passed' | 'closed';
  readonly question: Question;
  readonly firstDigit: number | null;
  /** Whether this question follows a wrong answer of this visit. */
  readonly missed: boolean;
  readonly lockSeconds: number;
  /** On the steady clock: the last touch, or when the question appeared. */
  readonly quietSince: number;
  /** Only lit keys can be pressed. */
  readonly keysLit: boolean;
  /** The lit key that a lone finger is on. */
  readonly pressed: Key | null;
};

function secondsLeft(lock: Lock, now: Moment): number {
  return Math.ceil(lockLeftMs(lock, now) / 1000);
}

export function openGate({ memory, alwaysType, fingersDown }: Visit, now: Moment, random: Random): Gate {
  const ask = alwaysType || memory.typedOn === dateOf(now.wall) ? askTyped : askWithAnswers;
  const question = ask(memory.lastProduct, random);
  return {
    memory: { ...memory, lock: lockAt(memory.lock, now), lastProduct: question.product },
    alwaysType,
    fingersDown,
    outcome: 'asking',
    question,
    firstDigit: null,
    missed: false,
    lockSeconds: secondsLeft(memory.lock, now),
    quietSince: now.steady,
    keysLit: false,
    pressed: null,
  };
}

function passTime(gate: Gate, now: Moment): Gate {
  if (gate.lockSeconds > 0) {
    const lockSeconds = secondsLeft(gate.memory.lock, now);
    // A child who sits out the lock is not asked again.
    if (lockSeconds === 0) return { ...gate, outcome: 'closed' };
    return lockSeconds === gate.lockSeconds ? gate : { ...gate, lockSeconds };
  }
  const stillFor = now.steady - gate.quietSince;
  if (stillFor >= GATE_IDLE_MS) return { ...gate, outcome: 'closed' };
  return !gate.keysLit && gate.fingersDown === 0 && stillFor >= CALM_MS ? { ...gate, keysLit: true } : gate;
}

function answer(gate: Gate, value: number, now: Moment, random: Random): Gate {
  if (value === gate.question.product)
    return { ...gate, outcome: 'passed', memory: { ...gate.memory, lock: NO_LOCK, typedOn: null } };
  const lock = afterFailure(gate.memory.lock, now);
  const lastLockedAt = lock.until ? new Date(now.wall).toISOString() : gate.memory.lastLockedAt;
  const memory = { ...gate.memory, lock, lastLockedAt, typedOn: dateOf(now.wall) };
  return { ...openGate({ ...gate, memory }, now, random), missed: true };
}

function press(gate: Gate, key: Key, now: Moment, random: Random): Gate {
  // The keys stay lit between digits, so a parent types at any speed.
  const typing = { ...gate, keysLit: true, quietSince: now.steady };
  if (key === 'erase') return { ...typing, firstDigit: null };
  if (!gate.question.typed) return answer(gate, key, now, random);
  if (gate.firstDigit === null) return { ...typing, firstDigit: key };
  return answer(gate, 10 * gate.firstDigit + key, now, random);
}

/** All that the parent question does. It gives back the same object while nothing has changed. */
export function stepGate(before: Gate, event: GateEvent, now: Moment, random: Random): Gate {
  const gate = before.outcome === 'asking' ? passTime(before, now) : before;
  if (gate.outcome !== 'asking' || event.kind === 'wait') return gate;
  if (event.kind === 'choose') return gate.keysLit ? press(gate, event.key, now, random) : gate;

  const { kind, spot, fingersDown } = event;
  const touched = { ...gate, fingersDown, quietSince: now.steady, keysLit: false, pressed: null };
  if (kind === 'move') return gate.pressed === null || spot === gate.pressed ? gate : touched;
  if (kind === 'up' && spot === gate.pressed) return press(touched, spot, now, random);
  if (kind !== 'down') return touched;
  if (spot === 'outside') return { ...gate, outcome: 'closed' };
  const pressesKey = gate.keysLit && fingersDown === 1 && spot !== 'card';
  return pressesKey ? { ...touched, keysLit: true, pressed: spot } : touched;
}
