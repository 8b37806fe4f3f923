import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import sharp from 'sharp';

import { circlePath, svgDocument } from '@/utils/art';

import { drawPainting } from '../drawPainting';
import { paintingArt } from '../painting';

const SIZE = { width: 200, height: 100 };
const PAINTING = {
  box: { x: -50, y: 10, width: 100, height: 50 },
  marks: [
    {
      path: 'M-50 10h100v50h-100z',
      paint: { from: { x: 0, y: 10 }, to: { x: 0, y: 60 }, colours: ['#2E2B5C', '#8A6FE6', '#F58FB8'] },
    },
    {
      path: circlePath(20, 30, 18),
      paint: { centre: { x: 20, y: 30 }, radius: 18, colours: ['#F6C747', '#F6C74700'] },
    },
    { path: circlePath(-25, 30, 14), paint: '#FFFFFF', opacity: 0.5 },
    { path: 'M-30 50l30-20l30 22', paint: '#6FC27B', lineWidth: 8 },
  ],
};

test('Skia paints the same picture as the SVG that stands in for it', async () => {
  const skia = JsiSkApi(await startCanvasKit());
  const surface = skia.Surface.Make(SIZE.width, SIZE.height);
  drawPainting(skia, surface.getCanvas(), PAINTING, SIZE);
  const pixels = (file) => sharp(Buffer.from(file)).removeAlpha().raw().toBuffer();
  const painted = await pixels(surface.makeImageSnapshot().encodeToBytes());
  const drawn = await pixels(
    svgDocument(paintingArt(PAINTING)).replace('<svg', '<svg width="200" height="100"'),
  );

  expect(painted).toHaveLength(drawn.length);
  const unlike = painted.filter((value, index) => Math.abs(value - drawn[index]) > 16);
  expect(unlike.length / painted.length).toBeLessThan(0.005);
});
