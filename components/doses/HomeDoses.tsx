import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { calculateAdherence } from '@/domain/medications/adherence';
import { getDoseState, type Dose } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { useDaySelection, useDoseLogs, type ProfileDoseLog } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';

import { MedicationNotices } from '../medications/MedicationNotices';
import { getDoseLogHref } from '../medications/medicationRoutes';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { Card, Divider } from '../ui/Card';
import { DateBar } from '../ui/DateBar';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Ring } from '../ui/Ring';
import { QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { DayDoses } from './DayDoses';

interface SummaryProps {
  doses: Dose[];
  /** The first dose that is still due, which may be last night's. */
  nextDose: Dose | undefined;
  now: number;
}

function DaySummary({ doses, nextDose, now }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { taken, missed } = calculateAdherence(doses, now);
  const total = doses.length;
  const missedLabel = t('doses.summary.missed', { count: missed });

  function getHeadline(): string {
    if (nextDose && nextDose.dueAt <= now) return t('doses.summary.dueNow');
    if (nextDose) return t('doses.summary.next', { time: formatTime(nextDose.time) });
    if (missed > 0) return missedLabel;
    return t(taken === total ? 'doses.summary.allTaken' : 'doses.summary.allRecorded');
  }

  const takenLabel = t('doses.takenOf', { taken, total });
  return (
    <Row gap="md" wraps style={styles.summary}>
      <Ring
        progress={taken / total}
        value={`${taken}/${total}`}
        caption={t('doses.ringCaption')}
        label={takenLabel}
      />
      <Column gap="xs" style={styles.summaryText}>
        <Text variant="title">{getHeadline()}</Text>
        {nextDose && missed > 0 && <Text color="warning">{missedLabel}</Text>}
        {nextDose && <Text color="secondaryText">{t('doses.summary.tapHint')}</Text>}
      </Column>
    </Row>
  );
}

function DoseCard({ log, now }: { log: ProfileDoseLog; now: number }): ReactNode {
  const { t } = useTranslation();
  const { profile } = log;
  const name = profile.displayName;
  const doses = log.doses.filter(({ date }) => date === log.range.endDate);
  const nextDose = log.doses.find((dose) => getDoseState(dose, now) === 'due');
  return (
    <>
      <MedicationNotices profile={profile} histories={log.histories} />
      <Card isFlush caption={t('doses.ofProfile', { name })}>
        {doses.length > 0 && <DaySummary doses={doses} nextDose={nextDose} now={now} />}
        <DayDoses log={log} now={now} startsWithDivider={doses.length > 0} />
        <Divider />
        <ListRow
          title={t('doseLog.title')}
          titleColor="accent"
          aria-label={t('doseLog.openFor', { name })}
          onPress={() => router.push(getDoseLogHref(profile.id))}
        />
      </Card>
    </>
  );
}

function FirstMedicineCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { selectSubject } = useActiveProfile();
  function openMedications(): void {
    selectSubject(profile.id);
    router.navigate('/medications');
  }
  return (
    <Card isFlush>
      <ListRow
        leading={<IconBadge icon="medkit" size={44} />}
        title={t('doses.firstTitle', { name: profile.displayName })}
        subtitle={t('doses.firstMessage')}
        onPress={openMedications}
      />
    </Card>
  );
}

/** The doses of the active profile and, for a parent or caregiver, of each patient. */
export function HomeDoses(): ReactNode {
  const { activeProfile, subjects } = useActiveProfile();
  const [firstSubject = activeProfile] = subjects;
  const now = useNow();
  const today = toLocalDateTime(now, firstSubject.timeZone).date;
  const { date, dayOffset, selectDate } = useDaySelection(today);
  const query = useDoseLogs(subjects, { instant: now, dayOffset, dayCount: 2 });

  function renderLog(log: ProfileDoseLog): ReactNode {
    const { profile } = log;
    if (log.histories.length > 0) return <DoseCard key={profile.id} log={log} now={now} />;
    return profile.role === 'patient' && <FirstMedicineCard key={profile.id} profile={profile} />;
  }

  return (
    <QueryView query={query}>
      {(logs) => (
        <>
          {logs.some(({ histories }) => histories.length > 0) && (
            <>
              <ReminderBanner showsOffState={false} />
              <DateBar date={date} today={today} onChange={selectDate} />
            </>
          )}
          {logs.map(renderLog)}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md, paddingTop: 12 },
  summaryText: { flexGrow: 1, flexBasis: 110 },
});
