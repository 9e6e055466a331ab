import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/domain/chat/conversations';
import { useMarkThreadRead, useThread } from '@/hooks/useChat';
import { useContentStyle } from '@/hooks/useContentStyle';

import { Screen } from '../navigation/Screen';
import { navigateBack, QueryScreen, SubScreen } from '../navigation/SubScreen';
import { EmptyState } from '../ui/States';
import { ConnectionNotice } from './ConnectionNotice';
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
  const contentStyle = useContentStyle();
  const { conversation } = props.thread;
  useMarkThreadRead(props.thread);
  return (
    <SubScreen
      layout="list"
      title={conversation.contact.displayName}
      subtitle={t(`profiles.roles.${conversation.contact.role}`)}
      footer={<ThreadFooter conversation={conversation} />}
    >
      <View style={contentStyle}>
        <ConnectionNotice />
      </View>
      <MessageList {...props} />
    </SubScreen>
  );
}

export function ChatThread({ conversationId }: { conversationId: string }): ReactNode {
  const { query, loadEarlierMessages } = useThread(conversationId);
  if (query.data === null) return <EndedChat />;
  return (
    <QueryScreen query={query}>
      {(thread) => <OpenThread thread={thread} onLoadEarlier={loadEarlierMessages} />}
    </QueryScreen>
  );
}
