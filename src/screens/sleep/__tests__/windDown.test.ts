import fc from 'fast-check';

import { dimnessAt, posesAt, timeBetween } from '../windDown';

test('it darkens to 85% over three minutes, and stays so', () => {
  expect([0, 90_000, 180_000, 7_200_000].map(dimnessAt)).toEqual([0, 0.425, 0.85, 0.85]);
  fc.assert(
    fc.property(fc.nat(400_000), fc.nat(400_000), (ms, more) => dimnessAt(ms + more) >= dimnessAt(ms)),
  );
});

test('time goes on when either clock stops or is set back', () => {
  const start = { wall: 5_000_000, steady: 1000 };
  expect(timeBetween(start, { wall: 5_090_000, steady: 2000 })).toBe(90_000);
  expect(timeBetween(start, { wall: 0, steady: 91_000 })).toBe(90_000);
});

test('the guides are up to say good night, and asleep soon after', () => {
  expect(posesAt(0)).toEqual({ ela: 'rest', bobi: 'sit' });
  expect(posesAt(15_000)).toEqual({ ela: 'sleep', bobi: 'sleep' });
});
