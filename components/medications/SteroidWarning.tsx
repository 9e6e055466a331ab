import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

export function SteroidWarning(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t('medications.steroidWarningTitle')}
      message={t('medications.steroidWarning')}
    />
  );
}
