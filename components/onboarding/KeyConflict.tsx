import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useSessionService } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useButtonPairStyles } from '@/hooks/useButtonPairStyles';
import { useDataExport } from '@/hooks/useDataExport';
import { useSyncSelector } from '@/hooks/useSession';

import { SubScreen } from '../navigation/SubScreen';
import { ProgressCard } from '../settings/data/ProgressCard';
import { FactList } from '../settings/FactList';
import { Reauthentication } from '../settings/Reauthentication';
import { SignOutSheet } from '../settings/SignOutSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { Column } from '../ui/Layout';
import { EmptyState, RequestState } from '../ui/States';
import { KeyRestore } from './KeyRestore';

/** While another phone has the next step, the server is polled for its result. */
const POLL_INTERVAL_MS = 10_000;

const ICONS = {
  newKey: 'key-outline',
  awaitingNewKey: 'hourglass-outline',
  awaitingRestore: 'hourglass-outline',
  serverBehind: 'cloud-upload-outline',
} as const;

function KeyReinstatement(props: { onDone(): Promise<unknown>; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const session = useSessionService();
  return (
    <Reauthentication
      email={email}
      title={t('keyConflict.serverBehind.action')}
      confirmLabel={t('keyConflict.serverBehind.action')}
      onConfirmed={async () => {
        await session.reinstateKey();
        await props.onDone();
      }}
      onBack={props.onBack}
    >
      <FactList
        facts={[{ icon: 'cloud-upload', ...t('keyConflict.reinstate', { returnObjects: true }) }]}
      />
    </Reauthentication>
  );
}

/**
 * For a phone whose key the server refuses. It offers an export before anything is erased.
 * `onClose` is `null` before the first download, when there is no data and no other screen.
 */
export function KeyConflict({ onClose }: { onClose: (() => void) | null }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const session = useSessionService();
  const buttonStyles = useButtonPairStyles('row');
  const dataExport = useDataExport();
  const keySetup = useAction(session.startKeySetup, { showsErrorToast: true });
  const hasData = useSyncSelector((status) => status.lastSyncedAt !== null);
  const [step, setStep] = useState<'overview' | 'resolve' | 'signOut'>('overview');
  const showOverview = (): void => setStep('overview');
  const query = useQuery({
    queryKey: ['keyConflict'],
    async queryFn() {
      const cause = await session.checkKeyConflict();
      // Reinstating the key from a phone without data would leave the account empty.
      return cause === 'serverBehind' && !hasData ? 'awaitingRestore' : cause;
    },
    gcTime: 0,
    refetchInterval: ({ state: { data } }) =>
      (data === 'awaitingNewKey' || data === 'awaitingRestore') && POLL_INTERVAL_MS,
  });
  const conflict = query.data;

  useEffect(() => {
    if (conflict === null) onClose?.();
  }, [conflict, onClose]);

  if (step === 'resolve' && conflict === 'newKey') {
    return <KeyRestore email={email} onBack={showOverview} />;
  }
  if (step === 'resolve' && conflict === 'serverBehind') {
    return <KeyReinstatement onDone={query.refetch} onBack={showOverview} />;
  }

  const isExportAdvised = hasData && conflict !== 'serverBehind' && dataExport.outcome === null;
  const footer = dataExport.isRunning ? (
    <ProgressCard label={t('dataExport.progress')} progress={dataExport.progress} />
  ) : (
    <>
      <ErrorText message={dataExport.errorMessage} />
      <Column gap="sm" style={buttonStyles.pair}>
        {hasData && (
          <Button
            variant={isExportAdvised ? 'primary' : 'secondary'}
            icon="share-outline"
            label={t('keyConflict.export')}
            onPress={() => dataExport.run('everything')}
            style={buttonStyles.button}
          />
        )}
        {conflict && conflict !== 'awaitingRestore' && (
          <Button
            variant={isExportAdvised ? 'secondary' : 'primary'}
            label={t(`keyConflict.${conflict}.action`)}
            onPress={
              conflict === 'awaitingNewKey' && !hasData ? keySetup.run : () => setStep('resolve')
            }
            style={buttonStyles.button}
          />
        )}
      </Column>
    </>
  );
  return (
    <SubScreen
      title={t('keyConflict.title')}
      subtitle={email}
      layout="centered"
      onBack={onClose}
      footer={footer}
    >
      {conflict ? (
        <EmptyState
          icon={ICONS[conflict]}
          title={t(`keyConflict.${conflict}.title`)}
          message={t(`keyConflict.${conflict}.message`)}
        />
      ) : (
        <RequestState query={query} />
      )}
      {hasData && conflict && conflict !== 'serverBehind' && (
        <Banner tone="warning" message={t('keyConflict.exportAdvice')} />
      )}
      <Button variant="neutral" label={t('signOut.action')} onPress={() => setStep('signOut')} />
      {step === 'signOut' && (
        <SignOutSheet
          warning={hasData ? t('keyConflict.onlyCopy') : undefined}
          onClose={showOverview}
        />
      )}
      {step === 'resolve' && conflict === 'awaitingNewKey' && (
        <ConfirmSheet
          title={t('keyConflict.setUpTitle')}
          message={t('keyConflict.onlyCopy')}
          confirmLabel={t('keyConflict.setUpConfirm')}
          onConfirm={session.startKeySetup}
          onClose={showOverview}
        />
      )}
    </SubScreen>
  );
}
