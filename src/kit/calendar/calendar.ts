import { type Visitor, VISITORS } from '../visitors/names';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const DAYLIGHTS = ['morning', 'day', 'evening', 'night'] as const;

export type Season = (typeof SEASONS)[number];
export type Daylight = (typeof DAYLIGHTS)[number];
export type Today = { readonly season: Season; readonly daylight: Daylight; readonly visitor: Visitor };

const MARCH = 2;
const DAY_MS = 86_400_000;

/** Whole months, as children are taught: spring is March to May, or September to November in the south. */
export function seasonOn(date: Date, southern: boolean): Season {
  const monthsSinceSpring = (date.getMonth() - MARCH + (southern ? 6 : 12)) % 12;
  return SEASONS[Math.floor(monthsSinceSpring / 3)] as Season;
}

/** The local hour at which each light begins, for a middle latitude. */
const BEGINS: Record<Season, Record<Daylight, number>> = {
  spring: { morning: 6, day: 11, evening: 18, night: 20 },
  summer: { morning: 5, day: 11, evening: 19, night: 21 },
  autumn: { morning: 6.5, day: 11, evening: 17.5, night: 19.5 },
  winter: { morning: 7, day: 11, evening: 17, night: 18.5 },
};

export function daylightAt(date: Date, season: Season): Daylight {
  const hour = date.getHours() + date.getMinutes() / 60;
  return DAYLIGHTS.filter((light) => hour >= BEGINS[season][light]).pop() ?? 'night';
}

/** They take turns by local date. There are eight, so a child who plays only on Sundays meets them all too. */
export function visitorOn(date: Date): Visitor {
  const day = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
  return VISITORS[Math.abs(day) % VISITORS.length] as Visitor;
}

export function todayAt(date: Date, southern: boolean): Today {
  const season = seasonOn(date, southern);
  return { season, daylight: daylightAt(date, season), visitor: visitorOn(date) };
}
