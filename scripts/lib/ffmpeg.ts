import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Speech is levelled to this, and every other sound is set against it. */
export const VOICE_LUFS = -18;
export const PEAK_CEILING_DB = -2;
/** AAC rings a little above the samples it was given. */
const ENCODER_HEADROOM_DB = 1;

export interface Loudness {
  lufs: number;
  peakDb: number;
}

export interface Encoding {
  lufs: number;
  sampleRate: number;
  kbps: number;
}

/** Runs ffmpeg without a shell, overwriting its output, and gives back its log. */
export async function ffmpeg(args: readonly string[]): Promise<string> {
  const { stderr } = await run('ffmpeg', ['-hide_banner', '-nostdin', '-nostats', '-y', ...args]);
  return stderr;
}

/** Integrated loudness (EBU R 128) and true peak of a file, mixed down to mono. `null` for silence. */
export async function findLoudness(file: string): Promise<Loudness | null> {
  // The meter reads 400 ms blocks, so a shorter clip would measure as silence without the padding.
  const meter = 'aformat=channel_layouts=mono,apad=whole_dur=0.5,ebur128=peak=true:framelog=verbose';
  const log = await ffmpeg(['-i', file, '-vn', '-af', meter, '-f', 'null', '-']);
  const summary = /I:\s+(-?[\d.]+) LUFS[\s\S]*Peak:\s+(-?[\d.]+) dBFS/.exec(log);
  return summary && { lufs: Number(summary[1]), peakDb: Number(summary[2]) };
}

export async function measureLoudness(file: string): Promise<Loudness> {
  const loudness = await findLoudness(file);
  if (!loudness) throw new Error(`${file} is silent, so it cannot be levelled.`);
  return loudness;
}

/** Writes mono AAC at the wanted loudness, or quieter where its peaks would pass the ceiling. */
export async function levelAndEncode(input: string, output: string, encoding: Encoding): Promise<void> {
  const { lufs, peakDb } = await measureLoudness(input);
  const gainDb = Math.min(encoding.lufs - lufs, PEAK_CEILING_DB - ENCODER_HEADROOM_DB - peakDb);
  await ffmpeg([
    ...['-i', input, '-af', `aformat=channel_layouts=mono,volume=${gainDb.toFixed(2)}dB`],
    ...['-ar', String(encoding.sampleRate), '-c:a', 'aac', '-b:a', `${encoding.kbps}k`],
    // Without tags or an encoder version, the same input gives the same bytes.
    ...['-map_metadata', '-1', '-fflags', '+bitexact', '-flags:a', '+bitexact'],
    ...['-movflags', '+faststart', output],
  ]);
}
