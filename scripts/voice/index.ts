import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFaults, findFaults, nextTake, renderingOf } from './audit';
import { cuesOf, findLines, type Cue } from './cues';
import { Library } from './library';
import { startModels } from './models/bridge';
import { installModels } from './models/install';
import { recordingSheet, takeInRecordings } from './recordings';
import { renderCues } from './render';
import { recognitionReport, type Hearing } from './report';
import { openStudio } from './studio';

const ROOT = join(__dirname, '..', '..');
const SHEET = join(ROOT, '.cache', 'recording-sheet.csv');
const FULL_WINDOW_SECONDS = 30;

function countFrom(option: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${option} takes a whole number above 0, not "${text}".`);
  return Number(text);
}

function requireProgram(name: string): void {
  if (spawnSync(name, ['--help']).error)
    throw new Error(`The voice script needs ${name}. Please install it.`);
}

async function render(
  cues: Cue[],
  library: Library,
  scratch: string,
  threads: number,
  minutes: number,
): Promise<string[]> {
  const waiting = (): number => cues.filter((cue) => nextTake(cue, library) !== undefined).length;
  if (waiting() === 0) return [];
  ['ffmpeg', 'espeak-ng', 'python3'].forEach(requireProgram);
  installModels();
  const end = Date.now() + minutes * 60_000;
  const studios = Array.from({ length: threads }, () => openStudio(scratch));
  try {
    return await renderCues(cues, library, studios, () => {
      console.log(`${waiting()} to go`);
      return Date.now() < end;
    });
  } finally {
    studios.forEach((studio) => studio.close());
  }
}

/** A second opinion: an even sample of the shipped clips, heard the slow, standard way. */
async function recheck(cues: Cue[], library: Library, every: number, threads: number): Promise<Hearing[]> {
  installModels();
  const shipped = cues.filter(({ name }) => library.has(name)).sort((a, b) => a.name.localeCompare(b.name));
  const waiting = shipped.filter((_, index) => index % every === 0);
  const hearings: Hearing[] = [];

  async function listen(): Promise<void> {
    const models = startModels();
    for (let cue = waiting.pop(); cue; cue = waiting.pop()) {
      const [heard = ''] = await models.hear([library.fileOf(cue.name)], cue.language, FULL_WINDOW_SECONDS);
      hearings.push({ cue, heard });
    }
    models.close();
  }

  await Promise.all(Array.from({ length: threads }, listen));
  return hearings;
}

async function main(scratch: string): Promise<void> {
  const { values } = parseArgs({
    options: {
      recordings: { type: 'string' },
      recheck: { type: 'string' },
      minutes: { type: 'string' },
      threads: { type: 'string', default: '2' },
    },
  });
  const threads = countFrom('threads', values.threads);
  const minutes = values.minutes === undefined ? Infinity : countFrom('minutes', values.minutes);
  const cues = cuesOf(findLines(join(ROOT, 'src')));
  const library = new Library(join(ROOT, 'assets', 'voice'));

  if (values.recheck !== undefined) {
    const hearings = await recheck(cues, library, countFrom('recheck', values.recheck), threads);
    console.log(recognitionReport(hearings).join('\n'));
    return;
  }

  const errors: string[] = [];
  if (values.recordings !== undefined) {
    requireProgram('ffmpeg');
    errors.push(...(await takeInRecordings(values.recordings, cues, library, scratch)));
  }
  for (const { name, fault } of findFaults(cues, library)) {
    if (fault === 'orphaned') library.remove(name);
  }
  mkdirSync(dirname(SHEET), { recursive: true });
  writeFileSync(SHEET, recordingSheet(cues, library));
  errors.push(...(await render(cues, library, scratch, threads, minutes)), ...describeFaults(cues, library));

  const hearings = cues.flatMap((cue) => {
    const rendering = renderingOf(cue, library);
    return rendering ? [{ cue, heard: rendering.heard }] : [];
  });
  const recorded = cues.filter(({ name }) => library.entryOf(name)?.source === 'recorded').length;
  console.log(recognitionReport(hearings).join('\n'));
  console.log(`Recorded by a person: ${recorded} of ${cues.length}. The sheet is ${relative(ROOT, SHEET)}.`);
  if (errors.length > 0) throw new Error(errors.join('\n'));
}

const workFolder = mkdtempSync(join(tmpdir(), 'voice-'));
main(workFolder)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(workFolder, { recursive: true }));
