import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/navigation/SubScreen';
import { ProfileEditor } from '@/components/profiles/ProfileEditor';
import { useProfile } from '@/hooks/useProfileQueries';

export default function EditProfileRoute(): ReactNode {
  const { profileId, section } = useLocalSearchParams<{ profileId: string; section?: string }>();
  const profile = useProfile(profileId);
  return profile ? (
    <ProfileEditor profile={profile} showsRegionFirst={section === 'nearby'} />
  ) : (
    <MissingScreen />
  );
}
