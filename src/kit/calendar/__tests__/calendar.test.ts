import fc from 'fast-check';

import { VISITORS } from '../../visitors/names';
import { daylightAt, seasonOn, SEASONS, visitorOn } from '../calendar';
import { isSouthern } from '../hemisphere';

const anyDate = fc.date({ min: new Date(1960, 0), max: new Date(2100, 0), noInvalidDate: true });

function daysAfter(date, days, hour = 12) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + days, hour);
}

test('northern seasons change with March, June, September and December', () => {
  const initials = Array.from({ length: 12 }, (_, month) => seasonOn(new Date(2027, month), false));
  expect(initials.map((season) => season.slice(0, 2)).join(' ')).toBe('wi wi sp sp sp su su su au au au wi');
});

test('the south is always two seasons away', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const north = SEASONS.indexOf(seasonOn(date, false));
      expect(seasonOn(date, true)).toBe(SEASONS[(north + 2) % 4]);
    }),
  );
});

test.each(SEASONS)('a day in %s passes through each light once', (season) => {
  const lights = Array.from({ length: 24 * 60 }, (_, minute) =>
    daylightAt(new Date(2027, 0, 6, 0, minute), season),
  );
  const changes = lights.filter((light, minute) => light !== lights[minute - 1]);
  expect(changes).toEqual(['night', 'morning', 'day', 'evening', 'night']);
});

test('seven in the evening is dark in winter and light in summer', () => {
  const seven = new Date(2027, 0, 6, 19);
  expect([daylightAt(seven, 'winter'), daylightAt(seven, 'summer')]).toEqual(['night', 'evening']);
});

test('a visitor stays all day, and another comes tomorrow', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(visitorOn(daysAfter(date, 0, 1))).toBe(visitorOn(date));
      expect(visitorOn(daysAfter(date, 0, 23))).toBe(visitorOn(date));
      expect(visitorOn(daysAfter(date, 1))).not.toBe(visitorOn(date));
    }),
  );
});

test.each([1, 7])('a child who plays every %i days meets every visitor in eight visits', (gap) => {
  const met = VISITORS.map((_, visit) => visitorOn(daysAfter(new Date(2027, 1, 20), visit * gap)));
  expect(new Set(met)).toEqual(new Set(VISITORS));
});

test.each([
  ['Europe/Istanbul', false],
  ['America/Bahia_Banderas', false],
  ['UTC', false],
  ['', false],
  [null, false],
  ['Australia/Sydney', true],
  ['Pacific/Auckland', true],
  ['Africa/Johannesburg', true],
  ['America/Sao_Paulo', true],
  ['America/Argentina/Buenos_Aires', true],
  ['America/Buenos_Aires', true],
])('whether %s is southern: %s', (zone, southern) => {
  expect(isSouthern(zone)).toBe(southern);
});
