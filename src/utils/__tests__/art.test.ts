import fc from 'fast-check';
import sharp from 'sharp';

import { art, dot, dots, group, stroke, svgDocument } from '../art';

function pixels(markup: string) {
  const svg = svgDocument(art([0, 0, 40, 40], markup));
  return sharp(Buffer.from(svg)).raw().toBuffer();
}

const place = fc.record({ x: fc.integer({ min: 0, max: 40 }), y: fc.integer({ min: 0, max: 40 }) });

test('a group draws what an SVG group would, of one shape or many, however it is nested', () =>
  fc.assert(
    fc.asyncProperty(fc.array(place, { maxLength: 2 }), place, async (centres, by) => {
      const shapes = centres.map(({ x, y }) => stroke(`M${x} ${y}h5`, 'red', 4)).join('');
      const [outer, inner] = [`translate(${by.x / 4} ${by.y / 4})`, 'scale(0.5 1)'];
      const plain = `<g transform="${outer}"><g transform="${inner}">${shapes}</g></g>`;
      expect((await pixels(group(outer, group(inner, shapes)))).equals(await pixels(plain))).toBe(true);
    }),
    { numRuns: 20 },
  ));

test('dots that overlap leave no holes', () =>
  fc.assert(
    fc.asyncProperty(fc.array(place, { minLength: 2, maxLength: 8 }), async (centres) => {
      const merged = await pixels(dots(centres, 9, 'black'));
      const cores = await pixels(centres.map(({ x, y }) => dot(x, y, 7, 'black')).join(''));
      expect(cores.filter((value, index) => value > merged[index])).toHaveLength(0);
    }),
    { numRuns: 20 },
  ));
