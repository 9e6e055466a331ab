import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessages } from '@/hooks/useMessages';
import { useIsOnline } from '@/hooks/useSession';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';

interface Props {
  query: { data: unknown; error: unknown; isFetching: boolean; refetch(): unknown };
}

/** Takes the place of server data that has not arrived: loading, offline or failed. */
export function MissingData({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useMessages();
  const isOnline = useIsOnline();
  if (query.isFetching || !query.error) return <LoadingState />;
  return (
    <Card>
      {isOnline ? (
        <ErrorState message={describeError(query.error)} onRetry={() => query.refetch()} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('community.offlineTitle')}
          message={t('community.offlineMessage')}
        />
      )}
    </Card>
  );
}

/** Says so when the data on screen could not be reloaded. */
export function OutdatedNotice({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useMessages();
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;
  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-offline" message={t('community.offlineNotice')} />;
  }
  if (!query.error) return null;
  return (
    <Banner
      tone="warning"
      message={t('community.outdated', { reason: describeError(query.error) })}
      action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
    />
  );
}
