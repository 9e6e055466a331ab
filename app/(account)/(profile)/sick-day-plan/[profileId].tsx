import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SickDayPlanScreen } from '@/components/emergency/SickDayPlanScreen';
import { MissingScreen } from '@/components/navigation/SubScreen';
import { useProfile } from '@/hooks/useProfileQueries';

export default function SickDayPlanRoute(): ReactNode {
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  return profile ? <SickDayPlanScreen profile={profile} /> : <MissingScreen />;
}
