import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useLocalNow } from '@/hooks/useNow';

import { UnreadChatsCard } from '../chat/UnreadChatsCard';
import { HomeDoses } from '../doses/HomeDoses';
import { EmergencyShortcuts } from '../emergency/EmergencyShortcuts';
import { TabScreen } from '../navigation/TabScreen';
import { LatestArticles } from '../news/LatestArticles';
import { TimeZoneNotice } from '../profiles/TimeZoneNotice';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncNotices } from '../sync/SyncNotices';
import { TrackerShortcuts } from '../trackers/TrackerShortcuts';

export function Home(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { activeProfile, subjects } = useActiveProfile();
  const [firstSubject = activeProfile] = subjects;
  const today = useLocalNow(firstSubject.timeZone).date;
  return (
    <TabScreen title={t('tabs.home')} subtitle={formatDate(today, 'long')}>
      <EmergencyShortcuts />
      <SyncNotices />
      {subjects.map((subject) => (
        <TimeZoneNotice key={subject.id} profile={subject} />
      ))}
      <HomeDoses />
      {subjects.map((subject) => (
        <TrackerShortcuts
          key={subject.id}
          profile={subject}
          isHiddenWhenEmpty={subject.role !== 'patient' && subjects.length > 1}
        />
      ))}
      <UnreadChatsCard />
      <LatestArticles />
      <SyncIndicator />
    </TabScreen>
  );
}
