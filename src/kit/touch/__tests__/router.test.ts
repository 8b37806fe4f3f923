import fc from 'fast-check';

import { placeDroppedOn } from '../nearest';
import { createTouchRouter } from '../router';

const LEFT = { x: 0, y: 0, width: 80, height: 80 };
const RIGHT = { x: 100, y: 0, width: 80, height: 80 };
const ON_LEFT = { x: 40, y: 40 };
const ON_RIGHT = { x: 140, y: 40 };

function setUp() {
  let time = 0;
  const router = createTouchRouter(
    () => time,
    () => 640,
  );
  const log: string[] = [];
  const add = (name: string, box: typeof LEFT, rules = {}) =>
    router.add({
      measure: () => box,
      onDown: () => log.push(`${name} down`),
      onEnd: (_finger, ending) => log.push(`${name} ${ending}`),
      ...rules,
    });
  add('left', LEFT);
  add('right', RIGHT);
  const wait = (ms: number) => void (time += ms);
  const tap = (at: typeof ON_LEFT, id = 0) => {
    router.down(id, at);
    wait(80);
    router.up(id, at);
  };
  return { router, log, add, wait, tap, taps: () => log.filter((entry) => entry.endsWith('tap')) };
}

it('counts a tap that slides 40 points off its target and lasts 5 seconds', () => {
  const { router, wait, taps } = setUp();
  router.down(0, { x: 40, y: 75 });
  wait(5000);
  router.up(0, { x: 40, y: 115 });
  expect(taps()).toEqual(['left tap']);
});

it('counts neither a long swipe nor a thumb that has lain there', () => {
  const { router, wait, taps } = setUp();
  router.down(0, ON_LEFT);
  router.up(0, { x: 40, y: 300 });
  router.down(0, ON_RIGHT);
  wait(9000);
  router.up(0, ON_RIGHT);
  expect(taps()).toEqual([]);
});

it('reaches 16 points past a target, unless a neighbour is nearer', () => {
  const { tap, taps } = setUp();
  [
    { x: 40, y: 96 },
    { x: 40, y: 97 },
    { x: 88, y: 40 },
    { x: 92, y: 40 },
  ].forEach((at) => tap(at));
  expect(taps()).toEqual(['left tap', 'left tap', 'right tap']);
});

it('prefers a target on top, then the smallest', () => {
  const { add, tap, taps } = setUp();
  add('small', { x: 30, y: 30, width: 20, height: 20 });
  tap(ON_LEFT);
  add('corner', { x: 0, y: 0, width: 90, height: 90 }, { onTop: true });
  tap(ON_LEFT);
  expect(taps()).toEqual(['small tap', 'corner tap']);
});

it('takes a tap beside a resting finger, whose own lift then counts as nothing', () => {
  const { router, wait, tap, taps } = setUp();
  router.down(1, ON_LEFT);
  wait(500);
  tap(ON_RIGHT);
  router.up(1, ON_LEFT);
  expect(taps()).toEqual(['right tap']);
});

it('drops fingers that are down when the screen changes', () => {
  const { router, log } = setUp();
  router.down(0, ON_LEFT);
  router.settle();
  router.up(0, ON_LEFT);
  expect(log).toEqual(['left down', 'left cancel']);
});

it('ignores the rest of a burst of taps after the screen changes, but not a tap elsewhere or later', () => {
  const { router, wait, tap, taps } = setUp();
  tap(ON_LEFT);
  router.settle();
  for (let again = 0; again < 9; again++) {
    wait(150);
    tap(ON_LEFT);
  }
  expect(taps()).toEqual(['left tap']);
  wait(450);
  tap(ON_LEFT);
  router.settle();
  tap(ON_RIGHT);
  expect(taps()).toEqual(['left tap', 'left tap', 'right tap']);
});

it('ignores the second half of a double tap that a slow screen held up', () => {
  const { router, wait, tap, taps } = setUp();
  tap(ON_LEFT);
  wait(700);
  router.settle();
  tap(ON_LEFT);
  expect(taps()).toEqual(['left tap']);
});

it('ends every touch that it began exactly once, whatever the fingers do', () => {
  const step = fc.record({
    kind: fc.constantFrom('down', 'move', 'up', 'settle', 'nextRound', 'cancelAll'),
    id: fc.nat(3),
    at: fc.record({ x: fc.nat(220), y: fc.nat(120) }),
    ms: fc.nat(900),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), (steps) => {
      const { router, log, add, wait } = setUp();
      add('strip', { x: 0, y: 90, width: 220, height: 30 }, { onEnter: () => log.push('strip down') });
      for (const { kind, id, at, ms } of steps) {
        wait(ms);
        router[kind](id, at);
      }
      router.cancelAll();
      expect(router.fingersDown()).toBe(0);
      expect(log.filter((entry) => entry.endsWith('down')).length * 2).toBe(log.length);
    }),
  );
});

