import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/context/SessionContext';
import type { Conversation, Thread } from '@/domain/chat/conversations';

import { getThreadHref } from './useStartChat';

const ALERT_DURATION_MS = 8000;

/** The conversation of the latest push alert, while it is unread and its thread is not open. */
export function useMessageAlert(): { conversation: Conversation | null; dismissAlert(): void } {
  const { chat, pushAlerts } = useAccount();
  const pathname = usePathname();
  const [conversation, setConversation] = useState<Conversation | null>(null);

  const showIfUnseen = useEffectEvent(({ conversation, messages: [latest] }: Thread) => {
    const isUnread = latest && !latest.isOwn && latest.sentAt > conversation.readUpTo;
    if (isUnread && pathname !== getThreadHref(conversation.id)) setConversation(conversation);
  });

  useEffect(
    () =>
      pushAlerts.subscribe(async ({ conversationId }) => {
        const thread = await chat.readThread(conversationId, 1).catch(() => null);
        if (thread) showIfUnseen(thread);
      }),
    [chat, pushAlerts],
  );

  useEffect(() => {
    const timer = conversation ? setTimeout(setConversation, ALERT_DURATION_MS, null) : undefined;
    return () => clearTimeout(timer);
  }, [conversation]);

  const isThreadOpen = conversation && pathname === getThreadHref(conversation.id);
  if (isThreadOpen) setConversation(null);
  return { conversation, dismissAlert: () => setConversation(null) };
}
