import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/navigation/SubScreen';
import { TrackerHistoryScreen } from '@/components/trackers/TrackerHistoryScreen';
import { useProfile } from '@/hooks/useProfileQueries';
import { useTracker } from '@/hooks/useTrackers';

export default function TrackerHistoryRoute(): ReactNode {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  const query = useTracker(trackerId);
  const profile = useProfile(query.data?.tracker.profileId);
  return (
    <QueryScreen query={query}>
      {(data) =>
        profile && <TrackerHistoryScreen key={data.tracker.id} profile={profile} {...data} />
      }
    </QueryScreen>
  );
}
