import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { useMembership } from '@/hooks/useMembership';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { JoinSheet } from './JoinSheet';
import { MissingData } from './ServerState';

const FEATURES = [
  { name: 'wall', icon: 'people', color: 'orange' },
  { name: 'chats', icon: 'lock-closed', color: 'blue' },
  { name: 'nearby', icon: 'location', color: 'teal' },
] as const;

function Invitation(): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useActiveProfile();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('joining.title')}
        </Text>
        <Text color="secondaryText">{t('joining.message')}</Text>
      </Column>
      {FEATURES.map(({ name, icon, color }) => (
        <Row key={name} gap="md">
          <IconBadge icon={icon} color={color} size={48} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{t(`joining.features.${name}.title`)}</Text>
            <Text variant="small">{t(`joining.features.${name}.message`)}</Text>
          </Column>
        </Row>
      ))}
      <Button
        label={t('joining.start', { name: activeProfile.displayName })}
        onPress={() => setIsJoining(true)}
      />
      {isJoining && <JoinSheet profile={activeProfile} onClose={() => setIsJoining(false)} />}
    </Card>
  );
}

function FirstMembershipLoad(): ReactNode {
  const { membership } = useAccount();
  const query = useQuery({ queryKey: ['memberships'], queryFn: membership.refresh });
  return <MissingData query={query} />;
}

/** Renders `children` if the active profile may use the community, and otherwise says why not. */
export function MembersOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { status } = useMembership();
  if (status === 'joined') return children;
  if (status === 'notJoined') return <Invitation />;
  if (status === 'unknown') return <FirstMembershipLoad />;
  return (
    <Card>
      <EmptyState
        icon="pause-circle-outline"
        title={t('community.suspendedTitle')}
        message={t('community.suspendedMessage')}
        action={{ label: t('community.suspendedAction'), onPress: () => router.push('/settings') }}
      />
    </Card>
  );
}
