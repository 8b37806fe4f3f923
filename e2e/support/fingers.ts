import type { CDPSession, Page } from '@playwright/test';

export type Point = { x: number; y: number };

/** A place on the screen, or the handle of something whose centre is meant. */
export type Spot = Point | string;

/** Real touches, several at once, sent through Chromium's own input path. */
export class Fingers {
  private readonly held = new Map<number, Point>();

  constructor(
    private readonly page: Page,
    private readonly input: CDPSession,
  ) {}

  async locate(spot: Spot): Promise<Point> {
    if (typeof spot !== 'string') return spot;
    const target = this.page.getByTestId(spot).filter({ visible: true });
    const box = await target.boundingBox({ timeout: 15_000 });
    if (!box) throw new Error(`${spot} is not on the screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async down(spot: Spot, id = 0) {
    this.held.set(id, await this.locate(spot));
    await this.send('touchStart', this.held);
  }

  async move(spot: Spot, id = 0, steps = 6) {
    const from = this.held.get(id)!;
    const to = await this.locate(spot);
    for (let step = 1; step <= steps; step++) {
      const done = step / steps;
      this.held.set(id, { x: from.x + (to.x - from.x) * done, y: from.y + (to.y - from.y) * done });
      await this.send('touchMove', this.held);
    }
  }

  async up(id = 0) {
    const lifted = new Map([[id, this.held.get(id)!]]);
    this.held.delete(id);
    await this.send('touchEnd', lifted);
  }

  async tap(spot: Spot, { id = 0, ms = 40 } = {}) {
    await this.down(spot, id);
    await new Promise((resolve) => setTimeout(resolve, ms));
    await this.up(id);
  }

  async drag(from: Spot, to: Spot, id = 0) {
    await this.down(from, id);
    await this.move(to, id);
    await this.up(id);
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Map<number, Point>) {
    const touchPoints = [...points].map(([id, point]) => ({ id, ...point }));
    await this.input.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
