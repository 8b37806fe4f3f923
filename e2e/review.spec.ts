import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { copySamples, editJson, judge } from '../host/__tests__/support';
import { readEntry, readLibrary } from '../host/library';
import { serveReview } from '../host/review/server';

const test = base.extend<{ library: string; url: string }>({
  async library({}, provide, info) {
    copySamples(info.outputPath('content'));
    await provide(info.outputPath('content'));
  },
  async url({ library }, provide) {
    const server = await serveReview(library);
    await provide(server.url);
    server.close();
  },
});

const approve = (page: Page) => page.getByRole('button', { name: 'Approve', exact: true }).click();
const goOn = (page: Page) => page.getByRole('link', { name: 'Continue' }).click();

async function goThrough(page: Page) {
  for (const language of ['Turkish', 'English']) await page.getByLabel(`all of it in ${language}`).check();
  await page.getByLabel('Your name').fill('Tester');
}

test('items are approved or rejected one at a time, and titles stay text', async ({ page, library, url }) => {
  const title = '<img src=x> "Kuş" & </title>';
  editJson(join(library, 'items/sample-bird/item.json'), (item) => (item.title.en = title));
  await page.goto(url);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('As loud as the guides')).toHaveCount(2);
  await approve(page);
  expect((await readEntry(library, 'sample-bird')).status).toBe('waiting');

  await goThrough(page);
  await approve(page);
  await goOn(page);
  await expect(page.getByText('sample-boots: waiting')).toBeVisible();
  await page.getByLabel('Note').fill('Too pale');
  await page.getByRole('button', { name: 'Reject' }).click();
  await goOn(page);
  await page.getByText('sample-ears: waiting').waitFor();
  await page.getByRole('link', { name: 'All items' }).click();
  await expect(page.getByText('7 waiting for review')).toBeVisible();
  await expect(page.getByText(/approved by Tester/)).toHaveCount(1);
  await expect(page.getByText(/rejected by Tester.*Too pale/)).toHaveCount(1);
});

test('a double click makes one decision, which is shown and can be undone', async ({
  page,
  library,
  url,
}) => {
  const decided = async () =>
    (await readLibrary(library)).entries
      .filter(({ review }) => review)
      .map(({ id, status }) => `${id} ${status}`);
  await judge(library, 'sample-bird');
  await page.goto(new URL('items/sample-bird', url).href);
  await page.getByLabel('Your name').fill('Another');
  const reject = page.getByRole('button', { name: 'Reject' });
  await reject.hover();
  const { x, y } = await reject.boundingBox();
  await reject.click();
  await expect(page.getByRole('heading', { name: 'You rejected this picture' })).toBeVisible();
  await page.mouse.click(x + 40, y + 20);
  expect(await decided()).toEqual(['sample-bird rejected']);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('sample-bird: approved by Tester')).toBeVisible();
  expect(await decided()).toEqual(['sample-bird approved']);

  await page.goto(url);
  await reject.click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('sample-boots: waiting')).toBeVisible();
  expect(await decided()).toEqual(['sample-bird approved']);
});

test('a video plays in both languages, and cannot be approved if it flashes', async ({
  page,
  library,
  url,
}) => {
  await page.goto(new URL('items/sample-slow-snail', url).href);
  await expect(page.locator('video')).toHaveCount(2);
  for (const video of await page.locator('video').all()) {
    await video.evaluate((player: HTMLVideoElement) => ((player.currentTime = 6), player.play()));
    await expect
      .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
      .toBeGreaterThan(6);
  }
  editJson(join(library, 'items/sample-slow-snail/report.json'), (report) => {
    report.recordings[1].flashes.red = { perSecond: 4, atSeconds: 7 };
  });
  await goThrough(page);
  await approve(page);
  await expect(page.getByText(/4 red flashes.*near 7 s/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'cannot be approved' })).toBeDisabled();
  expect((await readEntry(library, 'sample-slow-snail')).status).toBe('waiting');
});

test('an item that changes under the reviewer is shown again', async ({ page, library, url }) => {
  await page.goto(url);
  await goThrough(page);
  editJson(join(library, 'items/sample-bird/item.json'), (item) => (item.title.tr = 'Başka'));
  await approve(page);
  await expect(page.getByRole('alert')).toContainText('changed while you were reviewing');
  await expect(page.getByLabel('Your name')).toHaveValue('Tester');
  await expect(page.getByLabel('all of it in Turkish')).not.toBeChecked();
});

test('another site can neither read nor decide', async ({ request, library, url }) => {
  const { hash } = await readEntry(library, 'sample-bird');
  const { origin, href } = new URL('items/sample-bird', url);
  const form = { verdict: 'rejected', by: 'Tester', hash };
  const post = async (to: string, from: string) =>
    (await request.post(to, { form, headers: { origin: from } })).status();
  expect(await post(href, 'http://other.test')).toBe(403);
  expect(await post(`${origin}/items/sample-bird`, origin)).toBe(404);
  expect((await request.get(href, { headers: { host: 'other.test' } })).status()).toBe(403);
  expect((await readEntry(library, 'sample-bird')).status).toBe('waiting');
  expect(await post(href, origin)).toBe(200);
});
