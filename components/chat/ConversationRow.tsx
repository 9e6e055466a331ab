import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import type { ConversationSummary } from '@/domain/chat/conversations';
import { countDaysBetween, toLocalDateTime, type LocalDate } from '@/domain/time';
import { useHasRoomForAvatar } from '@/hooks/useHasRoomForAvatar';
import { getThreadHref } from '@/hooks/useStartChat';

import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DeliveryIcon } from './DeliveryIcon';

const MAX_PREVIEW_LENGTH = 160;

function useShortTimeLabel(instant: number | undefined, today: LocalDate): string {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { formatDate, formatTime } = useFormatter();
  if (instant === undefined) return '';
  const { date, time } = toLocalDateTime(instant, clock.getTimeZone());
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays <= 0) return formatTime(time);
  if (ageInDays === 1) return t('common.yesterday');
  if (ageInDays < 7) return formatDate(date, 'weekday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

function usePreview(summary: ConversationSummary): { prefix?: string; text: string } {
  const { t } = useTranslation();
  const { conversation, latestMessage, unreadCount } = summary;
  if (conversation.blockedBy === 'self') return { text: t('chat.blocked') };
  const text = latestMessage?.text ?? t('chat.unreadable');
  if (latestMessage?.state === 'failed') return { prefix: t('chat.notSentPrefix'), text };
  if (conversation.draft && unreadCount === 0) {
    return { prefix: t('chat.draftPrefix'), text: conversation.draft };
  }
  return { text: latestMessage?.isOwn ? t('chat.ownPreview', { text }) : text };
}

interface Props {
  summary: ConversationSummary;
  today: LocalDate;
}

export function ConversationRow({ summary, today }: Props): ReactNode {
  const { t } = useTranslation();
  const hasRoomForAvatar = useHasRoomForAvatar();
  const { conversation, latestMessage, unreadCount } = summary;
  const { contact } = conversation;
  const timeLabel = useShortTimeLabel(latestMessage?.sentAt, today);
  const { prefix = '', text } = usePreview(summary);
  const preview = Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
  const isUnread = unreadCount > 0;
  const labelParts = [
    contact.displayName,
    isUnread && t('chat.unread', { count: unreadCount }),
    prefix + preview,
    timeLabel,
  ];
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(getThreadHref(conversation.id))}
        style={styles.row}
      >
        {hasRoomForAvatar && <Avatar profile={contact} size={48} />}
        <Column gap="none" isFlexible>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
              {contact.displayName}
            </Text>
            <Text
              variant={isUnread ? 'smallStrong' : 'small'}
              color={isUnread ? 'accent' : 'secondaryText'}
            >
              {timeLabel}
            </Text>
          </Row>
          <Row>
            <Text
              color={isUnread ? 'text' : 'secondaryText'}
              numberOfLines={2}
              style={[styles.flexible, styles.preview]}
            >
              {prefix ? (
                <Text variant="bodyStrong" color="warning" style={styles.preview}>
                  {prefix}
                </Text>
              ) : null}
              {preview}
            </Text>
            {latestMessage?.isOwn && !isUnread && <DeliveryIcon state={latestMessage.state} />}
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.md },
  flexible: { flex: 1 },
  preview: { fontSize: 15, lineHeight: 21 },
});
