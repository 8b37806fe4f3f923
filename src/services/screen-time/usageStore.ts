import { createSavedStore, type SavedStore } from '@/kit/stores/savedStore';
import * as v from 'valibot';

import type { Days } from './usage';

const amount = v.fallback(v.pipe(v.number(), v.finite(), v.minValue(0)), 0);

const DaySchema = v.object({
  date: v.string(),
  usedSeconds: amount,
  extraMinutes: amount,
  timeUpShownAt: v.fallback(v.nullable(v.string()), null),
});

// A damaged day is dropped alone.
const DaysSchema = v.pipe(
  v.array(v.fallback(v.nullable(DaySchema), null)),
  v.transform((days) => days.filter((day) => day !== null)),
);

export type UsageStore = SavedStore<{ days: Days }>;

export function createUsageStore(): UsageStore {
  return createSavedStore<{ days: Days }>({
    name: 'usage',
    schema: v.object({ days: v.fallback(DaysSchema, []) }),
  });
}
