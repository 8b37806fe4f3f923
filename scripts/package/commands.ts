import type { BuildOptions } from 'esbuild';

/** How the package's two commands are built. Their libraries stay outside, and are installed with the package. */
export const COMMANDS = {
  entryPoints: ['scripts/package/bin/*.ts'],
  outdir: 'build',
  bundle: true,
  platform: 'node',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
} satisfies BuildOptions;
