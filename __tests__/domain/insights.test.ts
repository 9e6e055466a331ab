import * as fc from 'fast-check';

import {
  findUnansweredId,
  listCheckInQuestions,
  listQuickAnswers,
} from '@/domain/trackers/checkIn';
import { buildWeeklyLine, splitLineAtGaps, type LineVertex } from '@/domain/trackers/plotShapes';
import { getWeekRange, listRecapNotes, listTrackerWeeks } from '@/domain/trackers/recap';
import { UNABLE, type Entry, type EntryValue, type Tracker } from '@/domain/trackers/records';
import { getAllTimeRange } from '@/domain/trackers/series';

const TODAY = '2027-03-15';
const LAST_WEEK = { startDate: '2027-03-08', endDate: '2027-03-14' };

function buildTracker(kind: string, valueType: Tracker['valueType'] = 'scale0to10'): Tracker {
  return {
    id: kind,
    profileId: 'p',
    kind,
    label: kind,
    valueType,
    unit: null,
    enabled: true,
    createdAt: 0,
  };
}

function buildEntry(tracker: Tracker, localDate: string, value: EntryValue, note = ''): Entry {
  const recordedAt = Date.parse(localDate);
  return {
    id: localDate,
    profileId: 'p',
    trackerId: tracker.id,
    recordedAt,
    localDate,
    localTime: '12:00',
    value,
    note,
  };
}

const FATIGUE = buildTracker('fatigue');
const PAIN = buildTracker('pain');

describe('the check-in', () => {
  test('asks only for daily trackers that are turned on', () => {
    const trackers = [FATIGUE, { ...PAIN, enabled: false }, buildTracker('weight', 'number')];

    const questions = listCheckInQuestions(
      trackers.map((tracker) => ({ tracker, recentEntries: [] })),
      TODAY,
    );

    expect(questions.map(({ tracker }) => tracker)).toEqual([FATIGUE]);
  });

  test("passes over a tracker with an entry of today, but not one with yesterday's", () => {
    const questions = listCheckInQuestions(
      [
        { tracker: FATIGUE, recentEntries: [buildEntry(FATIGUE, TODAY, 0)] },
        { tracker: PAIN, recentEntries: [buildEntry(PAIN, '2027-03-14', 2)] },
      ],
      TODAY,
    );

    expect(findUnansweredId(questions, 0)).toBe(PAIN.id);
  });

  test("finds today's answer behind an entry that a wrong clock dated later", () => {
    const answer = buildEntry(FATIGUE, TODAY, 4);
    const recentEntries = [buildEntry(FATIGUE, '2028-03-15', 9), answer];

    expect(listCheckInQuestions([{ tracker: FATIGUE, recentEntries }], TODAY)).toMatchObject([
      { answer },
    ]);
  });

  test.each([
    [FATIGUE, 11],
    [buildTracker('stretching', 'boolean'), 2],
    [buildTracker('falls', 'count'), 8],
    [buildTracker('steps', 'count'), 0],
  ])('offers one-tap answers by tracker type, case %#', (tracker, expectedCount) => {
    expect(listQuickAnswers(tracker)).toHaveLength(expectedCount);
  });
});

describe('the weekly recap', () => {
  test.each(['2027-03-15', '2027-03-21'])('has the same last week on %s', (date) => {
    expect(getWeekRange(date, -1)).toEqual(LAST_WEEK);
  });

  test('summarizes the week and the week before apart', () => {
    const entries = [
      buildEntry(FATIGUE, '2027-03-07', 9),
      buildEntry(FATIGUE, '2027-03-08', 4),
      buildEntry(FATIGUE, '2027-03-14', 6),
      buildEntry(FATIGUE, TODAY, 0),
    ];

    expect(listTrackerWeeks([FATIGUE, PAIN], entries, LAST_WEEK)).toMatchObject([
      { tracker: FATIGUE, summary: { mean: 5 }, previousSummary: { mean: 9 } },
    ]);
  });

  test('keeps a timed test whose only result is "unable"', () => {
    const tracker = buildTracker('riseFromFloor', 'number');
    const entries = [buildEntry(tracker, '2027-03-10', UNABLE)];

    expect(listTrackerWeeks([tracker], entries, LAST_WEEK)).toMatchObject([
      { summary: null, unableDates: ['2027-03-10'] },
    ]);
  });

  test('lists notes and written entries, oldest first', () => {
    const diary = buildTracker('custom', 'text');
    const written = buildEntry(diary, '2027-03-09', 'New wheelchair');
    const noted = buildEntry(FATIGUE, '2027-03-11', 7, 'School trip');

    const notes = listRecapNotes(
      [FATIGUE, diary],
      [noted, buildEntry(FATIGUE, '2027-03-10', 3), written],
      LAST_WEEK,
    );

    expect(notes.map(({ entry }) => entry)).toEqual([written, noted]);
  });
});

test.each([
  [[], { startDate: '2027-02-14', endDate: TODAY }],
  [['2021-06-01'], { startDate: '2021-06-01', endDate: TODAY }],
  [['2028-03-15'], { startDate: '2027-02-14', endDate: '2028-03-15' }],
])('the all-time range holds the last 30 days and entries of %j', (dates, expected) => {
  const entries = dates.map((date) => buildEntry(FATIGUE, date, 1));

  expect(getAllTimeRange(entries, TODAY)).toEqual(expected);
});

test('the weekly line averages each week and breaks at an empty one', () => {
  const points = [
    { x: 0, y: 2 },
    { x: 6, y: 4 },
    { x: 7, y: 9 },
    { x: 21, y: 1 },
  ];

  expect(buildWeeklyLine(points).map(({ y }) => y)).toEqual([3, 9, null, 1, null]);
});

test('a line has a segment between consecutive days and a connector across each gap', () => {
  const listJoins = (vertices: LineVertex[]) =>
    vertices.flatMap((start, index) => {
      const end = vertices[index + 1];
      return end && start.y !== null && end.y !== null
        ? [{ x: start.x, length: end.x - start.x }]
        : [];
    });
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(15)), (dayIndexes) => {
      const points = dayIndexes.sort((a, b) => a - b).map((x) => ({ x, y: 1 }));

      const { segments, connectors } = splitLineAtGaps(points);

      expect(listJoins(segments)).toEqual(listJoins(points).filter(({ length }) => length === 1));
      expect(listJoins(connectors)).toEqual(listJoins(points).filter(({ length }) => length > 1));
    }),
    { seed: 1 },
  );
});
