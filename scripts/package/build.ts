// Makes all that the npm package holds: the web app and the two commands.
import { rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { buildWithContent } from '../lib/contentSite';
import { COMMANDS } from './commands';
import { addEmptyCatalog, CONTENT_PATH } from './serveApp';

const SITE = 'build/site';

rmSync('build', { recursive: true, force: true });
// Naming the content URL here overrides any in the shell or in a .env file.
buildWithContent(SITE, CONTENT_PATH);
buildSync(COMMANDS);
// Only after the site is built, or the offline copy would hold the empty catalog and hide the published one.
void addEmptyCatalog(SITE);
