import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { buildSync } from 'esbuild';

/** Writes the service worker that keeps the site's files for use offline. */
export function addOfflineWorker(site: string): void {
  const files = readdirSync(site, { recursive: true, withFileTypes: true })
    // Skia's 8 MB engine waits until a screen needs it, and without it that screen is drawn as SVG.
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.wasm'))
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => ({
      url: relative(site, path).replaceAll(sep, '/'),
      // A name that holds its own hash needs no revision, and may come from the browser's cache.
      revision: /[.-][0-9a-f]{32}\./.test(relative(site, path))
        ? null
        : createHash('sha256').update(readFileSync(path)).digest('hex'),
    }));
  buildSync({
    entryPoints: [join(__dirname, 'worker.ts')],
    outfile: join(site, 'offline.js'),
    bundle: true,
    minify: true,
    define: { SITE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
