import fc from 'fast-check';

import { GRANTS, withAllGrantsListed, withEarlyEnd, withGrant, withGrantUndone } from '../grants';
import { allowanceMs, dayOn, leftMs, type Limit, type UsageDay, weekUpTo } from '../usage';

const MINUTE = 60_000;
const AT = '2027-03-10T09:00:00.000Z';

const played = (minutes: number): UsageDay => ({ ...dayOn([], '2027-03-10'), usedSeconds: minutes * 60 });
const allowed = (day: UsageDay, limit: Limit) => allowanceMs(day, limit) / MINUTE;

test('+5 after lowering 60 to 15, with 50 played, is five minutes; back at 60 it allows 65', () => {
  const day = withGrant(played(50), 15, 5, AT);
  expect([day.extraMinutes, allowed(day, 15), allowed(day, 60)]).toEqual([5, 55, 65]);
});

test('a limit lowered after a grant still applies at once', () => {
  expect(allowed(withGrant(played(50), 60, 5, AT), 15)).toBe(20);
});

test('either of two grants can be undone, and with both gone the limit alone applies', () => {
  const day = withGrant(withGrant(played(50), 15, 5, AT), 15, 15, AT);
  expect([0, 1].map((index) => allowed(withGrantUndone(day, index), 15))).toEqual([65, 55]);
  const neither = withGrantUndone(withGrantUndone(day, 0), 1);
  expect([neither.extraMinutes, allowed(neither, 15)]).toEqual([0, 15]);
});

test.each([30, null])('ending play under a limit of %s leaves only what is granted afterwards', (limit) => {
  const ended = withEarlyEnd(withGrant(played(10), limit, 15, AT), AT);
  expect(leftMs(ended, limit)).toBe(0);
  const granted = withGrant(ended, limit, 5, AT);
  expect(allowed(granted, limit)).toBe(15);
  expect(allowed(withGrantUndone(granted, 0), limit)).toBe(15);
  expect(leftMs(withGrantUndone(granted, 1), limit)).toBe(0);
});

test('extra minutes stored without a grant are kept, listed once, and can be undone', () => {
  const day = withAllGrantsListed(withAllGrantsListed({ ...played(20), extraMinutes: 10.5 }));
  expect(day.grants).toEqual([{ at: null, minutes: 10.5, undone: false }]);
  expect([allowed(day, 15), allowed(withGrantUndone(day, 0), 15)]).toEqual([25.5, 15]);
});

test('the week has seven days in order, across a month and with gaps', () => {
  const week = weekUpTo([{ ...played(3), date: '2027-02-27' }], '2027-03-02');
  expect(week.map(({ date }) => date.slice(8)).join()).toBe('24,25,26,27,28,01,02');
  expect(week.map(({ usedSeconds }) => usedSeconds)).toEqual([0, 0, 0, 180, 0, 0, 0]);
});

test('whatever came before, a grant is exactly that much more play, and undoing it takes that back', () => {
  const anyStep = fc.oneof(
    fc.record({ grant: fc.constantFrom(...GRANTS) }),
    fc.record({ play: fc.nat(40 * MINUTE) }),
    fc.record({ limit: fc.constantFrom<Limit>(15, 30, 45, 60, null) }),
    fc.record({ undo: fc.nat(4) }),
    fc.record({ ended: fc.boolean() }),
  );
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 30, size: 'max' }), (steps) => {
      let day = played(0);
      let limit: Limit = 30;
      for (const step of steps) {
        const left = leftMs(day, limit);
        if ('limit' in step) limit = step.limit;
        else if ('undo' in step) day = withGrantUndone(day, step.undo);
        else if ('ended' in step) day = step.ended ? withEarlyEnd(day, AT) : { ...day, earlyEnd: null };
        else if ('play' in step)
          day = { ...day, usedSeconds: day.usedSeconds + Math.min(step.play, left) / 1000 };
        else {
          day = withGrant(day, limit, step.grant, AT);
          expect(leftMs(day, limit)).toBe(left + step.grant * MINUTE);
          expect(leftMs(withGrantUndone(day, day.grants.length - 1), limit)).toBe(left);
        }
      }
    }),
  );
});
