// Runs the app for development, with the sample pack as its host. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

import { withScratch } from '../host/files';
import { serveSite } from '../host/publish/serve';
import { previewSamples } from '../host/samplePack';
import { EXPO_CLI, EXPO_QUIET_ENV } from './lib/expo';

const ARGS = process.argv.slice(2);
const THIS_COMPUTER_ONLY = ARGS.some((arg) => /^(--|--host=)?localhost$/.test(arg));

async function runExpoUntilItEnds(env: Record<string, string>): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--web', ...ARGS], {
    stdio: 'inherit',
    env: { ...EXPO_QUIET_ENV, ...process.env, ...env },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = (await once(expo, 'exit')) as [number | null];
  process.exitCode = code ?? 0;
}

async function start(): Promise<void> {
  if (process.env.EXPO_PUBLIC_CONTENT_URL !== undefined) return runExpoUntilItEnds({});
  await withScratch(tmpdir(), async (site) => {
    await previewSamples(site, new Date());
    // Like Expo's own server, it is open to a phone on the same network, which puts this computer's address in the URL.
    const { url, close } = await serveSite(site, 0, THIS_COMPUTER_ONLY ? undefined : '0.0.0.0');
    console.log(`Serving the sample pack, which no person has reviewed, at ${url}`);
    await runExpoUntilItEnds({ EXPO_PUBLIC_CONTENT_URL: url }).finally(close);
  });
}

void start();
