import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getNearestSchedule,
  getStatus,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { MedicationStatus } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toInstant, type LocalDate } from '@/domain/time';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useLocalNow } from '@/hooks/useNow';

import { MedicationRow } from '../medications/MedicationRow';
import { ListCard } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { MarkSheet, type MarkDraft } from './MarkSheet';

interface Props {
  profile: Profile;
  histories: readonly MedicationHistory[];
  /** The day that the dose starts on. */
  date: LocalDate;
  onClose(): void;
}

/** Asks which of several medicines an as-needed or extra dose was of, then for its details. */
export function ExtraDoseSheet({ profile, histories, date, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeAmounts, describeFrequency } = useMedicationLabels();
  const localNow = useLocalNow(profile.timeZone);
  const [selectedHistory, setSelectedHistory] = useState<MedicationHistory | null>(null);

  const getStatusOnDate = (history: MedicationHistory): MedicationStatus =>
    getStatus(history, { date, time: localNow.time });
  const sortedHistories = [
    ...histories.filter((history) => getStatusOnDate(history) === 'active'),
    ...histories.filter((history) => getStatusOnDate(history) !== 'active'),
  ];

  function renderMarkSheet(history: MedicationHistory): ReactNode {
    const { regimen, unit } = getNearestSchedule(history, date);
    const amount = regimen.type === 'asNeeded' ? regimen.amount : (regimen.times[0]?.amount ?? 0);
    const isToday = date === localNow.date;
    const draft: MarkDraft = {
      subject: { medication: history.medication, amount, unit },
      suggestedAt: isToday ? undefined : toInstant({ date, time: '12:00' }, profile.timeZone),
    };
    return <MarkSheet {...{ profile, draft, histories, onClose }} />;
  }

  function renderRow(history: MedicationHistory): ReactNode {
    const schedule = getNearestSchedule(history, date);
    const status = getStatusOnDate(history);
    const lines =
      status === 'active'
        ? [describeAmounts(schedule, '\n'), describeFrequency(schedule)]
        : [t(`medicationStatuses.${status}`)];
    return (
      <MedicationRow
        key={history.medication.id}
        medication={history.medication}
        lines={lines}
        onPress={() => setSelectedHistory(history)}
      />
    );
  }

  if (histories.length === 1 && histories[0]) return renderMarkSheet(histories[0]);
  return (
    <Sheet title={t('doseLog.chooseMedicine')} subtitle={t('doseLog.chooseHint')} onClose={onClose}>
      <ListCard>{sortedHistories.map(renderRow)}</ListCard>
      {selectedHistory && renderMarkSheet(selectedHistory)}
    </Sheet>
  );
}
