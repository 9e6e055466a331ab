import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { useConversationSummaries } from '@/hooks/useChat';
import { useLocalNow } from '@/hooks/useNow';

import { TabFrame, useTabContentStyle } from '../navigation/TabScreen';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { EmptyState, QueryView } from '../ui/States';
import { ConnectionNotice } from './ConnectionNotice';
import { ConversationRow } from './ConversationRow';

interface Props {
  /** Scrolls with the list, above it. */
  header: ReactElement;
  onFindMembers(): void;
}

/** The active profile's chats, as a whole tab. */
export function ChatList({ header, onFindMembers }: Props): ReactNode {
  const { t } = useTranslation();
  const { resume } = useAccount();
  const { activeProfile } = useActiveProfile();
  const query = useConversationSummaries(activeProfile.id);
  const today = useLocalNow(useAdapters().clock.getTimeZone()).date;
  const contentStyle = useTabContentStyle(false);
  // A contact's new name, block or leaving raises no event on this account.
  useFocusEffect(useCallback(() => resume(), [resume]));

  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
      action={{ label: t('community.findMembers'), onPress: onFindMembers }}
    />
  );
  const placeholder = <QueryView query={query}>{() => emptyState}</QueryView>;
  return (
    <TabFrame>
      <FlatList
        data={query.data}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item }) => <ConversationRow summary={item} today={today} />}
        ListHeaderComponent={
          <Column style={{ paddingBottom: SPACING.md }}>
            {header}
            <ConnectionNotice />
          </Column>
        }
        ListEmptyComponent={query.status === 'loading' ? placeholder : <Card>{placeholder}</Card>}
        contentContainerStyle={contentStyle}
      />
    </TabFrame>
  );
}
