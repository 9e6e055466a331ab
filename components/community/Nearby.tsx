import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useTheme } from '@/context/ThemeContext';
import { listSharedRegions } from '@/domain/community/members';
import { decodePostcodeRegion, hasPostcodeAreas } from '@/domain/community/regions';
import type { Profile } from '@/domain/profiles';
import { useHasRoomForAvatar } from '@/hooks/useHasRoomForAvatar';
import { useMembership, useNearbyMembers } from '@/hooks/useMembership';
import { useStartChat } from '@/hooks/useStartChat';

import { Avatar } from '../ui/Avatar';
import { Card, ListCard } from '../ui/Card';
import { Icon, IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { MembersOnly } from './MembersOnly';
import { MissingData, OutdatedNotice } from './ServerState';

interface Props {
  onShowWall(): void;
}

function editProfile(profile: Profile): void {
  router.push(`/profiles/${profile.id}?section=nearby`);
}

function AreaCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const postcode = decodePostcodeRegion(profile.postcodeRegion);
  const areas = [
    postcode &&
      t(hasPostcodeAreas(postcode.country) ? 'nearby.postcodeArea' : 'region.wholeCountry', {
        prefix: postcode.prefix,
        country: t(`region.countries.${postcode.country}`),
      }),
    profile.gridRegion && t('nearby.gridArea'),
  ];
  return (
    <>
      <Card isFlush>
        <ListRow
          leading={<IconBadge icon="location" />}
          title={t('nearby.areaTitle')}
          subtitle={areas.filter(Boolean).join('\n')}
          onPress={() => editProfile(profile)}
        />
      </Card>
      {!postcode && <Text variant="small">{t('nearby.addPostcodeHint')}</Text>}
      {!profile.gridRegion && <Text variant="small">{t('nearby.addLocationHint')}</Text>}
    </>
  );
}

function MemberList({ regions, onShowWall }: Props & { regions: string[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useNearbyMembers(regions);
  const startChat = useStartChat();
  const hasRoomForAvatar = useHasRoomForAvatar();
  if (!query.data) return <MissingData query={query} />;
  return (
    <>
      <OutdatedNotice query={query} />
      {query.data.length === 0 ? (
        <Card>
          <EmptyState
            icon="compass-outline"
            title={t('nearby.emptyTitle')}
            message={t('nearby.emptyMessage')}
            action={{ label: t('nearby.emptyAction'), onPress: onShowWall }}
          />
        </Card>
      ) : (
        <ListCard caption={t('nearby.count', { count: query.data.length })}>
          {query.data.map((member) => {
            const role = t(`profiles.roles.${member.role}`);
            return (
              <ListRow
                key={member.id}
                aria-label={t('nearby.messageNamed', { name: member.displayName, role })}
                leading={hasRoomForAvatar && <Avatar profile={member} />}
                title={member.displayName}
                subtitle={hasRoomForAvatar ? role : t('nearby.roleAndAction', { role })}
                trailing={
                  hasRoomForAvatar && (
                    <Icon name="chatbubble-outline" size={24} color={colors.accent} />
                  )
                }
                onPress={() => startChat.run(member.id)}
              />
            );
          })}
        </ListCard>
      )}
    </>
  );
}

export function Nearby({ onShowWall }: Props): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useActiveProfile();
  const { status } = useMembership();
  const regions = listSharedRegions(activeProfile);

  if (regions.length === 0 && status !== 'suspended') {
    return (
      <Card>
        <EmptyState
          icon="location-outline"
          title={t('nearby.optInTitle')}
          message={t('nearby.optInMessage', { name: activeProfile.displayName })}
          action={{ label: t('nearby.optInAction'), onPress: () => editProfile(activeProfile) }}
        />
      </Card>
    );
  }
  return (
    <MembersOnly>
      <MemberList regions={regions} onShowWall={onShowWall} />
      <AreaCard profile={activeProfile} />
    </MembersOnly>
  );
}
