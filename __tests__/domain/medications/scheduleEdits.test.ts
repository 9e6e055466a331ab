import { generateId } from '@/crypto/random';
import { calculateAdherence } from '@/domain/medications/adherence';
import { listDoseChanges } from '@/domain/medications/doseChanges';
import { buildDoseLog, listScheduledDoses } from '@/domain/medications/doses';
import { listConflictingSchedules, type MedicationHistory } from '@/domain/medications/history';
import { listPreviewRuns, mayRepeatDose } from '@/domain/medications/preview';
import type { Prescription, Schedule } from '@/domain/medications/records';
import {
  addSchedules,
  buildEditedSchedules,
  buildStepRemoval,
  getEditStart,
  type EditIntent,
} from '@/domain/medications/scheduleEdits';

import {
  addStatusChange,
  BERLIN,
  buildMark,
  buildRegimen,
  buildTestHistory,
  parseBerlinTime,
} from '../../support/medications';

const TODAY = '2027-03-15';
const CONTEXT = { today: TODAY, now: parseBerlinTime(`${TODAY} 09:00`), generateId };
const ORIGINAL = buildTestHistory('2027-03-11 07:00');

interface EditOptions {
  intent?: EditIntent;
  hasMarks?: boolean;
  keepsLaterSteps?: boolean;
  now?: number;
}

function buildEdit(
  history: MedicationHistory,
  changes: Partial<Prescription>,
  options: EditOptions = {},
) {
  const {
    intent = { type: 'edit' },
    hasMarks = true,
    keepsLaterSteps = true,
    now = CONTEXT.now,
  } = options;
  const start = getEditStart(history, intent, hasMarks, TODAY);
  const edit = { ...start, prescription: { ...start.prescription, ...changes }, keepsLaterSteps };
  return buildEditedSchedules(history, edit, { ...CONTEXT, now });
}

function applyEdit(
  history: MedicationHistory,
  changes: Partial<Prescription>,
  options?: EditOptions,
) {
  return addSchedules(history, buildEdit(history, changes, options));
}

const buildAmountChange = (amount: number) => ({ regimen: buildRegimen({ '08:00': amount }) });

/** The amounts of the 14th to the 19th. */
function listAmounts(history: MedicationHistory) {
  const range = { startDate: '2027-03-14', endDate: '2027-03-19' };
  return listScheduledDoses(history, range, BERLIN).map(({ amount }) => amount);
}

test('moving 08:00 to 10:00 keeps five taken doses at 100%, and starts tomorrow', () => {
  const marks = [11, 12, 13, 14, 15].map((day) => buildMark(ORIGINAL, `2027-03-${day} 08:00`));

  const edited = applyEdit(ORIGINAL, { regimen: buildRegimen({ '10:00': 15 }) });

  const range = { startDate: '2027-03-01', endDate: '2027-03-16' };
  const { doses } = buildDoseLog([edited], marks, range, BERLIN);
  expect(calculateAdherence(doses, parseBerlinTime(`${TODAY} 23:00`))).toMatchObject({
    taken: 5,
    percent: 100,
  });
  expect(doses.slice(5)).toMatchObject([{ date: '2027-03-16', time: '10:00' }]);
});

test('a change to 20 mg from today leaves 15 mg on the 14th', () => {
  const edited = applyEdit(ORIGINAL, { ...buildAmountChange(20), startDate: TODAY });

  expect(listAmounts(edited)).toEqual([15, 20, 20, 20, 20, 20]);
});

test('a dose that was marked before a change from today keeps its recorded amount', () => {
  const edited = applyEdit(ORIGINAL, { ...buildAmountChange(20), startDate: TODAY });

  const range = { startDate: TODAY, endDate: TODAY };
  const { doses } = buildDoseLog([edited], [buildMark(ORIGINAL, `${TODAY} 08:00`)], range, BERLIN);

  expect(doses).toMatchObject([{ amount: 15 }]);
});

test('a medicine with no marks is corrected from its start', () => {
  const edited = applyEdit(ORIGINAL, buildAmountChange(20), { hasMarks: false });

  expect(listAmounts(edited)).toEqual([20, 20, 20, 20, 20, 20]);
});

test('an edit that changes no dose adds no schedule', () => {
  expect(buildEdit(ORIGINAL, {})).toEqual([]);
});

test('a second edit wins over the first although its clock is behind', () => {
  const edited = applyEdit(applyEdit(ORIGINAL, buildAmountChange(20)), buildAmountChange(25), {
    now: 0,
  });

  expect(listAmounts(edited)).toEqual([15, 15, 25, 25, 25, 25]);
});

