import type { MedicationHistory } from '@/domain/medications/history';
import type { DoseEvent, SupplyCount } from '@/domain/medications/records';
import { calculateSupply, supplyFormSchema } from '@/domain/medications/supply';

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

const DAILY = buildTestHistory('2027-03-01 07:00');

/** The supply at noon on the 15th, of 30 tablets of 5 mg that were counted at noon on the 14th. */
function getSupply(
  history: MedicationHistory,
  marks: DoseEvent[],
  changes: Partial<SupplyCount> = {},
) {
  const count = {
    id: 'count',
    profileId: history.medication.profileId,
    medicationId: history.medication.id,
    quantity: 30,
    amountPerItem: 5,
    unit: 'mg',
    countedAt: parseBerlinTime('2027-03-14 12:00'),
    localDate: '2027-03-14',
    ...changes,
  };
  return calculateSupply({
    history,
    count,
    marks,
    timeZone: BERLIN,
    now: parseBerlinTime('2027-03-15 12:00'),
  });
}

test('only doses taken after the count reduce it', () => {
  const marks = ['2027-03-14 08:00', '2027-03-15 08:00'].map((time) => buildMark(DAILY, time));

  expect(getSupply(DAILY, marks)).toMatchObject({ remaining: 27, daysLeft: 10, state: 'enough' });
});

test('a dose that two phones marked is subtracted once', () => {
  const marks = [buildMark(DAILY, '2027-03-15 08:00'), buildMark(DAILY, '2027-03-15 08:00')];

  expect(getSupply(DAILY, marks).remaining).toBe(27);
});

test('a skipped dose is not subtracted', () => {
  expect(
    getSupply(DAILY, [buildMark(DAILY, '2027-03-15 08:00', { status: 'skipped' })]).remaining,
  ).toBe(30);
});

test('an extra dose is subtracted', () => {
  expect(
    getSupply(DAILY, [buildMark(DAILY, '2027-03-15 11:00', { scheduledTime: null })]).remaining,
  ).toBe(27);
});

test('days off make it last longer', () => {
  const history = buildTestHistory('2027-03-01 07:00', {
    regimen: buildRegimen(undefined, TEN_ON_TEN_OFF),
  });

  expect(getSupply(history, []).daysLeft).toBe(26);
});

test('it is low when a dose within seven days is not covered', () => {
  expect(getSupply(DAILY, [], { quantity: 18 })).toMatchObject({ daysLeft: 7, state: 'low' });
});

test('it is not low when the first dose that it does not cover is eight days away', () => {
  expect(getSupply(DAILY, [], { quantity: 21 })).toMatchObject({ daysLeft: 8, state: 'enough' });
});

test.each([
  [364, 365],
  [365, null],
])(
  '%d daily doses give %s days left, since the forecast ends after a year',
  (quantity, expected) => {
    expect(getSupply(DAILY, [], { quantity, amountPerItem: 15 }).daysLeft).toBe(expected);
  },
);

test.each([
  ['100000', true],
  ['100001', false],
])('a count of %s is accepted: %s', (quantity, expected) => {
  expect(supplyFormSchema.safeParse({ quantity, amountPerItem: '5' }).success).toBe(expected);
});

test('three doses of 0.1 fit into 0.3', () => {
  const history = buildTestHistory('2027-03-01 07:00', { regimen: buildRegimen({ '08:00': 0.1 }) });

  expect(getSupply(history, [], { quantity: 0.3, amountPerItem: 1 }).daysLeft).toBe(4);
});

test('a course that ends before it runs out needs no refill', () => {
  const history = buildTestHistory('2027-03-01 07:00', { endDate: '2027-03-17' });

  expect(getSupply(history, [], { quantity: 6 })).toMatchObject({
    daysLeft: null,
    state: 'enough',
  });
});

test('a paused medicine needs no refill', () => {
  const paused = addStatusChange(DAILY, 'paused', '2027-03-15 07:00');

  expect(getSupply(paused, [], { quantity: 0 }).state).toBe('enough');
});

test("an as-needed medicine is low below one day's maximum", () => {
  const regimen = buildAsNeededRegimen(4, 10);

  expect(
    getSupply(buildTestHistory('2027-03-01 07:00', { regimen }), [], { quantity: 7 }).state,
  ).toBe('low');
});

test('a change of unit asks for a new count', () => {
  expect(getSupply(buildTestHistory('2027-03-01 07:00', { unit: 'mL' }), []).state).toBe('recount');
});
