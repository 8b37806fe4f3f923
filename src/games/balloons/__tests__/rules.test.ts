import fc from 'fast-check';

import { layOutGame, TOUCH } from '@/kit/pure';

import { anyRandom } from '../../../../jest/seeded';
import { anyStage, expectRoomy } from '../../../../jest/stages';
import { blowUp, flightOf, lanesOn } from '../rules';

test('the lanes are wide enough for a piece, and clear of the guides and the corners', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { guides, bubble } = layOutGame(stage);
      expectRoomy(stage, [...lanesOn(stage), guides], TOUCH.piece);
      expectRoomy(stage, [...lanesOn(stage), bubble], TOUCH.piece);
    }),
  );
});

test('a balloon fades in, drifts slowly within its lane, and fades out', () => {
  fc.assert(
    fc.property(anyStage, anyRandom, fc.boolean(), (stage, random, calm) => {
      const [lane] = lanesOn(stage);
      const { box, move } = flightOf(blowUp(1, 'red', random), lane, calm);
      const [first, last] = [move.frames[0], move.frames.at(-1)];
      expect([first.opacity, last.opacity]).toEqual([0, 0]);
      expect(box.y + box.height).toBeLessThanOrEqual(lane.y + lane.height + 0.01);
      expect(box.y + last.y).toBeCloseTo(lane.y);
      const ownWidthsEachSecond = -last.y / box.width / (move.ms / 1000);
      expect(ownWidthsEachSecond).toBeLessThan(0.5);
    }),
  );
});
