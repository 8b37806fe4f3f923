import fc from 'fast-check';

import { distanceToBox, LANGUAGES } from '@/kit/pure';

import { anyStage } from '../../../jest/stages';
import { BOOKS } from '..';
import { compose, PAGE_FRAME } from '../compose';

describe.each(BOOKS)('$id', ({ pages, cover }) => {
  const scenes = pages.map(({ image }) => (typeof image === 'function' ? image() : []));

  test('has six to eight pages of one or two sentences in each language', () => {
    expect([6, 7, 8]).toContain(pages.length);
    for (const { text } of pages) {
      for (const language of LANGUAGES) expect(text[language]).toMatch(/^([^.!?]+[.!?]){1,2}$/);
    }
  });

  test('has a whole picture of its own on every page', () => {
    const pictures = [cover(), ...scenes].map((layers) => JSON.stringify(layers));
    expect(new Set(pictures).size).toBe(pages.length + 1);
    for (const picture of pictures) expect(picture).not.toMatch(/NaN|undefined/);
  });
});

test('shows the whole frame of a page on any screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { box } = compose([], PAGE_FRAME, stage);
      const { x, y, width, height } = PAGE_FRAME;
      expect(distanceToBox({ x, y }, box)).toBeCloseTo(0);
      expect(distanceToBox({ x: x + width, y: y + height }, box)).toBeCloseTo(0);
      expect(box.width / box.height).toBeCloseTo(stage.width / stage.height);
    }),
  );
});
