import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useIsOnline, useIsSessionExpired, useSyncSelector } from '@/hooks/useSession';

import { Banner } from '../ui/Banner';

/** Says why messages are not moving. It renders nothing while they are. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const { resume } = useAccount();
  const isOnline = useIsOnline();
  const isExpired = useIsSessionExpired();
  const isUnreachable = useSyncSelector((status) => status.errorCode === 'unreachable');

  if (isExpired) {
    const action = { label: t('signIn.submit'), onPress: () => router.push('/sign-in-again') };
    return <Banner tone="warning" message={t('chat.sessionExpired')} action={action} />;
  }
  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" message={t('chat.offline')} />;
  if (!isUnreachable) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t('chat.unreachable')}
      action={{ label: t('chat.reconnect'), onPress: resume }}
    />
  );
}
