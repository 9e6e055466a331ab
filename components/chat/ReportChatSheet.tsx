import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import type { Thread } from '@/domain/chat/conversations';
import { listReportableMessages, MAX_DISCLOSED_MESSAGE_COUNT } from '@/domain/chat/reports';
import { useDateLabels } from '@/hooks/useDateLabels';

import { ReportSheet } from '../community/ReportSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const PAGE_SIZE = 5;

interface Props {
  thread: Thread;
  onClose(): void;
}

/** Reports a chat. Only the messages that the user ticks are disclosed, and none is ticked first. */
export function ReportChatSheet({ thread, onClose }: Props): ReactNode {
  const { conversation } = thread;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chat } = useAccount();
  const { describeInstant } = useDateLabels();
  // Read once, so that an arriving message does not move the rows under a finger.
  const [newestMessages] = useState(() => listReportableMessages(thread.messages).reverse());
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const name = conversation.contact.displayName;
  const isFull = selectedIds.length >= MAX_DISCLOSED_MESSAGE_COUNT;

  function toggleMessage(id: string): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  const rows = newestMessages.slice(0, shownCount).map(({ id, isOwn, text, sentAt }) => {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        title={text}
        subtitle={`${isOwn ? t('chat.you') : name} · ${describeInstant(sentAt)}`}
        trailing={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            color={isSelected ? colors.accent : undefined}
          />
        }
        onPress={() => toggleMessage(id)}
      />
    );
  });

  return (
    <ReportSheet
      title={t('chat.report')}
      message={t('chat.reportMessage', { name })}
      onSubmit={(report) =>
        chat.reportConversation(
          conversation,
          report,
          newestMessages.filter(({ id }) => selectedIds.includes(id)).reverse(),
        )
      }
      onClose={onClose}
    >
      {rows.length > 0 && (
        <>
          <ListCard caption={t('chat.disclosedCaption')}>{rows}</ListCard>
          <Text variant="small">{t('chat.disclosedCount', { count: selectedIds.length })}</Text>
        </>
      )}
      {newestMessages.length > shownCount && (
        <Button
          variant="plain"
          label={t('chat.showEarlier')}
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
        />
      )}
    </ReportSheet>
  );
}
