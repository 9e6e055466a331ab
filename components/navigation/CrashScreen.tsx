import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/States';
import { Screen } from './Screen';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen layout="centered">
      <EmptyState
        icon="construct-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
