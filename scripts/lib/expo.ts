import { execFileSync } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** No account, telemetry or version look-up. */
export const EXPO_QUIET_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(args: readonly string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    // An export lists every one of the app's two thousand files.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_QUIET_ENV, ...env },
  });
}
