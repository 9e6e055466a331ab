import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/context/SessionContext';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useIsOnline, useSyncStatus } from '@/hooks/useSession';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One quiet line with the pending changes and the last sync. A tap synchronizes now. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const { resume } = useAccount();
  const { describeInstant } = useDateLabels();
  const { pendingCount, lastSyncedAt, errorCode } = useSyncStatus();
  const isOffline = !useIsOnline() || errorCode === 'unreachable';

  const parts = [
    isOffline && t('sync.offline'),
    pendingCount > 0 && t('sync.pending', { count: pendingCount }),
    lastSyncedAt && t('sync.lastSynced', { time: describeInstant(lastSyncedAt) }),
  ];
  const onlineIcon = pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline';
  return (
    <Touchable accessibilityHint={t('sync.syncNow')} onPress={resume} style={styles.indicator}>
      <Icon name={isOffline || errorCode ? 'cloud-offline-outline' : onlineIcon} size={16} />
      <Text variant="small">{parts.filter(Boolean).join(' · ')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
