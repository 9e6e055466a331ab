import { router, type Href } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/profiles';
import { usePatients } from '@/hooks/usePatients';

import { SubScreen } from '../navigation/SubScreen';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/States';

interface Props {
  title: string;
  PatientScreen: ComponentType<{ profile: Profile }>;
  getHref(profileId: string): Href;
}

/** Shows the screen of the account's only patient, or asks which patient is meant. */
export function PatientChoice({ title, PatientScreen, getHref }: Props): ReactNode {
  const { t } = useTranslation();
  const patients = usePatients();
  const [firstPatient] = patients;
  if (!firstPatient) {
    return (
      <SubScreen title={title} layout="centered">
        <EmptyState
          icon="person-add-outline"
          title={t('patientChoice.emptyTitle')}
          message={t('patientChoice.emptyMessage')}
          action={{
            label: t('patientChoice.openProfiles'),
            onPress: () => router.push('/profiles'),
          }}
        />
      </SubScreen>
    );
  }
  if (patients.length === 1) return <PatientScreen key={firstPatient.id} profile={firstPatient} />;
  return (
    <SubScreen title={title}>
      <ListCard caption={t('patientChoice.question')}>
        {patients.map((profile) => (
          <ListRow
            key={profile.id}
            title={profile.displayName}
            leading={<Avatar profile={profile} />}
            onPress={() => router.push(getHref(profile.id))}
          />
        ))}
      </ListCard>
    </SubScreen>
  );
}
