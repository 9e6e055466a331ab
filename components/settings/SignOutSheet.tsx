import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionService } from '@/context/SessionContext';
import { useSyncStatus } from '@/hooks/useSession';

import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  /** Replaces the warning about pending changes. */
  warning?: string;
  onClose(): void;
}

export function SignOutSheet({ warning, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { pendingCount } = useSyncStatus();
  const shownWarning =
    warning ?? (pendingCount > 0 ? t('signOut.pendingWarning', { count: pendingCount }) : null);
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {shownWarning && <Banner tone="danger" message={shownWarning} />}
    </ConfirmSheet>
  );
}
