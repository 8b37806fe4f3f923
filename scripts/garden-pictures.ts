// Pictures of the built Garden: the README's two, or with a folder's name, contact sheets and film strips to check by eye.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Size } from '@/utils/geometry';

import { Fingers } from '../e2e/support/fingers';
import { CHROMIUM } from './lib/chromium';
import { serveFolder } from './lib/serveFolder';

const PHONE = { width: 844, height: 390 };
const SMALL_PHONE = { width: 640, height: 360 };
const SCREENS = [SMALL_PHONE, PHONE, { width: 1180, height: 820 }, { width: 390, height: 844 }];
const DAYS = { kite: '04-14', bubbles: '07-13', rake: '10-16', snowball: '01-09' };
const TARGETS = [
  'guide-girl',
  'guide-dog',
  'prop-flower',
  'prop-puddle',
  'prop-snail',
  'prop-bird',
  'visitor',
  'lawn',
];
const HOURS = ['08', '13', '19', '22'];
const FRAMES = 8;
const STEP_MS = 200;
const SAVED = {
  garden: { crop: 'flower', waterings: 3, introduced: true },
  progress: { games: { colouring: { colouringSaved: { house: { roof: 'red', wall: 'yellow' } } } } },
};

/** A touch, a drag from one handle to another, or a wait. */
type Action = string | readonly [string, string] | number;
type Strip = { readonly day: string; readonly actions: readonly Action[]; readonly gapMs: number };

/** Moves the page's clock and its CSS animations on together, so a picture does not depend on the machine's speed. */
async function pass(page: Page, ms: number): Promise<void> {
  for (let left = ms; left > 0; left -= STEP_MS) {
    await page.clock.runFor(Math.min(left, STEP_MS));
    await page.evaluate(
      (step) => {
        for (const animation of document.getAnimations()) {
          const known = animation.id === 'stepped';
          animation.id = 'stepped';
          animation.pause();
          animation.currentTime = known ? Number(animation.currentTime) + step : 0;
        }
      },
      Math.min(left, STEP_MS),
    );
  }
}

async function open(
  browser: Browser,
  url: string,
  viewport: Size,
  time: string,
  scale: number = 1,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    hasTouch: true,
    deviceScaleFactor: scale,
    timezoneId: 'Europe/Istanbul',
  });
  await page.clock.install({ time: `2027-${time}:00:00+03:00` });
  await page.addInitScript((saved) => {
    for (const [name, state] of Object.entries(saved))
      localStorage.setItem(`garden.${name}`, JSON.stringify({ version: 1, state }));
  }, SAVED);
  await page.goto(url);
  await page.getByTestId('guide-girl').waitFor();
  await page.clock.pauseAt(`2027-${time}:05:00+03:00`);
  await pass(page, 600);
  return page;
}

async function act(page: Page, actions: readonly Action[]): Promise<void> {
  const fingers = new Fingers(page, await page.context().newCDPSession(page));
  const spot = async (handle: string): Promise<{ x: number; y: number }> => {
    const box = await page.getByTestId(new RegExp(`^${handle}`)).boundingBox();
    if (!box) throw new Error(`${handle} is not in the Garden`);
    return {
      x: box.x + box.width * (handle === 'lawn' ? 0.72 : 0.5),
      y: box.y + box.height * (handle === 'guide-girl' ? 0.2 : 0.5),
    };
  };
  for (const action of actions) {
    if (typeof action === 'number') await pass(page, action);
    else if (typeof action === 'string') await fingers.tap(await spot(action));
    else await fingers.drag(await spot(action[0]), await spot(action[1]));
  }
}

async function sheet(pictures: Buffer[], columns: number, width: number, file: string): Promise<void> {
  const cells = await Promise.all(pictures.map((picture) => sharp(picture).resize(width).toBuffer()));
  await sharp(cells, { join: { across: columns, shim: 6, background: '#FBF3E6' } })
    .png({ palette: true })
    .toFile(file);
}

