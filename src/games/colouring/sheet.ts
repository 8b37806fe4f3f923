import { circlePath, COLORS } from '@/kit/pure';
import type { Mark, Painting } from '@/kit/skia';

import { PAINTS } from './palette';
import { type PictureId, PICTURES, SHEET } from './pictures';
import type { Fills } from './rules';

/** Lighter than ink, so that lines still show on the black paint. */
const PENCIL = '#6B5443';

export function paintSheet(id: PictureId, fills: Fills): Painting {
  const { regions, pen, eyes } = PICTURES[id];
  const marks: Mark[] = [
    ...Object.entries(regions).flatMap(([region, path]) => [
      { path, paint: PAINTS[fills[region] ?? 'white'] },
      { path, paint: PENCIL, lineWidth: 3.4 },
    ]),
    { path: pen, paint: PENCIL, lineWidth: 2.6 },
    ...eyes.flatMap(([x, y, radius]) => [
      { path: circlePath(x, y, radius), paint: COLORS.ink },
      { path: circlePath(x + radius * 0.3, y - radius * 0.35, radius * 0.33), paint: COLORS.card },
    ]),
  ];
  return { box: SHEET, marks };
}
