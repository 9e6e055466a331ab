import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Profile } from '@/domain/profiles';
import { useProfile } from '@/hooks/useProfileQueries';

import { MissingScreen } from '../navigation/SubScreen';

/** Renders `Screen` for the route's `profileId`, or the missing state once that is deleted. */
export function ProfileRoute({
  Screen,
}: {
  Screen: ComponentType<{ profile: Profile }>;
}): ReactNode {
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  return profile ? <Screen key={profile.id} profile={profile} /> : <MissingScreen />;
}
