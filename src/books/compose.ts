import { type Art, type Box, frameScene, type Size } from '@/kit/pure';

/** What every screen shows of a page. A wider one sees more at the sides, and a taller one mostly more sky. */
export const PAGE_FRAME: Box = { x: -430, y: -470, width: 860, height: 580 };
export const COVER_FRAME: Box = { x: -170, y: -380, width: 340, height: 420 };
const SKY_SHARE = 0.58;

/** The scene as one drawing that fills this size. */
export function compose(layers: readonly string[], frame: Box, size: Size): Art {
  return { box: frameScene(frame, size, SKY_SHARE).view, markup: layers.join('') };
}
