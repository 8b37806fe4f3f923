import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { settings } from '@/kit/stores/settings';
import type { Moment } from '@/utils/moment';

import { dateOf, dayOn, leftMs, type Limit, type UsageDay, withDay, withGrant, withPlay } from './usage';
import { createUsageStore } from './usageStore';

const usage = createUsageStore();
const useDate = create<string>(() => dateOf(Date.now()));

export const loadUsage = usage.load;

function limit(): Limit {
  return settings.use.getState().dailyLimitMin;
}

function today(): UsageDay {
  return dayOn(usage.use.getState().days, dateOf(Date.now()));
}

function saveDay(day: UsageDay): void {
  usage.save(({ days }) => ({ days: withDay(days, day) }));
}

export function leftTodayMs(): number {
  return leftMs(today(), limit());
}

export function isTimeUp(): boolean {
  return leftTodayMs() === 0;
}

/** Lets a page that shows today's use notice midnight. */
export function refreshDate(): void {
  useDate.setState(dateOf(Date.now()), true);
}

/** Renders again on every counted tick, so no play screen may use it. */
export function useToday(): UsageDay {
  const date = useDate();
  return usage.use(useShallow(({ days }) => dayOn(days, date)));
}

export function recordPlay(from: Moment, to: Moment): void {
  usage.save(({ days }) => ({ days: withPlay(days, limit(), from, to) }));
}

export function grantMinutes(minutes: number): void {
  saveDay(withGrant(today(), limit(), minutes));
}

export function recordTimeUpShown(): void {
  saveDay({ ...today(), timeUpShownAt: new Date().toISOString() });
}
