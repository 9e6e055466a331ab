import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { hasUnconfirmedKey, type Thread } from '@/domain/chat/conversations';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useBlockActions, useMembership } from '@/hooks/useMembership';

import { Banner } from '../ui/Banner';
import { MessageComposer } from './MessageComposer';

const MAX_NOTICE_WINDOW_SHARE = 0.5;

/** Scrolls, so that large text cannot push the notice's action off the screen. */
function Notice(props: ComponentProps<typeof Banner>): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_WINDOW_SHARE;
  return (
    <ScrollView focusable style={{ maxHeight }}>
      <Banner tone="warning" {...props} />
    </ScrollView>
  );
}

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
      confirmSave(t('blocks.unblocked', { name }));
    },
    { showsErrorToast: true },
  );

  if (status === 'suspended') {
    return <Notice message={t('errors.community_suspended')} />;
  }
  if (conversation.blockedBy === 'self') {
    return (
      <Notice
        icon="ban"
        message={t('chat.blockedBySelf')}
        action={{ label: t('blocks.unblock'), onPress: unblocking.run }}
      />
    );
  }
  if (conversation.blockedBy === 'contact') {
    return <Notice icon="ban" message={t('chat.blockedByContact')} />;
  }
  if (hasUnconfirmedKey(conversation)) {
    return (
      <Notice
        icon="key"
        title={t('chat.keyChangedTitle')}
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
