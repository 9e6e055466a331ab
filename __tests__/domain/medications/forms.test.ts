import { buildEmptyFormInput, buildFormInput } from '@/domain/medications/formValues';
import { hasSameDoses } from '@/domain/medications/history';
import { buildMarkFormSchema, type MarkFormInput } from '@/domain/medications/markForm';
import {
  buildMedicationFormSchema,
  parsePrescription,
  type MedicationFormInput,
} from '@/domain/medications/medicationForm';
import type { Prescription, Regimen } from '@/domain/medications/records';
import { findSuggestion, listSuggestions } from '@/domain/medications/suggestions';

import {
  BERLIN,
  buildPrescription,
  buildRegimen,
  DETAILS,
  parseBerlinTime,
} from '../../support/medications';

const TODAY = '2027-03-15';
const VALID_INPUT: MedicationFormInput = {
  ...buildEmptyFormInput(TODAY),
  ...DETAILS,
  times: [{ time: '08:00', amount: '15' }],
};

function parseForm(changes: Partial<MedicationFormInput>, hasLaterSteps = false) {
  return buildMedicationFormSchema({
    today: TODAY,
    allowsPastStart: false,
    changesSchedule: () => true,
    hasLaterSteps: () => hasLaterSteps,
  }).safeParse({ ...VALID_INPUT, ...changes });
}

function listIssuePaths(changes: Partial<MedicationFormInput>) {
  return parseForm(changes).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

const buildAmountChange = (amount: string) => ({ times: [{ time: '08:00', amount }] });

test.each([
  ['0,5', 0.5],
  ['.5', 0.5],
  ['0,125', 0.125],
])('the dose %s is saved as %d', (text, expected) => {
  expect(parseForm(buildAmountChange(text)).data?.prescription.regimen).toMatchObject({
    times: [{ amount: expected }],
  });
});

test.each<[string, Partial<MedicationFormInput>]>([
  ...['1,000', '1e2', '5mg', '', '0', '0.00009', '-1'].map(
    (text): [string, Partial<MedicationFormInput>] => ['times.0.amount', buildAmountChange(text)],
  ),
  ['name', { name: '  ' }],
  ['isSteroid', { isSteroid: null }],
  ['times.1.time', { times: [...VALID_INPUT.times, ...VALID_INPUT.times] }],
  ['weekdays', { frequency: 'weekdays' }],
  ['intervalDayCount', { frequency: 'interval', intervalDayCount: '1' }],
  ['nextDoseDate', { frequency: 'interval', nextDoseDate: '2027-03-17' }],
  ['cycleDay', { frequency: 'cycle', cycleDay: '11' }],
  ['maxPerDay', { type: 'asNeeded', maxPerDay: '0' }],
  ['startDate', { startDate: '2027-03-14' }],
  ['endDate', { endDate: '2027-03-14' }],
])('the only issue is at %s for %j', (expectedPath, changes) => {
  expect(listIssuePaths(changes)).toEqual([expectedPath]);
});

test.each<[string, number, (value: number) => Partial<MedicationFormInput>]>([
  ['name', 60, (length) => ({ name: 'x'.repeat(length) })],
  ['instructions', 200, (length) => ({ instructions: 'x'.repeat(length) })],
  ['times.0.amount', 1_000_000, (amount) => buildAmountChange(`${amount}`)],
  ['maxPerDay', 48, (count) => ({ type: 'asNeeded', maxPerDay: `${count}` })],
  ['intervalDayCount', 366, (count) => ({ frequency: 'interval', intervalDayCount: `${count}` })],
  ['onDayCount', 180, (count) => ({ frequency: 'cycle', cycleDay: '1', onDayCount: `${count}` })],
  ['offDayCount', 180, (count) => ({ frequency: 'cycle', cycleDay: '1', offDayCount: `${count}` })],
])('%s has a limit of %d', (path, limit, buildChanges) => {
  expect(listIssuePaths(buildChanges(limit))).toEqual([]);
  expect(listIssuePaths(buildChanges(limit + 1))).toEqual([path]);
});

test('later steps need an answer', () => {
  expect(parseForm({}, true).error?.issues).toMatchObject([{ path: ['keepsLaterSteps'] }]);
});

test('text in hidden fields does not block saving', () => {
  expect(parseForm({ maxPerDay: 'x', cycleDay: 'x', intervalDayCount: '' }).success).toBe(true);
});

test.each([
  ['on', '2027-03-12'],
  ['off', '2027-03-02'],
] as const)('day 4 %s today anchors the cycle on %s', (cyclePhase, anchorDate) => {
  const result = parseForm({ frequency: 'cycle', cyclePhase, cycleDay: '4' });

  expect(result.data?.prescription.regimen).toMatchObject({ recurrence: { anchorDate } });
});

test.each<Regimen>([
  buildRegimen({ '08:00': 1.125, '20:00': 1000 }),
  buildRegimen(undefined, { type: 'weekdays', weekdays: [6, 7] }),
  buildRegimen(undefined, { type: 'interval', dayCount: 28, anchorDate: '2026-05-03' }),
  buildRegimen(undefined, {
    type: 'cycle',
    onDayCount: 10,
    offDayCount: 20,
    anchorDate: '2026-05-03',
  }),
  { type: 'asNeeded', amount: 250, maxPerDay: 4 },
])('an untouched form keeps the doses of %j', (regimen) => {
  const original = buildPrescription(TODAY, { regimen });

  const parsed = parsePrescription(buildFormInput(DETAILS, original, TODAY, ','), TODAY);

  expect(hasSameDoses(parsed as Prescription, original)).toBe(true);
});

test('the start of a brand name suggests its medicine', () => {
  expect(listSuggestions('emf')).toMatchObject([{ name: 'Deflazacort', isSteroid: true }]);
});

test('a start that five medicines share suggests four', () => {
  expect(listSuggestions('c')).toHaveLength(4);
});

test('an unknown name does not answer the steroid question', () => {
  expect(findSuggestion('Dexamethasone')).toBeUndefined();
});

describe('the mark form', () => {
  const now = parseBerlinTime(`${TODAY} 09:00`);
  const initial: MarkFormInput = {
    status: 'taken',
    amount: '15',
    actedTime: { date: TODAY, time: '08:00' },
    givenBy: '',
    note: '',
    isVomited: false,
  };
  const schema = buildMarkFormSchema({
    timeZone: BERLIN,
    getNow: () => now,
    initial,
    initialActedAt: now,
  });

  test('refuses a time in the future', () => {
    const result = schema.safeParse({ ...initial, actedTime: { date: TODAY, time: '09:01' } });

    expect(result.error?.issues).toMatchObject([{ path: ['actedTime'] }]);
  });

  test.each([
    ['givenBy', 40],
    ['note', 500],
  ])('limits %s to %d characters', (name, limit) => {
    const parseText = (length: number) =>
      schema.safeParse({ ...initial, [name]: '💊'.repeat(length) });

    expect(parseText(limit).success).toBe(true);
    expect(parseText(limit + 1).error?.issues).toMatchObject([{ path: [name] }]);
  });

  test('drops the details of giving from a skipped dose', () => {
    const input = {
      ...initial,
      status: 'skipped',
      amount: 'x',
      givenBy: 'Grandma',
      isVomited: true,
    };

    expect(schema.parse(input)).toMatchObject({ amount: 15, givenBy: '', isVomited: false });
  });
});
