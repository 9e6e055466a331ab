import * as fc from 'fast-check';

import { addDays, countDaysBetween, toInstant, toLocalDateTime } from '@/domain/time';

test.each([
  ['2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('%s %s in Berlin is %s', (date, time, expected) => {
  expect(new Date(toInstant({ date, time }, 'Europe/Berlin')).toISOString()).toBe(expected);
});

test('half past midnight belongs to the local day', () => {
  const instant = Date.parse('2027-03-14T23:30:00Z');

  expect(toLocalDateTime(instant, 'Europe/Berlin')).toEqual({ date: '2027-03-15', time: '00:30' });
});

test('every wall-clock time converts to an instant that reads the same', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  );
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const local = toLocalDateTime(instant, zone);
      expect(toLocalDateTime(toInstant(local, zone), zone)).toEqual(local);
    }),
    { seed: 1 },
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2028-02-29', addDays('2028-02-29', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
