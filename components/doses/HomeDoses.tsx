import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { getDoseState } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { useDaySelection, useDoseLogs, type ProfileDoseLog } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';

import { ConflictNotices } from '../medications/ConflictNotices';
import { AddMedicationSheet } from '../medications/form/AddMedicationSheet';
import { getDoseLogHref } from '../medications/medicationRoutes';
import { RefillNotices } from '../medications/RefillNotices';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { Card, Divider } from '../ui/Card';
import { DateBar } from '../ui/DateBar';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/States';
import { DayDoses } from './DayDoses';
import { DaySummary } from './DaySummary';

function DoseCard({ log, now }: { log: ProfileDoseLog; now: number }): ReactNode {
  const { t } = useTranslation();
  const { profile, histories } = log;
  const name = profile.displayName;
  const doses = log.doses.filter(({ date }) => date === log.range.endDate);
  const nextDose = log.doses.find((dose) => getDoseState(dose, now) === 'due');
  const caption = t('doses.ofProfile', { name });
  const hasSummary = doses.length > 0;
  return (
    <>
      <ConflictNotices profile={profile} histories={histories} />
      <Card isFlush caption={hasSummary ? undefined : caption}>
        {hasSummary && <DaySummary {...{ caption, doses, nextDose, now }} />}
        <DayDoses log={log} now={now} startsWithDivider={hasSummary} />
        <Divider />
        <ListRow
          title={t('doseLog.title')}
          titleColor="accent"
          aria-label={t('doseLog.openFor', { name })}
          onPress={() => router.push(getDoseLogHref(profile.id))}
        />
      </Card>
      <RefillNotices profile={profile} histories={histories} />
    </>
  );
}

function FirstMedicationCard({ profile, onAdd }: { profile: Profile; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <ListRow
        leading={<IconBadge icon="medkit" size={44} />}
        title={t('doses.firstTitle', { name: profile.displayName })}
        subtitle={t('doses.firstMessage')}
        onPress={onAdd}
      />
    </Card>
  );
}

/** The doses of the active profile and, for a parent or caregiver, of each patient. */
export function HomeDoses(): ReactNode {
  const { t } = useTranslation();
  const { activeProfile, subjects } = useActiveProfile();
  const [firstSubject = activeProfile] = subjects;
  const now = useNow();
  const today = toLocalDateTime(now, firstSubject.timeZone).date;
  const { date, dayOffset, selectDate } = useDaySelection(today);
  const query = useDoseLogs(subjects, { instant: now, dayOffset, dayCount: 2 });
  const [addingFor, setAddingFor] = useState<Profile | null>(null);

  function renderLog(log: ProfileDoseLog): ReactNode {
    const { profile } = log;
    if (log.histories.length > 0) return <DoseCard key={profile.id} log={log} now={now} />;
    if (profile.role !== 'patient') return null;
    return (
      <FirstMedicationCard key={profile.id} profile={profile} onAdd={() => setAddingFor(profile)} />
    );
  }

  return (
    <QueryView query={query} errorNotice={t('doses.loadFailed')}>
      {(logs) => (
        <>
          {logs.some(({ histories }) => histories.length > 0) && (
            <>
              <ReminderBanner showsOffState={false} />
              <DateBar date={date} today={today} onChange={selectDate} />
            </>
          )}
          {logs.map(renderLog)}
          {addingFor && (
            <AddMedicationSheet profile={addingFor} onClose={() => setAddingFor(null)} />
          )}
        </>
      )}
    </QueryView>
  );
}
