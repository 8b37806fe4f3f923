import fc from 'fast-check';

import { placeDroppedOn } from '../nearest';
import { createTouchRouter } from '../router';

const LEFT = { x: 0, y: 0, width: 80, height: 80 };
const RIGHT = { x: 100, y: 0, width: 80, height: 80 };
const ON_LEFT = { x: 40, y: 40 };
const ON_RIGHT = { x: 140, y: 40 };

function setUp() {
  let time = 0;
  const router = createTouchRouter(() => time);
  const log: string[] = [];
  const add = (name: string, box: typeof LEFT, onTop = false) =>
    router.add({
      measure: () => box,
      onTop,
      onDown: () => log.push(`${name} down`),
      onEnd: (_finger, ending) => log.push(`${name} ${ending}`),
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
  add('corner', { x: 0, y: 0, width: 90, height: 90 }, true);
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
    kind: fc.constantFrom('down', 'move', 'up', 'settle', 'cancelAll'),
    id: fc.nat(3),
    at: fc.record({ x: fc.nat(220), y: fc.nat(120) }),
    ms: fc.nat(900),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), (steps) => {
      const { router, log, wait } = setUp();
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
