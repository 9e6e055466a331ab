import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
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

import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { ErrorText } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';

const CONTROL_SIZE = 52;
const COUNTER_THRESHOLD = 200;
const MAX_WINDOW_SHARE = 0.2;
const QUICK_REPLIES = ['yes', 'no', 'thanks'] as const;
/** Below this, as in landscape, the quick replies would leave no room for the messages. */
const MIN_QUICK_REPLY_WINDOW_HEIGHT = 500;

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
  const { height: windowHeight } = useWindowDimensions();
  const fontScale = useFontScale();
  const [text, setText] = useMessageDraft(conversation);
  const parsed = messageTextSchema.safeParse(text);
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text.trim());
  const lengthError = remainingCount < 0 ? describeIssue(parsed.error?.issues[0]?.message) : null;
  const hasRoom = windowHeight / fontScale >= MIN_QUICK_REPLY_WINDOW_HEIGHT;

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
      {isAwaitingReply && hasRoom && !text && (
        <Row
          role="group"
          aria-label={t('chat.quickRepliesLabel')}
          wraps
          style={styles.quickReplies}
        >
          {QUICK_REPLIES.map((name) => t(`chat.quickReplies.${name}`)).map((reply) => (
            <Chip key={reply} label={reply} onPress={() => setText(reply)} />
          ))}
        </Row>
      )}
      <Row align="flex-end">
        <Input
          multiline
          rows={text ? undefined : 1}
          label={t('chat.composerLabel')}
          placeholder={t('chat.writingAs', { name: senderName })}
          value={text}
          onChangeText={setText}
          isInvalid={remainingCount < 0}
          style={[styles.input, { maxHeight: windowHeight * MAX_WINDOW_SHARE }]}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          size={CONTROL_SIZE}
          label={t('chat.send')}
          disabled={!parsed.success}
          onPress={() => parsed.success && sending.run(parsed.data)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  quickReplies: { justifyContent: 'flex-end', paddingBottom: SPACING.xs },
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingVertical: 13,
    borderRadius: CONTROL_SIZE / 2,
    lineHeight: 22,
  },
});
