import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen, QueryScreen } from '@/components/navigation/SubScreen';
import { CheckIn } from '@/components/trackers/checkIn/CheckIn';
import { useProfile } from '@/hooks/useProfileQueries';
import { useTrackerOverviews } from '@/hooks/useTrackers';
import type { Profile } from '@/domain/profiles';

function LoadedCheckIn({ profile }: { profile: Profile }): ReactNode {
  return (
    <QueryScreen query={useTrackerOverviews(profile.id)}>
      {(overviews) => <CheckIn profile={profile} overviews={overviews} />}
    </QueryScreen>
  );
}

export default function CheckInRoute(): ReactNode {
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  return profile ? <LoadedCheckIn key={profile.id} profile={profile} /> : <MissingScreen />;
}
