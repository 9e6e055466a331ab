import { calculateAdherence, getDayState } from '@/domain/medications/adherence';
import { listAsNeededOptions } from '@/domain/medications/asNeeded';
import {
  buildDoseLog,
  findMarkConflict,
  getCycleDayOn,
  getDoseState,
  isRecentDose,
  listDosesBeforeAdding,
  listScheduledDoses,
  type Dose,
} from '@/domain/medications/doses';
import { getStatus, getStopDate, type MedicationHistory } from '@/domain/medications/history';
import type { DoseEvent } from '@/domain/medications/records';

import {
  addStatusChange,
  BERLIN,
  buildAsNeededRegimen,
  buildMark,
  buildRegimen,
  buildTestHistory,
  parseBerlinTime,
  TEN_ON_TEN_OFF,
} from '../../support/medications';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

function listDays(history: MedicationHistory) {
  return listScheduledDoses(history, MARCH, BERLIN).map(({ date }) => Number(date.slice(8)));
}

function listDoses(history: MedicationHistory, marks: DoseEvent[], endDate = MARCH.endDate) {
  return buildDoseLog([history], marks, { ...MARCH, endDate }, BERLIN).doses;
}

describe('scheduled doses', () => {
  test.each([
    ['2027-03-28', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '2027-10-31T00:30:00.000Z'],
  ])('a daily 02:30 dose exists once on the clock change of %s', (date, expected) => {
    const history = buildTestHistory('2027-03-01 00:00', {
      regimen: buildRegimen({ '02:30': 15 }),
    });

    const doses = listScheduledDoses(history, { startDate: date, endDate: date }, BERLIN);

    expect(doses.map(({ dueAt }) => new Date(dueAt).toISOString())).toEqual([expected]);
  });

  test('weekends only gives Saturdays and Sundays', () => {
    const regimen = buildRegimen(undefined, { type: 'weekdays', weekdays: [6, 7] });

    expect(listDays(buildTestHistory('2027-03-01 00:00', { regimen }))).toEqual([
      6, 7, 13, 14, 20, 21, 27, 28,
    ]);
  });

  test('every 7 days follows its anchor', () => {
    const regimen = buildRegimen(undefined, {
      type: 'interval',
      dayCount: 7,
      anchorDate: '2027-03-03',
    });

    expect(listDays(buildTestHistory('2027-03-01 00:00', { regimen }))).toEqual([
      3, 10, 17, 24, 31,
    ]);
  });

  test('both the start date and the end date have a dose', () => {
    const dates = { startDate: '2027-03-10', endDate: '2027-03-12' };

    expect(listDays(buildTestHistory('2027-03-01 00:00', dates))).toEqual([10, 11, 12]);
  });

  test('a medicine added at 15:00 has no dose before that, whatever its start date', () => {
    const history = buildTestHistory('2027-03-29 15:00', { startDate: '2026-01-01' });

    expect(listDays(history)).toEqual([30, 31]);
  });

  test('a medicine added at 15:00 has its earlier dose to ask about', () => {
    const regimen = buildRegimen({ '08:00': 15, '20:00': 5 });

    const doses = listDosesBeforeAdding(buildTestHistory('2027-03-29 15:00', { regimen }), BERLIN);

    expect(doses).toMatchObject([{ date: '2027-03-29', time: '08:00', amount: 15 }]);
  });
});

describe('10 days on and 10 off from 1 March', () => {
  const history = buildTestHistory('2027-03-01 00:00', {
    regimen: buildRegimen(undefined, TEN_ON_TEN_OFF),
  });

  test('has doses on 1 to 10 March and from the 21st', () => {
    const firstDays = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

    expect(listDays(history)).toEqual([...firstDays, ...firstDays.map((day) => day + 20)]);
  });

  test('numbers the days on and the days off', () => {
    expect(['2027-03-10', '2027-03-14'].map((date) => getCycleDayOn(history, date))).toEqual([
      { isOn: true, day: 10, dayCount: 10 },
      { isOn: false, day: 4, dayCount: 10 },
    ]);
  });
});

describe('pausing', () => {
  const history = buildTestHistory('2027-03-11 07:00');
  const paused = addStatusChange(history, 'paused', '2027-03-11 12:00');

  test('from noon on the 11th to noon on the 15th leaves no dose between, and 100%', () => {
    const resumed = addStatusChange(paused, 'active', '2027-03-15 12:00');

    const doses = listDoses(resumed, [buildMark(history, '2027-03-11 08:00')], '2027-03-16');

    expect(doses.map(({ date }) => date)).toEqual(['2027-03-11', '2027-03-16']);
    expect(calculateAdherence(doses, parseBerlinTime('2027-03-15 13:00')).percent).toBe(100);
  });

  test('a resume wins although travel west put it earlier on the wall clock', () => {
    const resumed = addStatusChange(paused, 'active', '2027-03-11 09:00');

    expect(getStatus(resumed, { date: '2027-03-11', time: '13:00' })).toBe('active');
  });

  test('gives the stop date', () => {
    expect(getStopDate(paused, { date: '2027-06-01', time: '12:00' })).toBe('2027-03-11');
  });
});