test('restarting a finished course leaves the gap without doses', () => {
  const finished = buildTestHistory('2027-03-11 07:00', { endDate: '2027-03-13' });

  const restarted = applyEdit(finished, {}, { intent: { type: 'restart' }, hasMarks: false });

  expect(listAmounts(restarted)).toHaveLength(4);
});

describe('with a step to 10 mg planned for the 18th', () => {
  const step = { ...buildAmountChange(10), startDate: '2027-03-18' };
  const tapered = applyEdit(ORIGINAL, step, { intent: { type: 'step' } });

  test('an edit can keep it', () => {
    expect(listAmounts(applyEdit(tapered, buildAmountChange(12)))).toEqual([
      15, 15, 12, 12, 10, 10,
    ]);
  });

  test('an edit can remove it', () => {
    const edited = applyEdit(tapered, buildAmountChange(12), { keepsLaterSteps: false });

    expect(listAmounts(edited)).toEqual([15, 15, 12, 12, 12, 12]);
  });

  test('it can be removed alone', () => {
    const removal = buildStepRemoval(tapered, tapered.timeline[1] as Schedule, CONTEXT);

    expect(listAmounts(addSchedules(tapered, removal))).toEqual([15, 15, 15, 15, 15, 15]);
  });

  test('a new end date also ends the kept step', () => {
    expect(listAmounts(applyEdit(tapered, { endDate: '2027-03-18' }))).toEqual([
      15, 15, 15, 15, 10,
    ]);
  });

  test('an end date before the step withdraws it', () => {
    expect(listAmounts(applyEdit(tapered, { endDate: '2027-03-16' }))).toEqual([15, 15, 15]);
  });

  test('a pause outlasts it', () => {
    expect(listAmounts(addStatusChange(tapered, 'paused', '2027-03-12 12:00'))).toEqual([]);
  });

  test('a later edit on the same phone is no conflict', () => {
    expect(
      listConflictingSchedules(
        applyEdit(tapered, { ...buildAmountChange(12), endDate: '2027-04-01' }),
      ),
    ).toEqual([]);
  });

  test('the dose changes list the start, the step and a pause', () => {
    const paused = addStatusChange(tapered, 'paused', '2027-03-20 12:00');

    const changes = listDoseChanges([paused], { startDate: '2027-03-01', endDate: '2027-03-31' });

    expect(changes.map(({ date, type }) => `${date} ${type}`)).toEqual([
      '2027-03-11 started',
      '2027-03-18 changed',
      '2027-03-20 paused',
    ]);
  });

  test('the preview shows each amount as one run', () => {
    expect(listPreviewRuns(tapered, '2027-03-16', BERLIN)).toMatchObject([
      { startDate: '2027-03-16', endDate: '2027-03-17', doses: [{ amount: 15 }] },
      { startDate: '2027-03-18', isOpenEnded: true, doses: [{ amount: 10 }] },
    ]);
  });
});

describe('two edits of the same schedule', () => {
  const first = buildEdit(ORIGINAL, buildAmountChange(20));
  const second = buildEdit(ORIGINAL, { ...buildAmountChange(30), startDate: '2027-03-18' });
  const merged = addSchedules(ORIGINAL, [...first, ...second]);

  test('are both offered', () => {
    expect(listConflictingSchedules(merged)).toHaveLength(2);
  });

  test('are settled by picking one, which withdraws the other', () => {
    const settled = applyEdit(
      merged,
      {},
      { intent: { type: 'resolve', version: first[0] as Schedule } },
    );

    expect(listConflictingSchedules(settled)).toEqual([]);
    expect(listAmounts(settled)).toEqual([15, 15, 20, 20, 20, 20]);
  });

  test('are no conflict if they say the same', () => {
    const same = addSchedules(ORIGINAL, [...first, ...buildEdit(ORIGINAL, buildAmountChange(20))]);

    expect(listConflictingSchedules(same)).toEqual([]);
  });
});

test.each([
  [TODAY, true],
  ['2027-03-16', false],
])("moving a taken dose's time from %s may repeat it: %s", (startDate, expected) => {
  const edited = applyEdit(ORIGINAL, { regimen: buildRegimen({ '10:00': 15 }), startDate });
  const marks = [buildMark(ORIGINAL, `${TODAY} 08:00`)];

  expect(mayRepeatDose(ORIGINAL, edited, marks, TODAY, BERLIN)).toBe(expected);
});
