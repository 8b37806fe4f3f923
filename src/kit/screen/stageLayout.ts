import { SPACE } from '@/constants/sizes';
import { type Box, clamp, inset, type Size } from '@/utils/geometry';

export type Insets = { top: number; right: number; bottom: number; left: number };

/** The screen's measurements. Every box is in screen points, the same space that touches are in. */
export type Stage = Size & {
  /** Clear of notches, the home bar and the bottom edge. */
  readonly safe: Box;
  /** The part of `safe` that the corner buttons leave free: between them in landscape, below them in portrait. */
  readonly board: Box;
  readonly leftCorner: Box;
  readonly rightCorner: Box;
  /** 1 on a small phone, up to 2 on a large tablet. */
  readonly unit: number;
  readonly portrait: boolean;
};

export function measureStage({ width, height }: Size, insets: Insets = NO_INSETS): Stage {
  const safe = {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - Math.max(insets.bottom, SPACE.m),
  };
  const portrait = height > width;
  const unit = clamp(Math.min(Math.max(width, height) / 640, Math.min(width, height) / 360), 1, 2);
  const side = Math.round(80 * Math.sqrt(unit));
  const leftCorner = { x: safe.x, y: safe.y, width: side, height: side };
  const rightCorner = { ...leftCorner, x: safe.x + safe.width - side };
  const board = portrait
    ? inset({ ...safe, y: safe.y + side, height: safe.height - side }, SPACE.s, 0)
    : inset({ ...safe, y: safe.y + SPACE.s, height: safe.height - SPACE.s }, side, 0);
  return { width, height, safe, board, leftCorner, rightCorner, unit, portrait };
}

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
