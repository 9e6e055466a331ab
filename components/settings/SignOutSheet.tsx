import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useSessionService } from '@/context/SessionContext';
import { useUnsentMessageCount } from '@/hooks/useChat';
import { useObservable } from '@/hooks/useObservable';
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
  const queuedPosts = useObservable(useAccount().postQueue.posts);
  const pendingCount = useSyncStatus().pendingCount + queuedPosts.length + useUnsentMessageCount();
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
