import { expect, type Page } from '@playwright/test';

import type { Fingers, Spot } from './fingers';

/** Longer than the gap within which a touch counts as the rest of a double tap. */
const DOUBLE_TAP_MS = 450;

/** `…/assets/sounds/pop-1.<hash>.m4a` is `sounds/pop-1`. */
function soundName(path: string) {
  return path.replace(/^.*\/assets\//, '').replace(/(\.[0-9a-f]{32})?\.\w+$/, '');
}

/** The app as a family meets it: by touch, sight and sound. */
export class App {
  constructor(
    readonly page: Page,
    readonly fingers: Fingers,
    readonly url: string,
  ) {}

  see(handle: string | RegExp) {
    return this.page.getByTestId(handle).filter({ visible: true });
  }

  /** What follows the prefix in each handle that is showing: `namesAfter('card-')` is `['1', '2', …]`. */
  async namesAfter(prefix: string) {
    const handles = await this.see(new RegExp(`^${prefix}`)).evaluateAll((all) =>
      all.map((one) => one.getAttribute('data-testid')!),
    );
    return handles.map((handle) => handle.slice(prefix.length));
  }

  /** Opens the app. `saved` is what its stores held beforehand, by name: `{ settings: { soundOn: false } }`. */
  async launch(saved: Record<string, object> = {}) {
    await this.page.addInitScript((records) => {
      for (const [name, state] of Object.entries(records)) {
        const key = `garden.${name}`;
        if (localStorage.getItem(key) === null)
          localStorage.setItem(key, JSON.stringify({ version: 1, state }));
      }
    }, saved);
    await this.page.goto(this.url);
    await this.live();
  }

  async restart() {
    await this.page.reload();
    await this.live();
  }

  /** Waits until the first screen takes touches. */
  async live() {
    await this.page.getByTestId('touch-surface').waitFor({ timeout: 30_000 });
  }

  async saved(name: string) {
    return this.page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '{}').state, `garden.${name}`);
  }

  /** Taps, waits for what that should show, and lets the double-tap guard pass. */
  async go(spot: Spot, shows: string | RegExp) {
    await this.fingers.tap(spot);
    await expect(this.see(shows).first()).toBeVisible();
    await this.wait(DOUBLE_TAP_MS);
  }

  /** Moves the app's clock on, which takes no real time. Sounds and CSS animations keep to the real one. */
  async wait(ms: number) {
    await this.page.clock.runFor(ms);
  }

  /** From now on only `wait` passes time, so that taps keep their pace however busy the machine is. */
  async stopClock() {
    // The clock cannot be stopped in its own past, and it runs on while the request travels.
    await expect(async () => {
      await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 300);
    }).toPass();
  }

  async openGame(id: string) {
    await this.go('hotspot-tent', 'screen-tent');
    await this.go(`tile-${id}`, `screen-game-${id}`);
  }

  /** Every sound started so far, such as `voice/en/garden-tent` or `sounds/pop-1`. */
  async heard() {
    return (await this.page.evaluate(() => window.played.map(({ path }) => path))).map(soundName);
  }

  async expectToHear(sound: RegExp) {
    await expect.poll(() => this.heard()).toContainEqual(expect.stringMatching(sound));
  }

  async forgetHeard() {
    await this.page.evaluate(() => void (window.played = []));
  }

  /** What is making sound at this moment. */
  async sounding() {
    const paths = await this.page.evaluate(() =>
      window.played.filter((sound) => sound.isSounding()).map(({ path }) => path),
    );
    return [...new Set(paths)].map(soundName);
  }

  async setInBackground(hidden: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  }
}
