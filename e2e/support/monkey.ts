import { seededRandom } from '../../jest/seeded';
import type { App } from './app';
import { SCREEN_SIZES } from './test';

const FINGERS = [0, 1, 2, 3];

/** A seeded toddler: taps, slides, long presses and resting fingers, with the odd turn of the phone or trip to the background. */
export class Monkey {
  touches = 0;
  private readonly random: () => number;
  private readonly down = new Set<number>();

  constructor(
    private readonly app: App,
    seed: number,
  ) {
    this.random = seededRandom(seed);
  }

  async play(touches: number) {
    const { fingers } = this.app;
    const until = this.touches + touches;
    const controls = await this.controls();
    while (this.touches < until) {
      const id = this.pick(FINGERS);
      if (this.down.delete(id)) await fingers.up(id);
      const roll = this.random();
      const spot = controls.length > 0 && this.random() < 0.6 ? this.pick(controls) : this.anywhere();
      await fingers.down(spot, id);
      this.touches++;
      if (roll < 0.25) await fingers.move(this.anywhere(), id, 2);
      if (roll > 0.99) await this.app.wait(900);
      if (this.random() < 0.2) this.down.add(id);
      else await fingers.up(id);
      if (this.random() < 0.01) await this.disturb();
    }
    for (const id of this.down) await fingers.up(id);
    this.down.clear();
  }

  private async disturb() {
    if (this.random() < 0.5) return this.app.page.setViewportSize(this.pick(SCREEN_SIZES));
    await this.app.setInBackground(true);
    await this.app.setInBackground(false);
  }

  /** A child aims at things more often than not. The way out is left to chance, so that play goes deep. */
  private controls() {
    return this.app.page.evaluate(() =>
      [...document.querySelectorAll('[role="button"]:not([data-testid="back"])')]
        .map((control) => control.getBoundingClientRect())
        .filter(({ width }) => width > 0)
        .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 })),
    );
  }

  private anywhere() {
    const { width, height } = this.app.page.viewportSize()!;
    return { x: this.random() * width, y: this.random() * height };
  }

  private pick<Item>(items: readonly Item[]) {
    return items[Math.floor(this.random() * items.length)];
  }
}
