import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useUnreadCount } from '@/hooks/useChat';
import { useMembership } from '@/hooks/useMembership';

import { ChatList } from '../chat/ChatList';
import { LargeHeader, TabScreen } from '../navigation/TabScreen';
import { SegmentedControl } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { SEGMENTS, type Segment } from './communityRoutes';
import { MembersOnly } from './MembersOnly';
import { Nearby } from './Nearby';
import { Wall } from './Wall';

function showSegment(segment: Segment): void {
  router.setParams({ section: segment });
}

export function Community(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const segment = SEGMENTS.find((name) => name === params.section) ?? 'wall';
  const { activeProfile } = useActiveProfile();
  const { status, memberId } = useMembership();
  const unreadCount = useUnreadCount(activeProfile.id) ?? 0;

  const options = SEGMENTS.map((value) => {
    const label = t(`community.segments.${value}`);
    const hasCount = value === 'chats' && unreadCount > 0;
    return {
      value,
      label: hasCount ? t('community.segmentWithCount', { label, count: unreadCount }) : label,
    };
  });
  const segmentControl = (
    <SegmentedControl
      label={t('community.segmentLabel')}
      options={options}
      value={segment}
      onChange={showSegment}
    />
  );

  if (status !== 'joined' || segment === 'nearby') {
    return (
      <TabScreen title={t('community.title')}>
        {segmentControl}
        {segment === 'nearby' ? <Nearby onShowWall={() => showSegment('wall')} /> : <MembersOnly />}
      </TabScreen>
    );
  }

  const header = (
    <Column>
      <LargeHeader title={t('community.title')} />
      {segmentControl}
    </Column>
  );
  if (segment === 'wall') return <Wall key={memberId} header={header} />;
  return <ChatList header={header} onFindMembers={() => showSegment('nearby')} />;
}
