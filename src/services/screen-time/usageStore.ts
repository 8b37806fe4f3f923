import * as v from 'valibot';

import { createSavedStore, type SavedStore } from '@/kit/stores/savedStore';

import { withAllGrantsListed } from './grants';
import type { Days } from './usage';

const amount = v.fallback(v.pipe(v.number(), v.finite(), v.minValue(0)), 0);
const time = v.pipe(v.string(), v.isoTimestamp());

const GrantSchema = v.object({
  at: v.fallback(v.nullable(time), null),
  minutes: amount,
  undone: v.fallback(v.boolean(), false),
});

const DaySchema = v.object({
  date: v.string(),
  usedSeconds: amount,
  extraMinutes: amount,
  grants: v.fallback(v.array(GrantSchema), []),
  extraFromSeconds: amount,
  earlyEnd: v.fallback(v.nullable(v.object({ at: time, usedSeconds: amount, grantsBefore: amount })), null),
  warnedOfMs: v.fallback(v.nullable(v.number()), null),
  timeUpShownAt: v.fallback(v.nullable(v.string()), null),
});

// A damaged day is dropped alone.
const DaysSchema = v.pipe(
  v.array(v.fallback(v.nullable(DaySchema), null)),
  v.transform((days) => days.filter((day) => day !== null).map(withAllGrantsListed)),
);

export type UsageStore = SavedStore<{ days: Days }>;

export function createUsageStore(): UsageStore {
  return createSavedStore<{ days: Days }>({
    name: 'usage',
    schema: v.object({ days: v.fallback(DaysSchema, []) }),
  });
}
