import fc from 'fast-check';

import { type Box, inset, measureStage, overlaps, type Stage, TOUCH } from '@/kit/pure';

import { ITEMS } from '../items';
import { layOut } from '../layout';
import { outingOf } from '../outings';
import { guideBoxes, layOutOuting, toyBox } from '../outings/layout';

const ROUNDING = 0.01;

/** The safe area is never smaller than a small phone's; notches and the home bar are added around it. */
const anyStage = fc
  .record({
    long: fc.integer({ min: 640, max: 1366 }),
    shape: fc.double({ min: 0.42, max: 0.76, noNaN: true }),
    portrait: fc.boolean(),
    notch: fc.constantFrom(0, 24, 47, 59),
    homeBar: fc.constantFrom(0, 21),
  })
  .map(({ long, shape, portrait, notch, homeBar }) => {
    const short = Math.max(360, Math.round(long * shape));
    return portrait
      ? measureStage(
          { width: short, height: long + notch + homeBar },
          { top: notch, bottom: homeBar, left: 0, right: 0 },
        )
      : measureStage(
          { width: long + 2 * notch, height: short + homeBar },
          { top: 0, bottom: homeBar, left: notch, right: notch },
        );
  });

const examples: [Stage][] = [
  [measureStage({ width: 640, height: 360 })],
  [measureStage({ width: 360, height: 640 })],
];

function onEveryStage(check: (stage: Stage) => void) {
  fc.assert(fc.property(anyStage, check), { numRuns: 300, examples });
}

function targetsOf(stage: Stage) {
  const { doll, wand, guides, mirror, tabs, seats, cubbies } = layOut(stage);
  return [doll, wand, guides, mirror, ...Object.values(tabs), ...Object.values(seats), ...cubbies];
}

const shortSide = ({ width, height }: Box) => Math.min(width, height) + ROUNDING;

test('nothing that takes a touch overlaps anything else that does', () => {
  onEveryStage((stage) => {
    const boxes = [...targetsOf(stage), stage.leftCorner, stage.rightCorner].map((box) =>
      inset(box, ROUNDING),
    );
    expect(boxes.filter((box) => boxes.some((other) => other !== box && overlaps(box, other)))).toEqual([]);
  });
});

test('everything lies inside the safe area', () => {
  onEveryStage((stage) => {
    const safe = inset(stage.safe, -ROUNDING);
    const outside = ({ x, y, width, height }: Box) =>
      x < safe.x || y < safe.y || x + width > safe.x + safe.width || y + height > safe.y + safe.height;
    expect(targetsOf(stage).filter(outside)).toEqual([]);
  });
});

test('the choices, tabs, dolls, mirror and wand keep their least sizes', () => {
  onEveryStage((stage) => {
    const { cubbies, tabs, seats, mirror, wand } = layOut(stage);
    expect(cubbies).toHaveLength(8);
    expect(Math.min(...cubbies.map(shortSide))).toBeGreaterThanOrEqual(TOUCH.piece);
    expect(
      Math.min(...[...Object.values(tabs), ...Object.values(seats), mirror].map(shortSide)),
    ).toBeGreaterThanOrEqual(TOUCH.control);
    expect(shortSide(wand)).toBeGreaterThanOrEqual(TOUCH.piece);
  });
});

test('the doll fills over half the height in landscape, and nearly a third in portrait', () => {
  onEveryStage((stage) => {
    expect(layOut(stage).doll.height / stage.safe.height).toBeGreaterThan(stage.portrait ? 0.3 : 0.55);
  });
});

test.each(ITEMS.clothes)(
  "the two toys of the %s's outing are large, and clear of the corners and Ela",
  (id) => {
    const { toys } = outingOf(id);
    onEveryStage((stage) => {
      const layout = layOutOuting(stage);
      const boxes = ([0, 1] as const).map((index) => toyBox(layout, toys[index], layout.toys[index]));
      const others = [...boxes, stage.leftCorner, stage.rightCorner, guideBoxes(layout).ela];
      expect(Math.min(...boxes.map(shortSide))).toBeGreaterThanOrEqual(TOUCH.piece);
      expect(boxes.filter((box) => others.some((other) => other !== box && overlaps(box, other)))).toEqual(
        [],
      );
    });
  },
);
