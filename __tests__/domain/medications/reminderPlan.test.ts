import type { MedicationHistory } from '@/domain/medications/history';
import { planReminders, type PlanInput } from '@/domain/reminders/plan';
import { DEFAULT_REMINDER_SETTINGS } from '@/domain/reminders/settings';

import {
  addStatusChange,
  buildMark,
  buildRegimen,
  buildTestHistory,
  parseBerlinTime,
  PATIENT,
} from '../../support/medications';

const ADDED_AT = '2027-03-01 00:00';
const DAILY = buildTestHistory(ADDED_AT);
const CHECK_IN_SETTINGS = { ...DEFAULT_REMINDER_SETTINGS, checkInTimes: { [PATIENT.id]: '19:00' } };

function buildPlan(now: string, histories: MedicationHistory[], changes: Partial<PlanInput> = {}) {
  return planReminders({
    profiles: [PATIENT],
    histories,
    marks: [],
    snoozes: [],
    testAt: null,
    checkedInProfileIds: [],
    pendingIds: new Set(),
    settings: DEFAULT_REMINDER_SETTINGS,
    now: parseBerlinTime(now),
    ...changes,
  });
}

function listFireTimes(...args: Parameters<typeof buildPlan>) {
  return buildPlan(...args).reminders.map(({ fireAt }) => fireAt);
}

function buildFrequentRegimen(timeCount: number, minute = '00') {
  const times = Array.from({ length: timeCount }, (_, index) => [`${10 + index}:${minute}`, 1]);
  return buildRegimen(Object.fromEntries(times));
}

function buildInfusion(anchorDate: string) {
  const recurrence = { type: 'interval', dayCount: 28, anchorDate } as const;
  return buildTestHistory(ADDED_AT, { regimen: buildRegimen({ '09:30': 1 }, recurrence) });
}

test('08:00 stays 08:00 across the change to summer time', () => {
  expect(listFireTimes('2027-03-26 12:00', [DAILY]).slice(0, 2)).toEqual([
    Date.parse('2027-03-27T07:00Z'),
    Date.parse('2027-03-28T06:00Z'),
  ]);
});

test('a daily medicine is covered for 14 days, and the next dose has the final notice', () => {
  const { reminders, coveredUntil } = buildPlan('2027-03-01 12:00', [DAILY]);

  expect(coveredUntil).toBe(parseBerlinTime('2027-03-15 08:00'));
  expect(reminders.slice(14)).toMatchObject([
    { fireAt: parseBerlinTime('2027-03-16 08:00'), isFinal: true },
  ]);
});

test('a course that ends within the plan has no final notice', () => {
  const course = buildTestHistory(ADDED_AT, { endDate: '2027-03-03' });

  expect(buildPlan('2027-03-01 12:00', [course]).reminders).toMatchObject([
    { isFinal: false },
    { isFinal: false },
  ]);
});

test('two medicines at one time share a reminder', () => {
  const { reminders } = buildPlan('2027-03-01 12:00', [DAILY, buildTestHistory(ADDED_AT)]);

  expect(reminders.map(({ doses }) => doses.length)).toEqual(Array(15).fill(2));
});

test('a reminder stays while one of its doses is unmarked', () => {
  const marks = [buildMark(DAILY, '2027-03-01 08:00')];

  const [first] = listFireTimes('2027-03-01 07:00', [DAILY, buildTestHistory(ADDED_AT)], { marks });

  expect(first).toBe(parseBerlinTime('2027-03-01 08:00'));
});

test("marking the 15th's 23:00 dose at 00:20 leaves the 16th's reminder", () => {
  const history = buildTestHistory(ADDED_AT, { regimen: buildRegimen({ '23:00': 15 }) });
  const marks = [
    buildMark(history, '2027-03-15 23:00', { actedDate: '2027-03-16', actedTime: '00:20' }),
  ];

  expect(listFireTimes('2027-03-16 00:20', [history], { marks })[0]).toBe(
    parseBerlinTime('2027-03-16 23:00'),
  );
});

