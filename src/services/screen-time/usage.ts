import dayjs from 'dayjs';

import { dateOf } from '@/utils/date';
import type { Moment } from '@/utils/moment';

export const DAYS_KEPT = 14;
/** Ticks this far apart were late. A longer gap is a device that slept without saying so. */
export const LONGEST_TICK_MS = 90_000;

export type Grant = {
  /** An ISO time, or `null` for extra minutes that were stored without one. */
  readonly at: string | null;
  readonly minutes: number;
  readonly undone: boolean;
};

/** A parent's "End play for today". Only the grants made after it add to `usedSeconds`. */
export type EarlyEnd = { readonly at: string; readonly usedSeconds: number; readonly grantsBefore: number };

export type UsageDay = {
  /** Local, as YYYY-MM-DD. */
  readonly date: string;
  /** To the millisecond, so that uneven ticks add up exactly. */
  readonly usedSeconds: number;
  /** The sum of the grants that stand. */
  readonly extraMinutes: number;
  readonly grants: readonly Grant[];
  /** Extra time counts from here where that is past the limit, so that a grant is always that much more play. */
  readonly extraFromSeconds: number;
  readonly earlyEnd: EarlyEnd | null;
  /** The allowance whose end the child has been told is near. */
  readonly warnedOfMs: number | null;
  readonly timeUpShownAt: string | null;
};

/** The day last written comes last. */
export type Days = readonly UsageDay[];

/** In minutes; `null` is no limit. */
export type Limit = number | null;

const UNUSED: Omit<UsageDay, 'date'> = {
  usedSeconds: 0,
  extraMinutes: 0,
  grants: [],
  extraFromSeconds: 0,
  earlyEnd: null,
  warnedOfMs: null,
  timeUpShownAt: null,
};

export function dayOn(days: Days, date: string): UsageDay {
  return days.find((day) => day.date === date) ?? { date, ...UNUSED };
}

/** The seven days that end on this date, earliest first. */
export function weekUpTo(days: Days, date: string): Days {
  return [6, 5, 4, 3, 2, 1, 0].map((ago) => dayOn(days, dateOf(dayjs(date).subtract(ago, 'day').valueOf())));
}

/** Drops the days longest unused, not the earliest dates, so that a wrong clock pushes out no real day. */
export function withDay(days: Days, day: UsageDay): Days {
  return [...days.filter(({ date }) => date !== day.date), day].slice(-DAYS_KEPT);
}

export function usedMs(day: UsageDay): number {
  return Math.round(day.usedSeconds * 1000);
}

export function grantedMinutes(grants: readonly Grant[]): number {
  return grants.reduce((sum, { minutes, undone }) => sum + (undone ? 0 : minutes), 0);
}

export function allowanceMs(
  { earlyEnd, grants, extraFromSeconds, extraMinutes }: UsageDay,
  limit: Limit,
): number {
  const seconds = earlyEnd
    ? earlyEnd.usedSeconds + 60 * grantedMinutes(grants.slice(earlyEnd.grantsBefore))
    : Math.max(60 * (limit ?? Infinity), extraFromSeconds) + 60 * extraMinutes;
  return Math.round(seconds * 1000);
}

export function leftMs(day: UsageDay, limit: Limit): number {
  return Math.max(0, allowanceMs(day, limit) - usedMs(day));
}

function addPlay(days: Days, limit: Limit, wall: number, ms: number): Days {
  const day = dayOn(days, dateOf(wall));
  const counted = Math.min(ms, leftMs(day, limit));
  return counted > 0 ? withDay(days, { ...day, usedSeconds: (usedMs(day) + counted) / 1000 }) : days;
}

/** The steady clock says how long was played. The wall clock only says on which day, and where midnight fell. */
export function withPlay(days: Days, limit: Limit, from: Moment, to: Moment): Days {
  const played = Math.round(to.steady) - Math.round(from.steady);
  if (played > LONGEST_TICK_MS) return days;
  const sinceMidnight = Math.min(played, to.wall - dayjs(to.wall).startOf('day').valueOf());
  return addPlay(addPlay(days, limit, from.wall, played - sinceMidnight), limit, to.wall, sinceMidnight);
}
