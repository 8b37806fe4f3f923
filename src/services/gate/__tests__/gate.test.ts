import fc from 'fast-check';

import { momentAfter } from '@/utils/moment';

import { seededRandom } from '../../../../jest/seeded';
import { type GateEvent, NO_MEMORY, openGate, type Spot, stepGate } from '../gate';
import { keepsHold } from '../hold';
import { afterFailure, lockFromRecord, lockLeftMs, NO_LOCK, recordOfLock } from '../lock';

const START = { wall: new Date(2027, 2, 10, 9).getTime(), steady: 5000 };

const MINUTE = 60_000;

function visit({ holding = 0, memory = NO_MEMORY, alwaysType = false, after = 0 } = {}) {
  const random = seededRandom(3);
  let now = momentAfter(START, after);
  const at = {
    gate: openGate({ memory, alwaysType, fingersDown: holding }, now, random),
    right: () => at.gate.question.product,
    wrong: () => at.gate.question.keys.find((key) => key !== at.right())!,
    send: (event: GateEvent) => void (at.gate = stepGate(at.gate, event, now, random)),
    down: (spot: Spot, fingersDown = 1) => at.send({ kind: 'down', spot, fingersDown }),
    up: (spot: Spot, fingersDown = 0) => at.send({ kind: 'up', spot, fingersDown }),
    wait(ms: number) {
      now = momentAfter(now, ms);
      at.send({ kind: 'wait' });
    },
    tapAfter(ms: number, spot: Spot) {
      at.wait(ms);
      at.down(spot);
      at.up(spot);
    },
    answer(value: number) {
      const keys = at.gate.question.typed ? [...String(value)].map(Number) : [value];
      keys.forEach((key, index) => at.tapAfter(index === 0 ? 1000 : 100, key));
    },
    miss: (times: number) =>
      Array.from({ length: times }, () => at.answer(at.gate.question.typed ? 99 : at.wrong())),
  };
  return at;
}

function memoryAfter(misses: number) {
  const at = visit();
  at.miss(misses);
  return at.gate.memory;
}

describe('answering', () => {
  it('takes one tap from a parent', () => {
    const at = visit();
    at.tapAfter(1000, at.right());
    expect(at.gate.outcome).toBe('passed');
  });

  it('asks a new, typed question after a wrong answer', () => {
    const at = visit();
    const first = at.right();
    at.miss(1);
    expect(at.right()).not.toBe(first);
    expect(at.gate).toMatchObject({
      outcome: 'asking',
      keysLit: false,
      missed: true,
      question: { typed: true },
    });
  });

  it('passes on the right digits, clears the count and offers four answers again', () => {
    const at = visit();
    at.miss(2);
    at.answer(at.right());
    expect(at.gate).toMatchObject({ outcome: 'passed', memory: { lock: NO_LOCK } });
    expect(visit({ memory: at.gate.memory }).gate.question.typed).toBe(false);
  });

  it('lets a digit be rubbed out, at no cost', () => {
    const at = visit({ alwaysType: true });
    at.tapAfter(1000, 9);
    expect(at.gate.firstDigit).toBe(9);
    at.tapAfter(100, 'erase');
    at.tapAfter(100, 'erase');
    expect(at.gate).toMatchObject({ firstDigit: null, memory: { lock: NO_LOCK } });
    at.answer(at.right());
    expect(at.gate.outcome).toBe('passed');
  });

  it('stays typed for the rest of the day, and no longer', () => {
    const memory = memoryAfter(1);
    expect(visit({ memory, after: 14 * 60 * MINUTE }).gate.question.typed).toBe(true);
    expect(visit({ memory, after: 15 * 60 * MINUTE }).gate.question.typed).toBe(false);
  });

  it('acceptance 6: three wrong answers lock the gate for 30 s, and then it closes', () => {
    const at = visit();
    at.miss(3);
    expect(at.gate.lockSeconds).toBe(30);
    expect(Date.parse(at.gate.memory.lastLockedAt!)).toBe(START.wall + 3200);
    at.answer(at.right());
    at.wait(28_899);
    [...String(at.right())].forEach((digit) => at.send({ kind: 'choose', key: Number(digit) }));
    expect(at.gate).toMatchObject({ outcome: 'asking', lockSeconds: 1 });
    at.wait(1);
    expect(at.gate.outcome).toBe('closed');
    expect(visit({ memory: at.gate.memory, after: MINUTE }).gate).toMatchObject({
      lockSeconds: 0,
      question: { typed: true },
      memory: { lock: NO_LOCK },
    });
  });

  it.each([
    [9, 30],
    [11, 0],
  ])('%i minutes after two wrong answers, a third locks it for %i s', (minutes, lockSeconds) => {
    const at = visit({ memory: memoryAfter(2), after: minutes * MINUTE });
    expect(at.gate.missed).toBe(false);
    at.miss(1);
    expect(at.gate.lockSeconds).toBe(lockSeconds);
  });

  it('forgets wrong answers that were stored without a time', () => {
    const record = { failures: 2, failedAt: null, lockedUntil: null, leftMs: 0 };
    expect(lockFromRecord(record, START)).toEqual(NO_LOCK);
  });

  it("takes a screen reader's answer once the answers are lit", () => {
    const at = visit();
    at.send({ kind: 'choose', key: at.right() });
    expect(at.gate.outcome).toBe('asking');
    at.wait(1000);
    at.send({ kind: 'choose', key: at.right() });
    expect(at.gate.outcome).toBe('passed');
  });
});

