import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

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

/** Gradle merges these into the app's own. */
function libraryPermissions(): string[] {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.*?)"/g)])
    .map(([, name]) => name);
}

it('asks Android only for the network, its own audio and nothing that needs consent', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...own.map((entry) => entry['android:name']), ...libraryPermissions()]);
  for (const entry of own) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
  ]);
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

it('keeps settings and play time out of iCloud, and its files out of the Files app', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
});

it('opens in landscape with no status bar, and is never mirrored for a right-to-left phone', () => {
  expect(ios.infoPlist).toMatchObject({
    UISupportedInterfaceOrientations: [
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ],
    UIStatusBarHidden: true,
    ExpoLocalization_supportsRTL: false,
  });
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('landscape');
  // Mirroring would swap every `left` for `right`, while fingers and drawings stayed as they are.
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    }),
  );
});
