import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useUnreadCount } from '@/hooks/useChat';

import { ListCard } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Icon, IconBadge } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function UnreadChatsCard(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount(useActiveProfile().activeProfile.id);
  const knownSummary = count ? t('chat.unread', { count }) : t('chat.noUnread');
  const summary = count === undefined ? t('chat.openHint') : knownSummary;
  return (
    <ListCard>
      <ListRow
        aria-label={`${t('chat.title')}, ${summary}`}
        title={t('chat.title')}
        subtitle={summary}
        leading={<IconBadge icon={count ? 'chatbubbles' : 'chatbubbles-outline'} />}
        trailing={
          <Row>
            <CountBadge count={count ?? 0} />
            <Icon name="chevron-forward" size={20} />
          </Row>
        }
        onPress={() => router.navigate('/community?section=chats')}
      />
    </ListCard>
  );
}
