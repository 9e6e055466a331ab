import { router, type Href } from 'expo-router';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';

import { useAction, type Action } from './useAction';

export function getThreadHref(conversationId: string): Href {
  return `/chat/${conversationId}`;
}

/** `run(memberId)` opens the active profile's chat with that member. A failure shows a toast. */
export function useStartChat(): Action<[memberId: string]> {
  const { chat } = useAccount();
  const { activeProfile } = useActiveProfile();
  return useAction(
    async (memberId: string) => {
      const conversation = await chat.openConversation(activeProfile.id, memberId);
      router.push(getThreadHref(conversation.id));
    },
    { showsErrorToast: true },
  );
}
