import { groupBy } from '@/utils/collections';

import { addDays, type DateRange, type LocalDate } from '../time';
import {
  buildDoseLog,
  iterateScheduledDoses,
  listScheduledDoses,
  type Dose,
  type ScheduledDose,
} from './doses';
import { getFinalDate, type MedicationHistory } from './history';
import type { DoseEvent } from './records';
import { isEveryDay } from './recurrence';

const PREVIEW_DAY_COUNT = 62;
const MAX_PREVIEW_DAY_COUNT = 400;

/** Consecutive days with the same doses, or with none. */
export interface PreviewRun extends DateRange {
  /** The doses of `startDate`. */
  doses: ScheduledDose[];
  /** Whether the run goes on beyond `endDate`. */
  isOpenEnded: boolean;
}

/** Returns a date that is past the last planned change, its first dose and any end date. */
function getPreviewEndDate(
  history: MedicationHistory,
  startDate: LocalDate,
  timeZone: string,
): LocalDate {
  const getLatest = (dates: LocalDate[]): LocalDate => dates.sort().at(-1) ?? startDate;
  const lastStartDate = getLatest([startDate, ...history.timeline.map((step) => step.startDate)]);
  const [nextDose] = iterateScheduledDoses(history, timeZone, lastStartDate);
  const lastEventDate = getLatest([
    nextDose?.date ?? startDate,
    getFinalDate(history) ?? startDate,
  ]);
  const endDate = addDays(lastEventDate, PREVIEW_DAY_COUNT);
  const maxDate = addDays(startDate, MAX_PREVIEW_DAY_COUNT);
  return endDate < maxDate ? endDate : maxDate;
}

function serializeDoses(doses: ScheduledDose[]): string {
  return doses.map(({ time, amount, unit }) => `${time} ${amount} ${unit}`).join();
}

function isDaily({ timeline }: MedicationHistory): boolean {
  const regimen = timeline.at(-1)?.regimen;
  return regimen?.type === 'scheduled' && isEveryDay(regimen.recurrence);
}

/** Summarizes the doses from `startDate` on. */
export function listPreviewRuns(
  history: MedicationHistory,
  startDate: LocalDate,
  timeZone: string,
): PreviewRun[] {
  const endDate = getPreviewEndDate(history, startDate, timeZone);
  const dosesByDate = groupBy(
    listScheduledDoses(history, { startDate, endDate }, timeZone),
    (dose) => dose.date,
  );
  const runs: PreviewRun[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const doses = dosesByDate.get(date) ?? [];
    const run = runs.at(-1);
    if (run && serializeDoses(run.doses) === serializeDoses(doses)) run.endDate = date;
    else runs.push({ startDate: date, endDate: date, doses, isOpenEnded: false });
  }
  // The last run is cut off. Unless it goes on for good, the earlier runs show its pattern.
  const lastRun = runs.pop();
  if (!lastRun) return runs;
  const [laterDose] = iterateScheduledDoses(history, timeZone, lastRun.startDate);
  const isOpenEnded =
    lastRun.doses.length === 0 ? !laterDose : isDaily(history) && !getFinalDate(history);
  return isOpenEnded ? [...runs, { ...lastRun, isOpenEnded }] : runs;
}

/**
 * Whether an edit makes a dose due today at a new time although one was already taken today, as
 * when 08:00 is moved to 10:00 after the morning's dose.
 */
export function mayRepeatDose(
  before: MedicationHistory,
  after: MedicationHistory,
  marks: readonly DoseEvent[],
  today: LocalDate,
  timeZone: string,
): boolean {
  const listDoses = (history: MedicationHistory): Dose[] =>
    buildDoseLog([history], marks, { startDate: today, endDate: today }, timeZone).doses;
  const knownTimes = listDoses(before).map(({ time }) => time);
  return (
    marks.some(({ status, localDate }) => status === 'taken' && localDate === today) &&
    listDoses(after).some(({ time }) => !knownTimes.includes(time))
  );
}
