import * as fc from 'fast-check';

import { generateId } from '@/crypto/random';
import { listScheduledDoses, type ScheduledDose } from '@/domain/medications/doses';
import {
  buildHistory,
  listConflictingSchedules,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { Recurrence, Regimen } from '@/domain/medications/records';
import {
  addSchedules,
  buildEditedSchedules,
  getEditStart,
} from '@/domain/medications/scheduleEdits';
import { MAX_REMINDER_COUNT, planReminders } from '@/domain/reminders/plan';
import { DEFAULT_REMINDER_SETTINGS } from '@/domain/reminders/settings';
import { addDays, HOUR_MS, toInstant, toLocalDateTime } from '@/domain/time';
import { buildNewHistory } from '@/services/medicationChanges';

import { buildPrescription, buildRegimen, DETAILS, PATIENT } from '../../support/medications';

const OPTIONS = { seed: 20_270_110, numRuns: 100 };
const DAY_COUNT = 45;

// Among them: a 30-minute clock change, changes at midnight, and a gap that ends on the next date.
const zones = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
/** Within DAY_COUNT days of each are the clock changes of several zones. */
const firstDates = fc.constantFrom('2027-03-05', '2027-08-30', '2027-10-01');
const times = fc.constantFrom(
  '00:00',
  '00:30',
  '02:00',
  '02:15',
  '02:30',
  '03:30',
  '08:00',
  '12:00',
  '20:00',
  '23:30',
);
const dayCounts = fc.integer({ min: 2, max: 30 });
const anchorDate = fc.integer({ min: 0, max: 400 }).map((offset) => addDays('2027-01-01', offset));

const recurrences = fc.oneof<fc.Arbitrary<Recurrence>[]>(
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  }),
  fc.record({ type: fc.constant('interval'), dayCount: dayCounts, anchorDate }),
  fc.record({
    type: fc.constant('cycle'),
    onDayCount: dayCounts,
    offDayCount: dayCounts,
    anchorDate,
  }),
);
const amountsByTime = fc
  .uniqueArray(times, { minLength: 1, maxLength: 6 })
  .chain((list) =>
    fc
      .integer({ min: 1, max: 40 })
      .map((amount) => Object.fromEntries([...list].sort().map((time) => [time, amount]))),
  );
const dailyRegimens = amountsByTime.map((amounts) => buildRegimen(amounts));
const regimens = fc.oneof(
  dailyRegimens,
  fc.tuple(amountsByTime, recurrences).map((args) => buildRegimen(...args)),
);

interface Edit {
  dayOffset: number;
  startOffset: number;
  regimen: Regimen;
  keepsLaterSteps: boolean;
  endOffset: number | null;
}

function buildEdits(regimen: fc.Arbitrary<Regimen>, endOffset: fc.Arbitrary<number | null>) {
  const edit = fc.record<Edit>({
    dayOffset: fc.integer({ min: 0, max: 30 }),
    startOffset: fc.integer({ min: 0, max: 10 }),
    regimen,
    keepsLaterSteps: fc.boolean(),
    endOffset,
  });
  return fc
    .array(edit, { maxLength: 6 })
    .map((list) => [...list].sort((a, b) => a.dayOffset - b.dayOffset));
}

const anyEdits = buildEdits(regimens, fc.option(fc.integer({ min: 0, max: 20 })));

function buildFirstHistory(timeZone: string, firstDate: string, regimen: Regimen, id = PATIENT.id) {
  const now = toInstant({ date: addDays(firstDate, -1), time: '12:00' }, timeZone);
  return buildNewHistory(
    { ...PATIENT, id, timeZone },
    DETAILS,
    buildPrescription(firstDate, { regimen }),
    now,
  );
}

function buildSchedules(history: MedicationHistory, firstDate: string, edit: Edit) {
  const today = addDays(firstDate, edit.dayOffset);
  const startDate = addDays(today, edit.startOffset);
  const endDate = edit.endOffset === null ? null : addDays(startDate, edit.endOffset);
  const prescription = buildPrescription(startDate, { regimen: edit.regimen, endDate });
  const start = getEditStart(history, { type: 'edit' }, true, today);
  const context = { today, now: 0, generateId };
  return buildEditedSchedules(
    history,
    { ...start, prescription, keepsLaterSteps: edit.keepsLaterSteps },
    context,
  );
}

function applyEdits(history: MedicationHistory, firstDate: string, edits: Edit[]) {
  return edits.reduce(
    (current, edit) => addSchedules(current, buildSchedules(current, firstDate, edit)),
    history,
  );
}

function listDoses(
  history: MedicationHistory,
  timeZone: string,
  startDate: string,
  dayCount = DAY_COUNT,
) {
  return listScheduledDoses(
    history,
    { startDate, endDate: addDays(startDate, dayCount - 1) },
    timeZone,
  );
}

const describeDose = ({ date, time, amount }: ScheduledDose) => `${date} ${time} ${amount}`;

test('through any edits, each day has the doses of the last edit that covers it, each once', () => {
  const dailyEdits = buildEdits(dailyRegimens, fc.constant(null));
  fc.assert(
    fc.property(
      zones,
      firstDates,
      dailyRegimens,
      dailyEdits,
      (timeZone, firstDate, regimen, edits) => {
        const overwritingEdits = edits.map((edit) => ({
          ...edit,
          keepsLaterSteps: false,
          startOffset: 1,
        }));
        const history = applyEdits(
          buildFirstHistory(timeZone, firstDate, regimen),
          firstDate,
          overwritingEdits,
        );

        const expected = Array.from({ length: DAY_COUNT }, (_, offset) => {
          const current = edits.findLast(({ dayOffset }) => dayOffset < offset)?.regimen ?? regimen;
          const doses = current.type === 'scheduled' ? current.times : [];
          return doses.map(({ time, amount }) => `${addDays(firstDate, offset)} ${time} ${amount}`);
        });
        expect(listDoses(history, timeZone, firstDate).map(describeDose)).toEqual(expected.flat());
      },
    ),
    OPTIONS,
  );
});

