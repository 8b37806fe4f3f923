import { ANSWERS, KEY, KEYPAD } from '../src/screens/parent-gate/measures';
import { PRIVACY_POLICY } from '../src/screens/about/privacyPolicy';
import { MORNING, playedToday, test } from './support/parent';
import { expect } from './support/test';

test('only one finger, held for 2 s, opens the question', async ({ app, fingers, parent }) => {
  await parent.launch();
  await parent.go('grown-up', 'grown-up-hint');

  await fingers.down('grown-up');
  await parent.wait(1000);
  await fingers.tap({ x: 420, y: 4 }, { id: 1 });
  await parent.wait(2000);
  await fingers.up();
  await expect(app.see('screen-gate')).toHaveCount(0);

  await fingers.down('grown-up');
  await fingers.move({ x: 90, y: 70 });
  await parent.wait(1900);
  await expect(app.see('screen-gate')).toHaveCount(0);
  await parent.wait(100);
  await parent.sees('screen-gate');
  await fingers.up();
  await parent.wait(1100);
  await expect(app.see(await parent.rightAnswer())).toBeEnabled();
  expect(await app.sounding()).toEqual([]);
  // The toddler simulation assumes these sizes.
  expect(await app.see('gate-card').boundingBox()).toMatchObject(ANSWERS.card);
  expect(await app.see(await parent.rightAnswer()).boundingBox()).toMatchObject(KEY);
});

test('a hold beside a resting thumb says at once to use one finger', async ({ app, fingers, parent }) => {
  await parent.launch();
  await fingers.down({ x: 838, y: 250 }, 1);
  await fingers.down('grown-up');
  await expect(app.see('grown-up-hint')).toContainText('use one finger');
  await parent.wait(2500);
  await expect(app.see('screen-gate')).toHaveCount(0);
});

test('after a wrong answer it is typed, through a restart, until a parent passes', async ({
  app,
  fingers,
  parent,
}) => {
  await parent.launch();
  await parent.openGate();
  await parent.answerWrongly();
  await expect(app.see(/^gate-key-/)).toHaveCount(10);
  await expect(app.see(/^gate-answer-/)).toHaveCount(0);
  expect(await app.see('gate-card').boundingBox()).toMatchObject(KEYPAD.card);

  await parent.restart();
  await parent.openGate();
  await expect(app.see('gate-card')).not.toContainText('Not that one');
  await parent.wait(1100);
  await parent.type(9);
  await expect(app.see('gate-typed')).toHaveText('9');
  await fingers.tap('gate-erase');
  await parent.type(await parent.product());
  await parent.sees('screen-settings');
  await parent.wait(500);

  await parent.go('back', 'screen-garden');
  await parent.openGate();
  await parent.wait(1100);
  await parent.go(await parent.rightAnswer(), 'screen-settings');
  await expect(app.see('always-type')).not.toBeChecked();
  await parent.press('always-type');
  await parent.go('back', 'screen-garden');
  await parent.openGate();
  await parent.sees('gate-key-0');
});

test('hasty and two-finger touches do nothing; a touch outside, or 20 s, closes it', async ({
  app,
  fingers,
  parent,
}) => {
  await parent.launch();
  await parent.openGate();
  const right = await parent.rightAnswer();
  await expect(app.see(right)).toBeDisabled();
  await fingers.tap(right);
  await parent.wait(1100);
  await fingers.down(right);
  await fingers.tap('gate-question', { id: 1 });
  await fingers.up();
  await parent.wait(19_500);
  expect(await parent.rightAnswer()).toBe(right);
  await parent.wait(600);
  await parent.sees('screen-garden');

  await parent.openGate();
  expect(await parent.rightAnswer()).not.toBe(right);
  await parent.go({ x: 780, y: 250 }, 'screen-garden');
});

test('acceptance 6: Gate lockout', async ({ app, page, parent }) => {
  await parent.launch();
  await parent.openGate();
  await parent.answerWrongly();
  await parent.answerWrongly();
  await parent.restart();
  await parent.openGate();
  await parent.answerWrongly();
  await expect(app.see('gate-locked')).toContainText('30 s');
  await expect(app.see(/^gate-answer/)).toHaveCount(0);
  await parent.wait(29_000);
  await expect(app.see('gate-locked')).toContainText(' 1 s');
  await parent.wait(1100);
  await parent.sees('screen-garden');

  await test.step('and neither a restart nor a clock turned back makes it shorter or longer', async () => {
    await parent.openGate();
    for (let miss = 0; miss < 3; miss++) await parent.answerWrongly();
    await parent.wait(15_000);
    await page.clock.setSystemTime(MORNING.getTime() - 86_400_000);
    await parent.restart();
    await parent.openGate();
    await parent.sees('gate-locked');
    await parent.wait(14_000);
    await parent.sees('screen-garden');
  });
  await parent.passGate('screen-settings');
  await expect(app.see('last-locked')).toContainText('10 March at 09:00');
});

test('a keyboard, by roles alone, gets from the Garden to a setting', async ({ app, page, parent }) => {
  await parent.launch();
  await page.getByRole('button', { name: 'For grown-ups' }).press('Enter');
  await expect(page.getByRole('heading', { name: /^What is \d × \d\?$/ })).toBeVisible();
  await parent.wait(1100);
  const answer = (await parent.rightAnswer()).replace('gate-answer-', '');
  await page.getByRole('button', { name: answer, exact: true }).press('Enter');
  await page.getByRole('radio', { name: '45 minutes' }).press('Enter');
  await page.getByRole('switch', { name: /Wi-Fi/ }).press('Space');
  expect(await app.saved('settings')).toMatchObject({ dailyLimitMin: 45, wifiOnlyVideos: false });
});

