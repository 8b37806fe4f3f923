import { createSavedStore } from '@/kit/stores/savedStore';
import { momentNow } from '@/utils/moment';
import * as v from 'valibot';

import type { GateMemory } from './gate';
import { LOCK_MS, lockAt, lockFromRecord, NO_LOCK, recordOfLock, TRIES } from './lock';

const RESAVE_MS = 1000;

const saved = createSavedStore({
  name: 'gate',
  schema: v.object({
    failures: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(TRIES)), 0),
    lockedUntil: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
    leftMs: v.fallback(v.pipe(v.number(), v.maxValue(LOCK_MS)), LOCK_MS),
    lastProduct: v.fallback(v.nullable(v.number()), null),
  }),
});

let memory: GateMemory = { lock: NO_LOCK, lastProduct: null };
let resave: ReturnType<typeof setTimeout> | undefined;

export function recallGate(): GateMemory {
  return memory;
}

/** A running lock is saved again each second, so that a restart finds only the time that is left. */
export function rememberGate({ lock, lastProduct }: GateMemory): void {
  const now = momentNow();
  memory = { lock: lockAt(lock, now), lastProduct };
  saved.save({ ...recordOfLock(memory.lock, now), lastProduct });
  clearTimeout(resave);
  if (memory.lock.until) resave = setTimeout(() => rememberGate(memory), RESAVE_MS);
}

export async function loadGate(): Promise<void> {
  await saved.load();
  const record = saved.use.getState();
  memory = { lock: lockFromRecord(record, momentNow()), lastProduct: record.lastProduct };
  if (record.lockedUntil) rememberGate(memory);
}
