import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { VOICE_ADDRESS } from '../src/kit/sound/clips.web';
import { addOfflineWorker } from './web/addWorker';
import { bundleForWeb } from './web/bundle';

const { values: options } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } });

async function buildSite(site: string): Promise<void> {
  const entry = await bundleForWeb(site);
  const page = join(site, 'index.html');
  const script = `<script type="module" src="${entry}"></script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${script}</head>`));
  cpSync('assets/voice', join(site, VOICE_ADDRESS), {
    recursive: true,
    filter: (path) => !path.endsWith('.json'),
  });
  addOfflineWorker(site);
  console.log(`The site is in ${site}`);
}

buildSite(options.out).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
