import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import {
  getNearestSchedule,
  getStatus,
  getStopDate,
  listSchedulesAfter,
  type MedicationHistory,
} from '@/domain/medications/history';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMedicationHistories } from '@/hooks/useMedications';
import { useLocalNow } from '@/hooks/useNow';
import { groupBy } from '@/utils/collections';

import { TabScreen } from '../navigation/TabScreen';
import { SubjectSwitcher } from '../profiles/SubjectSwitcher';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { ReminderCoverage } from '../reminders/ReminderCoverage';
import { SyncIndicator } from '../sync/SyncIndicator';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState, QueryView } from '../ui/States';
import { ConflictNotices } from './ConflictNotices';
import { AddMedicationSheet } from './form/AddMedicationSheet';
import { getDoseLogHref, getMedicationHref } from './medicationRoutes';
import { MedicationRow } from './MedicationRow';
import { RefillNotices } from './RefillNotices';

const STATUSES = ['active', 'paused', 'ended'] as const;

export function MedicationList(): ReactNode {
  const { t } = useTranslation();
  const { subject } = useActiveProfile();
  const query = useMedicationHistories(subject.id);
  const localNow = useLocalNow(subject.timeZone);
  const today = localNow.date;
  const { describeDate } = useDateLabels();
  const { describeAmounts, describeFrequency } = useMedicationLabels();
  const [isAdding, setIsAdding] = useState(false);

  function describeNextEvent(history: MedicationHistory): string | undefined {
    const status = getStatus(history, localNow);
    const stopDate = getStopDate(history, localNow);
    if (status !== 'active' && stopDate) {
      return t(`medications.stoppedOn.${status}`, { date: describeDate(stopDate, today) });
    }
    const [step] = listSchedulesAfter(history, today);
    const key = step === history.timeline[0] ? 'medications.starts' : 'medications.changes';
    return step && t(key, { date: describeDate(step.startDate, today) });
  }

  function renderRow(history: MedicationHistory): ReactNode {
    const { medication } = history;
    const schedule = getNearestSchedule(history, today);
    const lines = [
      describeAmounts(schedule, '\n'),
      describeFrequency(schedule),
      describeNextEvent(history),
    ];
    return (
      <MedicationRow
        key={medication.id}
        medication={medication}
        lines={lines}
        onPress={() => router.push(getMedicationHref(medication.id))}
      />
    );
  }

  function renderLists(histories: MedicationHistory[]): ReactNode {
    if (histories.length === 0) {
      const message = t('medications.emptyMessage', { name: subject.displayName });
      return <EmptyState icon="medkit" title={t('medications.emptyTitle')} message={message} />;
    }
    const historiesByStatus = groupBy(histories, (history) => getStatus(history, localNow));
    return (
      <>
        <ReminderBanner />
        <ConflictNotices profile={subject} histories={histories} />
        <RefillNotices profile={subject} histories={histories} />
        <ListCard>
          <ListRow
            leading={<IconBadge icon="calendar" size={44} />}
            title={t('doseLog.title')}
            subtitle={t('doseLog.openHint')}
            onPress={() => router.push(getDoseLogHref(subject.id))}
          />
        </ListCard>
        {STATUSES.filter((status) => historiesByStatus.has(status)).map((status) => (
          <ListCard key={status} caption={t(`medicationStatuses.${status}`)}>
            {historiesByStatus.get(status)?.map(renderRow)}
          </ListCard>
        ))}
        <ReminderCoverage />
      </>
    );
  }

  return (
    <TabScreen
      title={t('medications.tab')}
      mainAction={{ label: t('medications.add'), onPress: () => setIsAdding(true) }}
    >
      <SubjectSwitcher />
      <QueryView query={query}>{renderLists}</QueryView>
      <SyncIndicator />
      {isAdding && <AddMedicationSheet profile={subject} onClose={() => setIsAdding(false)} />}
    </TabScreen>
  );
}
