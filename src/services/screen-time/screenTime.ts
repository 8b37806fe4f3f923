import { create } from 'zustand';

import { settings } from '@/kit/stores/settings';
import { dateOf } from '@/utils/date';
import type { Moment } from '@/utils/moment';

import { withEarlyEnd, withGrant, withGrantUndone } from './grants';
import {
  allowanceMs,
  dayOn,
  type Days,
  leftMs,
  type Limit,
  type UsageDay,
  weekUpTo,
  withDay,
  withPlay,
} from './usage';
import { createUsageStore } from './usageStore';

const usage = createUsageStore();

/** Today's date, for a screen that must notice midnight. */
export const useDate = create<string>(() => dateOf(Date.now()));

export const loadUsage = usage.load;

function limit(): Limit {
  return settings.use.getState().dailyLimitMin;
}

function today(): UsageDay {
  return dayOn(usage.use.getState().days, dateOf(Date.now()));
}

function changeToday(change: (day: UsageDay, at: string) => UsageDay): void {
  const now = new Date();
  usage.save(({ days }) => ({
    days: withDay(days, change(dayOn(days, dateOf(now.getTime())), now.toISOString())),
  }));
}

export function leftTodayMs(): number {
  return leftMs(today(), limit());
}

export function isTimeUp(): boolean {
  return leftTodayMs() === 0;
}

export function refreshDate(): void {
  useDate.setState(dateOf(Date.now()), true);
}

/** Renders again on every counted tick, so no play screen may use it. */
export function useTodaysUsage(): UsageDay {
  return dayOn(usage.use().days, useDate());
}

/** As `useTodaysUsage`, for the last seven days. */
export function useWeek(): Days {
  return weekUpTo(usage.use().days, useDate());
}

export function recordPlay(from: Moment, to: Moment): void {
  usage.save(({ days }) => ({ days: withPlay(days, limit(), from, to) }));
}

export function grantMinutes(minutes: number): void {
  changeToday((day, at) => withGrant(day, limit(), minutes, at));
}

export function undoGrant(index: number): void {
  changeToday((day) => withGrantUndone(day, index));
}

export function setEndedEarly(ended: boolean): void {
  changeToday((day, at) => (ended ? withEarlyEnd(day, at) : { ...day, earlyEnd: null }));
}

/** Whether the child has been told that this allowance is nearly over. More time earns a new warning. */
export function isWarned(): boolean {
  return today().warnedOfMs === allowanceMs(today(), limit());
}

export function recordWarning(): void {
  changeToday((day) => ({ ...day, warnedOfMs: allowanceMs(day, limit()) }));
}

export function recordTimeUpShown(): void {
  changeToday((day, at) => ({ ...day, timeUpShownAt: at }));
}
