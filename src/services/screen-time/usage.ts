import dayjs from 'dayjs';

import type { Moment } from '@/utils/moment';

export const GRANTS = [5, 15, 30] as const;
export const DAYS_KEPT = 14;
/** Ticks this far apart were late. A longer gap is a device that slept without saying so. */
export const LONGEST_TICK_MS = 90_000;

const MINUTE_MS = 60_000;

export type UsageDay = {
  /** Local, as YYYY-MM-DD. */
  readonly date: string;
  /** To the millisecond, so that uneven ticks add up exactly. */
  readonly usedSeconds: number;
  readonly extraMinutes: number;
  readonly timeUpShownAt: string | null;
};

/** The day last written comes last. */
export type Days = readonly UsageDay[];

/** In minutes; `null` is no limit. */
export type Limit = number | null;

export function dateOf(wall: number): string {
  return dayjs(wall).format('YYYY-MM-DD');
}

export function dayOn(days: Days, date: string): UsageDay {
  return (
    days.find((day) => day.date === date) ?? { date, usedSeconds: 0, extraMinutes: 0, timeUpShownAt: null }
  );
}

/** Drops the days longest unused, not the earliest dates, so that a wrong clock pushes out no real day. */
export function withDay(days: Days, day: UsageDay): Days {
  return [...days.filter(({ date }) => date !== day.date), day].slice(-DAYS_KEPT);
}

function usedMs(day: UsageDay): number {
  return Math.round(day.usedSeconds * 1000);
}

export function allowanceMs(day: UsageDay, limit: Limit): number {
  return limit === null ? Infinity : Math.round((limit + day.extraMinutes) * MINUTE_MS);
}

export function leftMs(day: UsageDay, limit: Limit): number {
  return Math.max(0, allowanceMs(day, limit) - usedMs(day));
}

/** Time used beyond a lowered limit joins the extra minutes, so that a grant is always that much more play. */
export function withGrant(day: UsageDay, limit: Limit, minutes: number): UsageDay {
  const overrun = Math.max(0, usedMs(day) - allowanceMs(day, limit)) / MINUTE_MS;
  return { ...day, extraMinutes: day.extraMinutes + overrun + minutes };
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
  const sinceMidnight = Math.min(played, dayjs(to.wall).diff(dayjs(to.wall).startOf('day')));
  return addPlay(addPlay(days, limit, from.wall, played - sinceMidnight), limit, to.wall, sinceMidnight);
}
