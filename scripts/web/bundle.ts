import { posix } from 'node:path';

import type { Rolldown } from 'vite';

import { LIBRARY_PLUGINS } from './libraries';

/** An asset keeps its folder, so that an address says what it is. */
function assetName({ originalFileNames: [file = ''] }: Rolldown.PreRenderedAsset): string {
  return `assets/${file.startsWith('assets/') ? posix.dirname(file) : 'libraries'}/[name].[hash:16][extname]`;
}

/** Gives the address of the first script. Vite, because Metro wraps every module, which costs a browser memory and time. */
export async function bundleForWeb(outDir: string): Promise<string> {
  const { build, loadEnv } = await import('vite');
  const { EXPO_PUBLIC_CONTENT_URL = '' } = loadEnv('production', '.', 'EXPO_PUBLIC_');
  const { output } = (await build({
    configFile: false,
    logLevel: 'error',
    plugins: LIBRARY_PLUGINS,
    resolve: {
      tsconfigPaths: true,
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
      alias: [
        { find: 'react-native', replacement: 'react-native-web' },
        { find: /\.wasm$/, replacement: '.wasm?url' },
      ],
    },
    // What Expo's own bundler fills in.
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'typeof window': '"object"',
      'process.env.EXPO_OS': '"web"',
      'process.env.EXPO_PUBLIC_CONTENT_URL': JSON.stringify(EXPO_PUBLIC_CONTENT_URL),
    },
    build: {
      outDir,
      // Children get the family's old tablet.
      target: ['es2020', 'safari15'],
      assetsInlineLimit: 0,
      rolldownOptions: {
        input: 'index.ts',
        // React Native libraries ship JSX in .js files, and re-export names that exist only as types.
        moduleTypes: { '.js': 'jsx' },
        shimMissingExports: true,
        output: {
          hashCharacters: 'hex',
          entryFileNames: 'code/[name].[hash:16].js',
          chunkFileNames: 'code/[name].[hash:16].js',
          assetFileNames: assetName,
        },
      },
    },
  })) as Rolldown.RolldownOutput;
  return `/${output[0].fileName}`;
}
