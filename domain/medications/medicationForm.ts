import { z } from 'zod';

import { addDays, type LocalDate, type LocalTime } from '../time';
import { buildNumberSchema, buildTextSchema, encodeMessage } from '../validation';
import type { MedicationData, MedicationForm, Prescription, Recurrence, Regimen } from './records';
import { EVERY_DAY, ISO_WEEKDAYS } from './recurrence';

export const FREQUENCIES = ['daily', 'weekdays', 'interval', 'cycle'] as const;
export const MAX_TIME_COUNT = 12;
const MAX_NAME_LENGTH = 60;
const MAX_INSTRUCTIONS_LENGTH = 200;
const MAX_AS_NEEDED_DOSE_COUNT = 48;
const MAX_PERIOD_DAY_COUNT = 366;
const MAX_CYCLE_PHASE_DAY_COUNT = 180;

export type MedicationDetails = Pick<
  MedicationData,
  'name' | 'form' | 'instructions' | 'isSteroid'
>;

/** Numbers are as typed. Fields that the chosen type or frequency hides are ignored. */
export interface MedicationFormInput {
  name: string;
  /** `null` until a suggestion or the user answers. */
  isSteroid: boolean | null;
  form: MedicationForm;
  instructions: string;
  unit: string;
  type: Regimen['type'];
  /** An as-needed medicine uses the first amount. */
  times: { time: LocalTime; amount: string }[];
  maxPerDay: string;
  frequency: (typeof FREQUENCIES)[number];
  weekdays: number[];
  intervalDayCount: string;
  nextDoseDate: LocalDate;
  onDayCount: string;
  offDayCount: string;
  /** The day that `cyclePhase` and `cycleDay` describe: usually the day the form opened. */
  cycleDate: LocalDate;
  cyclePhase: 'on' | 'off';
  cycleDay: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** `null` until the user says whether later planned changes stay. */
  keepsLaterSteps: boolean | null;
}

export interface MedicationFormOutput {
  details: MedicationDetails;
  prescription: Prescription;
  keepsLaterSteps: boolean;
}

export interface MedicationFormRules {
  today: LocalDate;
  /** False for an edit, which must not change past days. */
  allowsPastStart: boolean;
  /** False if only the details change, which leaves the dates unused. */
  changesSchedule(prescription: Prescription): boolean;
  hasLaterSteps(startDate: LocalDate): boolean;
}

export const amountSchema = buildNumberSchema({
  isInteger: false,
  min: 0.0001,
  max: 1_000_000,
  rangeMessage: encodeMessage('medicationForm.errors.amount'),
});

const buildCountSchema = (min: number, max: number): z.ZodType<number, string> =>
  buildNumberSchema({ isInteger: true, min, max });

type FieldPath = (string | number)[];

/** Collects the issues of all fields, so that the form shows them together. */
class FieldReader {
  readonly issues: { path: FieldPath; message: string }[] = [];

  addIssue(path: FieldPath, message: string): void {
    this.issues.push({ path, message });
  }

  /** Returns `fallback` for invalid `text`, after recording its issue. */
  readField<Value>(
    path: FieldPath,
    schema: z.ZodType<Value, string>,
    text: string,
    fallback: Value,
  ): Value {
    const result = schema.safeParse(text);
    for (const { message } of result.error?.issues ?? []) this.addIssue(path, message);
    return result.success ? result.data : fallback;
  }
}

function readCycle(input: MedicationFormInput, reader: FieldReader): Recurrence {
  const readDayCount = (name: 'onDayCount' | 'offDayCount' | 'cycleDay', max: number): number =>
    reader.readField([name], buildCountSchema(1, max), input[name], max);
  const onDayCount = readDayCount('onDayCount', MAX_CYCLE_PHASE_DAY_COUNT);
  const offDayCount = readDayCount('offDayCount', MAX_CYCLE_PHASE_DAY_COUNT);
  const isOn = input.cyclePhase === 'on';
  const day = readDayCount('cycleDay', isOn ? onDayCount : offDayCount);
  const anchorDate = addDays(input.cycleDate, 1 - day - (isOn ? 0 : onDayCount));
  return { type: 'cycle', onDayCount, offDayCount, anchorDate };
}

