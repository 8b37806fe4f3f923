import { execFileSync } from 'node:child_process';

/** The browser tests' own export. It is kept apart from dist/, so that no test address is ever deployed. */
export const TEST_SITE = '.cache/content-site';

/** Nothing is sent here: each test turns these requests to its own fake host. */
export const TEST_CONTENT_URL = 'http://127.0.0.1:48080/content';

export function buildWithContent(out: string, url: string): void {
  execFileSync(process.execPath, [require.resolve('tsx/cli'), 'scripts/build-web.ts', '--out', out], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_CONTENT_URL: url },
  });
}
