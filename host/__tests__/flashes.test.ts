import fc from 'fast-check';

import { createFlashMeter, flashesTooOften } from '../flashes';

const SIZE = { width: 24, height: 18 };
const grey = (level) => [level, level, level];
const [BLACK, WHITE] = [grey(0), grey(255)];

/** `paint` gives a pixel's colour at a time, with x and y from 0 to 1. */
function measure(paint, { fps = 60, seconds = 2 } = {}) {
  const meter = createFlashMeter(SIZE);
  for (let frame = 0; frame < fps * seconds; frame++) {
    const rgb = new Uint8Array(SIZE.width * SIZE.height * 3);
    for (let at = 0; at < SIZE.width * SIZE.height; at++) {
      const [x, y] = [(at % SIZE.width) / SIZE.width, Math.floor(at / SIZE.width) / SIZE.height];
      rgb.set(paint(frame / fps, x, y), at * 3);
    }
    meter.see({ seconds: frame / fps, rgb });
  }
  return meter.report();
}

const blink =
  (hertz, off = BLACK, on = WHITE) =>
  (time) =>
    Math.floor(time * hertz * 2 + 1e-9) % 2 ? on : off;

test.each([24, 25, 30, 60])('three flashes a second pass and four do not, at %i frames a second', (fps) => {
  expect(measure(blink(3), { fps }).general.perSecond).toBe(3);
  expect(flashesTooOften(measure(blink(3), { fps }))).toBe(false);
  expect(flashesTooOften(measure(blink(4), { fps }))).toBe(true);
});

test('a still picture has no flashes, and a cut is half of one', () => {
  expect(measure(() => WHITE).general.perSecond).toBe(0);
  expect(measure((time) => (time < 1 ? WHITE : BLACK)).general).toEqual({ perSecond: 0.5, atSeconds: 1 });
});

test('a short burst is found in a long calm, with its time', () => {
  const { general } = measure((time) => (time >= 3 && time < 3.5 ? blink(10)(time) : BLACK), { seconds: 6 });
  expect(general).toEqual({ perSecond: 5, atSeconds: 3.5 });
});

test('smooth pulsing counts, though no two frames differ by much', () => {
  const pulse = (time) => grey(128 + 35 * Math.sin(2 * Math.PI * 5 * time));
  expect(flashesTooOften(measure(pulse))).toBe(true);
});

test('faint flicker, and flicker between two near-whites, do not count', () => {
  expect(measure(blink(10, grey(100), grey(120))).general.perSecond).toBe(0);
  expect(measure(blink(10, grey(235), WHITE)).general.perSecond).toBe(0);
});

test('saturated red counts even against a grey of the same brightness', () => {
  const report = measure(blink(5, grey(127), [255, 0, 0]));
  expect([report.general.perSecond, report.red.perSecond]).toEqual([0, 5]);
  expect(flashesTooOften(report)).toBe(true);
});

test('a patch counts wherever it lies once it fills a quarter of a region, and a twinkle never does', () => {
  const place = fc.double({ min: 0, max: 0.7, noNaN: true });
  fc.assert(
    fc.property(place, place, (left, top) => {
      const patch = (side) => (time, x, y) =>
        x >= left && x < left + side && y >= top && y < top + side ? blink(6)(time) : BLACK;
      expect(flashesTooOften(measure(patch(0.25), { fps: 24, seconds: 1 }))).toBe(true);
      expect(flashesTooOften(measure(patch(0.1), { fps: 24, seconds: 1 }))).toBe(false);
    }),
    { numRuns: 12 },
  );
});

test('squares that swap black and white count, though the average never moves', () => {
  const board = (time, x, y) => blink(5)(time + ((Math.floor(x * 8) + Math.floor(y * 6)) % 2) / 10);
  expect(flashesTooOften(measure(board))).toBe(true);
});

test('a bright thing crossing the screen is not flashing', () => {
  expect(flashesTooOften(measure((time, x) => (Math.abs(x - (time % 1)) < 0.15 ? WHITE : BLACK)))).toBe(
    false,
  );
});

test('a frame of the wrong size is refused', () => {
  expect(() => createFlashMeter(SIZE).see({ seconds: 0, rgb: new Uint8Array(3) })).toThrow('24 by 18');
});
