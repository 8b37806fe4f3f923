export type TakeFault = 'silent' | 'clipped' | 'noisy';

export interface Inspection {
  readonly fault: TakeFault | null;
  /** Where the speech lies, in seconds, without the clicks of the key that started and stopped it. */
  readonly start: number;
  readonly end: number;
}

const FRAME_SECONDS = 0.02;
const SILENT_DB = -45;
const FULL_SCALE = 0.985;
const MOST_CLIPPED_SAMPLES = 4;
/** How far speech must stand above the room for no hiss to be heard once it is levelled. */
const CLEAR_DB = 30;
/** A click dies away sooner than this, and a syllable does not. */
const SYLLABLE_FRAMES = 5;
/** Keeps soft first and last sounds, such as h and the burst of a t. */
const MARGIN_SECONDS = 0.2;

function decibelsOf(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return 10 * Math.log10(power + 1e-10);
}

/** Finds the speech in a take, and names what is wrong with it. */
export function inspectTake(samples: Float32Array, rate: number): Inspection {
  const size = Math.round(rate * FRAME_SECONDS);
  const levels = Array.from({ length: Math.floor(samples.length / size) }, (_, frame) =>
    decibelsOf(samples.subarray(frame * size, (frame + 1) * size)),
  );
  const held = levels
    .slice(SYLLABLE_FRAMES - 1)
    .map((_, frame) => Math.min(...levels.slice(frame, frame + SYLLABLE_FRAMES)));
  const speechDb = Math.max(...held);
  if (speechDb < SILENT_DB) return { fault: 'silent', start: 0, end: 0 };

  const roomDb = [...levels].sort((a, b) => a - b)[Math.floor(levels.length / 20)] ?? speechDb;
  const thresholdDb = Math.max(speechDb - 25, Math.min(roomDb + 10, speechDb));
  const first = held.findIndex((level) => level >= thresholdDb);
  const last = held.findLastIndex((level) => level >= thresholdDb) + SYLLABLE_FRAMES;
  const start = Math.max(0, first * FRAME_SECONDS - MARGIN_SECONDS);
  const end = Math.min(samples.length / rate, last * FRAME_SECONDS + MARGIN_SECONDS);

  const atFullScale = samples.subarray(start * rate, end * rate).filter((x) => Math.abs(x) >= FULL_SCALE);
  if (atFullScale.length > MOST_CLIPPED_SAMPLES) return { fault: 'clipped', start, end };
  return { fault: speechDb - roomDb < CLEAR_DB ? 'noisy' : null, start, end };
}
