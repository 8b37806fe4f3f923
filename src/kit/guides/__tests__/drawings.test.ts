import sharp from 'sharp';

import { art, dot, svgDocument } from '@/utils/art';
import { inset } from '@/utils/geometry';

import { BOBI_POSTURES } from '../art/bobiPostures';
import { ELA_POSTURES } from '../art/elaPostures';
import { bobiArt, elaArt } from '../portraits';
import { BOBI_POSES, ELA_POSES } from '../poses';
import { bone, flatten, isBone, partsOf } from '../rig';

const MARGIN = 40;
const POSTURES = [
  ...ELA_POSES.map((pose) => [`Ela's ${pose}`, ELA_POSTURES[pose]]),
  ...BOBI_POSES.map((pose) => [`Bobi's ${pose}`, BOBI_POSTURES[pose]]),
];

function everyPiece(parts) {
  return parts.flatMap((part) => [part, ...(isBone(part) ? everyPiece(part.parts) : [])]);
}

/** The box that a drawing's paint really covers. */
async function paintedBox(drawing) {
  const box = inset(drawing.box, -MARGIN);
  const { info } = await sharp(Buffer.from(svgDocument({ ...drawing, box })))
    .trim({ threshold: 1 })
    .toBuffer({ resolveWithObject: true });
  return {
    x: box.x - info.trimOffsetLeft,
    y: box.y - info.trimOffsetTop,
    width: info.width,
    height: info.height,
  };
}

const checked = new Set();

describe.each(POSTURES)('%s', (_, posture) => {
  const parts = everyPiece(partsOf(posture, {}, false));

  test('is cut off nowhere, whole or in parts', async () => {
    const clipped = [];
    for (const drawing of [flatten(posture), ...parts.filter((part) => !isBone(part))]) {
      if (checked.has(drawing.markup)) continue;
      checked.add(drawing.markup);
      const { box } = drawing;
      const paint = await paintedBox(drawing);
      const fits =
        paint.x >= box.x &&
        paint.y >= box.y &&
        paint.x + paint.width <= box.x + box.width &&
        paint.y + paint.height <= box.y + box.height;
      if (!fits) clipped.push(JSON.stringify({ box, paint }));
    }
    expect(clipped).toEqual([]);
  });

  test('moves only bones that its rig has', () => {
    const moved = Object.keys({ ...posture.stances, ...posture.swing?.stances });
    expect(parts.filter(isBone).map(({ name }) => name)).toEqual(expect.arrayContaining(moved));
  });

  test('repeats at most three times a second', () => {
    expect(2 * (posture.swing?.ms ?? Infinity)).toBeGreaterThanOrEqual(1000 / 3);
  });

  test('has a moving mouth only while speaking', () => {
    const speech = expect.objectContaining({ name: 'speech' });
    expect(parts).not.toContainEqual(speech);
    expect(everyPiece(partsOf(posture, {}, true))).toContainEqual(speech);
  });
});

test('no two poses look the same', () => {
  const drawings = [...ELA_POSES.map(elaArt), ...BOBI_POSES.map((pose) => bobiArt(pose))];
  expect(new Set(drawings.map(({ markup }) => markup)).size).toBe(16);
});

test('sleepers do not blink', () => {
  for (const posture of [ELA_POSTURES.sleep, BOBI_POSTURES.sleep])
    expect(everyPiece(partsOf(posture, {}, false)).map(({ name }) => name)).not.toContain('blink');
});

test.each(BOBI_POSES)('Bobi keeps his scarf and what he carries in %s', (pose) => {
  const carrying = art([0, 0, 10, 10], dot(5, 5, 5, '#654321'));
  const { markup } = bobiArt(pose, { scarf: '#123456', carrying });
  expect(markup).toContain('#123456');
  expect(markup).toContain('#654321');
});

test('a still turns each bone on its own origin, inside its parent', async () => {
  const hand = art([-5, -5, 10, 10], dot(0, 0, 5, '#000'));
  const still = flatten({
    rig: () => [bone('shoulder', 10, 0, bone('wrist', 0, 30, hand))],
    stances: { shoulder: { rotate: 90, y: 4 } },
    bounds: [-50, -50, 100, 100],
  });
  expect(await paintedBox(still)).toEqual({ x: -25, y: -1, width: 10, height: 10 });
});
