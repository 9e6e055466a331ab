import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getStatus,
  listConflictingSchedules,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import { useLocalNow } from '@/hooks/useNow';

import { Banner } from '../ui/Banner';
import { getMedicationHref } from './medicationRoutes';

interface Props {
  profile: Profile;
  histories: readonly MedicationHistory[];
}

/** A notice for each of `histories` whose schedule two phones changed in different ways. */
export function ConflictNotices({ profile, histories }: Props): ReactNode {
  const { t } = useTranslation();
  const localNow = useLocalNow(profile.timeZone);
  return histories
    .filter((history) => getStatus(history, localNow) !== 'ended')
    .filter((history) => listConflictingSchedules(history).length > 0)
    .map(({ medication: { id, name } }) => (
      <Banner
        key={id}
        tone="warning"
        title={t('medications.conflictTitle')}
        message={t('medications.conflictNotice', { name, profileName: profile.displayName })}
        action={{
          label: t('medications.conflictAction', { name }),
          onPress: () => router.push(getMedicationHref(id)),
        }}
      />
    ));
}
