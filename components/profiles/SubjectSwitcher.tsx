import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useActiveProfile } from '@/context/ProfilesContext';

import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';

/** Lets a parent or caregiver choose whose health data a tab shows. */
export function SubjectSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { subjects, subject, selectSubject } = useActiveProfile();
  if (subjects.length < 2) return null;
  return (
    <Row role="radiogroup" aria-label={t('profiles.subjectLabel')} wraps>
      {subjects.map((profile) => (
        <Chip
          key={profile.id}
          role="radio"
          aria-checked={profile.id === subject.id}
          isSelected={profile.id === subject.id}
          leading={<Avatar profile={profile} size={30} />}
          label={profile.displayName}
          onPress={() => selectSubject(profile.id)}
          style={{ paddingLeft: SPACING.sm, gap: SPACING.sm }}
        />
      ))}
    </Row>
  );
}
