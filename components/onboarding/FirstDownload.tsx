import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';
import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { useMessages } from '@/hooks/useMessages';
import { useIsSessionExpired, useSyncStatus } from '@/hooks/useSession';

import { Screen } from '../navigation/Screen';
import { SignOutSheet } from '../settings/SignOutSheet';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { KeyConflict } from './KeyConflict';
import { SignInAgain } from './SignInAgain';

/** Shown until this phone holds the account's whole history, so no screen shows a part of it. */
export function FirstDownload(): ReactNode {
  const { t } = useTranslation();
  const { resume } = useAccount();
  const { formatPercent } = useFormatter();
  const { describeError } = useMessages();
  const { downloadProgress, errorCode, isSyncing } = useSyncStatus();
  const isExpired = useIsSessionExpired();
  const [step, setStep] = useState<'download' | 'signIn' | 'signOut'>('download');
  const showDownload = (): void => setStep('download');

  if (step === 'signIn') return <SignInAgain onClose={showDownload} />;
  if (errorCode === 'key_version_mismatch') return <KeyConflict onClose={null} />;

  const hasFailed = errorCode !== null && !isSyncing;
  const footer = hasFailed && (
    <>
      {isExpired ? (
        <Button label={t('signInAgain.title')} onPress={() => setStep('signIn')} />
      ) : (
        <Button icon="refresh" label={t('common.tryAgain')} onPress={resume} />
      )}
      <Button variant="neutral" label={t('signOut.action')} onPress={() => setStep('signOut')} />
    </>
  );
  return (
    <Screen layout="centered" footer={footer}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('firstDownload.failedTitle')}
          message={describeError(new AppError(errorCode))}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('firstDownload.title')}
          message={t('firstDownload.message')}
        >
          <ProgressBar label={t('firstDownload.title')} progress={downloadProgress} />
          <Text variant="small">{formatPercent(downloadProgress)}</Text>
        </EmptyState>
      )}
      {step === 'signOut' && <SignOutSheet onClose={showDownload} />}
    </Screen>
  );
}
