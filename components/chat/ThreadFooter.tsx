import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { hasUnconfirmedKey, type Conversation } from '@/domain/chat/conversations';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfileQueries';

import { Banner } from '../ui/Banner';
import { MessageComposer } from './MessageComposer';

/** The composer, or the reason why nothing can be sent. */
export function ThreadFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const profile = useProfile(conversation.profileId);
  const name = conversation.contact.displayName;
  const acceptance = useAction(() => chat.acceptContactKey(conversation), {
    showsErrorToast: true,
  });

  if (conversation.blockedBy === 'self') {
    return <Banner tone="warning" icon="ban" message={t('chat.blockedBySelf', { name })} />;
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
  return <MessageComposer conversation={conversation} senderName={profile?.displayName ?? ''} />;
}
