import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseCatalog } from '../../src/services/content/catalog';
import { readEntry } from '../library';
import { decide } from '../review/decide';
import { SAMPLES } from '../samplePack';

export const NOW = new Date('2026-03-01T09:00:00Z');

/** A fresh folder for each test, with the awkward letters that people's folders have. */
export function folderPerTest() {
  const at = { root: '', library: '', site: '' };
  beforeEach(() => {
    at.root = mkdtempSync(join(tmpdir(), "Çağrı's 100% "));
    at.library = join(at.root, 'content');
    at.site = join(at.root, 'site');
  });
  afterEach(() => rmSync(at.root, { recursive: true, force: true }));
  return at;
}

export function copySamples(library) {
  cpSync(SAMPLES, library, { recursive: true });
}

export function editJson(path, change) {
  const value = JSON.parse(readFileSync(path, 'utf8'));
  change(value);
  writeFileSync(path, JSON.stringify(value));
}

export async function judge(library, id, overrides = {}) {
  const { hash } = await readEntry(library, id);
  const decision = { verdict: 'approved', by: 'Tester', note: '', checked: ['tr', 'en'], hash, ...overrides };
  await decide(library, id, decision, NOW);
}

export function catalogIn(site) {
  return parseCatalog(readFileSync(join(site, 'catalog.json'), 'utf8'));
}

export function pathsIn(listing) {
  return Object.entries(listing).flatMap(([key, path]) => (path && /Path|^audio/.test(key) ? [path] : []));
}
