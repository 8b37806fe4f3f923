import fc from 'fast-check';

import { DAYLIGHTS, inset, overlaps, SEASONS, TOUCH } from '@/kit/pure';

import { cutOff } from '../../../../jest/paint';
import { anyStage } from '../../../../jest/stages';
import { layOutWaiting } from '../../cinema/layout';
import { layOutView } from '../layout';
import { drawSunOrMoon, drawView } from '../viewArt';

test('each season has a whole view of its own in each light', async () => {
  const views = SEASONS.flatMap((season) => DAYLIGHTS.map((daylight) => drawView(season, daylight)));
  expect(new Set(views.map(({ markup }) => markup)).size).toBe(16);
  expect(await cutOff([...views, ...DAYLIGHTS.map(drawSunOrMoon)])).toEqual([]);
});

test('the sky and the visitor are large enough to touch, and apart, on any screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { sky, ground } = layOutView(layOutWaiting(stage).thing, drawSunOrMoon('day').box);
      expect(Math.min(sky.area.height, ground.area.height)).toBeGreaterThanOrEqual(TOUCH.control);
      expect(overlaps(inset(sky.area, 0.01), ground.area)).toBe(false);
    }),
  );
});
