import type { MedicationHistory } from '@/domain/medications/history';
import type { DoseEvent, SupplyCount } from '@/domain/medications/records';
import { calculateSupply } from '@/domain/medications/supply';

import {
  addStatusChange,
  BERLIN,
  buildMark,
  buildRegimen,
  buildTestHistory,
  parseBerlinTime,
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
  const cycle = {
    type: 'cycle',
    onDayCount: 10,
    offDayCount: 10,
    anchorDate: '2027-03-01',
  } as const;
  const history = buildTestHistory('2027-03-01 07:00', { regimen: buildRegimen(undefined, cycle) });

  expect(getSupply(history, []).daysLeft).toBe(26);
});

test('it is low when a dose within seven days is not covered', () => {
  expect(getSupply(DAILY, [], { quantity: 18 })).toMatchObject({ daysLeft: 7, state: 'low' });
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
  const regimen = { type: 'asNeeded', amount: 10, maxPerDay: 4 } as const;

  expect(
    getSupply(buildTestHistory('2027-03-01 07:00', { regimen }), [], { quantity: 7 }).state,
  ).toBe('low');
});

test('a change of unit asks for a new count', () => {
  expect(getSupply(buildTestHistory('2027-03-01 07:00', { unit: 'mL' }), []).state).toBe('recount');
});
