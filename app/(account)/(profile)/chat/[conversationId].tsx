import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatThread } from '@/components/chat/ChatThread';

export default function ChatThreadRoute(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ChatThread key={conversationId} conversationId={conversationId} />;
}
