import type { Point } from '@/kit/pure';

import { encloses, polygonOf } from './outline';
import { type Colour, COLOURS } from './palette';
import { PICTURE_IDS, type PictureId, PICTURES } from './pictures';

export type Fills = Readonly<Record<string, Colour>>;

/** A picture as it is now, and as it was before each change, latest last. */
export type Page = { readonly fills: Fills; readonly before: readonly Fills[] };

export type Pages = Readonly<Record<PictureId, Page>>;

type Saved = Record<string, Record<string, string>>;

const MOST_UNDOS = 100;

export function regionsOf(id: PictureId): string[] {
  return Object.keys(PICTURES[id].regions);
}

/** Finds the region in front at a point of the sheet. It needs no Skia, so it works while Skia loads. */
export function regionFinder(id: PictureId): (at: Point) => string | undefined {
  const frontFirst = Object.entries(PICTURES[id].regions)
    .map(([region, outline]) => ({ region, polygon: polygonOf(outline) }))
    .reverse();
  return (at) => frontFirst.find(({ polygon }) => encloses(polygon, at))?.region;
}

/** A saved region or colour that is not known is left out, and the rest are kept. */
export function openPages(saved: Saved | null): Pages {
  const open = (id: PictureId): Page => {
    const known = regionsOf(id).flatMap((region) => {
      const colour = COLOURS.find((name) => name === saved?.[id]?.[region]);
      return colour ? [[region, colour] as const] : [];
    });
    return { fills: Object.fromEntries(known), before: [] };
  };
  return Object.fromEntries(PICTURE_IDS.map((id) => [id, open(id)])) as Pages;
}

export function savedFrom(pages: Pages): Saved {
  return Object.fromEntries(PICTURE_IDS.map((id) => [id, pages[id].fills]));
}

function changedTo(page: Page, fills: Fills): Page {
  return { fills, before: [...page.before, page.fills].slice(-MOST_UNDOS) };
}

export function fill(page: Page, region: string, colour: Colour): Page {
  return page.fills[region] === colour ? page : changedTo(page, { ...page.fills, [region]: colour });
}

export function isBlank({ fills }: Page): boolean {
  return Object.keys(fills).length === 0;
}

export function clear(page: Page): Page {
  return isBlank(page) ? page : changedTo(page, {});
}

export function undo(page: Page): Page {
  const fills = page.before.at(-1);
  return fills ? { fills, before: page.before.slice(0, -1) } : page;
}

export function emptyRegions(id: PictureId, { fills }: Page): string[] {
  return regionsOf(id).filter((region) => !(region in fills));
}

/** Ela speaks up as a fill brings the picture half way, and as one finishes it. */
export function praiseFor(id: PictureId, page: Page, region: string): 'lovely' | 'finished' | undefined {
  const empty = emptyRegions(id, page);
  if (!empty.includes(region)) return undefined;
  if (empty.length === 1) return 'finished';
  return empty.length === Math.ceil(regionsOf(id).length / 2) ? 'lovely' : undefined;
}

function countColoured({ fills }: Page): number {
  return Object.values(fills).filter((colour) => colour !== 'white').length;
}

/** The picture last worked on. Where that is not known, as in 0.1.0's saves, or it is blank, the most coloured one. */
export function latestPicture(pages: Pages, lastWorkedOn: string | null): PictureId | undefined {
  const coloured = PICTURE_IDS.filter((id) => countColoured(pages[id]) > 0);
  return (
    coloured.find((id) => id === lastWorkedOn) ??
    coloured.sort((a, b) => countColoured(pages[b]) - countColoured(pages[a]))[0]
  );
}
