import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useScaledWindowWidth } from '@/hooks/useFontScale';
import { useHasRoomForAvatar } from '@/hooks/useHasRoomForAvatar';
import { useBlockActions, useBlockedMembers } from '@/hooks/useMembership';

import { SubScreen } from '../navigation/SubScreen';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { MembersOnly } from './MembersOnly';
import { MissingData, OutdatedNotice } from './ServerState';

const MIN_SINGLE_ROW_WIDTH = 340;

function BlockedRow({ memberId, member }: Schemas['BlockedMember']): ReactNode {
  const { t } = useTranslation();
  const { unblockMember } = useBlockActions();
  const confirmSave = useSaveFeedback();
  const name = member?.displayName ?? t('blocks.formerMember');
  const unblocking = useAction(
    async () => {
      await unblockMember(memberId);
      confirmSave(t('blocks.unblocked', { name }));
    },
    { showsErrorToast: true },
  );
  const isStacked = useScaledWindowWidth() < MIN_SINGLE_ROW_WIDTH;
  const hasRoomForAvatar = useHasRoomForAvatar();
  const avatar = member ? <Avatar profile={member} /> : <IconBadge icon="person" />;
  const button = (
    <Button
      variant="plain"
      label={t('blocks.unblock')}
      aria-label={t('blocks.unblockNamed', { name })}
      isLoading={unblocking.isRunning}
      onPress={unblocking.run}
    />
  );
  return (
    <>
      <ListRow
        leading={hasRoomForAvatar && avatar}
        title={name}
        subtitle={member ? t(`profiles.roles.${member.role}`) : undefined}
        accessory={isStacked ? undefined : button}
      />
      {isStacked && <Row justify="flex-end">{button}</Row>}
    </>
  );
}

function BlockList(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  if (!query.data) return <MissingData query={query} />;
  if (query.data.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <OutdatedNotice query={query} />
      <ListCard>
        {query.data.map((block) => (
          <BlockedRow key={block.memberId} {...block} />
        ))}
      </ListCard>
      <Text variant="small">{t('blocks.explanation')}</Text>
    </>
  );
}

export function BlockedMembers(): ReactNode {
  const { t } = useTranslation();
  const name = useActiveProfile().activeProfile.displayName;
  return (
    <SubScreen title={t('blocks.title')} subtitle={t('common.forProfile', { name })}>
      <MembersOnly>
        <BlockList />
      </MembersOnly>
    </SubScreen>
  );
}
