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

  test('shows all of each Noto picture on any screen', () => {
    fc.assert(
      fc.property(anyStage, ({ width, height }) => {
        const screen = { x: 0, y: 0, width, height };
        const boxes = scenes
          .flatMap((layers) => compose(layers, PAGE_FRAME, screen))
          .flatMap(({ box }) => box ?? []);
        const corners = boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]);
        expect(corners.filter((corner) => distanceToBox(corner, screen) > 0)).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });
});

test('markup between two picture files becomes one drawing', () => {
  const file = { file: 7, box: { x: 0, y: -100, width: 100, height: 100 } };
  const placed = compose(['<a/>', '<b/>', file, '<c/>'], PAGE_FRAME, { width: 430, height: 290 });
  expect(placed).toEqual([
    { source: { box: PAGE_FRAME, markup: '<a/><b/>' } },
    { source: 7, box: { x: 215, y: 185, width: 50, height: 50 } },
    { source: { box: PAGE_FRAME, markup: '<c/>' } },
  ]);
});
