import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import { useAccount } from '@/context/SessionContext';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
  type Conversation,
} from '@/domain/chat/conversations';
import { countCharacters } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useFontScale } from '@/hooks/useFontScale';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useMessages } from '@/hooks/useMessages';

import { Chip } from '../ui/Choices';
import { ErrorText } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { SendField } from '../ui/SendField';
import { Text } from '../ui/Text';

const COUNTER_THRESHOLD = 200;
const QUICK_REPLIES = ['yes', 'no', 'thanks'] as const;
/** At the default text size: the quick replies need this height above the field, or width beside. */
const MIN_HEIGHT_FOR_REPLIES = 400;
const MIN_WIDTH_FOR_REPLIES = 600;

function QuickReplies({ onChoose }: { onChoose(text: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      role="group"
      aria-label={t('chat.quickRepliesLabel')}
      wraps
      justify="flex-end"
      style={{ minHeight: 52 }}
    >
      {QUICK_REPLIES.map((name) => t(`chat.quickReplies.${name}`)).map((reply) => (
        <Chip key={reply} label={reply} onPress={() => onChoose(reply)} />
      ))}
    </Row>
  );
}

interface Props {
  conversation: Conversation;
  senderName: string;
  /** Offers short replies, which spare weak hands the keyboard. */
  isAwaitingReply: boolean;
}

export function MessageComposer({ conversation, senderName, isAwaitingReply }: Props): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const { haptics } = useAdapters();
  const { describeIssue } = useMessages();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const [text, setText] = useMessageDraft(conversation);
  const parsed = messageTextSchema.safeParse(text);
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text.trim());
  const lengthError = remainingCount < 0 ? describeIssue(parsed.error?.issues[0]?.message) : null;
  const quickReplies = isAwaitingReply && !text && <QuickReplies onChoose={setText} />;
  const hasRoomAbove = height / fontScale >= MIN_HEIGHT_FOR_REPLIES;
  const hasRoomBeside = width / fontScale >= MIN_WIDTH_FOR_REPLIES;

  const sending = useAction(async (message: string) => {
    // Cleared first, so that what is typed during the write is kept.
    setText('');
    try {
      await chat.sendMessage(conversation, message);
    } catch (error) {
      setText(message);
      throw error;
    }
    haptics.signalSuccess();
  });

  return (
    <Column gap="xs">
      <ErrorText message={lengthError ?? sending.errorMessage} />
      {remainingCount >= 0 && remainingCount <= COUNTER_THRESHOLD && (
        <Text variant="small">{t('chat.remaining', { count: remainingCount })}</Text>
      )}
      {hasRoomAbove && !hasRoomBeside && quickReplies}
      <SendField
        leading={hasRoomBeside && quickReplies}
        label={t('chat.composerLabel')}
        placeholder={t('chat.writingAs', { name: senderName })}
        value={text}
        onChangeText={setText}
        isInvalid={remainingCount < 0}
        sendLabel={t('chat.send')}
        canSend={parsed.success}
        onSend={() => parsed.success && sending.run(parsed.data)}
      />
    </Column>
  );
}
