import fc from 'fast-check';

import { distance, TOUCH } from '@/kit/pure';

import { anyStage, expectRoomy } from '../../../../jest/stages';
import { CAR_BOX, CARS } from '../cars';
import { layOutWash } from '../layout';
import { begin, dab, isStepDone, nearestLeft, rub, stepAfter, STEPS, stepsHad } from '../rules';

const anyWash = fc
  .tuple(fc.constantFrom(...CARS), fc.constantFrom(...STEPS))
  .map(([car, step]) => begin(car, step));
const anyPoint = fc.record({
  x: fc.integer({ min: -50, max: CAR_BOX.width + 50 }),
  y: fc.integer({ min: -50, max: CAR_BOX.height + 50 }),
});

test('the steps are soap, scrub, rinse and dry', () => {
  expect(STEPS.map(stepAfter)).toEqual(['scrub', 'rinse', 'dry', undefined]);
});

test('the car changes under the tool, and nowhere far from it', () => {
  fc.assert(
    fc.property(anyWash, anyPoint, (wash, at) => {
      const rubbed = rub(wash, at, at);
      for (const patch of wash.car.patches) {
        const change = stepsHad(rubbed, patch) - stepsHad(wash, patch);
        if (distance(patch, at) < 25) expect(change).toBe(1);
        if (distance(patch, at) > 35) expect(change).toBe(0);
      }
    }),
  );
});

test('one quick sweep is not enough, and most of the car is', () => {
  const sweep = (wash, y, from = 0) => rub(wash, { x: from, y }, { x: 320, y });
  fc.assert(
    fc.property(anyWash, (wash) => {
      expect(isStepDone(sweep(wash, 112))).toBe(false);
      // Both sweeps stop short of the back of the car.
      expect(isStepDone(sweep(sweep(wash, 112, 75), 55, 75))).toBe(true);
    }),
  );
});

test('taps alone finish a step in a handful, wherever they land', () => {
  fc.assert(
    fc.property(anyWash, fc.array(anyPoint, { minLength: 10, maxLength: 10 }), (fresh, taps) => {
      const after = (count) =>
        taps.slice(0, count).reduce((wash, at) => dab(wash, nearestLeft(wash, at)), fresh);
      expect([isStepDone(after(2)), isStepDone(after(10))]).toEqual([false, true]);
    }),
  );
});

test('the car, its tool and the guides fit any screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { car, tool, guides, bubble } = layOutWash(stage);
      expectRoomy(stage, [car, tool, guides], TOUCH.piece);
      expectRoomy(stage, [car, tool, bubble], TOUCH.piece);
    }),
  );
});
