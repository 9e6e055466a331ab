import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useMessages } from '@/hooks/useMessages';
import type { Query } from '@/hooks/useRecordQuery';

import { Banner } from './Banner';
import { Button } from './Button';
import { IconBadge } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState(props: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { icon, title, message, action, children } = props;
  const isShort = useIsShortWindow();
  return (
    <Column align="center" gap={isShort ? 'sm' : 'md'} style={!isShort && styles.state}>
      <IconBadge icon={icon} size={isShort ? 44 : 72} />
      <Column gap="xs" style={!isShort && styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </Column>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column align="center" style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </Column>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface RequestStateProps {
  query: { error: unknown; isFetching: boolean; refetch(): unknown };
}

/** Takes the place of a server query's data: its error, or a spinner while it is fetched. */
export function RequestState({ query }: RequestStateProps): ReactNode {
  const { describeError } = useMessages();
  if (query.isFetching || !query.error) return <LoadingState />;
  return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** For one section of a screen: a failure shows this in a banner instead of ErrorState. */
  errorNotice?: string;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, errorNotice, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'ready') return children(query.data);
  if (!errorNotice) return <ErrorState onRetry={query.retry} />;
  const action = { label: t('common.tryAgain'), onPress: query.retry };
  return <Banner tone="warning" message={errorNotice} action={action} />;
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.sm },
  text: { maxWidth: 340 },
});