test('5 profiles with 4 medicines at 6 times keep the soonest 59 and a final notice', () => {
  const profiles = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ ...PATIENT, id }));
  const regimen = buildFrequentRegimen(6);
  const histories = profiles.flatMap((profile) =>
    [1, 2, 3, 4].map(() => buildTestHistory(ADDED_AT, { regimen }, profile)),
  );

  const { reminders } = buildPlan('2027-03-01 07:00', histories, { profiles });

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)).toMatchObject({
    fireAt: parseBerlinTime('2027-03-10 15:00'),
    isFinal: true,
  });
});

test('a medicine every 28 days has its next reminder even in a full plan', () => {
  const frequent = buildTestHistory(ADDED_AT, { regimen: buildFrequentRegimen(8) });

  const fireTimes = listFireTimes('2027-03-02 07:00', [frequent, buildInfusion('2027-03-01')]);

  expect(fireTimes).toContain(parseBerlinTime('2027-03-29 09:30'));
});

test('reminders that are turned off give an empty plan', () => {
  const settings = { ...CHECK_IN_SETTINGS, isEnabled: false };

  expect(listFireTimes('2027-03-01 07:00', [DAILY], { settings })).toEqual([]);
});

test('a reminder that an inexact alarm has not delivered yet stays in the plan', () => {
  const dueAt = parseBerlinTime('2027-03-01 08:00');

  const [first] = listFireTimes('2027-03-01 08:20', [DAILY], {
    pendingIds: new Set([`doses-${dueAt}`]),
  });

  expect(first).toBe(dueAt);
});

describe('a snooze', () => {
  const infusion = buildInfusion('2027-03-01');
  const fireAt = parseBerlinTime('2027-03-01 09:40');
  const snoozes = [{ dueAt: parseBerlinTime('2027-03-01 09:30'), fireAt }];

  test('is planned beside the next dose', () => {
    expect(listFireTimes('2027-03-01 09:35', [infusion], { snoozes }).slice(0, 2)).toEqual([
      fireAt,
      parseBerlinTime('2027-03-29 09:30'),
    ]);
  });

  test('ends when its dose is marked', () => {
    const marks = [buildMark(infusion, '2027-03-01 09:30')];

    expect(listFireTimes('2027-03-01 09:35', [infusion], { snoozes, marks })).not.toContain(fireAt);
  });

  test('ends when its medicine is paused', () => {
    const paused = addStatusChange(infusion, 'paused', '2027-03-01 09:34');

    expect(listFireTimes('2027-03-01 09:35', [paused], { snoozes })).toEqual([]);
  });
});

test.each([
  [1, 14],
  [5, 1],
  [9, 1],
  [12, 1],
])('%d dose times a day leave room for %d check-ins', (timeCount, expectedCount) => {
  const history = buildTestHistory(ADDED_AT, { regimen: buildFrequentRegimen(timeCount) });

  const { reminders } = buildPlan('2027-03-01 07:00', [history], { settings: CHECK_IN_SETTINGS });

  expect(reminders.filter(({ target }) => target.type === 'checkIn')).toHaveLength(expectedCount);
});

test('a check-in takes no slot from a dose of the next 3 days', () => {
  const histories = ['00', '30'].map((minute) =>
    buildTestHistory(ADDED_AT, { regimen: buildFrequentRegimen(10, minute) }),
  );

  const { reminders } = buildPlan('2027-03-01 07:00', histories, { settings: CHECK_IN_SETTINGS });

  expect(reminders.map(({ target }) => target.type)).toEqual(Array(60).fill('doses'));
});

test("after today's check-in, the next reminder for it is tomorrow's", () => {
  const changes = { settings: CHECK_IN_SETTINGS, checkedInProfileIds: [PATIENT.id] };

  const [first] = listFireTimes('2027-03-01 07:00', [], changes);

  expect(first).toBe(parseBerlinTime('2027-03-02 19:00'));
});
