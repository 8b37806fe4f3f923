import sharp from 'sharp';

import { svgDocument, viewBoxOf } from '@/utils/art';

import { BOBI_POSTURES } from '../art/bobiPostures';
import { ELA_POSTURES } from '../art/elaPostures';
import { isJoint, jointNames, layersOf, reusing } from '../layers';
import { flatten, partsOf } from '../rig';

const CASES = [ELA_POSTURES, BOBI_POSTURES].flatMap((postures) =>
  Object.entries(postures).map(([pose, posture]) => {
    const joints = jointNames(postures, posture.frame);
    return {
      pose,
      posture,
      layers: layersOf(partsOf(posture, {}), posture, joints, { pace: 1, swingDelayMs: 0 }),
    };
  }),
);

/** As the views draw it: each drawing is cut off at its own box. */
function markupOf(layer) {
  if (!isJoint(layer)) {
    const { x, y, width, height } = layer.box;
    return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${viewBoxOf(layer)}">${layer.markup}</svg>`;
  }
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = layer.to ?? {};
  const { pivot } = layer;
  const transform = `translate(${pivot.x + x} ${pivot.y + y}) rotate(${rotate}) scale(${scale * scaleX} ${scale * scaleY}) translate(${-pivot.x} ${-pivot.y})`;
  return `<g transform="${transform}">${layer.layers.map(markupOf).join('')}</g>`;
}

const everyLayer = (layers) => layers.flatMap((layer) => [layer, ...everyLayer(layer.layers ?? [])]);
const pixels = (art) =>
  sharp(Buffer.from(svgDocument(art)))
    .flatten({ background: '#00F' })
    .raw()
    .toBuffer();

describe.each(CASES)('$pose', ({ posture, layers }) => {
  it('looks the same in limbs as it does flat', async () => {
    const flat = flatten(posture);
    const [whole, jointed] = await Promise.all([
      pixels(flat),
      pixels({ ...flat, markup: layers.map(markupOf).join('') }),
    ]);
    expect(whole.filter((level, index) => Math.abs(level - jointed[index]) > 64).length).toBeLessThan(12);
  });

  it('takes few views, and loops every bone that swings', () => {
    const all = everyLayer(layers);
    expect(all.length).toBeLessThanOrEqual(32);
    const swinging = all.filter(({ name }) => name in (posture.swing?.stances ?? {}));
    expect(swinging.map(({ move }) => move?.loop)).toEqual(swinging.map(() => true));
  });
});

it('reuses the limbs that a change of posture leaves alone, and changes no picture', () => {
  const before = CASES.find(({ pose }) => pose === 'rest').layers;
  const kept = (layers) =>
    everyLayer(reusing(before, layers)).filter((layer) => everyLayer(before).includes(layer));
  for (const { layers } of CASES) expect(reusing(before, layers)).toEqual(layers);
  const talking = CASES.find(({ pose }) => pose === 'talk').layers;
  expect(kept(talking).flatMap(({ name }) => name ?? [])).toEqual([
    'gaze',
    'blink',
    'mouth',
    'farArm',
    'farForearm',
  ]);
});
