import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import { useAccount } from '@/context/SessionContext';
import type { ConversationSummary, Thread } from '@/domain/chat/conversations';
import { getLatestIncomingTime } from '@/domain/chat/threadRows';
import type { ChatService } from '@/services/chat/chatService';

import { useRecordQuery, type Query } from './useRecordQuery';

const THREAD_PAGE_SIZE = 50;

/** Runs the memoized `load`, and runs it again after each change to a chat. */
function useChatQuery<Data>(load: (chat: ChatService) => Promise<Data>): Query<Data> {
  const { chat } = useAccount();
  const query = useRecordQuery(
    useCallback(() => load(chat), [chat, load]),
    [],
  );
  useEffect(() => chat.subscribe(query.retry), [chat, query.retry]);
  return query;
}

export function useConversationSummaries(profileId: string): Query<ConversationSummary[]> {
  const { subscribeToDrafts } = useAccount().chat;
  const query = useChatQuery(useCallback((chat) => chat.listSummaries(profileId), [profileId]));
  useEffect(() => subscribeToDrafts(query.retry), [subscribeToDrafts, query.retry]);
  return query;
}

/** Returns `undefined` while the count is loading, and if it could not be read. */
export function useUnreadCount(profileId: string): number | undefined {
  const load = useCallback((chat: ChatService) => chat.countUnreadMessages(profileId), [profileId]);
  return useChatQuery(load).data;
}

const loadUnsentCount = (chat: ChatService): Promise<number> => chat.countUnsentMessages();

export function useUnsentMessageCount(): number {
  return useChatQuery(loadUnsentCount).data ?? 0;
}

export function useThread(conversationId: string): {
  query: Query<Thread | null>;
  loadEarlierMessages(): void;
} {
  const [limit, setLimit] = useState(THREAD_PAGE_SIZE);
  const query = useChatQuery(
    useCallback((chat) => chat.readThread(conversationId, limit), [conversationId, limit]),
  );
  function loadEarlierMessages(): void {
    if (query.data?.hasEarlierMessages) setLimit(query.data.messages.length + THREAD_PAGE_SIZE);
  }
  return { query, loadEarlierMessages };
}

/** Marks the thread's incoming messages as read while its screen is visible. */
export function useMarkThreadRead({ conversation, messages }: Thread): void {
  const { chat } = useAccount();
  const { lifecycle } = useAdapters();
  const isFocused = useIsFocused();
  const { id, readUpTo } = conversation;
  const latestIncomingAt = getLatestIncomingTime(messages);

  useEffect(() => {
    if (!isFocused || latestIncomingAt <= readUpTo) return;
    const markRead = (): void => void chat.markRead(id, latestIncomingAt).catch(() => undefined);
    if (AppState.currentState !== 'background') markRead();
    return lifecycle.subscribeToForeground(markRead);
  }, [chat, lifecycle, isFocused, id, readUpTo, latestIncomingAt]);
}
