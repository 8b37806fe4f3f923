import { buildSync } from 'esbuild';

import { startFakeHost } from '../scripts/lib/fakeHost';
import { CONTRACT, prepareHost } from '../src/services/content/__tests__/storeContract';
import { openDownloads } from './support/content';
import { expect, test } from './support/test';

const ENTRY = `
  import { CONTRACT } from './__tests__/storeContract';
  import { files } from './files.web';
  window.runClause = async (name, host) => {
    for (const folder of await files.folders()) await files.remove(folder);
    return CONTRACT[name].run(files, host);
  };`;

test("the browser's store keeps the contract", async ({ page, site }) => {
  const host = await startFakeHost();
  prepareHost(host);
  try {
    const stdin = { contents: ENTRY, resolveDir: 'src/services/content' };
    // Any page of the site that does not start the app.
    await page.goto(`${site}/icon-192.png`);
    await page.evaluate(buildSync({ stdin, bundle: true, write: false }).outputFiles[0]!.text);
    for (const [name, { gives }] of Object.entries(CONTRACT))
      expect(await page.evaluate(`runClause(...${JSON.stringify([name, host.url])})`), name).toEqual(gives);
  } finally {
    host.close();
  }
});

test('a build with no content URL asks for nothing, and Downloads says so', async ({ app, page, site }) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await app.launch();
  await openDownloads(app);
  await expect(app.see('notice-noHost')).toContainText('no source of downloads');
  await expect(app.see('check-content')).toBeDisabled();
  expect(requests.filter((url) => !url.startsWith(site) || url.includes('catalog.json'))).toEqual([]);
});
