import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { dateOf } from '@/utils/date';
import { momentAfter } from '@/utils/moment';

import { GRANTS, withGrant } from '../grants';
import { createTicker } from '../ticker';
import {
  allowanceMs,
  dayOn,
  type Days,
  DAYS_KEPT,
  leftMs,
  type Limit,
  LONGEST_TICK_MS,
  withDay,
  withPlay,
} from '../usage';
import { createUsageStore } from '../usageStore';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MORNING = new Date(2027, 2, 10, 9).getTime();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The real ticker and rules on a device whose two clocks, and the lateness of its timers, are the test's to set. */
function device(limit: Limit, usedSeconds = 0, wall = MORNING) {
  const phone = {
    limit,
    now: { wall, steady: 0 },
    days: [{ ...dayOn([], dateOf(wall)), usedSeconds }] as Days,
    playing: true,
    ended: 0,
    today: () => dayOn(phone.days, dateOf(phone.now.wall)),
    left: () => leftMs(phone.today(), phone.limit),
    /** This long goes by before the next tick. */
    tickAfter(ms: number) {
      phone.now = momentAfter(phone.now, ms);
      jest.runOnlyPendingTimers();
    },
    setPlaying(playing: boolean) {
      phone.playing = playing;
      ticker.tick();
    },
    setClock: (by: number) => void (phone.now = { ...phone.now, wall: phone.now.wall + by }),
    grant: (minutes: number) =>
      void (phone.days = withDay(
        phone.days,
        withGrant(phone.today(), phone.limit, minutes, '2027-03-10T09:00:00.000Z'),
      )),
    restart() {
      ticker.stop();
      phone.now = { ...phone.now, steady: 0 };
      phone.days = JSON.parse(JSON.stringify(phone.days));
      ticker = start();
    },
  };
  function start() {
    jest.clearAllTimers();
    const started = createTicker({
      now: () => phone.now,
      isPlaying: () => phone.playing,
      record: (from, to) => void (phone.days = withPlay(phone.days, phone.limit, from, to)),
      leftMs: phone.left,
      onTick() {},
      endPlay: () => void phone.ended++,
    });
    started.tick();
    return started;
  }
  let ticker = start();
  return phone;
}

test('acceptance 4: with 899 of 900 s used, play ends after 1 s', () => {
  const phone = device(15, 899);
  phone.tickAfter(999);
  expect(phone.ended).toBe(0);
  phone.tickAfter(1);
  expect(phone.ended).toBe(1);
});

test('acceptance 5: +15 on a used-up 15 makes the allowance 30 min, even after a late last tick', () => {
  const phone = device(15, 899);
  phone.tickAfter(4000);
  phone.grant(15);
  expect(allowanceMs(phone.today(), 15)).toBe(30 * MINUTE);
  expect(phone.left()).toBe(15 * MINUTE);
});

test('acceptance 12: midnight starts a new day with nothing used, and grants end', () => {
  const phone = device(15, 1200, new Date(2027, 2, 10, 23, 59, 59).getTime());
  phone.days = [{ ...phone.today(), extraMinutes: 5 }];
  phone.tickAfter(999);
  expect(phone.left()).toBe(0);
  phone.tickAfter(1);
  expect(phone.today()).toMatchObject({ date: '2027-03-11', usedSeconds: 0, extraMinutes: 0 });
});

test('a tick across midnight is shared between the two days', () => {
  const phone = device(30, 0, new Date(2027, 2, 10, 23, 59, 58).getTime());
  phone.tickAfter(5000);
  expect(phone.days.map(({ usedSeconds }) => usedSeconds)).toEqual([2, 3]);
});

test('a limit lowered below the time used ends play at the next tick, and +15 is still 15 minutes', () => {
  const phone = device(60, 40 * 60 + 7.123);
  phone.limit = 15;
  phone.tickAfter(1000);
  expect(phone.ended).toBe(1);
  phone.grant(15);
  phone.grant(5);
  expect(phone.left()).toBe(20 * MINUTE);
});

test('a device that slept without a word counts none of its sleep', () => {
  const phone = device(30, 60);
  phone.tickAfter(10 * MINUTE);
  phone.tickAfter(1000);
  expect(phone.today().usedSeconds).toBe(61);
});