function strips(): Record<string, Strip> {
  const all: Record<string, Strip> = { walk: { day: DAYS.kite, actions: ['lawn'], gapMs: 200 } };
  const turns = {
    'guide-girl': 9,
    'guide-dog': 8,
    'prop-puddle': 3,
    'prop-snail': 2,
    'prop-bird': 3,
    visitor: 2,
    'garden-doll': 2,
    cloud: 1,
  };
  for (const [handle, count] of Object.entries(turns)) {
    for (let turn = 0; turn < count; turn++) {
      // Each earlier turn is cut short by a touch on the sun.
      const earlier = Array.from({ length: turn }, () => [handle, 'prop-sun']).flat();
      const long = handle === 'cloud' || (handle.startsWith('guide') && turn % 3 === 2);
      all[`touch-${handle}-${turn}`] = {
        day: DAYS.bubbles,
        actions: [...earlier, handle],
        gapMs: long ? 1500 : 600,
      };
    }
  }
  for (const [toy, day] of Object.entries({ ball: DAYS.kite, can: DAYS.bubbles, ...DAYS })) {
    const handle = toy === 'ball' ? 'prop-ball' : `carry-${toy}`;
    for (const target of TARGETS) {
      all[`tap-${toy}-${target}`] = { day, actions: [handle, 3500, target], gapMs: 700 };
      all[`drag-${toy}-${target}`] = { day, actions: [[handle, target]], gapMs: 500 };
    }
  }
  for (const target of TARGETS)
    all[`give-${target}`] = { day: DAYS.rake, actions: ['prop-flower', 3500, target], gapMs: 600 };
  return all;
}

async function main([folder, only = '.']: string[]): Promise<void> {
  const [server, browser] = await Promise.all([serveFolder('dist'), chromium.launch(CHROMIUM)]);
  const picture = async (
    viewport: Size,
    time: string,
    scale: number,
    ...actions: Action[]
  ): Promise<Buffer> => {
    const page = await open(browser, server.url, viewport, time, scale);
    await act(page, actions);
    return page.screenshot().finally(() => page.close());
  };
  const seasons = async (viewport: Size, hours: readonly string[], scale: number): Promise<Buffer[]> => {
    const pictures = [];
    for (const day of Object.values(DAYS))
      for (const hour of hours) pictures.push(await picture(viewport, `${day}T${hour}`, scale));
    return pictures;
  };

  if (!folder) {
    await sheet(await seasons(PHONE, ['13'], 1), 2, PHONE.width, 'docs/pictures/seasons.png');
    const playing = await picture(PHONE, `${DAYS.bubbles}T13`, 2, 'cloud', 8200);
    await sharp(playing).png({ palette: true }).toFile('docs/pictures/garden.png');
  } else {
    mkdirSync(folder, { recursive: true });
    const wanted = new RegExp(only);
    for (const screen of SCREENS.filter(({ width }) => wanted.test(`seasons-${width}`))) {
      const pictures = await seasons(screen, HOURS, 1);
      await sheet(
        pictures,
        HOURS.length,
        Math.min(screen.width, 640),
        join(folder, `seasons-${screen.width}.png`),
      );
    }
    let last: { day: string; page: Page } | undefined;
    for (const [name, { day, actions, gapMs }] of Object.entries(strips()).filter(([one]) =>
      wanted.test(one),
    )) {
      // A toy's scene is the same every time, so those strips share a page. A new size puts everyone back.
      if (last?.day === day && /^(tap|drag)/.test(name)) {
        await last.page.setViewportSize(PHONE);
        await pass(last.page, 100);
        await last.page.setViewportSize(SMALL_PHONE);
        await pass(last.page, 400);
      } else {
        await last?.page.close();
        last = { day, page: await open(browser, server.url, SMALL_PHONE, `${day}T13`) };
      }
      const { page } = last;
      await act(page, actions);
      const frames = [];
      while (frames.length < FRAMES) {
        await pass(page, gapMs);
        frames.push(await page.screenshot({ type: 'jpeg' }));
      }
      await sheet(frames, FRAMES / 2, 480, join(folder, `${name}.png`));
    }
  }
  await browser.close();
  server.close();
}

void main(process.argv.slice(2));
