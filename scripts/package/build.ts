// Makes all that the npm package holds: the web app and the two commands.
import { rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { buildWithContent } from '../lib/contentSite';
import { CONTENT_PATH } from './serveApp';

rmSync('build', { recursive: true, force: true });
// Naming the content URL here overrides any in the shell or in a .env file.
buildWithContent('build/site', CONTENT_PATH);
buildSync({
  entryPoints: ['scripts/package/bin/*.ts'],
  outdir: 'build',
  bundle: true,
  platform: 'node',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});
