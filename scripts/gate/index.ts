// Prints how often simulated toddlers get past the parent question.
import { measureStage } from '@/kit/screen/stageLayout';

import { seededRandom } from '../../jest/seeded';
import { sharesThatGetIn, TODDLERS } from './toddlers';

const DAYS = 50_000;
// The smallest screen, where the keys are easiest to hit by chance.
const stage = measureStage({ width: 640, height: 360 });

function percent(share: number): string {
  return `${(100 * share).toFixed(3)}%`;
}

console.table(
  Object.entries(TODDLERS).map(([child, toddler]) => {
    const usual = sharesThatGetIn({ toddler, stage, alwaysType: false }, DAYS, seededRandom(1));
    const typed = sharesThatGetIn({ toddler, stage, alwaysType: true }, DAYS, seededRandom(1));
    return {
      child,
      first: percent(usual.first),
      later: percent(usual.later),
      'always typed': percent(typed.first),
    };
  }),
);
