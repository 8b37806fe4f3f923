import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';

import { quoted, Refusal } from './refusal';

/** Macs and keyboards compose ç, ğ and İ differently, so a name that looks right may not be the one on disk. */
function spelledAsOnDisk(path: string): string {
  if (existsSync(path) || dirname(path) === path) return path;
  const folder = spelledAsOnDisk(dirname(path));
  const names = existsSync(folder) && statSync(folder).isDirectory() ? readdirSync(folder) : [];
  return join(
    folder,
    names.find((name) => name.normalize() === basename(path).normalize()) ?? basename(path),
  );
}

/** The absolute path of something that the user named, which no program can mistake for an option. */
export function locate(path: string, wanted: 'file' | 'folder' = 'file'): string {
  const found = spelledAsOnDisk(resolve(path));
  if (!existsSync(found)) throw new Refusal(`There is no ${wanted} ${quoted(found)}.`);
  const stats = statSync(found);
  if (!(wanted === 'file' ? stats.isFile() : stats.isDirectory()))
    throw new Refusal(`${quoted(found)} is not a ${wanted}.`);
  if (wanted === 'file' && stats.size === 0) throw new Refusal(`${quoted(found)} is empty. Copy it again.`);
  return found;
}

/** SHA-256 over the names and contents of a folder's files. */
export async function hashFiles(folder: string, names: readonly string[]): Promise<string> {
  const all = createHash('sha256');
  for (const name of names) {
    const one = createHash('sha256');
    for await (const chunk of createReadStream(join(folder, name))) one.update(chunk as Buffer);
    all.update(`${one.digest('hex')}  ${name}\n`);
  }
  return all.digest('hex');
}

/** `null` when there is no such file. */
export async function readJson<Output>(
  path: string,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output | null> {
  if (!existsSync(path)) return null;
  const text = new TextDecoder().decode(await readFile(path));
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal(`${quoted(path)} is damaged. ${v.getDotPath(issue) ?? 'The file'}: ${issue.message}`);
}

/** A reader finds the old file or the new one, never a part. */
export async function writeJson(path: string, value: unknown): Promise<void> {
  await writeFileAtomic(path, `${JSON.stringify(value, null, 2)}\n`);
}

const SCRATCH_PREFIX = '.unfinished-';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Removes the scratch folders of runs that were killed, and leaves those of another run that is still going. Call it before `withScratch`. */
export async function clearScratch(parent: string): Promise<void> {
  if (!existsSync(parent)) return;
  for (const name of await readdir(parent)) {
    if (!name.startsWith(SCRATCH_PREFIX)) continue;
    const pid = Number(/^(\d+)-/.exec(name.slice(SCRATCH_PREFIX.length))?.[1]);
    // In a container, every run may have the same process id.
    const inUse = pid > 0 && pid !== process.pid && isRunning(pid);
    if (!inUse) await rm(join(parent, name), { recursive: true, force: true });
  }
}

/** Lends a hidden folder inside `parent`, which is gone afterwards, also after a failure or Ctrl-C. */
export async function withScratch<Result>(
  parent: string,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true });
  const scratch = await mkdtemp(join(parent, `${SCRATCH_PREFIX}${process.pid}-`));
  const remove = (): void => rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', remove);
  try {
    return await work(scratch);
  } finally {
    process.off('exit', remove);
    remove();
  }
}

export function sizeOfFiles(folder: string, names: readonly string[]): number {
  return names.reduce((bytes, name) => bytes + statSync(join(folder, name)).size, 0);
}
