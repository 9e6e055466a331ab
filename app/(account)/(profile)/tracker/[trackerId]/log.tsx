import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/navigation/SubScreen';
import { LogEntry } from '@/components/trackers/LogEntry';
import { useProfile } from '@/hooks/useProfileQueries';
import { useEntryDraft } from '@/hooks/useTrackers';

export default function LogEntryRoute(): ReactNode {
  const { trackerId, entryId } = useLocalSearchParams<{ trackerId: string; entryId?: string }>();
  const query = useEntryDraft(trackerId, entryId);
  const profile = useProfile(query.data?.tracker.profileId);
  return (
    <QueryScreen query={query}>
      {({ tracker, latestEntry, entry }) =>
        profile && (
          <LogEntry
            key={entry?.id ?? tracker.id}
            profile={profile}
            tracker={tracker}
            latestEntry={latestEntry}
            entry={entry}
          />
        )
      }
    </QueryScreen>
  );
}
