import { measureStage } from '@/kit/screen/stageLayout';

import { seededRandom } from '../../../jest/seeded';
import {
  guardedVisit,
  shareThatGetIn,
  type Toddler,
  TODDLERS,
  unguardedVisit,
  type Visit,
} from '../toddlers';

// The smallest screen, where the answers are easiest to hit.
const stage = measureStage({ width: 640, height: 360 });

function share(visit: Visit, toddler: Toddler, visits: number) {
  const random = seededRandom(1);
  return shareThatGetIn(visits, () => visit(toddler, stage, random));
}

it('lets a masher in on under 0.1% of visits, against about half without the guards', () => {
  expect(share(guardedVisit, TODDLERS.masher, 30_000)).toBeLessThan(0.001);
  expect(share(unguardedVisit, TODDLERS.masher, 1000)).toBeGreaterThan(0.5);
});

it('leaves a slow child who aims at the answers the luck of three guesses', () => {
  expect(share(guardedVisit, TODDLERS['slow aimer'], 3000)).toBeCloseTo(1 - 0.75 ** 3, 1);
});
