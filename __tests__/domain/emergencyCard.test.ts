import * as fc from 'fast-check';

import {
  buildCardFormSchema,
  contactFormSchema,
  sickDayPlanFormSchema,
  toDialString,
} from '@/domain/emergency/forms';
import {
  STEROID_ANSWERS,
  type DeletedSteroid,
  type SteroidConfirmation,
} from '@/domain/emergency/records';
import { getSteroidStatus } from '@/domain/emergency/steroidWarning';
import type { MedicationHistory } from '@/domain/medications/history';
import { addDays } from '@/domain/time';

import { buildMedicine, CARD_DETAILS, type MedicineOptions } from '../support/care';
import { addStatusChange, PATIENT } from '../support/medications';

const TODAY = '2027-06-15';

function buildSteroid(options: MedicineOptions = {}) {
  return buildMedicine(PATIENT, { startDate: '2024-01-01', ...options });
}

function buildConfirmation(
  answer: SteroidConfirmation['answer'],
  changes = {},
): SteroidConfirmation {
  return { answer, stopDate: null, confirmedDate: '2025-01-01', ...changes };
}

function getStatus(
  histories: MedicationHistory[],
  confirmation: SteroidConfirmation | null = null,
  deletedSteroids: DeletedSteroid[] = [],
) {
  return getSteroidStatus(
    { histories, confirmation, deletedSteroids },
    { date: TODAY, time: '12:00' },
  );
}

describe('the steroid warning', () => {
  test('is unanswered without a listed steroid or a confirmation', () => {
    expect(getStatus([buildSteroid({ isSteroid: false })]).answer).toBeNull();
  });

  test('follows a steroid that was added after the family said no', () => {
    expect(getStatus([buildSteroid()], buildConfirmation('none'))).toMatchObject({
      answer: 'current',
      isConfirmed: false,
    });
  });

  test('does not start before the first day of a steroid', () => {
    const histories = [buildSteroid({ startDate: '2027-06-16' })];

    expect(getStatus(histories, buildConfirmation('none')).answer).toBe('none');
  });

  test.each([
    ['2027-06-15', 'current'],
    ['2027-06-14', 'stopped'],
    ['2026-06-15', 'stopped'],
    ['2026-06-13', 'none'],
  ])('for a last dose on %s is %s', (endDate, expected) => {
    expect(getStatus([buildSteroid({ endDate })], buildConfirmation('current')).answer).toBe(
      expected,
    );
  });

  test('stays while a steroid is paused', () => {
    const history = addStatusChange(buildSteroid(), 'paused', '2027-05-01 09:00');

    expect(getStatus([history])).toMatchObject({ answer: 'stopped', stopDate: '2027-05-01' });
  });

  test('stays when a confirmed steroid is deleted from the list', () => {
    expect(getStatus([], buildConfirmation('current')).answer).toBe('current');
  });

  test.each([
    [null, 'current'],
    ['2027-01-10', 'stopped'],
    ['2026-01-10', 'none'],
  ])('for a deleted steroid with stop date %s is %s', (stopDate, expected) => {
    const deleted = { stopDate, deletedDate: '2027-02-01' };

    expect(getStatus([], buildConfirmation('none'), [deleted]).answer).toBe(expected);
  });

  test('follows the end of a listed steroid after its duplicate was deleted', () => {
    const histories = [buildSteroid({ endDate: '2027-05-01' })];
    const duplicate = { stopDate: null, deletedDate: '2027-02-01' };

    expect(getStatus(histories, null, [duplicate]).answer).toBe('stopped');
  });

  test('follows a confirmation made after the listed steroid ended', () => {
    const histories = [buildSteroid({ endDate: '2024-06-01' })];

    expect(getStatus(histories, buildConfirmation('current')).answer).toBe('current');
  });

  test('ends a year after the stop date that the family gave', () => {
    expect(getStatus([], buildConfirmation('stopped', { stopDate: '2026-06-01' })).answer).toBe(
      'none',
    );
  });

  test('shows for any listed steroid of the past year, whatever the family answered', () => {
    const pastDate = (max: number) => fc.nat(max).map((dayCount) => addDays(TODAY, -dayCount));
    fc.assert(
      fc.property(
        fc.option(pastDate(365)),
        fc.constantFrom(...STEROID_ANSWERS),
        pastDate(900),
        (endDate, answer, date) => {
          const confirmation = {
            answer,
            confirmedDate: date,
            stopDate: answer === 'stopped' ? date : null,
          };

          expect(getStatus([buildSteroid({ endDate })], confirmation).answer).toMatch(
            /current|stopped/,
          );
        },
      ),
      { seed: 7 },
    );
  });
});

test('a typed allergy overrides "no known allergies"', () => {
  const input = {
    ...CARD_DETAILS,
    hasNoKnownAllergies: true,
    steroidAnswer: 'none',
    steroidStopDate: TODAY,
  };

  expect(buildCardFormSchema(TODAY).parse(input).hasNoKnownAllergies).toBe(false);
});

describe('a text limit', () => {
  const card = { ...CARD_DETAILS, steroidAnswer: 'none', steroidStopDate: TODAY };
  const contact = { name: 'Tom', relationship: '', phoneNumber: '112' };

  test.each([
    ['fullName', 80, buildCardFormSchema(TODAY), card],
    ['otherConditions', 200, buildCardFormSchema(TODAY), card],
    ['allergies', 200, buildCardFormSchema(TODAY), card],
    ['mobility', 200, buildCardFormSchema(TODAY), card],
    ['ventilation', 200, buildCardFormSchema(TODAY), card],
    ['name', 50, contactFormSchema, contact],
    ['relationship', 40, contactFormSchema, contact],
    ['text', 1500, sickDayPlanFormSchema, {}],
  ])('of %s is %d characters', (fieldName, maxLength, schema, input) => {
    const isAccepted = (length: number) =>
      schema.safeParse({ ...input, [fieldName]: 'x'.repeat(length) }).success;

    expect([isAccepted(maxLength), isAccepted(maxLength + 1)]).toEqual([true, false]);
  });
});

describe('a phone number', () => {
  const parseNumber = (phoneNumber: string) =>
    contactFormSchema.safeParse({ name: 'Tom', relationship: '', phoneNumber }).data?.phoneNumber;

  test.each([
    ['112', '112'],
    ['+44 (0)20 7946 0132', '+442079460132'],
    ['(030) 450/566-112', '030450566112'],
    ['\u202a+1 555\u2011010\u20110199\u202c', '+15550100199'],
    ['020 7946 0132,214', '02079460132,214'],
    ['\u0661\u0661\u0662', '112'],
  ])('typed as %s dials %s', (text, expected) => {
    expect(toDialString(parseNumber(text) ?? '')).toBe(expected);
  });

  test.each([
    '',
    '12',
    'ask reception',
    '020 7946 0132 ext 4',
    '07700 900461 / 07700 900218',
    '*21*0770#',
    '1'.repeat(18),
    '112,'.padEnd(31, '1'),
  ])('typed as "%s" is refused', (text) => {
    expect(parseNumber(text)).toBeUndefined();
  });
});