describe('against mashing', () => {
  it('keeps the answers inert for as long as touches come under a second apart', () => {
    const at = visit();
    for (let tap = 0; tap < 30; tap++) at.tapAfter(999, tap % 2 ? at.right() : at.wrong());
    expect(at.gate).toMatchObject({ outcome: 'asking', keysLit: false, memory: { lock: NO_LOCK } });
  });

  it('waits for the holding finger, whose lift neither closes nor answers', () => {
    for (const liftedOn of ['outside', 'answer'] as const) {
      const at = visit({ holding: 1 });
      at.wait(3000);
      expect(at.gate.keysLit).toBe(false);
      at.up(liftedOn === 'outside' ? liftedOn : at.right());
      at.wait(1000);
      expect(at.gate).toMatchObject({ outcome: 'asking', keysLit: true, memory: { lock: NO_LOCK } });
    }
  });

  it('closes at a new touch outside the card', () => {
    const at = visit();
    at.down('outside');
    expect(at.gate.outcome).toBe('closed');
  });

  it('ignores a touch with several fingers, whichever lifts last', () => {
    const at = visit();
    at.wait(1000);
    at.down(at.right());
    at.down(at.wrong(), 2);
    at.up(at.wrong(), 1);
    at.up(at.right());
    expect(at.gate).toMatchObject({ outcome: 'asking', memory: { lock: NO_LOCK } });
  });

  it('ignores a finger that rubs across the answers', () => {
    const at = visit();
    at.wait(1000);
    at.down(at.right());
    at.send({ kind: 'move', spot: at.wrong(), fingersDown: 1 });
    at.up(at.right());
    expect(at.gate).toMatchObject({ outcome: 'asking', memory: { lock: NO_LOCK } });
  });

  it('closes after 20 s idle', () => {
    const at = visit();
    at.tapAfter(15_000, 'card');
    at.wait(19_999);
    expect(at.gate.outcome).toBe('asking');
    at.wait(1);
    expect(at.gate.outcome).toBe('closed');
  });

  it.each([
    ['move', 60, 1, true],
    ['move', 200, 1, false],
    ['down', 0, 2, false],
    ['up', 0, 0, false],
    ['cancel', 0, 1, false],
  ] as const)('a %s at %i pt with %i fingers down keeps a hold: %s', (phase, x, fingersDown, keeps) => {
    const finger = { id: 0, start: { x: 0, y: 0 }, at: { x, y: 0 }, downAt: 0 };
    expect(keepsHold({ phase, finger, fingersDown })).toBe(keeps);
  });
});

describe('the lock', () => {
  const step = fc.record({
    ms: fc.integer({ min: 1, max: 9000 }),
    restart: fc.boolean(),
    jump: fc.integer(),
  });

  function follow(steps: { ms: number; restart: boolean; jump: number }[]) {
    let now = START;
    let lock = afterFailure({ failures: 2, failedAt: now.wall, until: null }, now);
    let elapsed = 0;
    for (const { ms, restart, jump } of steps) {
      now = momentAfter(now, ms);
      elapsed += ms;
      const record = recordOfLock(lock, now);
      now = { wall: now.wall + jump, steady: restart ? 0 : now.steady };
      if (restart) lock = lockFromRecord(record, now);
    }
    return { left: lockLeftMs(lock, now), due: Math.max(0, 30_000 - elapsed) };
  }

  it('lasts exactly 30 s through any restarts', () => {
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        const { left, due } = follow(steps.map((one) => ({ ...one, jump: 0 })));
        expect(left).toBe(due);
      }),
    );
  });

  it('is made no longer by any change of the clock', () => {
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        const { left, due } = follow(steps);
        expect(left).toBeLessThanOrEqual(due);
      }),
    );
  });
});