function readRecurrence(
  input: MedicationFormInput,
  today: LocalDate,
  reader: FieldReader,
): Recurrence {
  switch (input.frequency) {
    case 'daily':
      return EVERY_DAY;
    case 'weekdays':
      if (input.weekdays.length === 0) {
        reader.addIssue(['weekdays'], encodeMessage('medicationForm.errors.weekdays'));
      }
      return {
        type: 'weekdays',
        weekdays: ISO_WEEKDAYS.filter((weekday) => input.weekdays.includes(weekday)),
      };
    case 'interval': {
      const schema = buildCountSchema(2, MAX_PERIOD_DAY_COUNT);
      const dayCount = reader.readField(['intervalDayCount'], schema, input.intervalDayCount, 0);
      // The pattern also runs backwards from its anchor, which would add an earlier dose.
      const firstDate = input.startDate > today ? input.startDate : today;
      if (dayCount > 0 && input.nextDoseDate >= addDays(firstDate, dayCount)) {
        reader.addIssue(['nextDoseDate'], encodeMessage('medicationForm.errors.nextDoseDate'));
      }
      return { type: 'interval', dayCount, anchorDate: input.nextDoseDate };
    }
    case 'cycle':
      return readCycle(input, reader);
  }
}

function readRegimen(input: MedicationFormInput, today: LocalDate, reader: FieldReader): Regimen {
  const readAmount = (index: number): number =>
    reader.readField(['times', index, 'amount'], amountSchema, input.times[index]?.amount ?? '', 0);
  if (input.type === 'asNeeded') {
    const schema = buildCountSchema(1, MAX_AS_NEEDED_DOSE_COUNT);
    const maxPerDay = reader.readField(['maxPerDay'], schema, input.maxPerDay, 0);
    return { type: 'asNeeded', amount: readAmount(0), maxPerDay };
  }
  const times = input.times.map(({ time }, index) => {
    if (input.times.findIndex((other) => other.time === time) < index) {
      reader.addIssue(['times', index, 'time'], encodeMessage('medicationForm.errors.sameTime'));
    }
    return { time, amount: readAmount(index) };
  });
  return {
    type: 'scheduled',
    times: times.sort((a, b) => a.time.localeCompare(b.time)),
    recurrence: readRecurrence(input, today, reader),
  };
}

function readPrescription(
  input: MedicationFormInput,
  today: LocalDate,
  reader: FieldReader,
): Prescription {
  const { startDate, endDate, unit } = input;
  return { startDate, endDate, unit, regimen: readRegimen(input, today, reader) };
}

/** Returns `null` while a field that decides the doses is invalid. */
export function parsePrescription(
  input: MedicationFormInput,
  today: LocalDate,
): Prescription | null {
  const reader = new FieldReader();
  const prescription = readPrescription(input, today, reader);
  return reader.issues.length === 0 ? prescription : null;
}

function checkScheduleChange(
  { startDate, endDate, keepsLaterSteps }: MedicationFormInput,
  rules: MedicationFormRules,
  reader: FieldReader,
): void {
  if (!rules.allowsPastStart && startDate < rules.today) {
    reader.addIssue(['startDate'], encodeMessage('medicationForm.errors.startDate'));
  }
  if (endDate && endDate < startDate) {
    reader.addIssue(['endDate'], encodeMessage('medicationForm.errors.endDate'));
  }
  if (keepsLaterSteps === null && rules.hasLaterSteps(startDate)) {
    reader.addIssue(['keepsLaterSteps'], encodeMessage('medicationForm.errors.laterSteps'));
  }
}

export function buildMedicationFormSchema(
  rules: MedicationFormRules,
): z.ZodType<MedicationFormOutput, MedicationFormInput> {
  return z.custom<MedicationFormInput>().transform((input, context) => {
    const reader = new FieldReader();
    const readText = (name: 'name' | 'instructions', min: number, max: number): string =>
      reader.readField([name], buildTextSchema({ min, max }), input[name], '');
    const name = readText('name', 1, MAX_NAME_LENGTH);
    if (input.isSteroid === null) {
      reader.addIssue(['isSteroid'], encodeMessage('medicationForm.errors.steroid'));
    }
    const instructions = readText('instructions', 0, MAX_INSTRUCTIONS_LENGTH);
    const prescription = readPrescription(input, rules.today, reader);
    if (rules.changesSchedule(prescription)) checkScheduleChange(input, rules, reader);
    for (const issue of reader.issues) context.addIssue({ code: 'custom', ...issue });
    return {
      details: { name, form: input.form, instructions, isSteroid: input.isSteroid ?? false },
      prescription,
      keepsLaterSteps: input.keepsLaterSteps ?? true,
    };
  });
}
