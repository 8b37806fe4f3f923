import fc from 'fast-check';

import { centreOf, distanceToBox, inset, layOutGame, overlaps, TOUCH } from '@/kit/pure';

import { anyStage } from '../../../../jest/stages';
import { CHARTS, onScreen } from '../chart';
import { tellLines } from '../lines';

const spotsOn = (chart: (typeof CHARTS)[number]) => chart.parts.flatMap(({ spots }) => spots);

test('each part is on exactly one picture', () => {
  const ids = CHARTS.flatMap(({ parts }) => parts.map(({ id }) => id));
  expect(ids.sort()).toEqual(Object.keys(tellLines).sort());
});

test('a touch on a part reaches that part and no other', () => {
  for (const spots of CHARTS.map(spotsOn)) {
    for (const spot of spots) {
      expect(distanceToBox(centreOf(spot.mark), spot.reach)).toBe(0);
      expect(spots.filter(({ reach }) => overlaps(inset(spot.reach, 0.01), reach))).toEqual([spot]);
    }
  }
});

test('every part is large enough for a small finger on any screen', () => {
  fc.assert(
    fc.property(anyStage, fc.constantFrom(...CHARTS), (stage, chart) => {
      const boxes = spotsOn(chart).map(({ reach }) => onScreen(reach, chart, layOutGame(stage).area));
      const sides = boxes.flatMap(({ width, height }) => [width, height]);
      expect(Math.min(...sides)).toBeGreaterThanOrEqual(TOUCH.control);
    }),
  );
});
