import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionService } from '@/context/SessionContext';
import { useSyncStatus } from '@/hooks/useSession';

import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { pendingCount } = useSyncStatus();
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Banner tone="danger" message={t('signOut.pendingWarning', { count: pendingCount })} />
      )}
    </ConfirmSheet>
  );
}
