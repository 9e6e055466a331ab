import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Thread } from '@/domain/chat/conversations';

import { BlockSheet } from '../community/BlockSheet';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ReportChatSheet } from './ReportChatSheet';

interface Props {
  thread: Thread;
  onClose(): void;
}

export function ChatOptionsSheet({ thread, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const [openSheet, setOpenSheet] = useState<'block' | 'report' | null>(null);
  const { contact, blockedBy } = thread.conversation;
  return (
    <Sheet title={contact.displayName} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t('chat.report')}
          subtitle={t('chat.reportHint')}
          leading={<IconBadge icon="flag" color="orange" />}
          onPress={() => setOpenSheet('report')}
        />
        {blockedBy !== 'self' && (
          <ListRow
            title={t('blocks.blockNamed', { name: contact.displayName })}
            subtitle={t('chat.blockHint')}
            leading={<IconBadge icon="ban" color="red" />}
            onPress={() => setOpenSheet('block')}
          />
        )}
      </ListCard>
      {openSheet === 'report' && <ReportChatSheet thread={thread} onClose={onClose} />}
      {openSheet === 'block' && (
        <BlockSheet member={contact} onBlocked={sync.synchronize} onClose={onClose} />
      )}
    </Sheet>
  );
}
