import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/navigation/SubScreen';
import { WeeklyRecap } from '@/components/trackers/recap/WeeklyRecap';
import { useProfile } from '@/hooks/useProfileQueries';

export default function RecapRoute(): ReactNode {
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  return profile ? <WeeklyRecap key={profile.id} profile={profile} /> : <MissingScreen />;
}
