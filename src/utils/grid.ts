import { type Box, centreOf } from './geometry';

type GridOptions = {
  /** The longest side that a cell may have. */
  readonly largest?: number;
  readonly gap?: number;
  /** Fixes the column count; otherwise the one that gives the largest cells is used. */
  readonly columns?: number;
};

/** Square cells, as large as the area allows, in reading order with each row centred. */
export function gridCells(count: number, area: Box, options: GridOptions = {}): Box[] {
  const { largest = Infinity, gap = 0 } = options;
  const sideWith = (columns: number): number => {
    const rows = Math.ceil(count / columns);
    return Math.min((area.width + gap) / columns - gap, (area.height + gap) / rows - gap, largest);
  };
  const widestFirst = Array.from({ length: count }, (_, index) => count - index);
  const best = widestFirst.reduce((kept, next) => (sideWith(next) > sideWith(kept) ? next : kept), count);
  const columns = options.columns ?? Math.ceil(count / Math.ceil(count / best));
  const rows = Math.ceil(count / columns);
  const side = sideWith(columns);
  const step = side + gap;
  const centre = centreOf(area);

  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, count - row * columns);
    return {
      x: centre.x - (inRow * step - gap) / 2 + (index % columns) * step,
      y: centre.y - (rows * step - gap) / 2 + row * step,
      width: side,
      height: side,
    };
  });
}
