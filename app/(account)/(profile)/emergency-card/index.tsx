import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCardScreen } from '@/components/emergency/EmergencyCardScreen';
import { getCardHref } from '@/components/emergency/emergencyRoutes';
import { PatientChoice } from '@/components/profiles/PatientChoice';

export default function EmergencyCardsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PatientChoice
      title={t('emergencyCard.title')}
      PatientScreen={EmergencyCardScreen}
      getHref={getCardHref}
    />
  );
}
