import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';
import { useFormatter } from '@/context/FormatContext';
import { useAccount, useSessionService } from '@/context/SessionContext';
import { useMessages } from '@/hooks/useMessages';
import { useIsSessionExpired, useSyncStatus } from '@/hooks/useSession';

import { Screen } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { EmptyState, ErrorState } from '../ui/States';
import { Text } from '../ui/Text';
import { KeyConflict } from './KeyConflict';

/** Shown until this phone holds the account's whole history, so no screen shows a part of it. */
export function FirstDownload(): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { resume } = useAccount();
  const { formatPercent } = useFormatter();
  const { describeError } = useMessages();
  const { downloadProgress, errorCode, isSyncing } = useSyncStatus();
  const isExpired = useIsSessionExpired();

  if (errorCode === 'key_version_mismatch') return <KeyConflict onClose={null} />;
  if (errorCode && !isSyncing) {
    return (
      <Screen
        layout="centered"
        footer={<Button variant="plain" label={t('signOut.action')} onPress={session.signOut} />}
      >
        <ErrorState
          message={describeError(new AppError(errorCode))}
          onRetry={isExpired ? session.signOut : resume}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="centered">
      <EmptyState
        icon="cloud-download-outline"
        title={t('firstDownload.title')}
        message={t('firstDownload.message')}
      >
        <ProgressBar label={t('firstDownload.title')} progress={downloadProgress} />
        <Text variant="small">{formatPercent(downloadProgress)}</Text>
      </EmptyState>
    </Screen>
  );
}
