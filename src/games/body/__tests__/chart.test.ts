import fc from 'fast-check';
import sharp from 'sharp';

import {
  boxAround,
  boxHolding,
  centreOf,
  distanceToBox,
  layOutGame,
  polygonOf,
  ringAround,
  svgDocument,
  TOUCH,
} from '@/kit/pure';
import { REACH } from '@/kit/touch/target';

import { anyStage } from '../../../../jest/stages';
import { CHARTS, frameOf, partFinder } from '../chart';
import { tellLines } from '../lines';

const [FIGURE, FACE] = CHARTS;

test('each part is asked for on exactly one picture', () => {
  const ids = CHARTS.flatMap(({ parts }) => parts.map(({ id }) => id));
  expect(ids.sort()).toEqual(Object.keys(tellLines).sort());
});

test('the middle of each ring is the part that it rings', () => {
  for (const chart of CHARTS) {
    for (const { id, marks } of chart.parts) {
      for (const mark of marks) expect(partFinder(chart)(centreOf(mark))).toBe(id);
    }
  }
});

test('a temple is hair, a cheek a cheek, a forehead her head and a shoulder an arm', () => {
  const onFace = [
    [72, -72],
    [-46, -28],
    [18, -84],
  ].map(([x, y]) => partFinder(FACE)({ x, y }));
  expect(onFace).toEqual(['hair', 'cheeks', 'head']);
  expect(partFinder(FIGURE)({ x: -36, y: 145 })).toBe('arms');
  expect(partFinder(FIGURE)({ x: -140, y: 20 })).toBeUndefined();
});

test('wherever the face is painted brown, a touch is on her hair', async () => {
  const { x, y, width, height } = FACE.art.box;
  const pixels = await sharp(Buffer.from(svgDocument(FACE.art)))
    .resize(width, height)
    .raw()
    .toBuffer();
  const isHair = (index) => pixels.toString('hex', index * 4, index * 4 + 4) === '6b4231ff';
  const partAt = partFinder(FACE);
  const found = [];
  for (let index = 0; index < width * height; index += 7) {
    if (isHair(index))
      found.push(partAt({ x: x + (index % width) + 0.5, y: y + Math.floor(index / width) + 0.5 }));
  }
  expect(found.length).toBeGreaterThan(1000);
  expect(new Set(found)).toEqual(new Set(['hair']));
});

test('every part, on both sides, takes a circle as wide as a control, on any screen', () => {
  for (const chart of CHARTS) {
    const stages = fc.sample(anyStage, { numRuns: 200, seed: 1 });
    const scale = Math.min(...stages.map((stage) => frameOf(chart, layOutGame(stage).area).scale));
    const partAt = partFinder(chart);
    const shapeMiddles = chart.shapes.map(([, outline]) =>
      centreOf(
        polygonOf(outline)
          .map((point) => boxAround(point, 0))
          .reduce(boxHolding),
      ),
    );
    for (const { id, marks } of chart.parts) {
      const reaches = (at) => distanceToBox(at, chart.art.box) <= REACH / scale && partAt(at) === id;
      const holds = (middle) => ringAround(middle, 16, TOUCH.control / 2 / scale).every(reaches);
      for (const mark of marks) {
        const middles = [
          ...shapeMiddles.filter((middle) => distanceToBox(middle, mark) === 0),
          ...[0, 4, 7, 10, 14, 22].flatMap((gap) => ringAround(centreOf(mark), 24, gap)),
        ];
        expect([id, middles.some(holds)]).toEqual([id, true]);
      }
    }
  }
});