test('no date and time has two doses, and each is due at its wall-clock time or just after a gap', () => {
  fc.assert(
    fc.property(zones, firstDates, regimens, anyEdits, (timeZone, firstDate, regimen, edits) => {
      const history = applyEdits(buildFirstHistory(timeZone, firstDate, regimen), firstDate, edits);

      const doses = listDoses(history, timeZone, firstDate);

      expect(new Set(doses.map(({ date, time }) => `${date} ${time}`)).size).toBe(doses.length);
      for (const dose of doses) {
        const shiftMs =
          toInstant(toLocalDateTime(dose.dueAt, timeZone), 'UTC') - toInstant(dose, 'UTC');
        expect([0, HOUR_MS / 2, HOUR_MS]).toContain(shiftMs);
      }
    }),
    OPTIONS,
  );
});

test('no edit changes a day before its start, or conflicts with earlier edits', () => {
  fc.assert(
    fc.property(zones, firstDates, regimens, anyEdits, (timeZone, firstDate, regimen, edits) => {
      let history = buildFirstHistory(timeZone, firstDate, regimen);
      for (const edit of edits) {
        const earlierDayCount = edit.dayOffset + edit.startOffset;
        const before = listDoses(history, timeZone, firstDate, earlierDayCount);

        history = applyEdits(history, firstDate, [edit]);

        expect(listDoses(history, timeZone, firstDate, earlierDayCount)).toEqual(before);
        expect(listConflictingSchedules(history)).toEqual([]);
      }
    }),
    OPTIONS,
  );
});

test("two phones' edits give the same doses in whichever order they arrive", () => {
  fc.assert(
    fc.property(
      zones,
      firstDates,
      regimens,
      anyEdits,
      anyEdits,
      (timeZone, firstDate, regimen, editsA, editsB) => {
        const original = buildFirstHistory(timeZone, firstDate, regimen);
        const schedules = [editsA, editsB].flatMap(
          (edits) => applyEdits(original, firstDate, edits).schedules,
        );

        const [dosesA, dosesB] = [schedules, [...schedules].reverse()].map((arrived) =>
          listDoses(
            buildHistory(original.medication, arrived, []) as MedicationHistory,
            timeZone,
            firstDate,
          ),
        );

        expect(dosesA).toEqual(dosesB);
      },
    ),
    OPTIONS,
  );
});

describe('the reminder plan', () => {
  const medications = fc.array(fc.record({ regimen: regimens, edits: anyEdits }), { maxLength: 4 });
  const plans = fc
    .record({
      firstDate: firstDates,
      minuteOffset: fc.integer({ min: 0, max: 30 * 24 * 60 }),
      people: fc.array(fc.record({ timeZone: zones, medications, checkInTime: times }), {
        minLength: 1,
        maxLength: 5,
      }),
    })
    .map(({ firstDate, minuteOffset, people }) => {
      const now = Date.parse(firstDate) + minuteOffset * 60_000;
      const profiles = people.map((person, index) => ({ ...person, id: String(index) }));
      const entries = profiles.flatMap(({ id, timeZone, medications: list }) =>
        list.map(({ regimen, edits }) => {
          const history = applyEdits(
            buildFirstHistory(timeZone, firstDate, regimen, id),
            firstDate,
            edits,
          );
          const dueTimes = listDoses(history, timeZone, firstDate, 120).map(({ dueAt }) => dueAt);
          return {
            history,
            dueTimes: dueTimes.filter((dueAt) => dueAt > now).sort((a, b) => a - b),
          };
        }),
      );
      const checkInTimes = Object.fromEntries(
        profiles.map(({ id, checkInTime }) => [id, checkInTime]),
      );
      const plan = planReminders({
        profiles,
        histories: entries.map(({ history }) => history),
        marks: [],
        snoozes: [],
        testAt: now + 5000,
        checkedInProfileIds: [],
        pendingIds: new Set(),
        settings: { ...DEFAULT_REMINDER_SETTINGS, checkInTimes },
        now,
      });
      const doseReminders = plan.reminders.filter(({ target }) => target.type === 'doses');
      return { plan, entries, fireTimes: doseReminders.map(({ fireAt }) => fireAt) };
    });

  test('never exceeds 60 notifications', () => {
    fc.assert(
      fc.property(plans, ({ plan }) => {
        expect(plan.reminders.length).toBeLessThanOrEqual(MAX_REMINDER_COUNT);
      }),
      OPTIONS,
    );
  });

  test('has exactly one reminder for each dose instant that it claims to cover', () => {
    fc.assert(
      fc.property(plans, ({ plan, entries, fireTimes }) => {
        const isCovered = (instant: number) => instant <= (plan.coveredUntil ?? 0);
        const dueTimes = new Set(entries.flatMap((entry) => entry.dueTimes).filter(isCovered));

        expect(fireTimes.filter(isCovered)).toEqual([...dueTimes].sort((a, b) => a - b));
      }),
      OPTIONS,
    );
  });

  test("always has each medicine's next dose", () => {
    fc.assert(
      fc.property(plans, ({ entries, fireTimes }) => {
        const nextTimes = entries.flatMap(({ dueTimes }) => dueTimes.slice(0, 1));

        expect(fireTimes).toEqual(expect.arrayContaining(nextTimes));
      }),
      OPTIONS,
    );
  });
});
