import { allowanceMs, type Grant, grantedMinutes, type Limit, type UsageDay, usedMs } from './usage';

export const GRANTS = [5, 15, 30] as const;

function withGrants(day: UsageDay, grants: readonly Grant[]): UsageDay {
  const extraMinutes = grantedMinutes(grants);
  return { ...day, grants, extraMinutes, extraFromSeconds: extraMinutes > 0 ? day.extraFromSeconds : 0 };
}

/** After a lowered limit or an undone grant, more may have been played than is allowed. This makes the two equal. */
function withoutOverrun(day: UsageDay, limit: Limit): UsageDay {
  const overrunSeconds = (usedMs(day) - allowanceMs(day, limit)) / 1000;
  if (overrunSeconds <= 0) return day;
  const { earlyEnd, usedSeconds, extraMinutes } = day;
  return earlyEnd
    ? { ...day, earlyEnd: { ...earlyEnd, usedSeconds: earlyEnd.usedSeconds + overrunSeconds } }
    : { ...day, extraFromSeconds: usedSeconds - 60 * extraMinutes };
}

export function withGrant(day: UsageDay, limit: Limit, minutes: number, at: string): UsageDay {
  return withGrants(withoutOverrun(day, limit), [...day.grants, { at, minutes, undone: false }]);
}

/** The grant stays on the day's list, marked as undone. */
export function withGrantUndone(day: UsageDay, index: number): UsageDay {
  return withGrants(
    day,
    day.grants.map((grant, place) => (place === index ? { ...grant, undone: true } : grant)),
  );
}

/** A day may have been stored with extra minutes that no grant accounts for. They become one, which can be undone. */
export function withAllGrantsListed(day: UsageDay): UsageDay {
  const minutes = day.extraMinutes - grantedMinutes(day.grants);
  return minutes > 1e-6 ? { ...day, grants: [...day.grants, { at: null, minutes, undone: false }] } : day;
}

export function withEarlyEnd(day: UsageDay, at: string): UsageDay {
  return { ...day, earlyEnd: { at, usedSeconds: day.usedSeconds, grantsBefore: day.grants.length } };
}
