import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { CHROMIUM } from '../scripts/lib/chromium';
import { ffmpeg, measureLoudness, VOICE_LUFS } from '../scripts/lib/ffmpeg';
import { serveBooth } from '../scripts/voice/booth/server';
import { TakeStore } from '../scripts/voice/booth/takeStore';
import type { Cue } from '../scripts/voice/cues';

const snail: Cue = { name: 'tr/garden-snailHello', language: 'tr', speaker: 'ela', words: '<b>Salyangoz!' };
const one: Cue = { ...snail, name: 'tr/numbers-word-1', words: 'Bir.' };

type Booth = { page: Page; store: TakeStore; originals: string; visit(cues: Cue[]): Promise<void> };

const test = base.extend<{ gainDb: number; booth: Booth }>({
  gainDb: [-6, { option: true }],
  // Chromium plays a file, round and round, as its microphone.
  async booth({ playwright, gainDb }, provide, info) {
    const microphone = info.outputPath('microphone.wav');
    const speech = `atrim=0:1,volume=${gainDb}dB,apad=pad_dur=0.4`;
    await ffmpeg(['-i', 'assets/voice/en/fruit-find-apple.m4a', '-af', speech, '-ar', '48000', microphone]);
    const browser = await playwright.chromium.launch({
      ...CHROMIUM,
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphone}`,
      ],
    });
    const page = await browser.newPage();
    const originals = info.outputPath('recordings');
    const store = new TakeStore(info.outputPath('voice'), originals);
    let close = () => {};
    async function visit(cues: Cue[]) {
      close();
      const server = await serveBooth(cues, store);
      close = server.close;
      await page.goto(server.url);
      await page.getByRole('link', { name: 'Ela, the girl, in Turkish' }).click();
      await expect(page.locator('#words')).not.toBeEmpty();
    }
    await provide({ page, store, originals, visit });
    close();
    await browser.close();
  },
});

test.skip(!!spawnSync('ffmpeg', ['-version']).error, 'The booth needs ffmpeg.');

async function recordTake(page: Page) {
  await page.keyboard.press('Space');
  await expect(page.locator('#seconds')).toHaveText(/^[2-9]/, { timeout: 30_000 });
  await page.keyboard.press('Space');
  await expect(page.getByRole('status')).toContainText('That take', { timeout: 60_000 });
}

test('one key records and keeps a line, and the next visit goes on from there', async ({ booth }) => {
  const { page, store, originals, visit } = booth;
  await visit([snail, one]);
  await expect(page.locator('#words')).toHaveText(one.words);
  await expect(page.getByText('Counting aloud')).toBeVisible();
  await expect(page.getByText('2 lines left, about 1 minute')).toBeVisible();
  const playback = page.waitForResponse(/audio\/tr\/numbers-word-1/, { timeout: 90_000 });
  await recordTake(page);
  expect((await playback).ok()).toBe(true);
  await expect
    .poll(() => page.locator('meter').evaluate((meter: HTMLMeterElement) => meter.value))
    .toBeGreaterThan(-30);

  await visit([snail, one]);
  await expect(page.getByRole('status')).toHaveText('That take is clean.');
  expect(store.library().has(one.name)).toBe(false);
  await page.keyboard.press('Space');
  await expect(page.locator('#words')).toHaveText(snail.words);
  expect(store.library().entryOf(one.name)).toMatchObject({ source: 'recorded', words: one.words });
  expect(Math.abs((await measureLoudness(store.library().fileOf(one.name))).lufs - VOICE_LUFS)).toBeLessThan(
    2,
  );
  expect(existsSync(join(originals, 'tr/numbers-word-1.wav'))).toBe(true);

  await visit([snail, one]);
  await expect(page.locator('#words')).toHaveText(snail.words);
  await expect(page.getByText('1 line left')).toBeVisible();
  await visit([snail, { ...one, words: 'Bir!' }]);
  await expect(page.getByRole('status')).toContainText('These words have changed');
});

for (const [fault, gainDb] of [
  ['clipped', 24],
  ['silent', -70],
] as const) {
  test.describe(() => {
    test.use({ gainDb });
    test(`a ${fault} take is named, and the same key takes it again`, async ({ booth }) => {
      const { page, store, visit } = booth;
      await visit([one]);
      await recordTake(page);
      await expect(page.getByRole('status')).toContainText(fault);
      await page.keyboard.press('Space');
      await expect(page.getByRole('status')).toHaveText('Recording…');
      expect(store.library().names()).toEqual([]);
    });
  });
}
