import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseLogScreen } from '@/components/doses/DoseLogScreen';
import { MissingScreen } from '@/components/navigation/SubScreen';
import { useProfile } from '@/hooks/useProfileQueries';

export default function DoseLogRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ profileId: string; medicationId?: string }>();
  const profile = useProfile(parameters.profileId);
  if (!profile) return <MissingScreen />;
  return <DoseLogScreen profile={profile} initialMedicationId={parameters.medicationId} />;
}