it('takes a near drop as in, and gives it to the nearer place', () => {
  const drops = [
    { x: 40, y: 120 },
    { x: 95, y: 40 },
    { x: 40, y: 140 },
  ];
  expect(drops.map((at) => placeDroppedOn(at, [LEFT, RIGHT]))).toEqual([0, 1, -1]);
});

describe('a hand that holds the phone', () => {
  it.each([
    ['beside a control', { x: 140, y: 90 }],
    ['on a control at the left edge', { x: 20, y: 40 }],
    ['on a control at the right edge', { x: 620, y: 40 }],
  ])('does nothing when it has rested %s, though a quick tap there counts', (_, at) => {
    const { router, add, wait, tap, log, taps } = setUp();
    add('far', { ...LEFT, x: 560 });
    router.down(0, at);
    wait(1600);
    router.up(0, at);
    expect(log[1]).toMatch(/cancel$/);
    tap(at);
    expect(taps()).toHaveLength(1);
  });

  it('moves nothing and enters nothing as it drifts', () => {
    const { router, add, wait } = setUp();
    const [onMove, onEnter] = [jest.fn(), jest.fn()];
    add('page', { x: 0, y: 200, width: 640, height: 160 }, { onMove, onEnter });
    router.down(0, { x: 10, y: 300 });
    router.down(1, { x: 300, y: 170 });
    wait(2000);
    router.move(0, { x: 90, y: 300 });
    router.move(1, { x: 300, y: 250 });
    expect([onMove.mock.calls, onEnter.mock.calls]).toEqual([[], []]);
  });

  it('is not a slow drag that began at the edge', () => {
    const { router, wait, log } = setUp();
    router.down(0, { x: 10, y: 40 });
    router.move(0, { x: 200, y: 200 });
    wait(4000);
    router.up(0, { x: 200, y: 200 });
    expect(log).toEqual(['left down', 'left lift']);
  });

  it('never works a control that discards work', () => {
    const { router, add, wait, tap, taps } = setUp();
    const at = { x: 340, y: 40 };
    add('clear', { ...LEFT, x: 300 }, { shortTapOnly: true });
    router.down(0, at);
    wait(1100);
    router.up(0, at);
    tap(at);
    expect(taps()).toEqual(['clear tap']);
  });
});

describe('a stroke', () => {
  function withStrips() {
    const all = setUp();
    for (const [name, x] of [
      ['one', 300],
      ['two', 340],
    ] as const) {
      all.add(name, { x, y: 0, width: 20, height: 80 }, { onEnter: () => all.log.push(`${name} enter`) });
    }
    return all;
  }

  it('acts on all that it crosses in one fast move, and is no tap', () => {
    const { router, log } = withStrips();
    router.down(0, { x: 250, y: 40 });
    router.move(0, { x: 350, y: 40 });
    router.up(0, { x: 350, y: 40 });
    expect(log).toEqual(['one enter', 'one lift', 'two enter', 'two lift']);
  });

  it('leaves a button, but not a piece that it carries', () => {
    const { router, add, log } = withStrips();
    add('piece', { x: 200, y: 0, width: 40, height: 80 }, { onMove: () => undefined });
    router.down(0, ON_RIGHT);
    router.move(0, { x: 310, y: 40 });
    router.down(1, { x: 220, y: 40 });
    router.move(1, { x: 350, y: 40 });
    expect(log).toEqual(['right down', 'right lift', 'one enter', 'piece down']);
  });

  it('goes on into a new round, but not into a new screen', () => {
    const { router, log } = withStrips();
    router.down(0, { x: 250, y: 40 });
    router.move(0, { x: 310, y: 40 });
    router.nextRound();
    expect(log).toEqual(['one enter']);
    router.settle();
    router.move(0, { x: 350, y: 40 });
    expect(log).toEqual(['one enter', 'one cancel']);
  });
});

it('leaves a button its reach over a backdrop', () => {
  const { add, tap, taps } = setUp();
  add('page', { x: 0, y: 0, width: 640, height: 360 }, { backdrop: true });
  tap({ x: 40, y: 88 });
  tap({ x: 40, y: 200 });
  expect(taps()).toEqual(['left tap', 'page tap']);
});

it('gives the next round none of ten taps on the last answer, at any pace up to a second apart', () => {
  const spot = fc.record({ x: fc.integer({ min: 100, max: 180 }), y: fc.nat(80) });
  const tenTaps = fc.array(fc.tuple(spot, fc.nat(920)), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(tenTaps, fc.integer({ min: 1, max: 9 }), (burst, inFirstRound) => {
      const { router, wait, tap, taps } = setUp();
      burst.forEach(([at, ms], index) => {
        if (index === inFirstRound) router.nextRound();
        tap(at);
        wait(ms);
      });
      expect(taps()).toHaveLength(inFirstRound);
      tap({ x: 10, y: 40 });
      expect(taps().at(-1)).toBe('left tap');
    }),
  );
});
