import fc from 'fast-check';

import { centreOf, distanceToBox, inset, overlaps } from '@/utils/geometry';

import { anyRandom } from '../../../../jest/seeded';
import { anyStage } from '../../../../jest/stages';
import { daylightAt } from '../daylight';
import { chaseTo, landingSpot } from '../fetchRules';
import { layOutGarden, PLACES, PLAYTHINGS } from '../layout';
import { lines } from '../lines';
import { createTalk, CUES } from '../talk';

const THINGS = [...PLACES, ...PLAYTHINGS, 'ball', 'ela', 'bobi'] as const;

describe('the layout', () => {
  it('keeps everything in the safe area, large enough, and clear of the corner buttons', () => {
    fc.assert(
      fc.property(anyStage, (stage) => {
        const layout = layOutGarden(stage);
        for (const thing of THINGS) {
          const { x, y, width, height } = layout[thing];
          expect(distanceToBox({ x, y }, stage.safe)).toBeLessThan(0.5);
          expect(distanceToBox({ x: x + width, y: y + height }, stage.safe)).toBeLessThan(0.5);
          expect(Math.min(width, height)).toBeGreaterThanOrEqual(63.9);
          expect(
            [stage.leftCorner, stage.rightCorner].some((corner) => overlaps(corner, layout[thing])),
          ).toBe(false);
        }
      }),
    );
  });

  it('gives each place about 140 points, and leaves the middle of each thing to that thing alone', () => {
    fc.assert(
      fc.property(anyStage, (stage) => {
        const layout = layOutGarden(stage);
        for (const place of PLACES)
          expect(layout[place].width).toBeGreaterThanOrEqual(stage.portrait ? 105 : 139);
        for (const thing of THINGS) {
          const middle = inset(layout[thing], layout[thing].width * 0.35, layout[thing].height * 0.35);
          expect(THINGS.filter((other) => overlaps(middle, layout[other]))).toEqual([thing]);
        }
      }),
    );
  });
});

describe('fetch', () => {
  const anyFlick = fc.record({
    x: fc.integer({ min: -1400, max: 1400 }),
    y: fc.integer({ min: -900, max: 900 }),
  });

  it('lands the ball clear of the guides, the way it was flicked, and Bobi runs toward it', () => {
    fc.assert(
      fc.property(anyStage, anyFlick, (stage, flick) => {
        const layout = layOutGarden(stage);
        const spot = landingSpot(layout, flick);
        expect(distanceToBox(spot, layout.lawn)).toBe(0);
        expect(spot.x < layout.ela.x || spot.x >= layout.bobi.x + layout.bobi.width).toBe(true);
        if (Math.abs(flick.x) > 20)
          expect((spot.x - centreOf(layout.ball).x) * flick.x).toBeGreaterThanOrEqual(0);
        expect(chaseTo(layout, spot).facing).toBe(spot.x < centreOf(layout.bobi).x ? 'left' : 'right');
      }),
    );
  });

  it('sends a tapped ball to the same far spot, however the tap wavers', () => {
    fc.assert(
      fc.property(anyStage, (stage) => {
        const layout = layOutGarden(stage);
        expect(landingSpot(layout, { x: 9, y: -9 })).toEqual(landingSpot(layout, { x: 0, y: 0 }));
        expect(landingSpot(layout, { x: 0, y: 0 }).x).toBeLessThan(layout.ela.x);
      }),
    );
  });
});

describe('the talk', () => {
  it('has at least 40 lines, each with an occasion', () => {
    const used = new Set([
      lines.elaIntroduces,
      ...Object.values(CUES).flatMap((cues) => cues.map(({ line }) => line)),
    ]);
    expect(used.size).toBeGreaterThanOrEqual(40);
    expect(used).toEqual(new Set(Object.values(lines)));
  });

  it('never says the same line twice running', () => {
    const occasions = fc.constantFrom(...(Object.keys(CUES) as (keyof typeof CUES)[]));
    fc.assert(
      fc.property(
        anyRandom,
        fc.array(fc.oneof(occasions, fc.constant('ela' as const)), { minLength: 40 }),
        (random, asked) => {
          const said = asked.map(createTalk(random)).map(({ line }) => line.id);
          expect(said.filter((id, index) => id === said[index - 1])).toEqual([]);
        },
      ),
    );
  });
});

it.each([
  [4, 'evening'],
  [5, 'morning'],
  [10, 'morning'],
  [11, 'day'],
  [17, 'day'],
  [18, 'evening'],
])('at %i o’clock it is %s', (hour, light) => {
  expect(daylightAt(hour)).toBe(light);
});
