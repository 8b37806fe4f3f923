// Prints how often simulated toddlers get past the parent question.
import { measureStage } from '@/kit/screen/stageLayout';

import { seededRandom } from '../../jest/seeded';
import { guardedVisit, shareThatGetIn, TODDLERS, unguardedVisit, type Visit } from './toddlers';

const SCREENS = [
  { width: 640, height: 360 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];

const rows = Object.entries(TODDLERS).flatMap(([child, toddler]) =>
  SCREENS.map((size) => {
    const stage = measureStage(size);
    const percent = (visit: Visit, visits: number): string => {
      const random = seededRandom(1);
      return `${(100 * shareThatGetIn(visits, () => visit(toddler, stage, random))).toFixed(3)}%`;
    };
    return {
      child,
      screen: `${size.width}×${size.height}`,
      guarded: percent(guardedVisit, 200_000),
      unguarded: percent(unguardedVisit, 20_000),
    };
  }),
);

console.table(rows);
