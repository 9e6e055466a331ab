import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { listDoseChanges } from '@/domain/medications/doseChanges';
import { getCycleDayOn } from '@/domain/medications/doses';
import {
  getFinalDate,
  getNearestSchedule,
  getStatus,
  getStopDate,
  isPastFinalDate,
  listConflictingSchedules,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { Schedule } from '@/domain/medications/records';
import type { EditIntent } from '@/domain/medications/scheduleEdits';
import type { Profile } from '@/domain/profiles';
import type { LocalDate, LocalDateTime } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import type { MedicationRecords } from '@/hooks/useMedications';
import { useLocalNow } from '@/hooks/useNow';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { EditMedicationSheet } from './form/EditMedicationSheet';
import { MedicationIcon } from './MedicationIcon';
import { getDoseLogHref } from './medicationRoutes';
import { PlannedSteps } from './PlannedSteps';
import { StatusActionList, StatusActionSheet, type StatusAction } from './StatusActions';
import { SupplyCard } from './SupplyCard';

interface OverviewProps {
  history: MedicationHistory;
  localNow: LocalDateTime;
  onResume(): void;
}

function Overview({ history, localNow, onResume }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const { describeDate } = useDateLabels();
  const { describeAmounts, describeFrequency, describeCycleDay } = useMedicationLabels();
  const { medication } = history;
  const today = localNow.date;
  const schedule = getNearestSchedule(history, today);
  const status = getStatus(history, localNow);
  const stopDate = getStopDate(history, localNow);
  const finalDate = getFinalDate(history);
  const cycleDay = status === 'active' && getCycleDayOn(history, today);
  const tags = [
    t(`medicationForms.${medication.form}`),
    medication.isSteroid && t('medications.steroid'),
    cycleDay && describeCycleDay(cycleDay),
    schedule.startDate > today &&
      t('medications.starts', { date: describeDate(schedule.startDate, today) }),
    finalDate && t('medications.lastDay', { date: describeDate(finalDate, today) }),
  ];
  return (
    <>
      {status !== 'active' && stopDate && (
        <Banner
          icon={status === 'paused' ? 'pause-circle' : 'stop-circle'}
          title={t(`medications.stoppedOn.${status}`, { date: describeDate(stopDate, today) })}
          message={t('medications.stoppedMessage')}
          action={
            status === 'paused'
              ? { label: t('medications.actions.active.label'), onPress: onResume }
              : undefined
          }
        />
      )}
      <ListCard>
        <Row style={styles.overview}>
          <MedicationIcon medication={medication} />
          <Column gap="none" isFlexible>
            <Text variant="heading">{describeAmounts(schedule, '\n')}</Text>
            <Text>{describeFrequency(schedule)}</Text>
            <Text variant="small">{tags.filter(Boolean).join(' · ')}</Text>
          </Column>
        </Row>
        {medication.instructions !== '' && (
          <ListRow
            leading={<IconBadge icon="document-text" size={44} />}
            title={medication.instructions}
            subtitle={t('medications.instructions')}
          />
        )}
      </ListCard>
    </>
  );
}

interface ConflictProps {
  versions: Schedule[];
  today: LocalDate;
  onPick(version: Schedule): void;
}

function ScheduleConflict({ versions, today, onPick }: ConflictProps): ReactNode {
  const { t } = useTranslation();
  const { describeDate, describeInstant } = useDateLabels();
  const { describeSchedule } = useMedicationLabels();
  function describeDates({ startDate, endDate, createdAt }: Schedule): string {
    const lines = [
      t('medications.stepFrom', { date: describeDate(startDate, today) }),
      endDate && t('medications.lastDay', { date: describeDate(endDate, today) }),
      t('medications.savedAt', { time: describeInstant(createdAt) }),
    ];
    return lines.filter(Boolean).join('\n');
  }
  return (
    <>
      <Banner
        tone="warning"
        title={t('medications.conflictTitle')}
        message={t('medications.conflictMessage')}
      />
      <ListCard caption={t('medications.conflictCaption')}>
        {versions.map((version) => (
          <ListRow
            key={version.id}
            title={describeSchedule(version)}
            subtitle={describeDates(version)}
            onPress={() => onPick(version)}
          />
        ))}
      </ListCard>
    </>
  );
}

function PastChanges(props: { history: MedicationHistory; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeSchedule } = useMedicationLabels();
  const range = { startDate: '0000-01-01', endDate: props.today };
  const changes = listDoseChanges([props.history], range).reverse();
  if (changes.length === 0) return null;
  return (
    <ListCard caption={t('medications.pastChanges')}>
      {changes.map(({ type, date, schedule }, index) => (
        <ListRow
          key={index}
          title={t(`medications.changeTypes.${type}`, { date: formatDate(date, 'medium') })}
          subtitle={
            type === 'started' || type === 'changed' ? describeSchedule(schedule) : undefined
          }
        />
      ))}
    </ListCard>
  );
}

export function MedicationScreen(props: MedicationRecords & { profile: Profile }): ReactNode {
  const { profile, history, recentMarks } = props;
  const { t } = useTranslation();
  const localNow = useLocalNow(profile.timeZone);
  const today = localNow.date;
  const [intent, setIntent] = useState<EditIntent | null>(null);
  const [askedAction, setAskedAction] = useState<StatusAction | null>(null);
  const { medication } = history;
  const status = getStatus(history, localNow);
  const versions = listConflictingSchedules(history);
  const hasConflict = versions.length > 0;

  function selectAction(action: StatusAction): void {
    // Resuming a medication that is past its last day needs a new schedule.
    if (action === 'active' && isPastFinalDate(history, today)) setIntent({ type: 'restart' });
    else setAskedAction(action);
  }

  const footer = !hasConflict && (
    <Button
      icon="create-outline"
      label={t('medicationForm.titles.edit')}
      onPress={() => setIntent({ type: 'edit' })}
    />
  );
  return (
    <SubScreen
      title={medication.name}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={footer}
    >
      {hasConflict && (
        <ScheduleConflict
          versions={versions}
          today={today}
          onPick={(version) => setIntent({ type: 'resolve', version })}
        />
      )}
      <Overview history={history} localNow={localNow} onResume={() => selectAction('active')} />
      {!hasConflict && status !== 'ended' && (
        <PlannedSteps
          {...{ profile, history, today }}
          onPlanStep={() => setIntent({ type: 'step' })}
        />
      )}
      {status !== 'ended' && <SupplyCard {...{ profile, history, today }} />}
      <ListCard>
        <ListRow
          leading={<IconBadge icon="calendar" size={44} />}
          title={t('doseLog.title')}
          subtitle={t('doseLog.openHint')}
          onPress={() => router.push(getDoseLogHref(profile.id, medication.id))}
        />
      </ListCard>
      <PastChanges history={history} today={today} />
      <StatusActionList status={status} onSelect={selectAction} />
      {askedAction && (
        <StatusActionSheet
          {...{ profile, medication }}
          action={askedAction}
          onClose={() => setAskedAction(null)}
        />
      )}
      {intent && (
        <EditMedicationSheet
          {...{ profile, history, recentMarks, intent }}
          onClose={() => setIntent(null)}
        />
      )}
    </SubScreen>
  );
}

const styles = StyleSheet.create({ overview: { gap: 12, padding: SPACING.md } });
