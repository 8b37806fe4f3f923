import { existsSync, readdirSync } from 'node:fs';
import { basename, extname, join, relative, resolve, sep } from 'node:path';

import { statusOf } from './booth/queue';
import type { Cue } from './cues';
import type { Library } from './library';
import { master } from './master';

const RECORDED = { waiting: 'no', changed: 'with other words', recorded: 'yes' };

/** A spreadsheet of every line, for whoever records them. The byte order mark makes Excel read Turkish. */
export function recordingSheet(cues: readonly Cue[], library: Library): string {
  const rows = cues.map((cue) => {
    const { name, language, speaker, words } = cue;
    return [language, speaker, `${name}.wav`, words, RECORDED[statusOf(cue, library)]];
  });
  const table = [['language', 'speaker', 'save as', 'words', 'recorded'], ...rows.sort()];
  const text = table.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join());
  return `\uFEFF${text.join('\r\n')}\r\n`;
}

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.'))
    .flatMap((item) =>
      item.isDirectory() ? filesUnder(join(folder, item.name)) : [join(folder, item.name)],
    );
}

/** Stores each `<language>/<line id>.<any extension>` of a folder as that line's clip. Gives back what it refused. */
export async function takeInRecordings(
  folder: string,
  cues: readonly Cue[],
  library: Library,
  scratch: string,
): Promise<string[]> {
  if (!existsSync(folder)) return [`There is no folder ${folder}.`];
  const files = filesUnder(resolve(folder));
  if (files.length === 0) return [`${folder} holds no recordings.`];
  const nameOf = (file: string): string => `${file.split(sep).at(-2)}/${basename(file, extname(file))}`;
  const clip = join(scratch, 'recording.m4a');
  const errors: string[] = [];

  for (const file of files) {
    const refuse = (why: string): number => errors.push(`${relative(folder, file)} was not taken in. ${why}`);
    const cue = cues.find(({ name }) => name === nameOf(file));
    if (!cue) {
      refuse('No line has that name: save it as tr/<line id> or en/<line id>, as on the sheet.');
    } else if (files.some((other) => other !== file && nameOf(other) === cue.name)) {
      refuse('Another file is named for the same line: keep one.');
    } else {
      await master(['-i', file], clip).then(
        () => library.store(cue.name, clip, { source: 'recorded', words: cue.words }),
        (error: Error & { stderr?: string }) =>
          refuse(error.stderr === undefined ? error.message : 'It could not be read as audio.'),
      );
    }
  }
  return errors;
}
