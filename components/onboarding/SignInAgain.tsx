import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';

import { FactList } from '../settings/FactList';
import { Reauthentication } from '../settings/Reauthentication';

/** Renews an expired session. */
export function SignInAgain({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  return (
    <Reauthentication
      email={email}
      title={t('signInAgain.title')}
      confirmLabel={t('signIn.submit')}
      onConfirmed={async () => onClose()}
      onBack={onClose}
    >
      <FactList
        facts={[{ icon: 'sync', ...t('signInAgain.explanation', { returnObjects: true }) }]}
      />
    </Reauthentication>
  );
}
