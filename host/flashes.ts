// Counts flashes after WCAG 2's "general flash and red flash thresholds". It needs nothing but frames.

export const MAX_FLASHES_PER_SECOND = 3;

/** Frames scaled to this are detailed enough, whatever their shape. */
export const FRAME_SIZE = { width: 64, height: 48 } as const;

export type FrameSize = { readonly width: number; readonly height: number };

/** `rgb` is sRGB, three bytes a pixel, row by row. Frames come in order, at any rate. */
export type Frame = { readonly seconds: number; readonly rgb: Uint8Array };

/** The worst second: its flashes, where a change that is not undone counts as half, and when it ended. */
export type Flashing = { readonly perSecond: number; readonly atSeconds: number };

export type FlashReport = { readonly general: Flashing; readonly red: Flashing };

export type FlashMeter = { readonly see: (frame: Frame) => void; readonly report: () => FlashReport };

type Rule = {
  readonly level: (red: number, green: number, blue: number) => number;
  readonly isChange: (low: number, high: number) => boolean;
};

const GENERAL: Rule = {
  level: (red, green, blue) => 0.2126 * red + 0.7152 * green + 0.0722 * blue,
  isChange: (low, high) => high - low >= 0.1 && low < 0.8,
};

const RED: Rule = {
  level: (red, green, blue) => (red >= 0.8 * (red + green + blue) ? (red - green - blue) * 320 : 0),
  isChange: (low, high) => high - low > 20,
};

/** WCAG's ten degrees of sight are a third of the screen each way, and a quarter of them must flash. */
const REGION_SIDE = 1 / 3;
const FLASHING_SHARE = 1 / 4;
/** Pixels that change the same way within this time are one flash. Things that merely move seldom are. */
const TOGETHER_SECONDS = 0.1;
/** Just under a second, so that rounding never counts both ends of one. */
const WINDOW_SECONDS = 0.999;

const LINEAR = Float64Array.from({ length: 256 }, (_, byte) =>
  byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
);

type Direction = 'up' | 'down';

/** `low` and `high` are the extremes since it last changed, and `changes` the times within the last second. */
type Pixel = { low: number; high: number; direction: Direction | null; readonly changes: number[] };

function follow(pixel: Pixel, level: number, seconds: number, { isChange }: Rule): void {
  const rose = pixel.direction !== 'up' && isChange(pixel.low, level);
  const fell = pixel.direction !== 'down' && isChange(level, pixel.high);
  if (rose || fell) {
    pixel.direction = rose ? 'up' : 'down';
    pixel.low = pixel.high = level;
    pixel.changes.push(seconds);
  }
  pixel.low = Math.min(pixel.low, level);
  pixel.high = Math.max(pixel.high, level);
  while (seconds - (pixel.changes[0] ?? seconds) > WINDOW_SECONDS) pixel.changes.shift();
}

/** Whether the marked pixels fill enough of a region, wherever it is laid. */
function fillsARegion(marked: readonly boolean[], { width, height }: FrameSize): boolean {
  if (!marked.includes(true)) return false;
  const [across, down] = [Math.ceil(width * REGION_SIDE), Math.ceil(height * REGION_SIDE)];
  const sums = new Uint32Array(width * height);
  const upTo = (x: number, y: number): number => (x < 0 || y < 0 ? 0 : (sums[y * width + x] ?? 0));
  return marked.some((isMarked, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    sums[index] = Number(isMarked) + upTo(x - 1, y) + upTo(x, y - 1) - upTo(x - 1, y - 1);
    const inRegion = upTo(x, y) - upTo(x - across, y) - upTo(x, y - down) + upTo(x - across, y - down);
    return inRegion >= across * down * FLASHING_SHARE;
  });
}

function watch(size: FrameSize, rule: Rule): { see: FlashMeter['see']; worst: () => Flashing } {
  const pixels = Array.from({ length: size.width * size.height }, (): Pixel => ({
    low: Infinity,
    high: -Infinity,
    direction: null,
    changes: [],
  }));
  let worst = { changes: 0, atSeconds: 0 };

  function beatsWorst(way: Direction, seconds: number): boolean {
    const marked = pixels.map(
      ({ direction, changes }) =>
        direction === way &&
        changes.length > worst.changes &&
        seconds - (changes.at(-1) ?? 0) <= TOGETHER_SECONDS,
    );
    return fillsARegion(marked, size);
  }

  return {
    see({ seconds, rgb }) {
      const light = (byte: number): number => LINEAR[rgb[byte] ?? 0] ?? 0;
      pixels.forEach((pixel, index) =>
        follow(
          pixel,
          rule.level(light(index * 3), light(index * 3 + 1), light(index * 3 + 2)),
          seconds,
          rule,
        ),
      );
      while (beatsWorst('up', seconds) || beatsWorst('down', seconds))
        worst = { changes: worst.changes + 1, atSeconds: seconds };
    },
    worst: () => ({ perSecond: worst.changes / 2, atSeconds: worst.atSeconds }),
  };
}

/** Takes frames one at a time and keeps none, so a recording of any length fits. */
export function createFlashMeter(size: FrameSize = FRAME_SIZE): FlashMeter {
  const [general, red] = [watch(size, GENERAL), watch(size, RED)];
  return {
    see(frame) {
      if (frame.rgb.length !== size.width * size.height * 3)
        throw new RangeError(`A frame must be ${size.width} by ${size.height} pixels of three bytes.`);
      general.see(frame);
      red.see(frame);
    },
    report: () => ({ general: general.worst(), red: red.worst() }),
  };
}

export function flashesTooOften({ general, red }: FlashReport): boolean {
  return Math.max(general.perSecond, red.perSecond) > MAX_FLASHES_PER_SECOND;
}
