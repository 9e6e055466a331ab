import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KEY_CONFLICT_PATH } from '@/hooks/useKeyConflict';
import { useIsSessionExpired, useSyncStatus } from '@/hooks/useSession';

import { Banner } from '../ui/Banner';

/** The sync problems that need the user. Being offline is not one. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const isExpired = useIsSessionExpired();
  const { errorCode, isClockWrong, unreadableCount } = useSyncStatus();
  return (
    <>
      {isExpired && (
        <Banner
          tone="warning"
          message={t('sync.sessionExpired')}
          action={{ label: t('signIn.submit'), onPress: () => router.push('/sign-in-again') }}
        />
      )}
      {errorCode === 'key_version_mismatch' && (
        <Banner
          tone="warning"
          message={t('keyConflict.notice')}
          action={{
            label: t('keyConflict.noticeAction'),
            onPress: () => router.push(KEY_CONFLICT_PATH),
          }}
        />
      )}
      {errorCode === 'storage_limit_reached' && (
        <Banner
          tone="warning"
          message={t('errors.storage_limit_reached')}
          action={{ label: t('dataExport.title'), onPress: () => router.push('/settings/export') }}
        />
      )}
      {isClockWrong && <Banner tone="warning" icon="time" message={t('sync.clockWrong')} />}
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
    </>
  );
}
