import * as fc from 'fast-check';

import type { Pdf } from '@/adapters/pdf';
import { buildDoseLog } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import type { DoseEvent } from '@/domain/medications/records';
import { addDays, getRangeEndingOn } from '@/domain/time';
import { UNABLE, type Entry, type Tracker } from '@/domain/trackers/records';
import { buildDailySeries, buildTrackerSeries } from '@/domain/trackers/series';
import { getBucketDayCount, listChartBuckets } from '@/domain/visitReport/chartPoints';
import { summarizeAdherence, summarizeAsNeededUse } from '@/domain/visitReport/doseSummary';
import { questionFormSchema } from '@/domain/visitReport/questions';
import { buildFileName, shareDocument, type PdfDocument } from '@/services/documents/pdfDocument';
import { renderPlannedChanges } from '@/services/visitReport/medicineSections';
import { renderTrackers } from '@/services/visitReport/trackerSections';
import { buildMarkup } from '@/utils/markup';

import { buildMedicine, buildMorningMark, LABELS } from '../support/care';
import { addStatusChange, PATIENT } from '../support/medications';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-10' };
const AFTER_RANGE = Date.parse('2027-03-11T00:00Z');
const AS_NEEDED = { regimen: { type: 'asNeeded', amount: 250, maxPerDay: 1 } } as const;

function buildMark(history: MedicationHistory, dayIndex: number, changes: Partial<DoseEvent> = {}) {
  const write = buildMorningMark(PATIENT, history, addDays(RANGE.startDate, dayIndex));
  return { ...write.getData(null), id: write.id, ...changes } as DoseEvent;
}

function buildLog(history: MedicationHistory, marks: DoseEvent[]) {
  return buildDoseLog([history], marks, RANGE, PATIENT.timeZone);
}

describe('adherence', () => {
  test('counts each dose once, however many phones marked it', () => {
    const history = buildMedicine(PATIENT);
    const outcome = fc.constantFrom<Partial<DoseEvent>>(
      {},
      { isVomited: true },
      { status: 'skipped' },
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(9), outcome)), (drawn) => {
        const marks = drawn.map(([dayIndex, changes]) => buildMark(history, dayIndex, changes));

        const [row] = summarizeAdherence(buildLog(history, marks), AFTER_RANGE);

        const counts = row ? [row.taken, row.vomited, row.skipped, row.unrecorded] : [];
        expect(counts.reduce((sum, count) => sum + Math.abs(count), 0)).toBe(10);
      }),
      { seed: 7 },
    );
  });

  test('leaves out a dose that can still be given on time', () => {
    const log = buildLog(buildMedicine(PATIENT), []);

    expect(summarizeAdherence(log, Date.parse('2027-03-10T09:00+01:00'))).toMatchObject([
      { unrecorded: 9 },
    ]);
  });

  test('has no row for an as-needed medicine', () => {
    const history = buildMedicine(PATIENT, AS_NEEDED);

    expect(summarizeAdherence(buildLog(history, [buildMark(history, 0)]), AFTER_RANGE)).toEqual([]);
  });
});

describe('as-needed use', () => {
  const history = buildMedicine(PATIENT, AS_NEEDED);

  test('counts the days over the daily maximum', () => {
    const marks = [0, 0, 4].map((dayIndex) => buildMark(history, dayIndex));

    expect(summarizeAsNeededUse(buildLog(history, marks))).toMatchObject([
      { overLimitDayCount: 1 },
    ]);
  });

  test('does not add amounts in different units', () => {
    const marks = [buildMark(history, 0), buildMark(history, 1, { amount: 5, unit: 'mL' })];

    expect(summarizeAsNeededUse(buildLog(history, marks))[0]?.totals).toEqual([
      { amount: 250, unit: 'mg' },
      { amount: 5, unit: 'mL' },
    ]);
  });
});

