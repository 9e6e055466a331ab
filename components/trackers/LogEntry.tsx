import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { buildEntryFormSchema, formatValueForInput } from '@/domain/trackers/forms';
import { entryKind, type Entry, type Tracker } from '@/domain/trackers/records';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import { SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { EntryFields } from './EntryFields';
import { getHistoryHref } from './trackerRoutes';

interface Props {
  profile: Profile;
  tracker: Tracker;
  latestEntry: Entry | null;
  /** The entry to edit, or `null` for a new one. */
  entry: Entry | null;
}

export function LogEntry({ profile, tracker, latestEntry, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { records, database } = useAccount();
  const { getNow } = useAdapters().clock;
  const { decimalSeparator } = useFormatter();
  const { getTrackerName } = useTrackerLabels();
  const confirmSave = useSaveFeedback();
  const { timeZone } = profile;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      buildEntryFormSchema({ tracker, timeZone, getNow, original: entry ?? undefined }),
    ),
    defaultValues: {
      value: entry ? formatValueForInput(entry.value, decimalSeparator) : '',
      pickedTime: entry && { date: entry.localDate, time: entry.localTime },
      note: entry?.note ?? '',
    },
  });
  const guard = useDiscardGuard(formState.isDirty);

  async function returnToTracker(): Promise<void> {
    // The history below is reloading. Waiting for that saves a frame with the old entries.
    await database.waitUntilIdle();
    guard.leaveScreen(() => router.dismissTo(getHistoryHref(tracker.id)));
  }

  const saving = useAction(() =>
    handleSubmit(async (data) => {
      await records.commitWrites([
        buildSave(entryKind, { ...data, id: entry?.id, profileId: profile.id }),
      ]);
      await returnToTracker();
      confirmSave(t('entries.saved'));
    })(),
  );
  const restoration = useAction(
    (deleted: Entry) => records.commitWrites([buildSave(entryKind, deleted)]),
    {
      showsErrorToast: true,
    },
  );
  const deletion = useAction(async (deleted: Entry) => {
    await records.commitWrites([buildDeletion(entryKind, deleted)]);
    await returnToTracker();
    confirmSave(t('entries.deleted'), {
      label: t('common.undo'),
      onPress: () => restoration.run(deleted),
    });
  });

  const footer = (
    <>
      <ErrorText message={saving.errorMessage ?? deletion.errorMessage} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <SubScreen
      title={getTrackerName(tracker)}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={footer}
    >
      <EntryFields
        control={control}
        tracker={tracker}
        latestValue={latestEntry?.value}
        timeZone={timeZone}
      />
      {entry && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('entries.delete')}
          onPress={() => deletion.run(entry)}
        />
      )}
      <DiscardSheet {...guard} />
    </SubScreen>
  );
}
