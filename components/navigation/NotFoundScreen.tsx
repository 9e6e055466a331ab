import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/States';
import { Screen } from './Screen';
import { navigateBack } from './SubScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen layout="centered">
      <EmptyState
        icon="link-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}
