import type { TouchNews } from '@/kit/touch/router';
import type { Moment } from '@/utils/moment';
import type { Random } from '@/utils/random';

import { afterFailure, type Lock, lockAt, lockLeftMs, NO_LOCK } from './lock';
import { askQuestion, type Question } from './question';

/** How long the screen must go untouched before the answers wake. */
const CALM_MS = 1000;
const GATE_IDLE_MS = 20_000;

/** What lies under a finger: an answer's value, the rest of the card, or the screen around it. */
export type Spot = number | 'card' | 'outside';

export type GateEvent =
  | { readonly kind: TouchNews['phase']; readonly spot: Spot; readonly fingersDown: number }
  /** An answer given with a screen reader or a keyboard. */
  | { readonly kind: 'choose'; readonly answer: number }
  | { readonly kind: 'wait' };

export type Gate = {
  readonly outcome: 'asking' | 'passed' | 'closed';
  readonly question: Question;
  readonly lock: Lock;
  readonly lockSeconds: number;
  readonly fingersDown: number;
  /** On the steady clock: the last touch, or when the question appeared. */
  readonly stirredAt: number;
  /** Whether the answers are lit and can be chosen. */
  readonly awake: boolean;
  /** The lit answer that a lone finger is on. */
  readonly pressed: number | null;
};

/** What the gate remembers from one visit to the next. */
export type GateMemory = { readonly lock: Lock; readonly lastProduct: number | null };

function ask({ lock, lastProduct }: GateMemory, fingersDown: number, now: Moment, random: Random): Gate {
  return {
    outcome: 'asking',
    question: askQuestion(lastProduct, random),
    lock,
    lockSeconds: Math.ceil(lockLeftMs(lock, now) / 1000),
    fingersDown,
    stirredAt: now.steady,
    awake: false,
    pressed: null,
  };
}

/** `fingersDown` counts the finger that made the hold, if it is still there. */
export function openGate(memory: GateMemory, fingersDown: number, now: Moment, random: Random): Gate {
  return ask({ ...memory, lock: lockAt(memory.lock, now) }, fingersDown, now, random);
}

function passTime(gate: Gate, now: Moment): Gate {
  if (gate.lock.until) {
    // Waiting out the lock is not idling.
    const lockSeconds = Math.ceil(lockLeftMs(gate.lock, now) / 1000);
    if (lockSeconds === gate.lockSeconds) return gate;
    return { ...gate, lock: lockAt(gate.lock, now), lockSeconds, stirredAt: now.steady };
  }
  const stillFor = now.steady - gate.stirredAt;
  if (stillFor >= GATE_IDLE_MS) return { ...gate, outcome: 'closed' };
  return !gate.awake && gate.fingersDown === 0 && stillFor >= CALM_MS ? { ...gate, awake: true } : gate;
}

function answer(gate: Gate, value: number, now: Moment, random: Random): Gate {
  const lastProduct = gate.question.product;
  if (value === lastProduct) return { ...gate, outcome: 'passed', lock: NO_LOCK };
  return ask({ lock: afterFailure(gate.lock, now), lastProduct }, gate.fingersDown, now, random);
}

/** All that the parent question does. It gives back the same object while nothing has changed. */
export function stepGate(before: Gate, event: GateEvent, now: Moment, random: Random): Gate {
  const gate = before.outcome === 'asking' ? passTime(before, now) : before;
  if (gate.outcome !== 'asking' || event.kind === 'wait') return gate;
  if (event.kind === 'choose') return gate.awake ? answer(gate, event.answer, now, random) : gate;

  const { kind, spot, fingersDown } = event;
  const stirred = { ...gate, fingersDown, stirredAt: now.steady, awake: false, pressed: null };
  if (kind === 'move') return gate.pressed === null || spot === gate.pressed ? gate : stirred;
  if (kind === 'up' && spot === gate.pressed) return answer(stirred, spot, now, random);
  if (kind !== 'down') return stirred;
  if (spot === 'outside') return { ...gate, outcome: 'closed' };
  const pressesAnswer = gate.awake && fingersDown === 1 && spot !== 'card';
  return pressesAnswer ? { ...stirred, awake: true, pressed: spot } : stirred;
}
