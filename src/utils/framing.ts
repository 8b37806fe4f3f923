import type { Box, Size } from './geometry';

export type Framing = {
  /** The part of the drawing that fills the size. */
  readonly view: Box;
  /** A box of the drawing, in points. */
  readonly place: (box: Box) => Box;
};

/** Frames a drawing that runs on past any edge, so that `seen` shows whole. `skyShare` of the spare height goes above it. */
export function frameScene(seen: Box, size: Size, skyShare: number): Framing {
  const scale = Math.min(size.width / seen.width, size.height / seen.height);
  const width = size.width / scale;
  const height = size.height / scale;
  const view = {
    x: seen.x - (width - seen.width) / 2,
    y: seen.y - (height - seen.height) * skyShare,
    width,
    height,
  };
  return {
    view,
    place: (box) => ({
      x: (box.x - view.x) * scale,
      y: (box.y - view.y) * scale,
      width: box.width * scale,
      height: box.height * scale,
    }),
  };
}

/** The box of a shape whose foot is at this point. */
export function footedAt(x: number, y: number, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height, width, height };
}