test('settings start at their defaults, apply at once and are kept', async ({ app, page, parent }) => {
  await parent.launch();
  await parent.passGate('screen-settings');
  for (const handle of ['language-en', 'limit-30', 'wifi-only', 'master-sound'])
    await expect(app.see(handle)).toBeChecked();
  await expect(app.see('used-today')).toHaveText('0 of 30 minutes');

  for (const handle of ['grant-5', 'limit-60', 'wifi-only', 'master-sound', 'language-tr'])
    await parent.press(handle);
  await expect(app.see('used-today')).toHaveText('0 / 65 dakika');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  await parent.restart();
  await expect(app.see('sound')).toHaveAccessibleName('Sesi aç');
  await parent.passGate('screen-settings');
  await expect(app.see('limit-60')).toBeChecked();
  await expect(app.see('wifi-only')).not.toBeChecked();
});

test('the second half of a double tap on the answer changes no setting', async ({ app, fingers, parent }) => {
  await parent.launch();
  await parent.openGate();
  await parent.wait(1100);
  const spot = await fingers.locate(await parent.rightAnswer());
  await fingers.tap(spot);
  await parent.sees('screen-settings');
  const isControl = ({ x, y }: typeof spot) => !!document.elementFromPoint(x, y)?.closest('[tabindex]');
  await expect(app.see('echo-shield')).toBeVisible();
  expect(await app.page.evaluate(isControl, spot)).toBe(false);
  const before = await app.saved('settings');
  await fingers.tap(spot);
  await parent.wait(500);
  expect(await app.saved('settings')).toEqual(before);
  await expect(app.see('echo-shield')).toHaveCount(0);
});

test('a pass lasts one visit', async ({ app, page, parent }) => {
  await parent.launch();
  await parent.passGate('screen-settings');
  await parent.press('open-about');
  await app.setInBackground(true);
  await app.setInBackground(false);
  await parent.sees('screen-garden');

  await parent.passGate('screen-settings');
  await parent.wait(100_000);
  await parent.press('limit-45');
  await parent.wait(119_000);
  await parent.sees('screen-settings');
  await parent.wait(1000);
  await parent.sees('screen-garden');

  await parent.passGate('screen-settings');
  expect(page.url()).toBe(new URL(app.url).href);
  await parent.restart();
  await parent.sees('screen-garden');
});

test('a note tells of the limit until Settings has been opened, and blocks nothing', async ({
  app,
  parent,
}) => {
  await parent.launch();
  await expect(app.see('limit-note')).toContainText('30 minutes');
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go('back', 'screen-garden');
  await parent.wait(7000);
  await expect(app.see('limit-note')).toHaveCount(0);
  await parent.restart();
  await parent.sees('limit-note');
  await parent.passGate('screen-settings');
  await parent.restart();
  await parent.sees('grown-up');
  await expect(app.see('limit-note')).toHaveCount(0);
});

test('the app and the site give the same privacy policy, with no link', async ({ app, page, parent }) => {
  await parent.launch();
  await parent.passGate('screen-settings');
  await parent.press('open-about');
  await expect(app.see('screen-about').locator('[dir]')).toContainText(
    PRIVACY_POLICY.en.sections.map(({ text }) => text),
  );
  await page.goto(`${app.url}/privacy.html`);
  for (const [language, { sections }] of Object.entries(PRIVACY_POLICY))
    await expect(page.locator(`article[lang=${language}] p`)).toHaveText(sections.map(({ text }) => text));
  await expect(page.locator('a, script')).toHaveCount(0);
});

test('a failed save is shown to the parent', async ({ app, page, parent }) => {
  await parent.launch();
  await parent.passGate('screen-settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await parent.press('limit-15');
  await parent.sees('unsaved');
  await expect(app.see('limit-15')).toBeChecked();
});

for (const viewport of [
  { width: 640, height: 360 },
  { width: 360, height: 640 },
]) {
  test(`at 200% text and ${viewport.width} wide, nothing is cut off and a finger scrolls`, async ({
    app,
    page,
    fingers,
    parent,
  }) => {
    // React Native for Web has no font scale, so each of the four sizes is doubled by a style sheet.
    const doubled = [14, 16, 18, 26].map(
      (px) => `[style*="font-size: ${px}px"]{font-size:${2 * px}px!important}`,
    );
    const cutOff = (screen: string) =>
      app.see(screen).evaluate((root) =>
        [...root.querySelectorAll('[dir]')]
          .filter((text) => {
            const { left, right } = text.getBoundingClientRect();
            return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
          })
          .map((text) => text.textContent),
      );
    await page.setViewportSize(viewport);
    await parent.launch({ ...playedToday(1000), settings: { language: 'tr' } });
    await page.addStyleTag({ content: doubled.join('') });
    await parent.openGate();
    await parent.wait(1100);
    expect(await cutOff('screen-gate')).toEqual([]);
    await expect(app.see(await parent.rightAnswer())).toBeInViewport({ ratio: 1 });
    await parent.answerWrongly();
    await parent.wait(1100);
    expect(await cutOff('screen-gate')).toEqual([]);
    for (const digit of String(await parent.product())) await parent.press(`gate-key-${digit}`);
    await parent.sees('screen-settings');
    expect(await cutOff('screen-settings')).toEqual([]);

    const before = await fingers.locate('limit-none');
    await fingers.drag(before, { x: before.x, y: before.y - 120 });
    await expect.poll(async () => (await fingers.locate('limit-none')).y).toBeLessThan(before.y - 50);
    await expect(app.see('limit-30')).toBeChecked();
    await parent.press('open-about');
    expect(await cutOff('screen-about')).toEqual([]);
    await expect(page.getByRole('link')).toHaveCount(0);
  });
}
