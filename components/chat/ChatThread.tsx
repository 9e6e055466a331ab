import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Thread } from '@/domain/chat/conversations';
import { useMarkThreadRead, useThread } from '@/hooks/useChat';

import { Screen } from '../navigation/Screen';
import { navigateBack, QueryScreen, SubScreen } from '../navigation/SubScreen';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/States';
import { ChatOptionsSheet } from './ChatOptionsSheet';
import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';

function EndedChat(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen layout="centered">
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chat.endedTitle')}
        message={t('chat.endedMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}

function OpenThread(props: { thread: Thread; onLoadEarlier(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { conversation } = props.thread;
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  useMarkThreadRead(props.thread);
  return (
    <SubScreen
      layout="list"
      title={conversation.contact.displayName}
      subtitle={t(`profiles.roles.${conversation.contact.role}`)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('chat.options')}
          onPress={() => setIsOptionsOpen(true)}
        />
      }
      footer={<ThreadFooter thread={props.thread} />}
    >
      <View style={{ height: 1, backgroundColor: colors.border }} />
      <MessageList {...props} />
      {isOptionsOpen && (
        <ChatOptionsSheet thread={props.thread} onClose={() => setIsOptionsOpen(false)} />
      )}
    </SubScreen>
  );
}

export function ChatThread({ conversationId }: { conversationId: string }): ReactNode {
  const { query, loadEarlierMessages } = useThread(conversationId);
  const { activeProfile } = useActiveProfile();
  if (query.data === null) return <EndedChat />;
  if (query.data && query.data.conversation.profileId !== activeProfile.id)
    return <Redirect href="/" />;
  return (
    <QueryScreen query={query}>
      {(thread) => <OpenThread thread={thread} onLoadEarlier={loadEarlierMessages} />}
    </QueryScreen>
  );
}
