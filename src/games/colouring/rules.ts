import { encloses, type Point, polygonOf } from '@/kit/pure';

import { type Colour, COLOURS } from './palette';
import { PICTURE_IDS, type PictureId, PICTURES } from './pictures';

export type Fills = Readonly<Record<string, Colour>>;

export type Page = {
  readonly fills: Fills;
  /** The picture as it was before each change, latest last. */
  readonly before: readonly Fills[];
  /** The stroke that made the last change. Whatever else it fills is part of that change. */
  readonly stroke?: number;
};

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

/** What the last clear wiped is saved as a drawing of its own, under this name. */
function wipedName(id: PictureId): string {
  return `${id}-wiped`;
}

/** A saved region or colour that is not known is left out, and the rest are kept. */
function knownFills(id: PictureId, saved: Saved[string] = {}): Fills {
  const known = Object.entries(saved).flatMap(([region, name]) => {
    const colour = COLOURS.find((one) => one === name);
    return colour && regionsOf(id).includes(region) ? [[region, colour] as const] : [];
  });
  return Object.fromEntries(known);
}

export function openPages(saved: Saved | null): Pages {
  const open = (id: PictureId): Page => {
    const fills = knownFills(id, saved?.[id]);
    const wiped = { fills: knownFills(id, saved?.[wipedName(id)]), before: [] };
    if (isBlank(wiped)) return { fills, before: [] };
    // Undo reaches the wiped picture only by way of each region filled since, so one stray tap loses little.
    return Object.entries(fills).reduce((page, [region, colour]) => fill(page, region, colour), clear(wiped));
  };
  return Object.fromEntries(PICTURE_IDS.map((id) => [id, open(id)])) as Pages;
}

function lastWiped({ fills, before }: Page): Fills | undefined {
  const blanks = [...before, fills].map((state) => Object.keys(state).length === 0);
  return before[blanks.lastIndexOf(true) - 1];
}

export function savedFrom(pages: Pages): Saved {
  const saved: Saved = {};
  for (const id of PICTURE_IDS) {
    const wiped = lastWiped(pages[id]);
    saved[id] = pages[id].fills;
    if (wiped) saved[wipedName(id)] = wiped;
  }
  return saved;
}

function changedTo(page: Page, fills: Fills): Page {
  return { fills, before: [...page.before, page.fills].slice(-MOST_UNDOS) };
}

export function fill(page: Page, region: string, colour: Colour, stroke?: number): Page {
  if (page.fills[region] === colour) return page;
  const fills = { ...page.fills, [region]: colour };
  if (stroke === undefined) return changedTo(page, fills);
  return stroke === page.stroke ? { ...page, fills } : { ...changedTo(page, fills), stroke };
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

/** White is no colour on white paper. */
function coloursOf({ fills }: Page): Colour[] {
  return Object.values(fills).filter((colour) => colour !== 'white');
}

const PRAISE = [undefined, 'lovely', 'finished'] as const;

/** Both lines speak of colours, so a picture needs two. A finished one may have a little white, as for a cloud. */
function praiseEarned(id: PictureId, page: Page): number {
  const share = coloursOf(page).length / regionsOf(id).length;
  if (new Set(coloursOf(page)).size < 2 || share < 1 / 2) return 0;
  return share >= 3 / 4 && emptyRegions(id, page).length === 0 ? 2 : 1;
}

/** Ela speaks up as a fill brings the picture half way, and as one finishes it. */
export function praiseFor(id: PictureId, before: Page, after: Page): (typeof PRAISE)[number] {
  return praiseEarned(id, after) > praiseEarned(id, before) ? PRAISE[praiseEarned(id, after)] : undefined;
}

/** The picture last worked on. Where that is not known, as in 0.1.0's saves, or it is blank, the most coloured one. */
export function latestPicture(pages: Pages, lastWorkedOn: string | null): PictureId | undefined {
  const coloured = PICTURE_IDS.filter((id) => coloursOf(pages[id]).length > 0);
  return (
    coloured.find((id) => id === lastWorkedOn) ??
    coloured.sort((a, b) => coloursOf(pages[b]).length - coloursOf(pages[a]).length)[0]
  );
}
