import { join } from 'node:path';

import * as v from 'valibot';

import { findLoudness, type Loudness, PEAK_CEILING_DB, VOICE_LUFS } from '../../scripts/lib/ffmpeg';
import { readJson, writeJson } from '../files';
import { flashesTooOften, type FlashReport, MAX_FLASHES_PER_SECOND } from '../flashes';
import { recordingsOf } from '../item';
import type { Entry } from '../library';
import { probe } from '../media/programs';
import { measureFlashes } from '../media/video';
import { type Progress, QUIET } from '../progress';

const REPORT_FILE = 'report.json';

/** How far from the guides' voices a recording may be before the reviewer is warned. */
const LOUDNESS_LEEWAY = 3;

const Flashing = v.object({ perSecond: v.number(), atSeconds: v.number() });

const ReportSchema = v.object({
  filesHash: v.string(),
  recordings: v.array(
    v.object({
      file: v.string(),
      loudness: v.nullable(v.object({ lufs: v.number(), peakDb: v.number() })),
      flashes: v.nullable(v.object({ general: Flashing, red: Flashing })),
    }),
  ),
});

export type Report = v.InferOutput<typeof ReportSchema>;

export type Finding = {
  readonly file: string;
  readonly level: 'fine' | 'check' | 'barred';
  readonly text: string;
};

/** Measured once, and again whenever the files are not the ones that were measured. */
export async function reportOn(
  { folder, item, filesHash }: Pick<Entry, 'folder' | 'item' | 'filesHash'>,
  progress: Progress = QUIET,
): Promise<Report> {
  const saved = await readJson(join(folder, REPORT_FILE), ReportSchema).catch(() => null);
  if (saved?.filesHash === filesHash) return saved;
  const report: Report = { filesHash, recordings: [] };
  for (const file of recordingsOf(item)) {
    const path = join(folder, file);
    const { video, audio } = await probe(path);
    const flashes = video
      ? await measureFlashes(path, (done) => progress(`Checking ${file} for flashes`, done))
      : null;
    report.recordings.push({ file, flashes, loudness: audio ? await findLoudness(path) : null });
  }
  await writeJson(join(folder, REPORT_FILE), report);
  return report;
}

function onFlashes(flashes: FlashReport): Omit<Finding, 'file'> {
  const { general, red } = flashes;
  const count = `${general.perSecond} general and ${red.perSecond} red flashes in its worst second`;
  if (!flashesTooOften(flashes))
    return { level: 'fine', text: `${count}; the limit is ${MAX_FLASHES_PER_SECOND}.` };
  const { atSeconds } = red.perSecond > general.perSecond ? red : general;
  return {
    level: 'barred',
    text: `${count}, near ${atSeconds.toFixed(0)} s. More than ${MAX_FLASHES_PER_SECOND} cannot be approved.`,
  };
}

function onLoudness(loudness: Loudness | null): Omit<Finding, 'file'> {
  if (!loudness) return { level: 'check', text: 'No sound.' };
  const figures = `${loudness.lufs.toFixed(1)} LUFS, peak ${loudness.peakDb.toFixed(1)} dB`;
  if (loudness.lufs > VOICE_LUFS + LOUDNESS_LEEWAY || loudness.peakDb > PEAK_CEILING_DB + 1)
    return { level: 'check', text: `Louder than the guides: ${figures}.` };
  if (loudness.lufs < VOICE_LUFS - LOUDNESS_LEEWAY)
    return { level: 'check', text: `Quieter than the guides: ${figures}.` };
  return { level: 'fine', text: `As loud as the guides: ${figures}.` };
}

export function findingsOf({ recordings }: Report): Finding[] {
  return recordings.flatMap(({ file, flashes, loudness }) =>
    [...(flashes ? [onFlashes(flashes)] : []), onLoudness(loudness)].map((finding) => ({ file, ...finding })),
  );
}

export function barsApproval(report: Report): boolean {
  return findingsOf(report).some(({ level }) => level === 'barred');
}
