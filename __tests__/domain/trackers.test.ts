import * as fc from 'fast-check';

import { calculateValueAxis, listDateTicks } from '@/domain/trackers/axes';
import {
  CATALOGUE,
  CATALOGUE_KINDS,
  compareTrackers,
  getNumberRule,
  isDailyTracker,
} from '@/domain/trackers/catalogue';
import {
  buildEntryFormSchema,
  buildEntryTime,
  customTrackerFormSchema,
  UNABLE_INPUT,
  type EntryFormInput,
} from '@/domain/trackers/forms';
import { UNABLE, type EntryData, type Tracker } from '@/domain/trackers/records';
import { buildDailySeries, listUnableDates, summarizeSeries } from '@/domain/trackers/series';
import { decodeMessage } from '@/domain/validation';

const TIME_ZONE = 'Europe/Berlin';
const NOW = Date.parse('2027-03-15T12:00:00+01:00');
const FATIGUE: Tracker = {
  id: 't',
  profileId: 'p',
  kind: 'fatigue',
  label: 'Fatigue',
  valueType: 'scale0to10',
  unit: null,
  enabled: true,
  createdAt: 0,
};
const WEIGHT: Tracker = { ...FATIGUE, kind: 'weight', valueType: 'number' };
const RISE_FROM_FLOOR: Tracker = { ...WEIGHT, kind: 'riseFromFloor' };
const NORTH_STAR: Tracker = { ...WEIGHT, kind: 'northStar' };

function parseEntry(tracker: Tracker, input: Partial<EntryFormInput>, original?: EntryData) {
  const schema = buildEntryFormSchema({
    tracker,
    timeZone: TIME_ZONE,
    getNow: () => NOW,
    original,
  });
  const { data, error } = schema.safeParse({ value: '5', pickedTime: null, note: '', ...input });
  return { data, errorKey: error && decodeMessage(error.issues[0]!.message).key };
}

const buildEntry = (isoText: string, value: EntryData['value']) => ({
  ...buildEntryTime(Date.parse(isoText), TIME_ZONE),
  value,
});

describe('the entry form', () => {
  test.each([
    [FATIGUE, '11', 'validation.range'],
    [FATIGUE, '7,5', 'validation.number.notWhole'],
    [FATIGUE, '', 'validation.number.empty'],
    [WEIGHT, '4,9', 'validation.range'],
    [WEIGHT, '250.1', 'validation.range'],
    [WEIGHT, UNABLE_INPUT, 'validation.number.notANumber'],
    [NORTH_STAR, '35', 'validation.range'],
    [NORTH_STAR, '20,5', 'validation.number.notWhole'],
    [RISE_FROM_FLOOR, '0', 'validation.range'],
    [RISE_FROM_FLOOR, '', 'validation.number.empty'],
    [{ ...WEIGHT, kind: 'oxygenSaturation' }, '101', 'validation.range'],
    [{ ...WEIGHT, kind: 'vitalCapacity' }, '1850', 'validation.range'],
  ])('refuses case %#', (tracker, value, expectedKey) => {
    expect(parseEntry(tracker, { value }).errorKey).toBe(expectedKey);
  });

  test.each(CATALOGUE_KINDS.filter((kind) => CATALOGUE[kind].valueType !== 'boolean'))(
    'accepts both ends of the range of %s, and no step beyond',
    (kind) => {
      const tracker = { ...FATIGUE, kind, valueType: CATALOGUE[kind].valueType };
      const { min, max, step } = getNumberRule(tracker);

      const values = [min - step, min, max, max + step].map((value) =>
        String(Number(value.toFixed(2))),
      );
      const results = values.map((value) => parseEntry(tracker, { value }).data !== undefined);

      expect(results).toEqual([false, true, true, false]);
    },
  );

  test('accepts a weight with a decimal comma', () => {
    expect(parseEntry(WEIGHT, { value: '32,5' }).data?.value).toBe(32.5);
  });

  test('accepts "unable" for a timed test', () => {
    expect(parseEntry(RISE_FROM_FLOOR, { value: UNABLE_INPUT }).data?.value).toBe(UNABLE);
  });

  test('keeps the word "unable" in a text tracker as text', () => {
    const diary: Tracker = { ...FATIGUE, kind: 'custom', valueType: 'text' };

    expect(parseEntry(diary, { value: 'unable' }).data?.value).toBe('unable');
  });

  test.each([
    [500, undefined],
    [501, 'validation.tooLong'],
  ])('counts a note of %i emoji as that many characters', (count, expectedKey) => {
    expect(parseEntry(FATIGUE, { note: '😴'.repeat(count) }).errorKey).toBe(expectedKey);
  });

  test('refuses a future time', () => {
    const pickedTime = { date: '2027-03-15', time: '12:01' };

    expect(parseEntry(FATIGUE, { pickedTime }).errorKey).toBe('validation.futureTime');
  });

  test("accepts an edit that keeps an entry's future time", () => {
    const original = { ...buildEntry('2028-03-15T12:00:00+01:00', 3), trackerId: 't', note: '' };
    const pickedTime = { date: original.localDate, time: original.localTime };

    expect(parseEntry(FATIGUE, { pickedTime }, original).data).toEqual({ ...original, value: 5 });
  });
});

