import { gameIds } from '../../scripts/lib/gameIds';
import type { App } from './app';
import { expect } from './test';

export const GAMES = gameIds();

/** `npm run soak` gives the long tests their full length. */
export const SOAK = process.env.npm_lifecycle_event === 'soak';

/** What a family must have downloaded for every screen to have something on it. */
export const DOWNLOADS = [
  { id: 'film', kind: 'video' },
  { id: 'one', kind: 'picture' },
  { id: 'two', kind: 'picture' },
  { id: 'tale', kind: 'book' },
] as const;

/** Each of the child's screens, with the taps that lead there from the Garden. */
export const ROUTES: Record<string, string[]> = {
  garden: [],
  tent: ['hotspot-tent'],
  ...Object.fromEntries(GAMES.map((game) => [`game-${game}`, ['hotspot-tent', `tile-${game}`]])),
  tree: ['hotspot-tree'],
  book: ['hotspot-tree', 'book-kite'],
  'picture-house': ['hotspot-cinema'],
  cinema: ['hotspot-cinema', 'open-cinema'],
  video: ['hotspot-cinema', 'open-cinema', 'video-film'],
  window: ['hotspot-cinema', 'open-window'],
  sleep: ['hotspot-sleep'],
};

/** The one screen that is showing. Fails on none, on two, and on an empty one. */
export async function showing(app: App) {
  await expect(app.see(/^screen-/)).toHaveCount(1);
  await expect(
    app
      .see(/^screen-/)
      .locator('svg, img, canvas, video, [role="button"]')
      .first(),
  ).toBeAttached();
  return (await app.see(/^screen-/).getAttribute('data-testid'))!.replace('screen-', '');
}

/** Finds the way to the Garden as a child would, and fails at a dead end. */
export async function walkHome(app: App) {
  for (let step = 0; step < 10; step++) {
    await app.wait(450);
    if ((await showing(app)) === 'garden') return;
    // Sleep Time hides its back icon until it is tapped, and a touch outside the card closes the parent question.
    const back =
      (await app.see('back').count()) > 0
        ? await app
            .see('back')
            .boundingBox({ timeout: 1000 })
            .catch(() => null)
        : null;
    await app.fingers.tap(
      back ? { x: back.x + back.width / 2, y: back.y + back.height / 2 } : { x: 8, y: 200 },
    );
  }
  throw new Error(`There is no way back from ${await showing(app)}`);
}

export async function walkTo(app: App, screen: string) {
  await walkHome(app);
  for (const step of ROUTES[screen]) await app.go(step, /^screen-/);
  await expect(app.see(`screen-${screen}`)).toBeVisible();
}
