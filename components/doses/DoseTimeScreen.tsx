import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useProfiles } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { SNOOZE_MINUTES } from '@/domain/reminders/settings';
import { toLocalDateTime } from '@/domain/time';
import { useDoseLogs, type ProfileDoseLog } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';
import { useSnooze } from '@/hooks/useReminderResponses';
import { useReminderSettings } from '@/hooks/useReminderSettings';
import { useSyncSelector } from '@/hooks/useSession';

import { ConflictNotices } from '../medications/ConflictNotices';
import { RefillNotices } from '../medications/RefillNotices';
import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { SyncIndicator } from '../sync/SyncIndicator';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState, QueryView } from '../ui/States';
import { DoseGroups } from './DoseGroups';
import { MarkSheet, type MarkDraft } from './MarkSheet';

/** Synchronizes, since another phone may have marked these doses while this app was closed. */
function SyncCheck(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const [isChecking, setIsChecking] = useState(true);
  const hasFailed = useSyncSelector(({ errorCode }) => errorCode !== null);

  useEffect(() => {
    void sync.synchronize().then(() => setIsChecking(false));
  }, [sync]);

  // One banner throughout, so that the doses do not move under a finger when the check ends.
  if (isChecking) return <Banner icon="sync" message={t('doses.checking')} />;
  if (hasFailed) {
    return <Banner tone="warning" icon="cloud-offline" message={t('doses.notChecked')} />;
  }
  return <Banner icon="cloud-done" message={t('doses.checked')} />;
}

function ProfileDoses({ log, now }: { log: ProfileDoseLog; now: number }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<MarkDraft | null>(null);
  const { profile, doses, histories } = log;
  const date = toLocalDateTime(now, profile.timeZone).date;
  const dueHistories = histories.filter(({ medication }) =>
    doses.some((dose) => dose.medication.id === medication.id),
  );
  return (
    <>
      <ConflictNotices profile={profile} histories={dueHistories} />
      <Card isFlush caption={t('doses.ofProfile', { name: profile.displayName })}>
        <DoseGroups {...{ profile, doses, date, now }} onOpenDraft={setDraft} />
        {draft && <MarkSheet {...{ profile, draft, histories }} onClose={() => setDraft(null)} />}
      </Card>
      <RefillNotices profile={profile} histories={dueHistories} />
    </>
  );
}

/** What a reminder opens: the doses of all profiles that are due at `dueAt`. */
export function DoseTimeScreen({ dueAt }: { dueAt: number }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useNow();
  const query = useDoseLogs(useProfiles().profiles, { instant: dueAt, dayCount: 2 });
  const { settings, status } = useReminderSettings();
  const snooze = useSnooze();
  const logs = (query.data ?? [])
    .map((log) => ({ ...log, doses: log.doses.filter((dose) => dose.dueAt === dueAt) }))
    .filter(({ doses }) => doses.length > 0);
  const doses = logs.flatMap((log) => log.doses);
  const canRemind = settings.isEnabled && status.permissions?.status === 'granted';

  function renderFooter(): ReactNode {
    // "Done" beside an unmarked dose would read as if it marked that dose.
    if (doses.every(({ marks }) => marks.length > 0)) {
      return <Button label={t('common.done')} onPress={navigateBack} />;
    }
    if (!canRemind) {
      return <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />;
    }
    return (
      <Button
        variant="secondary"
        icon="alarm-outline"
        label={t('doseReminders.snooze', { count: SNOOZE_MINUTES })}
        onPress={() => snooze(dueAt).then(navigateBack)}
      />
    );
  }

  const title = doses[0]
    ? t('doses.timeTitle', { time: formatTime(doses[0].time) })
    : t('doses.timeFallbackTitle');
  return (
    <SubScreen title={title} footer={query.status === 'ready' && renderFooter()}>
      <SyncCheck />
      <QueryView query={query}>
        {() =>
          logs.length > 0 ? (
            logs.map((log) => <ProfileDoses key={log.profile.id} log={log} now={now} />)
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('doses.nothingAtTitle')}
              message={t('doses.nothingAtMessage')}
            />
          )
        }
      </QueryView>
      <SyncIndicator />
    </SubScreen>
  );
}
