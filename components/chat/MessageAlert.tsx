import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useProfiles } from '@/context/ProfilesContext';
import { useTheme } from '@/context/ThemeContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useHasRoomForAvatar } from '@/hooks/useHasRoomForAvatar';
import { useMessageAlert } from '@/hooks/useMessageAlert';
import { useProfile } from '@/hooks/useProfileQueries';
import { getThreadHref } from '@/hooks/useStartChat';

import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Announces a new message over any screen. It shows no message text, since phones are shared. */
export function MessageAlert(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const hasRoomForAvatar = useHasRoomForAvatar();
  const { activeProfile } = useProfiles();
  const { conversation, dismissAlert } = useMessageAlert();
  const profile = useProfile(conversation?.profileId);
  const announcement =
    conversation && t('chat.alertAnnouncement', { name: conversation.contact.displayName });

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  if (!conversation || !profile) return null;
  const isForActiveProfile = profile.id === activeProfile?.id;
  const name = conversation.contact.displayName;
  const detail = isForActiveProfile
    ? t('chat.alertSender', { name })
    : t('chat.alertSenderAndProfile', { name, profileName: profile.displayName });

  const openAlert = (): void => {
    dismissAlert();
    router.push(isForActiveProfile ? getThreadHref(conversation.id) : '/profiles');
  };

  return (
    <View
      pointerEvents="box-none"
      style={[contentStyle, styles.host, { top: insets.top + SPACING.sm }]}
    >
      <Card isFlush style={{ borderColor: colors.accent }}>
        <ListRow
          title={t('chat.alertTitle')}
          subtitle={detail}
          leading={hasRoomForAvatar && <Avatar profile={conversation.contact} />}
          accessory={<IconButton icon="close" label={t('common.dismiss')} onPress={dismissAlert} />}
          onPress={openAlert}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute' } });
