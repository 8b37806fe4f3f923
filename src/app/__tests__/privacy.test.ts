import { execFileSync } from 'node:child_process';

// What the phone builds would really be given, with every plugin applied.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('asks Android only for the network, its own audio and nothing that needs consent', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS']);
});

it('has no cloud backup, background service or over-the-air updates on Android', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.service ?? []).toEqual([]);
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

it('asks iOS for no permission and no background work', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(ios.entitlements).toEqual({});
});
