import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { hasUnconfirmedKey, type Thread } from '@/domain/chat/conversations';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useBlockActions, useMembership } from '@/hooks/useMembership';

import { Banner } from '../ui/Banner';
import { MessageComposer } from './MessageComposer';

/** The composer, or the reason why nothing can be sent. */
export function ThreadFooter({ thread }: { thread: Thread }): ReactNode {
  const { conversation, messages } = thread;
  const { t } = useTranslation();
  const { chat, sync } = useAccount();
  const { activeProfile } = useActiveProfile();
  const { status } = useMembership();
  const { unblockMember } = useBlockActions();
  const confirmSave = useSaveFeedback();
  const name = conversation.contact.displayName;
  const acceptance = useAction(() => chat.acceptContactKey(conversation), {
    showsErrorToast: true,
  });
  const unblocking = useAction(
    async () => {
      await unblockMember(conversation.contact.id);
      await sync.synchronize();
      confirmSave(t('chat.unblocked', { name }));
    },
    { showsErrorToast: true },
  );

  if (status === 'suspended') {
    return <Banner tone="warning" message={t('errors.community_suspended')} />;
  }
  if (conversation.blockedBy === 'self') {
    return (
      <Banner
        tone="warning"
        icon="ban"
        message={t('chat.blockedBySelf', { name })}
        action={{ label: t('chat.unblock', { name }), onPress: unblocking.run }}
      />
    );
  }
  if (conversation.blockedBy === 'contact') {
    return <Banner tone="warning" icon="ban" message={t('chat.blockedByContact')} />;
  }
  if (hasUnconfirmedKey(conversation)) {
    return (
      <Banner
        tone="warning"
        icon="key"
        title={t('chat.keyChangedTitle', { name })}
        message={t('chat.keyChangedMessage')}
        action={{ label: t('chat.acceptKey'), onPress: acceptance.run }}
      />
    );
  }
  return (
    <MessageComposer
      conversation={conversation}
      senderName={activeProfile.displayName}
      isAwaitingReply={messages.at(-1)?.isOwn === false}
    />
  );
}
