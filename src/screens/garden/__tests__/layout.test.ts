import fc from 'fast-check';

import { overlaps } from '@/utils/geometry';

import { anyStage, expectRoomy } from '../../../../jest/stages';
import { FIXTURES, layOutGarden, PLACES } from '../layout';
import { depthAt, isFree, pairSpotsNear, touchBox } from '../standing';

it('gives everything 64 points of its own, in the safe area and clear of the corner buttons', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const layout = layOutGarden(stage);
      expectRoomy(
        stage,
        FIXTURES.map((name) => layout[name]),
        64,
      );
    }),
  );
});

it('keeps the four doors the largest things, with at most eight things on the lawn', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const layout = layOutGarden(stage);
      const area = ({ width, height }: { width: number; height: number }) => width * height;
      const others = FIXTURES.filter((name) => !PLACES.some((place) => place === name)).map(
        (name) => layout[name],
      );
      const largest = Math.max(...[...others, touchBox(layout, 'ela', layout.meetingPoint)].map(area));
      for (const place of PLACES) expect(area(layout[place])).toBeGreaterThan(largest);
      expect(others.filter(({ y }) => y > layout.horizon).length).toBeLessThanOrEqual(8);
    }),
  );
});

it('finds both guides a free spot near any point, and draws them smaller toward the fence', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(anyStage, share, share, (stage, across, down) => {
      const layout = layOutGarden(stage);
      const { ela, bobi } = pairSpotsNear(layout, { x: stage.width * across, y: stage.height * down });
      expect([isFree(layout, 'ela', ela), isFree(layout, 'bobi', bobi)]).toEqual([true, true]);
      expect(overlaps(touchBox(layout, 'ela', ela), touchBox(layout, 'bobi', bobi))).toBe(false);
      expect(depthAt(layout, layout.horizon)).toBeLessThan(depthAt(layout, stage.height) * 0.7);
    }),
  );
});
