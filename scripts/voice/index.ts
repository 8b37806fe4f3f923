import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFaults, findFaults, nextTake, renderingOf } from './audit';
import { serveBooth } from './booth/server';
import { TakeStore } from './booth/takeStore';
import { cuesOf, findLines, type Cue } from './cues';
import { engineOf } from './engines';
import { Library } from './library';
import { startModels } from './models/bridge';
import { installModels } from './models/install';
import { recheck } from './recheck';
import { recordingSheet, takeInRecordings } from './recordings';
import { renderCues } from './render';
import { describeMisheard, describeTotals, type HeardCue } from './report';
import { openStudio } from './studio';

const ROOT = join(__dirname, '..', '..');
const CLIPS = join(ROOT, 'assets', 'voice');
const ORIGINALS = join(ROOT, 'recordings');
const SHEET = join(ROOT, '.cache', 'recording-sheet.csv');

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
  takes: number,
): Promise<string[]> {
  const waiting = (): number => cues.filter((cue) => (nextTake(cue, library) ?? takes) < takes).length;
  if (waiting() === 0) return [];
  ['ffmpeg', 'espeak-ng', 'python3'].forEach(requireProgram);
  installModels();
  const end = Date.now() + minutes * 60_000;
  const processes = Array.from({ length: threads }, startModels);
  try {
    for (const engine of new Set(cues.map(({ language }) => engineOf(language))))
      await Promise.all(processes.map(engine.load));
    // With two batches each, a process has work while ffmpeg finishes its last clips.
    const studios = [...processes, ...processes].map((models) => openStudio(models, scratch));
    return await renderCues(
      cues,
      library,
      studios,
      () => {
        console.log(`${waiting()} to go`);
        return Date.now() < end;
      },
      takes,
    );
  } finally {
    processes.forEach((models) => models.close());
  }
}

async function openBooth(cues: Cue[]): Promise<void> {
  requireProgram('ffmpeg');
  const { url } = await serveBooth(cues, new TakeStore(CLIPS, ORIGINALS));
  console.log(`The recording booth is at ${url}\nOriginals are saved in ${ORIGINALS}. Ctrl+C stops it.`);
}

async function main(scratch: string): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      recordings: { type: 'string' },
      recheck: { type: 'string' },
      retake: { type: 'boolean' },
      takes: { type: 'string' },
      only: { type: 'string', multiple: true, default: [''] },
      minutes: { type: 'string' },
      threads: { type: 'string', default: '2' },
    },
  });
  const command = positionals.join(' ');
  if (command && command !== 'booth')
    throw new Error(`There is no command "${command}". The only one is booth.`);
  const threads = countFrom('threads', values.threads);
  const minutes = values.minutes === undefined ? Infinity : countFrom('minutes', values.minutes);
  const takes = values.takes === undefined ? Infinity : countFrom('takes', values.takes);
  const cues = cuesOf(findLines(join(ROOT, 'src')));
  const chosen = cues.filter(({ name }) => values.only.some((start) => name.startsWith(start)));
  if (chosen.length === 0) throw new Error('--only takes the start of a clip name, such as tr/garden.');
  if (command) return openBooth(chosen);
  const library = new Library(CLIPS);

  if (values.recheck !== undefined) {
    const hearings = await recheck(chosen, library, countFrom('recheck', values.recheck), threads);
    console.log([...describeMisheard(hearings), ...describeTotals(hearings)].join('\n'));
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
  const wanted = values.retake ? chosen : chosen.filter((cue) => nextTake(cue, library) === 0);
  errors.push(
    ...(await render(wanted, library, scratch, threads, minutes, takes)),
    ...describeFaults(cues, library),
  );

  const hearingsOf = (some: Cue[]): HeardCue[] =>
    some.flatMap((cue) => {
      const rendering = renderingOf(cue, library);
      return rendering ? [{ cue, ...rendering }] : [];
    });
  const recorded = cues.filter(({ name }) => library.entryOf(name)?.source === 'recorded').length;
  console.log([...describeMisheard(hearingsOf(wanted)), ...describeTotals(hearingsOf(cues))].join('\n'));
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
