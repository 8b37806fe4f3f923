import fc from 'fast-check';

import { layOutGame, moreArrowBox } from '@/kit/game/gameLayout';
import { inset, overlaps } from '@/utils/geometry';

import { anyStage } from '../../../../jest/stages';
import { layOutWindow } from '../../window/layout';
import { FILMS_PER_PAGE, layOutFilms } from '../layout';

it('gives each film a tile of 96 pt or more, clear of all else', () => {
  fc.assert(
    fc.property(anyStage, fc.integer({ min: 1, max: FILMS_PER_PAGE }), (stage, count) => {
      const films = layOutFilms(stage, count);
      const others = [stage.leftCorner, stage.rightCorner, moreArrowBox(stage), layOutGame(stage).guides];
      expect(films).toHaveLength(count);
      films.forEach((film, index) => {
        expect(film.height).toBeGreaterThanOrEqual(96);
        expect(
          [...others, ...films.slice(0, index)].filter((box) => overlaps(box, inset(film, 0.5))),
        ).toEqual([]);
      });
    }),
  );
});

it("keeps the Magic Window's buttons off its picture", () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { frame, replay } = layOutWindow(stage);
      expect([stage.leftCorner, stage.rightCorner, replay].filter((box) => overlaps(box, frame))).toEqual([]);
    }),
  );
});
