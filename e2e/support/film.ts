import type { CDPSession } from '@playwright/test';
import sharp from 'sharp';

import { createFlashMeter, type Frame, FRAME_SIZE, MAX_FLASHES_PER_SECOND } from '../../host/flashes';
import type { App } from './app';
import type { Point } from './fingers';

export const FRAME_MS = 50;

/** Seeing one flash too many takes two frames for each, and as many again so as not to fall in step with them. */
const LONGEST_GAP_SECONDS = 1 / (4 * (MAX_FLASHES_PER_SECOND + 1));

/** The most flashes in any second. Throws for a recording that could not have shown too many. */
export function mostFlashesIn(frames: readonly Frame[]) {
  const gaps = frames.slice(1).map(({ seconds }, index) => seconds - frames[index].seconds);
  const length = gaps.reduce((sum, gap) => sum + gap, 0);
  if (length < 1 || Math.max(...gaps) > LONGEST_GAP_SECONDS) throw new Error('Too few frames to see a flash');
  if (frames.every(({ rgb }) => Buffer.compare(rgb, frames[0].rgb) === 0)) throw new Error('Nothing moved');
  const meter = createFlashMeter();
  frames.forEach(meter.see);
  const { general, red } = meter.report();
  return Math.max(general.perSecond, red.perSecond);
}

/** Films the screen a frame at a time, with the clock and every animation stopped between frames, so that a busy machine misses none. */
export class Film {
  readonly frames: Frame[] = [];

  private constructor(
    private readonly app: App,
    private readonly devtools: CDPSession,
  ) {}

  static async begin(app: App) {
    const devtools = await app.page.context().newCDPSession(app.page);
    await app.stopClock();
    await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
    return new Film(app, devtools);
  }

  async watch(ms: number) {
    for (let passed = 0; passed < ms; passed += FRAME_MS) await this.shoot();
  }

  /** Taps these places in turn, ten times a second. */
  async drum(spots: readonly Point[], taps: number) {
    for (let tap = 0; tap < taps; tap++) {
      await this.app.fingers.down(spots[tap % spots.length]);
      await this.shoot();
      await this.app.fingers.up();
      await this.shoot();
    }
  }

  private async shoot() {
    await this.app.wait(FRAME_MS);
    const now = await this.app.page.evaluate((ms) => {
      for (const animation of document.getAnimations()) {
        if (animation.playState === 'running') animation.currentTime = Number(animation.currentTime) + ms;
      }
      return performance.now();
    }, FRAME_MS);
    const { data } = await this.devtools.send('Page.captureScreenshot', {
      format: 'jpeg',
      optimizeForSpeed: true,
    });
    const picture = sharp(Buffer.from(data, 'base64')).resize({ ...FRAME_SIZE, fit: 'fill' });
    this.frames.push({ seconds: now / 1000, rgb: await picture.raw().toBuffer() });
  }
}
