import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { VOICE_ADDRESS } from '../src/kit/sound/clips.web';
import { runExpo } from './lib/expo';
import { addOfflineWorker } from './web/addWorker';
import { addPrivacyPage } from './web/privacyPage';

const { values: options } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } });

runExpo(['export', '--platform', 'web', '--output-dir', options.out]);
cpSync('assets/voice', join(options.out, VOICE_ADDRESS), {
  recursive: true,
  filter: (path) => !path.endsWith('.json'),
});
addPrivacyPage(options.out);
addOfflineWorker(options.out);
console.log(`The site is in ${options.out}`);
