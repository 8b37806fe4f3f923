import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

import { LANGUAGES } from '@/constants/languages';

import { listAssets } from '../lib/asset-imports';
import { digest } from './digest';

const shared = { words: v.string(), audio: v.string() };
const EntryShape = v.variant('source', [
  v.object({ source: v.literal('recorded'), ...shared }),
  v.object({
    source: v.literal('rendered'),
    ...shared,
    heard: v.string(),
    languageOdds: v.optional(v.number()),
    takes: v.number(),
    recipe: v.string(),
  }),
]);
const ManifestShape = v.pipe(v.string(), v.parseJson(), v.record(v.string(), EntryShape));

/** What the manifest knows of a clip. `audio` is a digest of its file, and `recipe` one of how it was made. */
export type Entry = v.InferOutput<typeof EntryShape>;
export type Rendered = Extract<Entry, { source: 'rendered' }>;
type Notes = Omit<Rendered, 'audio'> | Omit<Exclude<Entry, Rendered>, 'audio'>;

/** The clips on disk and their manifest, which is saved with every change. */
export class Library {
  private readonly manifest: string;
  private readonly entries = new Map<string, Entry>();
  private readonly audio = new Map<string, string>();

  constructor(private readonly folder: string) {
    this.manifest = join(folder, 'manifest.json');
    for (const language of LANGUAGES) {
      mkdirSync(join(folder, language), { recursive: true });
      for (const file of listAssets(join(folder, language))) {
        const name = `${language}/${file.replace(/\.m4a$/, '')}`;
        this.audio.set(name, digest(readFileSync(join(folder, language, file))));
      }
    }
    if (!existsSync(this.manifest)) return;
    const parsed = v.safeParse(ManifestShape, readFileSync(this.manifest, 'utf8'));
    if (!parsed.success) {
      throw new Error(`${this.manifest} is damaged (${parsed.issues[0].message}). Restore it from git.`);
    }
    for (const [name, entry] of Object.entries(parsed.output)) {
      if (this.audio.has(name)) this.entries.set(name, entry);
    }
  }

  names(): string[] {
    return [...this.audio.keys()];
  }

  has(name: string): boolean {
    return this.audio.has(name);
  }

  fileOf(name: string): string {
    return join(this.folder, `${name}.m4a`);
  }

  /** Nothing for a missing clip, and nothing for a file that the script did not write. */
  entryOf(name: string): Entry | undefined {
    const entry = this.entries.get(name);
    return entry?.audio === this.audio.get(name) ? entry : undefined;
  }

  /** The old clip goes first and the new one comes last, so an interruption leaves at worst a missing clip. */
  store(name: string, file: string, notes: Notes): void {
    const audio = digest(readFileSync(file));
    const incoming = join(this.folder, '.incoming');
    copyFileSync(file, incoming);
    rmSync(this.fileOf(name), { force: true });
    this.note(name, { ...notes, audio });
    renameSync(incoming, this.fileOf(name));
    this.audio.set(name, audio);
  }

  note(name: string, entry: Entry): void {
    this.entries.set(name, entry);
    this.save();
  }

  remove(name: string): void {
    rmSync(this.fileOf(name));
    this.audio.delete(name);
    this.entries.delete(name);
    this.save();
  }

  /** One sorted line a clip, with sorted fields, keeps diffs small. */
  private save(): void {
    const rows = [...this.entries]
      .map(
        ([name, entry]) => `  ${JSON.stringify(name)}: ${JSON.stringify(entry, Object.keys(entry).sort())}`,
      )
      .sort();
    const draft = join(this.folder, '.manifest');
    writeFileSync(draft, `{\n${rows.join(',\n')}\n}\n`);
    renameSync(draft, this.manifest);
  }
}
