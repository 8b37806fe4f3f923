import { Glyph } from '@/components/Glyph';
import { followReduceMotion } from '@/kit/motion/reduceMotion';
import { progress } from '@/kit/stores/progress';
import { settings } from '@/kit/stores/settings';
import { gardenStore } from '@/screens/garden/gardenStore';
import { loadGate } from '@/services/gate/memory';
import { loadUsage } from '@/services/screen-time/screenTime';

/** Reads everything that the first screen depends on. Never rejects. */
export async function prepare(): Promise<void> {
  // Begun now and never waited for, so that the buttons seldom show without their icons.
  Glyph.loadFont().catch(() => undefined);
  await Promise.all([
    settings.load(),
    progress.load(),
    loadUsage(),
    loadGate(),
    gardenStore.load(),
    followReduceMotion(),
  ]);
}
