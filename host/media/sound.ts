import { dirname, join } from 'node:path';

import { findLoudness, PEAK_CEILING_DB, VOICE_LUFS } from '../../scripts/lib/ffmpeg';
import { withScratch } from '../files';
import { quoted, Refusal } from '../refusal';
import { assertWhole, convert, NO_METADATA, probe, type Stream } from './programs';

/** More than this would turn a quiet room into a loud hiss. */
const MAX_GAIN_DB = 24;
/** The limiter sees samples, and AAC rings above them. */
const LIMITER_DB = PEAK_CEILING_DB - 2;
/** Without `rematrix_maxval`, the mix that is measured and the mix that is encoded differ in level. */
const MONO = 'aresample=48000:rematrix_maxval=1,aformat=channel_layouts=mono';

/** ffmpeg's arguments for mono AAC as loud as the guides' voices, or `null` for a silent track. */
export async function levelledSound(source: string, track: Stream, workIn: string): Promise<string[] | null> {
  const map = ['-map', `0:${track.index}`];
  const loudness = await withScratch(workIn, async (scratch) => {
    const copy = join(scratch, 'sound.flac');
    await convert(source, [...map, '-af', MONO, copy]);
    return findLoudness(copy);
  });
  if (!loudness) return null;
  const gainDb = Math.min(VOICE_LUFS - loudness.lufs, MAX_GAIN_DB);
  const level = `volume=${gainDb.toFixed(2)}dB,alimiter=limit=${LIMITER_DB}dB:level=false`;
  return [...map, '-af', `${MONO},${level}`, '-c:a', 'aac', '-b:a', '80k', '-flags:a', '+bitexact'];
}

/** A caption or a page's narration, from any recording. */
export async function makeVoice(source: string, output: string): Promise<void> {
  const { audio } = await probe(source);
  const sound = audio && (await levelledSound(source, audio, dirname(output)));
  if (!audio || !sound) throw new Refusal(`${quoted(source)} has no sound in it.`);
  await convert(source, [...sound, ...NO_METADATA, '-movflags', '+faststart', output]);
  // The length of an MP3 or a bare AAC file is only ffprobe's guess.
  if (!/\.(mp3|aac|amr)$/i.test(source)) assertWhole(source, audio, (await probe(output)).audio);
}
