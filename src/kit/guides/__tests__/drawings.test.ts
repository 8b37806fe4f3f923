import { art, dot, slab } from '@/utils/art';

import { cutOff, paintedBox } from '../../../../jest/paint';
import { BOBI_POSTURES } from '../art/bobiPostures';
import { ELA_POSTURES } from '../art/elaPostures';
import { bobiArt, elaArt } from '../portraits';
import { BOBI_POSES, ELA_POSES, OUTFITS } from '../poses';
import { bone, flatten, isBone, partsOf } from '../rig';

const POSTURES = [
  ...ELA_POSES.map((pose) => [`Ela's ${pose}`, ELA_POSTURES[pose]]),
  ...BOBI_POSES.map((pose) => [`Bobi's ${pose}`, BOBI_POSTURES[pose]]),
];

function everyPiece(parts) {
  return parts.flatMap((part) => [part, ...(isBone(part) ? everyPiece(part.parts) : [])]);
}

const THING = art([0, 0, 10, 10], slab(0, 0, 10, 10, 0, '#654321'));
const HAT = art([0, 0, 10, 10], slab(0, 0, 10, 10, 0, '#abcdef'));
const SEEN_BOBI = BOBI_POSES.filter((pose) => pose !== 'hide');

describe.each(POSTURES)('%s', (_, posture) => {
  const parts = everyPiece(partsOf(posture, {}));

  test('is cut off nowhere, whole or in parts', async () => {
    const dressed = [{}, { hat: HAT, carrying: THING }, ...OUTFITS.map((outfit) => ({ outfit }))];
    const drawings = dressed.flatMap((extras) => [
      flatten(posture, extras),
      ...everyPiece(partsOf(posture, extras)).filter((part) => !isBone(part)),
    ]);
    expect(await cutOff(drawings)).toEqual([]);
  });

  test('moves only bones that its rig has', () => {
    const moved = Object.keys({ ...posture.stances, ...posture.swing?.stances });
    expect(parts.filter(isBone).map(({ name }) => name)).toEqual(expect.arrayContaining(moved));
  });

  test('swings at most six bones, since each is an animated view on a phone', () => {
    expect(Object.keys(posture.swing?.stances ?? {}).length).toBeLessThanOrEqual(6);
  });

  test('repeats at most three times a second', () => {
    expect(2 * (posture.swing?.ms ?? Infinity)).toBeGreaterThanOrEqual(1000 / 3);
  });

  test('has one mouth, which is open while speaking', () => {
    if (posture === BOBI_POSTURES.hide) return;
    expect(parts.filter(({ speaking }) => speaking).map(({ name }) => name)).toEqual(['mouth']);
    expect(flatten(posture, {}, true)).toEqual(
      flatten({ ...posture, face: { ...posture.face, mouth: 'open' } }),
    );
  });
});

test('no two poses look the same', () => {
  const drawings = [...ELA_POSES.map((pose) => elaArt(pose)), ...BOBI_POSES.map((pose) => bobiArt(pose))];
  expect(new Set(drawings.map(({ markup }) => markup)).size).toBe(POSTURES.length);
});

test("Ela's elbows stay put between poses that ease into one another", () => {
  const elbowsByFrame = new Map();
  for (const posture of Object.values(ELA_POSTURES)) {
    const elbows = everyPiece(partsOf(posture, {}))
      .filter(({ name }) => name?.endsWith('Forearm'))
      .map(({ at }) => at);
    expect(elbows).toEqual(elbowsByFrame.get(posture.frame) ?? elbows);
    elbowsByFrame.set(posture.frame, elbows);
  }
});

test('sleepers do not blink', () => {
  for (const posture of [ELA_POSTURES.sleep, BOBI_POSTURES.sleep])
    expect(everyPiece(partsOf(posture, {})).map(({ name }) => name)).not.toContain('blink');
});

test.each(SEEN_BOBI)('Bobi keeps his scarf, his hat and what he carries in %s', (pose) => {
  const { markup } = bobiArt(pose, { scarf: '#123456', carrying: THING, hat: HAT });
  for (const colour of ['#123456', '#654321', '#abcdef']) expect(markup).toContain(colour);
});

test.each(ELA_POSES.filter((pose) => pose !== 'sleep'))('Ela keeps her extras in %s', (pose) => {
  const { markup } = elaArt(pose, { carrying: THING, hat: HAT });
  for (const colour of ['#654321', '#abcdef']) expect(markup).toContain(colour);
  const dressed = [undefined, ...OUTFITS].map((outfit) => elaArt(pose, { outfit }).markup);
  expect(new Set(dressed).size).toBe(OUTFITS.length + 1);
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
