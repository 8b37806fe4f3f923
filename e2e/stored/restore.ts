import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { App } from '../support/app';
import type { Records } from './sample';

const DOWNLOAD = 'apple.v1';
const DOWNLOAD_FOLDER = join(__dirname, '0.1.0/files/content', DOWNLOAD);

/** Puts these records and the sample's download on the device, from a page that does not start the app. */
export async function restore({ page, url }: App, records: Records) {
  const files = readdirSync(DOWNLOAD_FOLDER).map((name) => ({
    name,
    bytes: [...readFileSync(join(DOWNLOAD_FOLDER, name))],
  }));
  await page.goto(`${url}/icon-192.png`);
  await page.evaluate(
    async (device) => {
      Object.assign(localStorage, device.records);
      let folder = await navigator.storage.getDirectory();
      for (const name of device.path) folder = await folder.getDirectoryHandle(name, { create: true });
      for (const { name, bytes } of device.files) {
        const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await file.write(Uint8Array.from(bytes));
        await file.close();
      }
    },
    { records, files, path: ['content', DOWNLOAD] },
  );
}