test('a planned end date is listed as the last day', () => {
  const history = buildMedicine(PATIENT, { endDate: '2027-04-01' });

  const section = renderPlannedChanges([history], { date: '2027-03-10', time: '12:00' }, LABELS);

  expect(section && section.html).toMatch(/1 Apr 2027[^]*last day/);
});

test('a paused medicine has no planned changes', () => {
  const history = buildMedicine(PATIENT, { endDate: '2027-04-01' });
  const paused = addStatusChange(history, 'paused', '2027-03-05 12:00');

  expect(renderPlannedChanges([paused], { date: '2027-03-10', time: '12:00' }, LABELS)).toBe(false);
});

test.each([
  [300, true],
  [301, false],
])('a question of %d characters is accepted: %s', (length, expected) => {
  expect(questionFormSchema.safeParse({ text: 'x'.repeat(length) }).success).toBe(expected);
});

describe('a chart', () => {
  const year = getRangeEndingOn('2027-12-31', 365);
  const buildPoints = (dayIndexes: number[]) =>
    buildDailySeries(
      dayIndexes.map((index) => ({ localDate: addDays(year.startDate, index), value: index })),
    );

  test('of a year of daily entries plots weeks', () => {
    expect(getBucketDayCount(buildPoints([...Array(365).keys()]), year)).toBe(7);
  });

  test('of a few measurements plots each one', () => {
    expect(getBucketDayCount(buildPoints([10, 190]), year)).toBe(1);
  });

  test('has a gap, not a zero, for a week without entries', () => {
    expect(listChartBuckets(buildPoints([0, 2, 15]), year, 7)).toEqual([
      { index: 0, dayIndex: 1, mean: 1 },
      { index: 2, dayIndex: 15, mean: 15 },
    ]);
  });

  test('of a test that was only ever "unable" shows no number', () => {
    const tracker = { kind: 'riseFromFloor', valueType: 'number', unit: 's' } as Tracker;
    const series = buildTrackerSeries(tracker, [
      { localDate: '2027-05-01', value: UNABLE, note: '' } as Entry,
    ]);

    const [row] = renderTrackers('Noah', [{ ...series, earlierResults: [] }], {
      range: year,
      changeDates: [],
      labels: LABELS,
    });

    expect(row?.html).toContain('<b>Unable</b>');
    expect(row?.html).not.toMatch(/NaN|>0</);
  });
});

describe('a document', () => {
  async function shareWithPageCounts(pageCounts: number[]) {
    const source: PdfDocument = {
      title: 'Card',
      style: '',
      body: buildMarkup``,
      layouts: [
        { fontSize: 15, maxPageCount: 1 },
        { fontSize: 12, maxPageCount: 1 },
        { fontSize: 9, maxPageCount: 1 },
      ],
    };
    const pdf: Pdf = { countPages: async () => pageCounts.shift() ?? 0, sharePdf: jest.fn() };
    await shareDocument(pdf, source, 'a4');
    return jest.mocked(pdf.sharePdf).mock.calls[0]?.[0].html;
  }

  test('takes the largest text that fits', async () => {
    expect(await shareWithPageCounts([2, 1, 1])).toContain('font-size: 12px');
  });

  test('is still shared when no layout fits', async () => {
    expect(await shareWithPageCounts([3, 2, 2])).toContain('font-size: 9px');
  });

  test('escapes values in text and in attributes, but not nested markup', () => {
    const typed = '"><img src=x>';

    expect(
      buildMarkup`<p title="${typed}">${[buildMarkup`<b>${typed}</b>`, false, 0]}</p>`.html,
    ).toBe('<p title="&quot;&gt;&lt;img src=x&gt;"><b>&quot;&gt;&lt;img src=x&gt;</b>0</p>');
  });

  test('has a file name of at most 60 characters before its extension', () => {
    expect(buildFileName('x'.repeat(61))).toBe(`${'x'.repeat(60)}.pdf`);
  });

  test('has a file name without path characters', () => {
    expect(buildFileName('Card for Zoë/No:ah?')).toBe('Card for Zoë No ah.pdf');
  });
});
