import { type Art, type Box, frameScene, type Size } from '@/kit/pure';

import type { Layer } from './book';

/** What every screen shows of a page. A wider one sees more at the sides, and a taller one mostly more sky. */
export const PAGE_FRAME: Box = { x: -430, y: -470, width: 860, height: 580 };
export const COVER_FRAME: Box = { x: -170, y: -380, width: 340, height: 420 };
const SKY_SHARE = 0.58;

export type Placed = { readonly source: Art | number; readonly box?: Box };

/** The scene as the fewest pictures that fill this size: each run of markup becomes one drawing. */
export function compose(layers: readonly Layer[], frame: Box, size: Size): Placed[] {
  const { view, place } = frameScene(frame, size, SKY_SHARE);
  const runs = layers.reduce<Layer[]>((kept, layer) => {
    const last = kept.at(-1);
    return typeof layer === 'string' && typeof last === 'string'
      ? [...kept.slice(0, -1), last + layer]
      : [...kept, layer];
  }, []);
  return runs.map((run) =>
    typeof run === 'string'
      ? { source: { box: view, markup: run } }
      : { source: run.file, box: place(run.box) },
  );
}
