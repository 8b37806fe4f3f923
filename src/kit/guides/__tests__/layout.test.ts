import fc from 'fast-check';

import { distanceToBox, inset, overlaps } from '@/utils/geometry';

import { gazeToward } from '../gaze';
import { bubbleBoxIn, pairBoxes } from '../pairLayout';
import { BOBI_SHAPE, ELA_SHAPE } from '../poses';

const place = fc.integer({ min: -200, max: 1400 });
const length = fc.integer({ min: 40, max: 900 });
const anyBox = fc.record({ x: place, y: place, width: length, height: length });

function expectWithin(inner, outer) {
  expect(distanceToBox(inner, outer)).toBeCloseTo(0);
  expect(distanceToBox({ x: inner.x + inner.width, y: inner.y + inner.height }, outer)).toBeCloseTo(0);
}

test('the pair stands side by side on the bottom of its box, at one scale', () => {
  fc.assert(
    fc.property(anyBox, (box) => {
      const { ela, bobi } = pairBoxes(box);
      for (const guide of [ela, bobi]) {
        expectWithin(guide, box);
        expect(guide.y + guide.height).toBeCloseTo(box.y + box.height);
      }
      expect(ela.x + ela.width).toBeCloseTo(bobi.x);
      expect(ela.height / ELA_SHAPE.height).toBeCloseTo(bobi.height / BOBI_SHAPE.height);
    }),
  );
});

test('the bubble stays in the box and covers neither guide', () => {
  fc.assert(
    fc.property(anyBox, (box) => {
      const bubble = bubbleBoxIn(box);
      expect(bubble.width).toBeGreaterThan(0);
      expectWithin(bubble, box);
      for (const guide of Object.values(pairBoxes(box)))
        expect(overlaps(inset(bubble, 0.01), guide)).toBe(false);
    }),
  );
});

describe('gaze', () => {
  const guide = { x: 300, y: 100, width: 100, height: 170 };

  test('goes toward the finger, and ahead for one on the face', () => {
    expect(gazeToward({ x: 20, y: 10 }, guide)).toEqual({ x: -1, y: -1 });
    expect(gazeToward({ x: 800, y: 350 }, guide)).toEqual({ x: 1, y: 1 });
    expect(gazeToward({ x: 340, y: 150 }, guide)).toEqual({ x: 0, y: 0 });
  });

  test('takes three values in a drag across the whole screen', () => {
    const gazes = Array.from({ length: 844 }, (_, x) => JSON.stringify(gazeToward({ x, y: 300 }, guide)));
    expect(new Set(gazes).size).toBe(3);
  });
});
