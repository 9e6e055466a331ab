import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfiles } from '@/context/ProfilesContext';
import { useTheme } from '@/context/ThemeContext';
import { MAX_PROFILE_COUNT } from '@/domain/profiles';
import { useOpenProfile } from '@/hooks/useProfileQueries';

import { SubScreen } from '../navigation/SubScreen';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';

export function ProfilePicker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { profiles, activeProfile } = useProfiles();
  const openProfile = useOpenProfile();
  const isEmpty = profiles.length === 0;
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  const footer = !isFull && (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon="add"
      label={t('profiles.add')}
      onPress={() => router.push('/profiles/new')}
    />
  );

  return (
    <SubScreen
      title={t('profiles.pickerTitle')}
      layout={isEmpty ? 'centered' : undefined}
      onBack={activeProfile ? undefined : null}
      footer={footer}
    >
      {isEmpty && (
        <EmptyState
          icon="people-outline"
          title={t('profiles.emptyTitle')}
          message={t('profiles.emptyMessage')}
        />
      )}
      {profiles.map((profile) => {
        const isActive = profile.id === activeProfile?.id;
        const role = t(`profiles.roles.${profile.role}`);
        return (
          <Card key={profile.id} isFlush style={isActive && { borderColor: colors.accent }}>
            <ListRow
              leading={<Avatar profile={profile} size={56} />}
              title={profile.displayName}
              subtitle={isActive ? t('profiles.inUse', { role }) : role}
              trailing={
                isActive && <Icon name="checkmark-circle" size={24} color={colors.accent} />
              }
              onPress={() => openProfile(profile.id)}
              accessory={
                <IconButton
                  icon="create-outline"
                  label={t('profiles.editNamed', { name: profile.displayName })}
                  onPress={() => router.push(`/profiles/${profile.id}`)}
                />
              }
            />
          </Card>
        );
      })}
      {isFull && (
        <Text variant="small" isCentered>
          {t('errors.profile_limit_reached')}
        </Text>
      )}
    </SubScreen>
  );
}
