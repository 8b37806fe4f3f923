import fc from 'fast-check';

import { TOUCH } from '@/constants/sizes';
import { measureStage } from '@/kit/screen/stageLayout';

import { anyStage, expectRoomy } from '../../../../jest/stages';
import { gameIds } from '../../../../scripts/lib/gameIds';
import { layOutTent } from '../layout';

const withCutout = fc
  .constantFrom([28, 0], [0, 28], [28, 28])
  .map(([left, right]) => measureStage({ width: 640, height: 360 }, { top: 0, bottom: 0, left, right }));

it.each([...new Set([gameIds().length, 14])])(
  'fits %i tiles of 96 points on any screen, clear of each other, the guides and the corners',
  (count) => {
    fc.assert(
      fc.property(fc.oneof(anyStage, withCutout), (stage) => {
        const { tiles, ela, bobi } = layOutTent(stage, count);
        expect(tiles).toHaveLength(count);
        expectRoomy(stage, tiles, TOUCH.tile);
        expectRoomy(stage, [...tiles, ela, bobi], TOUCH.adult);
      }),
    );
  },
);
