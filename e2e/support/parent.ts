import type { App } from './app';
import type { Spot } from './fingers';
import { expect, test as base } from './test';

/** A Wednesday morning, in the browser's own time zone. */
export const MORNING = new Date('2027-03-10T09:00:00');

export function playedToday(usedSeconds: number, dailyLimitMin: number | null = 15) {
  return { settings: { dailyLimitMin }, usage: { days: [{ date: '2027-03-10', usedSeconds }] } };
}

/** A parent at the app, on a clock that moves only when the test says so. */
export class Parent {
  constructor(private readonly app: App) {}

  /** Launches under a stopped clock, which is nudged only until the live app is up. */
  async launch(saved: Record<string, object> = {}, time = MORNING) {
    const { page } = this.app;
    await page.clock.install({ time: time.getTime() - 60_000 });
    await page.clock.pauseAt(time);
    await this.whileNudging(this.app.launch(saved));
  }

  async restart() {
    await this.whileNudging(this.app.restart());
  }

  async wait(ms: number) {
    await this.app.page.clock.runFor(ms);
  }

  async sees(handle: string) {
    await expect(this.app.see(handle)).toBeVisible();
  }

  /** Taps, waits for what that should show, and lets the double-tap guard pass. */
  async go(spot: Spot, shows: string) {
    await this.app.fingers.tap(spot);
    await this.sees(shows);
    await this.wait(500);
  }

  /** Scrolls a control of a parent's page into view and taps it. */
  async press(handle: string) {
    await this.app.see(handle).tap();
    await this.wait(500);
  }

  async openGate() {
    await this.app.fingers.down('grown-up');
    await this.wait(2000);
    await this.sees('screen-gate');
    await this.app.fingers.up();
  }

  async product() {
    const [, left, right] = /(\d) × (\d)/.exec(await this.app.see('gate-question').innerText())!;
    return Number(left) * Number(right);
  }

  /** The handle of the right one among four answers. */
  async rightAnswer() {
    return `gate-answer-${await this.product()}`;
  }

  async type(digits: number) {
    for (const digit of String(digits)) await this.app.fingers.tap(`gate-key-${digit}`);
  }

  async answerWrongly() {
    await this.wait(1100);
    const question = await this.app.see('gate-question').innerText();
    const right = String(await this.product());
    const wrong = (await this.app.namesAfter('gate-answer-')).find((answer) => answer !== right);
    await (wrong ? this.app.fingers.tap(`gate-answer-${wrong}`) : this.type(99));
    await expect(this.app.see('gate-card')).not.toContainText(question);
  }

  async passGate(target: 'screen-settings' | 'screen-grant') {
    await this.openGate();
    await this.wait(1100);
    const typed = await this.app.see('gate-erase').isVisible();
    await (typed ? this.type(await this.product()) : this.app.fingers.tap(await this.rightAnswer()));
    await this.sees(target);
    await this.wait(500);
  }

  /** Call before the launch. */
  async countWakeLocks() {
    await this.app.page.addInitScript(() => {
      const hold = (change: number) =>
        (document.body.dataset.awake = String(Number(document.body.dataset.awake ?? 0) + change));
      navigator.wakeLock.request = async () =>
        (hold(1), { release: async () => void hold(-1) }) as WakeLockSentinel;
    });
  }

  async expectWakeLocks(count: number) {
    await expect(this.app.page.locator('body')).toHaveAttribute('data-awake', String(count));
  }

  private async whileNudging(launching: Promise<void>) {
    let done = false;
    void Promise.allSettled([launching]).then(() => (done = true));
    while (!done) {
      await this.wait(16).catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    await launching;
  }
}

export const test = base.extend<{ parent: Parent }>({
  parent: ({ app }, provide) => provide(new Parent(app)),
});
