import fc from 'fast-check';

import { momentAfter } from '@/utils/moment';

import { seededRandom } from '../../../../jest/seeded';
import { type GateEvent, type GateMemory, openGate, type Spot, stepGate } from '../gate';
import { keepsHold } from '../hold';
import { afterFailure, lockFromRecord, lockLeftMs, NO_LOCK, recordOfLock } from '../lock';

const START = { wall: Date.UTC(2027, 2, 10, 9), steady: 5000 };

function visit({ holding = 0, memory = { lock: NO_LOCK, lastProduct: null } as GateMemory } = {}) {
  const random = seededRandom(3);
  let now = START;
  const at = {
    gate: openGate(memory, holding, now, random),
    right: () => at.gate.question.product,
    wrong: () => at.gate.question.answers.find((answer) => answer !== at.right())!,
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
    miss: (times: number) => Array.from({ length: times }, () => at.tapAfter(1000, at.wrong())),
  };
  return at;
}

describe('answering', () => {
  it('passes on the right answer, and clears the count', () => {
    const at = visit();
    at.miss(2);
    at.tapAfter(1000, at.right());
    expect(at.gate).toMatchObject({ outcome: 'passed', lock: NO_LOCK });
  });

  it('asks a new question after a wrong answer', () => {
    const at = visit();
    const first = at.right();
    at.miss(1);
    expect(at.right()).not.toBe(first);
    expect(at.gate).toMatchObject({ outcome: 'asking', awake: false, lock: { failures: 1 } });
  });

  it('acceptance 6: three wrong answers lock the gate for 30 s', () => {
    const at = visit();
    at.miss(3);
    expect(at.gate.lockSeconds).toBe(30);
    at.tapAfter(29_999, at.right());
    at.send({ kind: 'choose', answer: at.right() });
    expect(at.gate).toMatchObject({ outcome: 'asking', lockSeconds: 1 });
    at.wait(1);
    expect(at.gate.lock).toEqual(NO_LOCK);
    at.tapAfter(1000, at.right());
    expect(at.gate.outcome).toBe('passed');
  });

  it('carries failures over from the last visit', () => {
    const at = visit({ memory: { lock: { failures: 2, until: null }, lastProduct: null } });
    at.miss(1);
    expect(at.gate.lockSeconds).toBe(30);
  });

  it("takes a screen reader's answer once the answers are awake", () => {
    const at = visit();
    at.send({ kind: 'choose', answer: at.right() });
    expect(at.gate.outcome).toBe('asking');
    at.wait(1000);
    at.send({ kind: 'choose', answer: at.right() });
    expect(at.gate.outcome).toBe('passed');
  });
});

describe('against mashing', () => {
  it('keeps the answers inert for as long as touches come under a second apart', () => {
    const at = visit();
    for (let tap = 0; tap < 30; tap++) at.tapAfter(999, tap % 2 ? at.right() : at.wrong());
    expect(at.gate).toMatchObject({ outcome: 'asking', awake: false, lock: NO_LOCK });
  });

  it('waits for the holding finger, whose lift neither closes nor answers', () => {
    for (const liftedOn of ['outside', 'answer'] as const) {
      const at = visit({ holding: 1 });
      at.wait(3000);
      expect(at.gate.awake).toBe(false);
      at.up(liftedOn === 'outside' ? liftedOn : at.right());
      at.wait(1000);
      expect(at.gate).toMatchObject({ outcome: 'asking', awake: true, lock: NO_LOCK });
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
    expect(at.gate).toMatchObject({ outcome: 'asking', lock: NO_LOCK });
  });

  it('ignores a finger that rubs across the answers', () => {
    const at = visit();
    at.wait(1000);
    at.down(at.right());
    at.send({ kind: 'move', spot: at.wrong(), fingersDown: 1 });
    at.up(at.right());
    expect(at.gate).toMatchObject({ outcome: 'asking', lock: NO_LOCK });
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
    let lock = afterFailure({ failures: 2, until: null }, now);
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
