export const SAMPLE_RATE = 44100;

/** A sound has begun once it comes within 30 dB of its own peak. */
const ONSET_SHARE = 10 ** (-30 / 20);

function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function onsetSeconds(samples: Float32Array): number {
  const threshold = peakOf(samples) * ONSET_SHARE;
  return samples.findIndex((sample) => Math.abs(sample) >= threshold) / SAMPLE_RATE;
}

/** The peak of the last 10 ms. A sound that is still loud there ends, or loops, with a click. */
export function tailDb(samples: Float32Array): number {
  return 20 * Math.log10(peakOf(samples.subarray(-SAMPLE_RATE / 100)));
}

/** The energy at one frequency, by Goertzel's recurrence. */
function energyAt(samples: Float32Array, hz: number): number {
  const feedback = 2 * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
  let [last, beforeLast] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    const next = (samples[index] ?? 0) + feedback * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return last ** 2 + beforeLast ** 2 - feedback * last * beforeLast;
}

/**
 * The strongest frequency from 200 to 1100 Hz in the first quarter second, to a quarter of a hertz.
 * Autocorrelation would read a piano sharp, because its overtones are.
 */
export function pitchHz(samples: Float32Array): number {
  const opening = samples.subarray(0, SAMPLE_RATE / 4);
  let strongest = { hz: 0, energy: 0 };
  for (let hz = 200; hz <= 1100; hz += 0.25) {
    const energy = energyAt(opening, hz);
    if (energy > strongest.energy) strongest = { hz, energy };
  }
  return strongest.hz;
}

export function centsBetween(hz: number, referenceHz: number): number {
  return 1200 * Math.log2(hz / referenceHz);
}
