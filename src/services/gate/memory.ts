import * as v from 'valibot';

import { createSavedStore } from '@/kit/stores/savedStore';
import { momentNow } from '@/utils/moment';

import type { GateMemory } from './gate';
import { type Lock, LOCK_MS, lockAt, lockFromRecord, recordOfLock, TRIES } from './lock';

const RESAVE_MS = 1000;

const time = v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null);

const saved = createSavedStore({
  name: 'gate',
  schema: v.object({
    failures: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(TRIES)), 0),
    failedAt: time,
    lockedUntil: time,
    leftMs: v.fallback(v.pipe(v.number(), v.maxValue(LOCK_MS)), LOCK_MS),
    lastProduct: v.fallback(v.nullable(v.number()), null),
    typedOn: v.fallback(v.nullable(v.string()), null),
    lastLockedAt: time,
  }),
});

let resave: ReturnType<typeof setTimeout> | undefined;

/** A running lock is saved again each second, so that a restart finds only the time that is left. */
function saveLock(before: Lock): void {
  const now = momentNow();
  const lock = lockAt(before, now);
  saved.save(recordOfLock(lock, now));
  clearTimeout(resave);
  if (lock.until) resave = setTimeout(() => saveLock(lock), RESAVE_MS);
}

export function recallGate(): GateMemory {
  const { lastProduct, typedOn, lastLockedAt, ...record } = saved.use.getState();
  return { lock: lockFromRecord(record, momentNow()), lastProduct, typedOn, lastLockedAt };
}

export function rememberGate({ lock, ...rest }: GateMemory): void {
  saved.save(rest);
  saveLock(lock);
}

export function useLastLockedAt(): string | null {
  return saved.use((record) => record.lastLockedAt);
}

export async function loadGate(): Promise<void> {
  await saved.load();
  if (saved.use.getState().lockedUntil) saveLock(recallGate().lock);
}
