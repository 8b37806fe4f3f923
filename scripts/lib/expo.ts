import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no account, telemetry or version look-up. */
export function runExpo(args: readonly string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
