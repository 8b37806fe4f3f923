import { measureStage } from '@/kit/screen/stageLayout';

import { seededRandom } from '../../../jest/seeded';
import { sharesThatGetIn, TODDLERS } from '../toddlers';

// The smallest screen, where the keys are easiest to hit by chance.
const stage = measureStage({ width: 640, height: 360 });

function shares(child: keyof typeof TODDLERS, alwaysType: boolean, days: number) {
  return sharesThatGetIn({ toddler: TODDLERS[child], stage, alwaysType }, days, seededRandom(1));
}

it.each([false, true])('lets a masher in on under 0.1%% of visits (always typed: %s)', (alwaysType) => {
  const { first, later } = shares('masher', alwaysType, 10_000);
  expect(Math.max(first, later)).toBeLessThan(0.001);
});

it('lets a child who aims at any key in on at most 28% of first visits, and 4% of later or typed ones', () => {
  const { first, later } = shares('any key', false, 4000);
  expect(first).toBeGreaterThan(0.23);
  expect(first).toBeLessThanOrEqual(0.28);
  expect(later).toBeLessThanOrEqual(0.04);
  expect(shares('any key', true, 2000).first).toBeLessThanOrEqual(0.04);
});

it.each(['one place', 'along the keys'] as const)('all but never lets a child in by typing: %s', (child) => {
  expect(shares(child, false, 500).later).toBeLessThan(0.005);
});