test('a medicine has ended on the day after its end date', () => {
  const history = buildTestHistory('2027-03-11 07:00', { endDate: '2027-03-12' });

  const statuses = ['2027-03-12', '2027-03-13'].map((date) =>
    getStatus(history, { date, time: '12:00' }),
  );

  expect(statuses).toEqual(['active', 'ended']);
});

describe('dose states', () => {
  const history = buildTestHistory('2027-03-01 07:00');
  const getFirstDose = (marks: DoseEvent[]) => listDoses(history, marks)[0] as Dose;

  test.each([
    ['07:00', 'due'],
    ['09:59', 'due'],
    ['10:00', 'missed'],
  ])('an unmarked 08:00 dose at %s is %s', (time, expected) => {
    expect(getDoseState(getFirstDose([]), parseBerlinTime(`2027-03-01 ${time}`))).toBe(expected);
  });

  test('a taken mark outweighs an earlier skip', () => {
    const skip = buildMark(history, '2027-03-01 08:00', { status: 'skipped', actedAt: 0 });

    expect(getDoseState(getFirstDose([skip, buildMark(history, '2027-03-01 08:00')]), 0)).toBe(
      'taken',
    );
  });

  test('a mark that matches no scheduled dose is listed', () => {
    const doses = listDoses(history, [buildMark(history, '2027-03-01 10:00')], '2027-03-01');

    expect(doses.map(({ time, marks }) => [time, marks.length])).toEqual([
      ['08:00', 0],
      ['10:00', 1],
    ]);
  });

  test.each([
    ['04:59', true],
    ['05:00', false],
  ])("at %s, last night's 23:00 dose is on today's list: %s", (time, expected) => {
    const regimen = buildRegimen({ '23:00': 15 });
    const [dose] = listDoses(buildTestHistory('2027-03-01 07:00', { regimen }), []);

    const isRecent = isRecentDose(
      dose as Dose,
      '2027-03-02',
      parseBerlinTime(`2027-03-02 ${time}`),
    );

    expect(isRecent).toBe(expected);
  });

  test("a correction of one of two parents' marks still shows the dose as taken twice", () => {
    const correction = buildMark(history, '2027-03-01 08:00', { originalId: 'first' });

    expect(findMarkConflict([correction, buildMark(history, '2027-03-01 08:00')])).toBe(
      'takenTwice',
    );
  });
});

describe('adherence', () => {
  const history = buildTestHistory('2027-03-01 07:00', { endDate: '2027-03-03' });
  const now = parseBerlinTime('2027-03-13 12:00');
  const marks = ['2027-03-01 08:00', '2027-03-02 08:00'].map((time) => buildMark(history, time));

  test('2 taken and 1 missed is 67%', () => {
    expect(calculateAdherence(listDoses(history, marks), now).percent).toBe(67);
  });

  test('correcting the missed dose gives 100%', () => {
    const corrected = [...marks, buildMark(history, '2027-03-03 08:00')];

    expect(calculateAdherence(listDoses(history, corrected), now).percent).toBe(100);
  });

  test('an extra dose does not raise it', () => {
    const extra = buildMark(history, '2027-03-03 08:00', { scheduledTime: null });

    expect(calculateAdherence(listDoses(history, [...marks, extra]), now).percent).toBe(67);
  });

  test('has no value while every dose is still due', () => {
    const earlyNow = parseBerlinTime('2027-03-01 08:30');

    expect(calculateAdherence(listDoses(history, []), earlyNow).percent).toBeNull();
  });

  test('one missed dose makes a day missed', () => {
    expect(getDayState(listDoses(history, marks), now)).toBe('missed');
  });
});

describe('an as-needed medicine', () => {
  const history = buildTestHistory('2027-03-01 07:00', { regimen: buildAsNeededRegimen(4) });
  const localNow = { date: '2027-03-02', time: '01:00' };

  test("counts only today's doses", () => {
    const marks = ['2027-03-01 23:10', '2027-03-02 00:50'].map((time) =>
      buildMark(history, time, { scheduledTime: null }),
    );

    const log = buildDoseLog([history], marks, MARCH, BERLIN);

    expect(listAsNeededOptions(log, localNow)).toMatchObject([{ takenCount: 1 }]);
  });

  test('counts two corrections of one mark as one dose', () => {
    const marks = ['2027-03-02 00:40', '2027-03-02 00:50'].map((time) =>
      buildMark(history, time, { scheduledTime: null, originalId: 'first' }),
    );

    const log = buildDoseLog([history], marks, MARCH, BERLIN);

    expect(log.unscheduledDoses).toMatchObject([{ marks }]);
    expect(listAsNeededOptions(log, localNow)).toMatchObject([{ takenCount: 1 }]);
  });
});
