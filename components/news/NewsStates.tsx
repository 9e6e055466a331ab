import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMessages } from '@/hooks/useMessages';
import type { News } from '@/hooks/useNews';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';
import { Text } from '../ui/Text';

/** Shown while the list on the screen may be out of date. */
export function CachedCopyLabel({ news }: { news: News }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeInstant } = useDateLabels();
  if (!news.list || !(news.isOffline || news.error)) return null;
  const time = describeInstant(news.list.fetchedAt);
  return (
    <Row aria-live="polite" style={[styles.label, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline-outline" size={18} color={colors.warning} />
      <Text variant="smallStrong" color="warning">
        {t(news.isOffline ? 'news.offlineCopy' : 'news.outdatedCopy', { time })}
      </Text>
    </Row>
  );
}

interface DownloadFailureProps {
  error: unknown;
  offlineMessage: string;
  onRetry(): void;
}

export function DownloadFailure(props: DownloadFailureProps): ReactNode {
  const { error, offlineMessage, onRetry } = props;
  const { t } = useTranslation();
  const { describeError } = useMessages();
  if (!hasErrorCode(error, 'unreachable')) {
    return <ErrorState message={describeError(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('news.offlineTitle')}
      message={offlineMessage}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Takes the place of the content while there is neither a downloaded nor a cached list. */
export function MissingListState({ news }: { news: News }): ReactNode {
  const { t } = useTranslation();
  if (news.isLoading) return <LoadingState />;
  return (
    <DownloadFailure
      error={news.error}
      offlineMessage={t('news.offlineMessage')}
      onRetry={news.refresh}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.md },
});