test.each([
  ['label', 40],
  ['unit', 12],
])("a custom tracker's %s has at most %d characters", (fieldName, maxLength) => {
  const details = { label: 'Swimming', valueType: 'count', unit: '' };
  const isAccepted = (length: number) =>
    customTrackerFormSchema.safeParse({ ...details, [fieldName]: 'x'.repeat(length) }).success;

  expect([isAccepted(maxLength), isAccepted(maxLength + 1)]).toEqual([true, false]);
});

describe('the daily series', () => {
  test('puts 00:30 on its local day', () => {
    const points = buildDailySeries([
      buildEntry('2027-03-15T00:30:00+01:00', 4),
      buildEntry('2027-03-15T12:00:00+01:00', 6),
    ]);

    expect(points).toMatchObject([{ date: '2027-03-15', mean: 5 }]);
  });

  test('has a gap for a day without entries and a point for a zero', () => {
    const points = buildDailySeries([
      buildEntry('2027-03-17T12:00:00Z', 0),
      buildEntry('2027-03-15T08:00:00Z', 4),
      buildEntry('2027-03-15T12:00:00Z', 6),
    ]);

    expect(points).toMatchObject([
      { date: '2027-03-15', mean: 5 },
      { date: '2027-03-17', mean: 0 },
    ]);
  });

  test('totals two entries of one fall as two', () => {
    const fall = buildEntry('2027-03-15T12:00:00Z', 1);

    expect(summarizeSeries(buildDailySeries([fall, fall]))).toMatchObject({ mean: 1, total: 2 });
  });

  test('leaves "unable" out of the mean of its day', () => {
    const entries = [6, UNABLE].map((value) => buildEntry('2027-03-15T12:00:00Z', value));

    expect(buildDailySeries(entries)).toMatchObject([{ mean: 6, entryCount: 1 }]);
  });

  test('lists a day of "unable" apart from the points', () => {
    const entries = [buildEntry('2027-03-15T12:00:00Z', UNABLE)];

    expect(buildDailySeries(entries)).toEqual([]);
    expect(listUnableDates(entries)).toEqual(['2027-03-15']);
  });

  test('plots the share of yes', () => {
    const entries = [true, false, true, true].map((value) =>
      buildEntry('2027-03-15T12:00:00Z', value),
    );

    expect(buildDailySeries(entries)[0]?.mean).toBe(0.75);
  });
});

test('trackers of the same millisecond follow the catalogue, then their names', () => {
  const buildCustom = (label: string): Tracker => ({ ...FATIGUE, kind: 'custom', label });
  const expected = [FATIGUE, WEIGHT, buildCustom('Appetite'), buildCustom('Swimming')];

  expect([...expected].reverse().sort(compareTrackers)).toEqual(expected);
});

test.each([
  [FATIGUE, true],
  [WEIGHT, false],
  [NORTH_STAR, false],
  [{ ...WEIGHT, isDaily: true }, true],
  [{ ...FATIGUE, isDaily: false }, false],
])('a tracker is daily by its kind unless the family chose, case %#', (tracker, expected) => {
  expect(isDailyTracker(tracker)).toBe(expected);
});

test('a value axis holds every value', () => {
  const values = fc.array(
    fc.integer({ min: -1e8, max: 1e8 }).map((count) => count / 100),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(values, fc.boolean(), (samples, includesZero) => {
      const { min, max } = calculateValueAxis('number', samples, includesZero);
      expect(samples.filter((value) => value < min - 1e-9 || value > max)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each([7, 30, 90, 365])(
  'a %i-day axis has at most six labels and ends on the last day',
  (dayCount) => {
    const ticks = listDateTicks(dayCount);

    expect(ticks.length).toBeLessThanOrEqual(6);
    expect(ticks.at(-1)).toBe(dayCount - 1);
  },
);
