import { ffmpeg, levelAndEncode, measureLoudness, PEAK_CEILING_DB, VOICE_LUFS } from '../lib/ffmpeg';

export const SAMPLE_RATE = 24_000;
const KBPS = 28;
/** Trimming and limiting act at fixed levels, so every source is first brought to the same peak. */
const WORKING_PEAK_DB = -3;

function trimStart(keptSeconds: number): string {
  return `silenceremove=start_periods=1:start_threshold=-46dB:start_silence=${keptSeconds}`;
}

/** At this bitrate the encoder can add a peak of its own, so the finished file is what is measured. */
async function encodeUnderCeiling(input: string, output: string, lufs: number): Promise<void> {
  await levelAndEncode(input, output, { lufs, sampleRate: SAMPLE_RATE, kbps: KBPS });
  const { peakDb } = await measureLoudness(output);
  if (peakDb >= PEAK_CEILING_DB) await encodeUnderCeiling(input, output, lufs - 0.4);
}

/** Trims, levels and encodes speech. `source` is ffmpeg's input arguments, and `effects` its first filters. */
export async function master(
  source: readonly string[],
  output: string,
  effects: string[] = [],
): Promise<void> {
  const prepare = [...effects, 'aformat=channel_layouts=mono', `aresample=${SAMPLE_RATE}`, 'highpass=60'];
  const survey = await ffmpeg([...source, '-vn', '-af', `${prepare.join()},volumedetect`, '-f', 'null', '-']);
  const peakDb = Number(/max_volume: (\S+) dB/.exec(survey)?.[1]);
  if (!(peakDb > -60)) throw new Error('It holds no sound.');

  const filters = [
    ...prepare,
    `volume=${WORKING_PEAK_DB - peakDb}dB`,
    // With no silence before it, ffmpeg 5 trims away the first word itself.
    ...['adelay=150', 'apad=pad_dur=0.15'],
    ...['areverse', trimStart(0.1), 'afade=d=0.03', 'areverse', trimStart(0.04), 'afade=d=0.01'],
    // Without this, one sharp peak would keep the whole clip under the wanted loudness.
    'alimiter=limit=0.5:level=false',
  ];
  const trimmed = `${output}.wav`;
  await ffmpeg([...source, '-vn', '-af', filters.join(), trimmed]);
  await encodeUnderCeiling(trimmed, output, VOICE_LUFS);
}
