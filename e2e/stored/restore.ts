import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { App } from '../support/app';
import type { Records } from './sample';

type Download = { folder: string; files: { name: string; bytes: number[] }[] };

async function intoFileSystem({ folder, files }: Download) {
  let directory = await navigator.storage.getDirectory();
  for (const name of ['content', folder])
    directory = await directory.getDirectoryHandle(name, { create: true });
  for (const { name, bytes } of files) {
    const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await file.write(Uint8Array.from(bytes));
    await file.close();
  }
}

async function intoDatabase({ folder, files }: Download) {
  const opening = indexedDB.open('garden.content', 1);
  opening.onupgradeneeded = () => {
    const pieces = opening.result.createObjectStore('pieces');
    for (const { name, bytes } of files) pieces.put(new Blob([Uint8Array.from(bytes)]), [folder, name, 0]);
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
  opening.result.close();
}

/** Where each release kept a download in a browser. */
const STORES = { '0.1.0': intoFileSystem, '0.2.0': intoDatabase };

/** Puts these records and a release's download on the device, from a page that does not start the app. */
export async function restore({ page, url }: App, records: Records, release: keyof typeof STORES = '0.1.0') {
  const downloads = join(__dirname, release, 'files/content');
  const [folder] = readdirSync(downloads);
  const files = readdirSync(join(downloads, folder)).map((name) => ({
    name,
    bytes: [...readFileSync(join(downloads, folder, name))],
  }));
  await page.goto(`${url}/icon-192.png`);
  await page.evaluate((stored) => void Object.assign(localStorage, stored), records);
  await page.evaluate(STORES[release], { folder, files });
}
