import type vm from 'node:vm';

import { cpuMs } from './cpuMs';
import { DENSITY } from './native/reactNative';
import type { Phone } from './Phone';

/** What one action asked of the phone, over the two seconds that follow it. */
export type Step = {
  readonly kind: 'launch' | 'screen' | 'game' | 'back';
  readonly screen: string;
  readonly viewsShowing: number;
  readonly viewsMade: number;
  readonly playersBuilt: number;
  /** If every picture on the screen were decoded at the size shown, at three pixels a point. */
  readonly pictureMB: number;
  readonly scriptMs: number;
};

const BYTES_PER_PIXEL = 4;
const WATCH_MS = 2000;
const GATE_HOLD_MS = 2200;

function pictureMB({ views }: Phone): number {
  const pictures = views.showing().filter(({ name }) => name.includes('ExpoImage'));
  const area = pictures
    .map(({ tag }) => views.boxOf(tag))
    .reduce((sum, box) => sum + box.width * box.height, 0);
  return (area * DENSITY ** 2 * BYTES_PER_PIXEL) / 1e6;
}

export async function measure(phone: Phone, kind: Step['kind'], action: () => unknown): Promise<Step> {
  const scriptMs = (): number => cpuMs() - phone.views.layoutMs;
  const before = { views: phone.views.created, players: phone.media.playersBuilt, ms: scriptMs() };
  await action();
  await phone.wait(WATCH_MS);
  return {
    kind,
    scriptMs: scriptMs() - before.ms,
    screen: phone.handles('screen-')[0]?.replace('screen-', '') ?? '',
    viewsShowing: phone.views.showing().length,
    pictureMB: pictureMB(phone),
    viewsMade: phone.views.created - before.views,
    playersBuilt: phone.media.playersBuilt - before.players,
  };
}

export function launch(phone: Phone, bundle: vm.Script): Promise<Step> {
  return measure(phone, 'launch', () => phone.start(bundle));
}

/** Holds the grown-up corner, and gives the step that opened the question. */
export function openGate(phone: Phone): Promise<Step> {
  return measure(phone, 'screen', () => phone.tap('grown-up', GATE_HOLD_MS));
}

export function answerGate(phone: Phone): Promise<Step> {
  const [left = 0, right = 0] = phone.textOf('gate-question').match(/\d+/g)?.map(Number) ?? [];
  return measure(phone, 'screen', () => phone.tap(`gate-answer-${left * right}`));
}

/** From the Garden, visits every screen that a day with time left can show, and ends in the Garden. */
export async function visitEveryScreen(phone: Phone): Promise<Step[]> {
  const steps: Step[] = [];
  async function visit(handle: string, inside?: () => Promise<void>): Promise<void> {
    const kind = handle.startsWith('tile-') ? 'game' : 'screen';
    const spot = phone.locate(handle);
    steps.push(await measure(phone, kind, () => phone.tap(spot)));
    await inside?.();
    steps.push(await measure(phone, 'back', () => phone.tap('back')));
  }
  const visitFirst = (prefix: string) => async () => {
    const [first] = phone.handles(prefix);
    if (first) await visit(first);
  };

  await visit('hotspot-tent', async () => {
    for (const tile of phone.handles('tile-'))
      await visit(tile, tile === 'tile-wardrobe' ? () => visit('mirror') : undefined);
  });
  await visit('hotspot-tree', visitFirst('book-'));
  await visit('hotspot-cinema', async () => {
    await visit('open-cinema', visitFirst('video-'));
    await visit('open-window');
  });
  await visit('hotspot-sleep', async () => {
    // Sleep Time shows its back icon only after a tap.
    await phone.tap('screen-sleep');
    await phone.wait(WATCH_MS / 2);
  });

  steps.push(await openGate(phone), await answerGate(phone));
  for (const page of ['open-downloads', 'open-about']) {
    steps.push(await measure(phone, 'screen', () => phone.press(page)));
    steps.push(await measure(phone, 'back', () => phone.press('back')));
  }
  steps.push(await measure(phone, 'back', () => phone.press('back')));
  return steps;
}
