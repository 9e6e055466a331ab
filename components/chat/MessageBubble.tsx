import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppError } from '@/api/errors';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import type { Conversation, Message } from '@/domain/chat/conversations';
import type { ThreadRow } from '@/domain/chat/threadRows';
import { useAction } from '@/hooks/useAction';
import { useMessages } from '@/hooks/useMessages';
import { createStyleHook } from '@/hooks/useStyles';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DeliveryIcon } from './DeliveryIcon';

const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 6;

interface FailureProps {
  conversation: Conversation;
  message: Message;
}

function FailureActions({ conversation, message }: FailureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat } = useAccount();
  const { describeError } = useMessages();
  const options = { showsErrorToast: true };
  const retry = useAction(() => chat.retryMessage(conversation, message), options);
  const discard = useAction(() => chat.discardMessage(conversation, message), options);
  return (
    <Column gap="xs" align="flex-end" style={styles.failure}>
      <Text role="alert" variant="small" color="danger" style={styles.failureReason}>
        {describeError(new AppError(message.failureCode ?? 'unexpected'))}
      </Text>
      <Row wraps justify="flex-end">
        <Button variant="plainDanger" label={t('common.discard')} onPress={discard.run} />
        {conversation.blockedBy === null && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={retry.run}
          />
        )}
      </Row>
    </Column>
  );
}

interface Props {
  conversation: Conversation;
  row: ThreadRow;
  /** Writes the delivery state out beside its icon. */
  showsStateLabel: boolean;
}

export function MessageBubble({ conversation, row, showsStateLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const { message, time, continuesGroup } = row;
  const { isOwn, state } = message;
  const isFailed = state === 'failed';
  const isFilled = isOwn && !isFailed;
  const text = message.text ?? t('chat.unreadable');
  const textColor = message.text === null ? 'secondaryText' : 'text';
  const detailColor = isFailed ? 'danger' : isFilled ? 'onAccent' : 'secondaryText';
  const stateLabel = isOwn ? t(`chat.states.${state}`) : null;
  const sender = isOwn ? t('chat.you') : conversation.contact.displayName;
  const spokenParts = [t('chat.messageLabel', { sender, text }), formatTime(time), stateLabel];
  const shownParts = [formatTime(time), showsStateLabel && stateLabel];

  return (
    <View style={continuesGroup ? styles.continuation : styles.groupStart}>
      <View
        accessible
        role="article"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.incoming,
          continuesGroup && (isOwn ? styles.ownJoined : styles.incomingJoined),
          isFailed && styles.failed,
        ]}
      >
        <Text selectable color={isFilled ? 'onAccent' : textColor}>
          {text}
        </Text>
        <Row gap="xs" style={styles.details}>
          <Text variant="small" color={detailColor} style={styles.detailText}>
            {shownParts.filter(Boolean).join(' · ')}
          </Text>
          {isOwn && <DeliveryIcon state={state} color={colors.onAccent} />}
        </Row>
      </View>
      {isFailed && <FailureActions conversation={conversation} message={message} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  groupStart: { paddingTop: 10 },
  continuation: { paddingTop: 3 },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: JOINED_RADIUS,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: JOINED_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownJoined: { borderTopRightRadius: JOINED_RADIUS },
  incomingJoined: { borderTopLeftRadius: JOINED_RADIUS },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  details: { alignSelf: 'flex-end' },
  detailText: { fontSize: 12 },
  failure: { alignSelf: 'flex-end', maxWidth: '84%', paddingTop: SPACING.xs },
  failureReason: { textAlign: 'right' },
}));
