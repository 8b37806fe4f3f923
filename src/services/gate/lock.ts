import { type Moment, momentAfter } from '@/utils/moment';

export const LOCK_MS = 30_000;
export const TRIES = 3;

export type Lock = { readonly failures: number; readonly until: Moment | null };

/** A lock as it is saved. `leftMs` bounds it where the clock is turned back across a restart. */
export type LockRecord = {
  readonly failures: number;
  readonly lockedUntil: string | null;
  readonly leftMs: number;
};

export const NO_LOCK: Lock = { failures: 0, until: null };

/** Whichever clock gets there first: the wall clock can be turned back, and the steady one may stop in sleep. */
export function lockLeftMs({ until }: Lock, now: Moment): number {
  return until ? Math.max(0, Math.min(until.wall - now.wall, until.steady - now.steady)) : 0;
}

export function lockAt(lock: Lock, now: Moment): Lock {
  return lock.until && lockLeftMs(lock, now) === 0 ? NO_LOCK : lock;
}

export function afterFailure(lock: Lock, now: Moment): Lock {
  const failures = lock.failures + 1;
  return { failures, until: failures >= TRIES ? momentAfter(now, LOCK_MS) : null };
}

export function recordOfLock(lock: Lock, now: Moment): LockRecord {
  const leftMs = lockLeftMs(lock, now);
  const lockedUntil = lock.until && new Date(now.wall + leftMs).toISOString();
  return { failures: lock.failures, lockedUntil, leftMs };
}

export function lockFromRecord({ failures, lockedUntil, leftMs }: LockRecord, now: Moment): Lock {
  if (lockedUntil === null) return { failures, until: null };
  const left = Math.min(Date.parse(lockedUntil) - now.wall, leftMs);
  return left > 0 ? { failures, until: momentAfter(now, left) } : NO_LOCK;
}
