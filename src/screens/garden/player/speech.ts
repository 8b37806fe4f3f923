import type { Line } from '@/kit/voice/line';

/** The lines that were said, newest first. */
export type Talk = readonly { readonly id: string; readonly at: number }[];

export const NOTHING_SAID: Talk = [];

/** From the start of one line to the start of the next. A line that has been heard of late waits longer. */
const GAP_MS = { fresh: 2600, heard: 10_000 };
const MOST_IN_A_MINUTE = 12;
/** Far more than ten minutes can hold. */
const REMEMBERED = 600;
/** However a child plays, no line comes more often than this. */
export const MOST_REPEATS = 4;
export const REPEAT_WINDOW_MS = 600_000;

/** The least recently said of these, or none if it is time for quiet. A needed line skips the pauses. */
export function chooseLine(
  talk: Talk,
  lines: readonly Line[],
  needed: boolean,
  now: number,
): Line | undefined {
  const within = (ms: number): Talk => talk.filter(({ at }) => now - at <= ms);
  const lastSaid = (line: Line): number => talk.find(({ id }) => id === line.id)?.at ?? -1;
  const [line] = [...lines].sort((a, b) => lastSaid(a) - lastSaid(b));
  const repeats = within(REPEAT_WINDOW_MS).filter(({ id }) => id === line?.id).length;
  if (repeats >= MOST_REPEATS) return undefined;
  const gap = repeats === 0 ? GAP_MS.fresh : GAP_MS.heard;
  return needed || (within(gap).length === 0 && within(60_000).length < MOST_IN_A_MINUTE) ? line : undefined;
}

export function afterSaying(talk: Talk, { id }: Line, now: number): Talk {
  return [{ id, at: now }, ...talk.slice(0, REMEMBERED)];
}
