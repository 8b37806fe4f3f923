import fc from 'fast-check';

import { stepOf } from '../swipe';

const stroke = (across: number, down: number) => ({
  start: { x: 300, y: 200 },
  at: { x: 300 + across, y: 200 + down },
});

test('a short, slanting stroke turns the page the way it goes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 900 }), fc.integer({ min: -55, max: 55 }), (across, down) => {
      expect(stepOf(stroke(-across, down), 300)).toBe(1);
      expect(stepOf(stroke(across, down), 300)).toBe(-1);
    }),
  );
});

test('a wobbly tap and an upright stroke turn nothing', () => {
  expect(stepOf(stroke(-20, 10), 300)).toBe(0);
  expect(stepOf(stroke(-40, 160), 300)).toBe(0);
});

test('a thumb that rests and drifts turns nothing, but a slow, long swipe does', () => {
  expect(stepOf(stroke(-30, 0), 10_000)).toBe(0);
  expect(stepOf(stroke(-120, 0), 10_000)).toBe(1);
});