test("a clock that wanders off and comes back finds the day's use, and locks no other day", () => {
  const phone = device(15, 900);
  for (const by of [400 * 24 * HOUR, -800 * 24 * HOUR]) {
    phone.setClock(by);
    phone.tickAfter(1000);
    phone.tickAfter(1000);
    expect(phone.left()).toBeGreaterThan(14 * MINUTE);
  }
  phone.setClock(400 * 24 * HOUR);
  expect(phone.left()).toBe(0);
});

test('days far in the future make way for real ones', () => {
  let days: Days = [];
  for (let year = 2100; year < 2130; year++) days = withDay(days, dayOn([], `${year}-01-01`));
  days = withDay(days, { ...dayOn([], '2027-03-10'), usedSeconds: 5 });
  expect(days).toHaveLength(DAYS_KEPT);
  expect(dayOn(days, '2027-03-10').usedSeconds).toBe(5);
});

test('a damaged saved day is dropped alone', async () => {
  const days = [7, { date: '2027-03-09', usedSeconds: -4 }, { date: '2027-03-10', usedSeconds: 899 }];
  await AsyncStorage.setItem('garden.usage', JSON.stringify({ version: 1, state: { days } }));
  const store = createUsageStore();
  await store.load();
  expect(store.use.getState().days.map(({ usedSeconds }) => usedSeconds)).toEqual([0, 899]);
});

describe('over any ticks, pauses, grants, limit changes, restarts and clock jumps', () => {
  const anyLimit = fc.constantFrom<Limit>(15, 30, 45, 60, null);
  const anyStep = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.record({
        tick: fc.oneof(fc.integer({ min: 1, max: LONGEST_TICK_MS }), fc.constant(LONGEST_TICK_MS)),
      }),
    },
    { weight: 1, arbitrary: fc.record({ playing: fc.boolean() }) },
    { weight: 1, arbitrary: fc.record({ grant: fc.constantFrom(...GRANTS) }) },
    { weight: 1, arbitrary: fc.record({ limit: anyLimit }) },
    { weight: 1, arbitrary: fc.record({ restart: fc.constant(true) }) },
    {
      weight: 1,
      arbitrary: fc.record({
        dayOffset: fc.integer({ min: -2, max: 2 }),
        hour: fc.integer({ min: 4, max: 18 }),
      }),
    },
  );

  it('each day holds exactly the time played on it, and play ends exactly at its allowance', () => {
    fc.assert(
      fc.property(
        anyLimit,
        fc.nat(3600),
        fc.array(anyStep, { maxLength: 120, size: 'max' }),
        (limit, used, steps) => {
          const phone = device(limit, used);
          // A plain second reckoning, in whole milliseconds.
          const ledger = new Map([[dateOf(MORNING), { used: used * 1000, extra: 0, from: 0 }]]);
          const page = () => {
            const date = dateOf(phone.now.wall);
            return ledger.get(date) ?? ledger.set(date, { used: 0, extra: 0, from: 0 }).get(date)!;
          };
          const balance = () =>
            Math.max((phone.limit ?? Infinity) * MINUTE, page().from) + page().extra - page().used;

          for (const step of steps) {
            if ('tick' in step) {
              const endedBefore = phone.ended;
              if (phone.playing) page().used += Math.max(0, Math.min(step.tick, balance()));
              phone.tickAfter(step.tick);
              expect(phone.ended > endedBefore).toBe(phone.playing && balance() <= 0);
            } else if ('grant' in step) {
              if (balance() < 0) page().from = page().used - page().extra;
              page().extra += step.grant * MINUTE;
              phone.grant(step.grant);
            } else if ('limit' in step) phone.limit = step.limit;
            else if ('restart' in step) phone.restart();
            else if ('hour' in step) {
              phone.setClock(new Date(2027, 2, 10 + step.dayOffset, step.hour).getTime() - phone.now.wall);
            }
            phone.setPlaying('playing' in step ? step.playing : phone.playing);
            expect(phone.today().usedSeconds).toBe(page().used / 1000);
            expect(phone.left()).toBe(Math.max(0, balance()));
          }
        },
      ),
    );
  });

  it('a clock change between two ticks adds no time to any day', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.integer({ min: 1, max: 5000 }), fc.integer()), { maxLength: 6 }),
        (ticks) => {
          const phone = device(null);
          for (const [ms, jump] of ticks) {
            phone.setClock(jump);
            phone.tickAfter(ms);
          }
          const counted = phone.days.reduce((sum, day) => sum + Math.round(day.usedSeconds * 1000), 0);
          expect(counted).toBe(ticks.reduce((sum, [ms]) => sum + ms, 0));
        },
      ),
    );
  });
});
