import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { EXPO_CLI, EXPO_QUIET_ENV } from '../../scripts/lib/expo';

const project = mkdtempSync(join(tmpdir(), 'garden-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const appDelegate = () => read('ios/LearningGarden/AppDelegate.swift');

function prebuild(...args) {
  const template = ['--template', resolve('node_modules/expo/template.tgz')];
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install', ...template, ...args], {
    cwd: project,
    env: { ...process.env, ...EXPO_QUIET_ENV, CI: '1' },
    stdio: 'pipe',
  });
}

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/app'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  prebuild();
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test('the iOS app starts from a scene, as iOS 27 requires', () => {
  expect(read('ios/LearningGarden/Info.plist')).toMatch(
    /UIApplicationSceneManifest[\s\S]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  expect(appDelegate()).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  expect(appDelegate()).not.toContain('startReactNative');
});

test('the folder that the app downloads to is marked as excluded from backups at launch', () => {
  const [, folder] = /Paths\.document, '(\w+)'/.exec(readFileSync('src/services/content/files.ts', 'utf8'));
  const [launch] = /didFinishLaunchingWithOptions[\s\S]*?return super/.exec(appDelegate());
  expect(launch).toContain(`downloads.appendPathComponent("${folder}"`);
  expect(launch).toMatch(/isExcludedFromBackup = true[\s\S]*createDirectory[\s\S]*setResourceValues/);
});

test('the Android app is a game, so that tablets keep it in landscape', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
    /<application [^>]*android:appCategory="game"/,
  );
});

test('generating the iOS project again over the first changes nothing in its app delegate', () => {
  const first = appDelegate();
  prebuild('--platform', 'ios', '--no-clean');
  expect(appDelegate()).toBe(first);
}, 180_000);
