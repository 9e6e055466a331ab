import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/States';

const PLANNED_FEATURES = [
  { name: 'contact', icon: 'chatbubbles', color: 'blue' },
  { name: 'documents', icon: 'document-text', color: 'orange' },
  { name: 'appointments', icon: 'calendar', color: 'purple' },
  { name: 'progress', icon: 'analytics', color: 'teal' },
  { name: 'questionnaires', icon: 'clipboard', color: 'green' },
  { name: 'sharing', icon: 'key', color: 'blue' },
] as const;

export function Clinic(): ReactNode {
  const { t } = useTranslation();
  return (
    <SubScreen title={t('clinic.title')}>
      <EmptyState
        icon="business"
        title={t('clinic.comingSoon')}
        message={t('clinic.introMessage')}
      />
      <ListCard caption={t('clinic.planned')}>
        {PLANNED_FEATURES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`clinic.features.${name}.title`)}
            subtitle={t(`clinic.features.${name}.description`)}
          />
        ))}
      </ListCard>
      <Banner icon="lock-closed" message={t('clinic.privacy')} />
    </SubScreen>
  );
}
