import type { TFunction } from 'i18next';

import type { CardDetails } from '@/domain/emergency/records';
import type { Profile } from '@/domain/profiles';
import type { LocalDate, LocalDateTime } from '@/domain/time';
import { createTrackerLabels, type TrackerLabels } from '@/domain/trackers/labels';
import type { Formatter } from '@/utils/format';

import type { Weight } from '../emergency/loadCard';
import { createMedicationLabels, type MedicationLabels } from '../medicationLabels';

/** Everything that words the emergency card and the visit report. */
export interface DocumentLabels extends Formatter, MedicationLabels, TrackerLabels {
  t: TFunction;
  /** Always with the year, since a document is read later. */
  formatFullDate(date: LocalDate): string;
  formatFullTime(moment: LocalDateTime): string;
  describeWeight(weight: Weight | null): string;
  describeAllergies(details: CardDetails | null): string;
  /** The diagnosis and the birth year. */
  describePatient(profile: Profile): string;
}

export function createDocumentLabels(t: TFunction, formatter: Formatter): DocumentLabels {
  const trackerLabels = createTrackerLabels(t, formatter);
  const formatFullDate = (date: LocalDate): string => formatter.formatDate(date, 'medium');
  return {
    ...formatter,
    ...createMedicationLabels(t, formatter),
    ...trackerLabels,
    t,
    formatFullDate,
    formatFullTime: ({ date, time }) =>
      t('common.dateAndTime', { date: formatFullDate(date), time: formatter.formatTime(time) }),
    describeWeight: (weight) =>
      weight
        ? t('emergencyCard.weightOn', {
            weight: trackerLabels.formatValue(weight.tracker, weight.entry.value),
            date: formatFullDate(weight.entry.localDate),
          })
        : t('emergencyCard.notRecorded'),
    describeAllergies: (details) =>
      details?.allergies ||
      t(
        details?.hasNoKnownAllergies
          ? 'emergencyCard.noKnownAllergies'
          : 'emergencyCard.notRecorded',
      ),
    describePatient: ({ birthYear }) =>
      [t('emergencyCard.diagnosis'), birthYear && t('emergencyCard.born', { year: birthYear })]
        .filter(Boolean)
        .join(' · '),
  };
}
