import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MedicationScreen } from '@/components/medications/MedicationScreen';
import { QueryScreen } from '@/components/navigation/SubScreen';
import { useMedication } from '@/hooks/useMedications';
import { useProfile } from '@/hooks/useProfileQueries';

export default function MedicationRoute(): ReactNode {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  const query = useMedication(medicationId);
  const profile = useProfile(query.data?.history.medication.profileId);
  return (
    <QueryScreen query={query}>
      {(data) => profile && <MedicationScreen key={medicationId} profile={profile} {...data} />}
    </QueryScreen>
  );
}
