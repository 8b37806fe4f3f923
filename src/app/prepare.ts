import { followReduceMotion } from '@/kit/motion/reduceMotion';
import { progress } from '@/kit/stores/progress';
import { settings } from '@/kit/stores/settings';

/** Reads everything that the first picture depends on. Never rejects. */
export async function prepare(): Promise<void> {
  await Promise.all([settings.load(), progress.load(), followReduceMotion()]);
}
