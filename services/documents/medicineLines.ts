import { getCycleDayOn } from '@/domain/medications/doses';
import {
  getNearestSchedule,
  getStatus,
  getStopDate,
  listConflictingSchedules,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { Medication } from '@/domain/medications/records';
import type { LocalDateTime } from '@/domain/time';

import type { DocumentLabels } from './documentLabels';

export interface MedicineLine {
  medication: Medication;
  amounts: string;
  frequency: string;
  /** Today's day of an on/off cycle, or an empty string. */
  cycleDay: string;
  /** Why the schedule is not simply in force: a pause, a later start or a conflict. */
  notices: string[];
}

function describeMedicine(
  history: MedicationHistory,
  now: LocalDateTime,
  labels: DocumentLabels,
): MedicineLine {
  const { t, formatFullDate } = labels;
  const schedule = getNearestSchedule(history, now.date);
  const pauseDate = getStopDate(history, now);
  const cycleDay = pauseDate ? null : getCycleDayOn(history, now.date);
  const notices = [
    pauseDate && t('emergencyCard.pausedSince', { date: formatFullDate(pauseDate) }),
    schedule.startDate > now.date &&
      t('emergencyCard.startsOn', { date: formatFullDate(schedule.startDate) }),
    schedule.endDate && t('emergencyCard.lastDay', { date: formatFullDate(schedule.endDate) }),
    listConflictingSchedules(history).length > 0 && t('emergencyCard.conflictingSchedule'),
  ];
  return {
    medication: history.medication,
    amounts: labels.describeAmounts(schedule),
    frequency: labels.describeFrequency(schedule),
    cycleDay: cycleDay ? labels.describeCycleDay(cycleDay) : '',
    notices: notices.filter((notice) => typeof notice === 'string'),
  };
}

/** Describes the medicines that have not ended, steroids first. */
export function listMedicineLines(
  histories: readonly MedicationHistory[],
  now: LocalDateTime,
  labels: DocumentLabels,
): MedicineLine[] {
  return histories
    .filter((history) => getStatus(history, now) !== 'ended')
    .sort((a, b) => Number(b.medication.isSteroid) - Number(a.medication.isSteroid))
    .map((history) => describeMedicine(history, now, labels));
}
