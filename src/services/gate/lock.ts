import { type Moment, momentAfter } from '@/utils/moment';

export const LOCK_MS = 30_000;
export const TRIES = 3;
/** Wrong answers are forgotten this long after the last one. */
const LAPSE_MS = 600_000;

export type Lock = {
  readonly failures: number;
  /** The last wrong answer, on the wall clock. */
  readonly failedAt: number | null;
  readonly until: Moment | null;
};

/** A lock as it is saved. `leftMs` bounds it where the clock is turned back across a restart. */
export type LockRecord = {
  readonly failures: number;
  readonly failedAt: string | null;
  readonly lockedUntil: string | null;
  readonly leftMs: number;
};

export const NO_LOCK: Lock = { failures: 0, failedAt: null, until: null };

/** Whichever clock gets there first: the wall clock can be turned back, and the steady one may stop in sleep. */
export function lockLeftMs({ until }: Lock, now: Moment): number {
  return until ? Math.max(0, Math.min(until.wall - now.wall, until.steady - now.steady)) : 0;
}

/** Clears a lock that has run out, and wrong answers that have lapsed. */
export function lockAt(lock: Lock, now: Moment): Lock {
  if (lock.until) return lockLeftMs(lock, now) > 0 ? lock : NO_LOCK;
  return lock.failedAt !== null && Math.abs(now.wall - lock.failedAt) < LAPSE_MS ? lock : NO_LOCK;
}

export function afterFailure(lock: Lock, now: Moment): Lock {
  const failures = lockAt(lock, now).failures + 1;
  return { failures, failedAt: now.wall, until: failures >= TRIES ? momentAfter(now, LOCK_MS) : null };
}

export function recordOfLock(lock: Lock, now: Moment): LockRecord {
  const leftMs = lockLeftMs(lock, now);
  return {
    failures: lock.failures,
    failedAt: lock.failedAt === null ? null : new Date(lock.failedAt).toISOString(),
    lockedUntil: lock.until && new Date(now.wall + leftMs).toISOString(),
    leftMs,
  };
}

export function lockFromRecord(record: LockRecord, now: Moment): Lock {
  const { failures, failedAt, lockedUntil, leftMs } = record;
  const until =
    lockedUntil === null ? null : momentAfter(now, Math.min(Date.parse(lockedUntil) - now.wall, leftMs));
  return lockAt({ failures, failedAt: failedAt === null ? null : Date.parse(failedAt), until }, now);
}
