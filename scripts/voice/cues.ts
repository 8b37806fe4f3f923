import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import * as v from 'valibot';

import { LANGUAGES, type Language } from '@/constants/languages';
import type { Line, Speaker } from '@/kit/voice/line';

/** One line in one language, which needs one clip. */
export interface Cue {
  /** `<language>/<line id>`, the clip's path without its extension. */
  readonly name: string;
  readonly language: Language;
  readonly speaker: Speaker;
  readonly words: string;
}

const LINE_FILE = /(^|[\\/])lines\.ts$|Lines\.ts$/;
const LineShape = v.object({ id: v.string(), speaker: v.string(), words: v.object({}) });

function isLine(value: unknown): value is Line {
  return v.is(LineShape, value);
}

function linesIn(exported: unknown): Line[] {
  return typeof exported === 'object' && exported !== null ? Object.values(exported).filter(isLine) : [];
}

/** Every line exported by a `lines.ts` or `*Lines.ts` under the folder. */
export function findLines(sourceDir: string): Line[] {
  const load = createRequire(__filename);
  return readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
    .filter((path) => LINE_FILE.test(path) && !path.includes('__tests__'))
    .sort()
    .flatMap((path) => Object.values(load(join(sourceDir, path)) as object).flatMap(linesIn));
}

export function cuesOf(lines: readonly Line[]): Cue[] {
  const byFileName = new Map<string, Line>();
  for (const line of lines) {
    if (!/^[\w-]+$/.test(line.id)) {
      throw new Error(`The line id "${line.id}" names a file, so it may hold only a-z, A-Z, 0-9, _ and -.`);
    }
    // Some file systems ignore case.
    const fileName = line.id.toLowerCase();
    if (JSON.stringify(byFileName.get(fileName) ?? line) !== JSON.stringify(line)) {
      throw new Error(`Two different lines have the id "${line.id}". Rename one.`);
    }
    byFileName.set(fileName, line);
  }
  return [...byFileName.values()].flatMap(({ id, speaker, words }) =>
    LANGUAGES.flatMap((language) => {
      const said = words[language];
      if (said === null) return [];
      if (!/[\p{L}\d]/u.test(said))
        throw new Error(`${language}/${id} has no words. Write null for no line.`);
      return [{ name: `${language}/${id}`, language, speaker, words: said }];
    }),
  );
}
