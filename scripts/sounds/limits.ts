import { type Loudness, PEAK_CEILING_DB, VOICE_LUFS } from '../lib/ffmpeg';

export interface Measurements extends Loudness {
  onsetMs: number;
  tailDb: number;
  /** Only for a sound that has to be in tune. */
  centsOff?: number;
}

/** What is wrong with a finished sound; nothing, if it may ship. */
export function faultsOf({ lufs, peakDb, onsetMs, tailDb, centsOff = 0 }: Measurements): string[] {
  const limits: [met: boolean, fault: string][] = [
    [lufs <= VOICE_LUFS - 3, 'is less than 3 dB under the voice'],
    [lufs >= VOICE_LUFS - 8, 'is more than 8 dB under the voice'],
    [peakDb < PEAK_CEILING_DB, `peaks above ${PEAK_CEILING_DB} dB`],
    [onsetMs <= 10, 'starts more than 10 ms late'],
    [tailDb <= -50, 'is cut off before it is silent'],
    [Math.abs(centsOff) <= 5, 'is more than 5 cents out of tune'],
  ];
  return limits.filter(([met]) => !met).map(([, fault]) => fault);
}
