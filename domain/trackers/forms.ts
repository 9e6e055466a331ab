import { z } from 'zod';

import { formatNumberForInput } from '../numbers';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../time';
import { buildNumberSchema, buildTextSchema, encodeMessage } from '../validation';
import { getNumberRule, isTimedTest } from './catalogue';
import { UNABLE, VALUE_TYPES, type EntryData, type EntryValue, type Tracker } from './records';

export const MAX_NOTE_LENGTH = 500;
/** Stands for UNABLE in a form, whose value field holds text. */
export const UNABLE_INPUT = 'unable';

export const customTrackerFormSchema = z.object({
  label: buildTextSchema({ min: 1, max: 40 }),
  valueType: z.enum(VALUE_TYPES),
  unit: buildTextSchema({ max: 12 }),
});

export type CustomTrackerDetails = z.output<typeof customTrackerFormSchema>;

export interface EntryFormInput {
  /** As typed; `true` or `false` for a yes/no tracker, UNABLE_INPUT for a timed test. */
  value: string;
  /** `null` until the user picks one: a new entry is then timed when it is saved. */
  pickedTime: LocalDateTime | null;
  note: string;
}

interface EntryFormContext {
  tracker: Tracker;
  timeZone: string;
  getNow: () => number;
  /** The entry being edited. */
  original?: EntryData;
}

type EntryTime = Pick<EntryData, 'recordedAt' | 'localDate' | 'localTime'>;

function buildValueSchema(tracker: Tracker): z.ZodType<EntryValue, string> {
  switch (tracker.valueType) {
    case 'boolean':
      return z.stringbool({ error: encodeMessage('entries.chooseYesOrNo') });
    case 'text':
      return buildTextSchema({ min: 1, max: MAX_NOTE_LENGTH });
    default:
      return z
        .string()
        .transform((text) => (text === UNABLE_INPUT && isTimedTest(tracker) ? UNABLE : text))
        .pipe(buildNumberSchema(getNumberRule(tracker)).nullable());
  }
}

export function buildAnswerFormSchema(
  tracker: Tracker,
): z.ZodType<{ value: EntryValue }, { value: string }> {
  return z.object({ value: buildValueSchema(tracker) });
}

export function formatValueForInput(value: EntryValue, decimalSeparator: string): string {
  if (value === UNABLE) return UNABLE_INPUT;
  return typeof value === 'number' ? formatNumberForInput(value, decimalSeparator) : String(value);
}

export function buildEntryTime(recordedAt: number, timeZone: string): EntryTime {
  const { date, time } = toLocalDateTime(recordedAt, timeZone);
  return { recordedAt, localDate: date, localTime: time };
}

export function buildEntryFormSchema({
  tracker,
  timeZone,
  getNow,
  original,
}: EntryFormContext): z.ZodType<EntryData, EntryFormInput> {
  const timeSchema = z.custom<LocalDateTime | null>().transform((picked, context): EntryTime => {
    // An unchanged time is valid even if it is ahead of this clock: another phone's may be wrong.
    const isUnchanged =
      !picked || (picked.date === original?.localDate && picked.time === original.localTime);
    if (original && isUnchanged) {
      const { recordedAt, localDate, localTime } = original;
      return { recordedAt, localDate, localTime };
    }
    const now = getNow();
    const recordedAt = picked ? toInstant(picked, timeZone) : now;
    if (recordedAt > now) context.addIssue(encodeMessage('validation.futureTime'));
    return buildEntryTime(recordedAt, timeZone);
  });
  return z
    .object({
      value: buildValueSchema(tracker),
      pickedTime: timeSchema,
      note: buildTextSchema({ max: MAX_NOTE_LENGTH }),
    })
    .transform(({ value, pickedTime, note }) => ({
      trackerId: tracker.id,
      ...pickedTime,
      value,
      note,
    }));
}
