import fc from 'fast-check';

import { faultsOf } from '../limits';
import { centsBetween, onsetSeconds, pitchHz, SAMPLE_RATE, tailDb } from '../measure';

const sound = (seconds: number, wave: (time: number) => number) =>
  Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => wave(index / SAMPLE_RATE));
const sine = (hz: number, time: number) => Math.sin(2 * Math.PI * hz * time);

test('reads the pitch of a note whose overtones are sharp, as a piano’s are', () => {
  fc.assert(
    fc.property(fc.integer({ min: 250, max: 540 }), (hz) => {
      const note = sound(0.25, (time) => sine(hz, time) + 0.6 * sine(hz * 3.02, time));
      expect(Math.abs(centsBetween(pitchHz(note), hz))).toBeLessThan(2);
    }),
    { seed: 1, numRuns: 3 },
  );
});

test.each([1, 0.01])('finds the onset after hiss, at a level of %d', (level) => {
  const late = sound(0.2, (time) => level * sine(440, time) * (time < 0.05 ? 0.01 : 1));
  expect(onsetSeconds(late)).toBeCloseTo(0.05, 3);
});

test('tells a sound that is cut off from one that dies away', () => {
  expect(tailDb(sound(0.2, (time) => 0.1 * sine(440, time)))).toBeCloseTo(-20, 1);
  expect(tailDb(sound(0.2, (time) => Math.exp(-50 * time) * sine(440, time)))).toBeLessThan(-80);
});

test.each([
  [{ lufs: -20 }, 'less than 3 dB'],
  [{ lufs: -27 }, 'more than 8 dB'],
  [{ peakDb: -1.5 }, 'peaks'],
  [{ onsetMs: 23 }, 'late'],
  [{ tailDb: -30 }, 'cut off'],
  [{ centsOff: -8 }, 'out of tune'],
])('refuses a sound with %j, and for that alone', (change, fault) => {
  const good = { lufs: -23, peakDb: -6, onsetMs: 1, tailDb: -Infinity };
  expect(faultsOf({ ...good, ...change })).toEqual([expect.stringContaining(fault)]);
});
