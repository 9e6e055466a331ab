import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CARD_SHADOW, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { Contact, Thread } from '@/domain/chat/conversations';
import { buildThreadRows, getLatestIncomingTime, type ThreadRow } from '@/domain/chat/threadRows';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useLocalNow } from '@/hooks/useNow';
import { createStyleHook } from '@/hooks/useStyles';

import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ConnectionNotice } from './ConnectionNotice';
import { MessageBubble } from './MessageBubble';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const MIN_INITIAL_ROW_COUNT = 20;

function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.separator}>
      <View style={styles.rule} />
      <Text role="heading" variant="smallStrong" color="accent">
        {t('chat.firstUnread')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function ThreadIntroduction({
  contact,
  isEmpty,
}: {
  contact: Contact;
  isEmpty: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = contact.displayName;
  return (
    <Column gap="sm" align="center" style={styles.introduction}>
      <Avatar profile={contact} size={72} />
      {isEmpty && (
        <Text variant="heading" isCentered>
          {t('chat.sayHello', { name })}
        </Text>
      )}
      <Text variant="small" isCentered style={styles.privacy}>
        <Icon name="lock-closed" size={13} /> {t('chat.privacy', { name })}
      </Text>
    </Column>
  );
}

interface Props {
  thread: Thread;
  onLoadEarlier(): void;
}

export function MessageList({ thread, onLoadEarlier }: Props): ReactNode {
  const { conversation, messages, hasEarlierMessages } = thread;
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { describeDate } = useDateLabels();
  const timeZone = useAdapters().clock.getTimeZone();
  const today = useLocalNow(timeZone).date;
  const list = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  // The divider stays where it was when the thread opened, although opening marks it as read.
  const [unreadSpan] = useState(() => ({
    after: conversation.readUpTo,
    upTo: getLatestIncomingTime(messages),
  }));
  const newestRows = useMemo(
    () => buildThreadRows(messages, { timeZone, unreadSpan }).reverse(),
    [messages, timeZone, unreadSpan],
  );
  const firstUnreadIndex = newestRows.findIndex((row) => row.isFirstUnread);
  const latestOwnId = newestRows.find(({ message }) => message.isOwn)?.message.id;
  const hasShownUnread = useRef(false);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [latestOwnId]);

  function scrollToFirstUnread(): void {
    if (hasShownUnread.current) return;
    hasShownUnread.current = true;
    // The list learns the row's position in the same batch of layout events.
    setTimeout(() =>
      list.current?.scrollToIndex({ index: firstUnreadIndex, viewPosition: 1, animated: false }),
    );
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    const { id, state } = row.message;
    return (
      <View onLayout={row.isFirstUnread ? scrollToFirstUnread : undefined}>
        {row.separatorDate && (
          <Text
            role="heading"
            variant="smallStrong"
            color="secondaryText"
            isCentered
            style={styles.separator}
          >
            {describeDate(row.separatorDate, today)}
          </Text>
        )}
        {row.isFirstUnread && <UnreadDivider />}
        <MessageBubble
          conversation={conversation}
          row={row}
          showsStateLabel={id === latestOwnId || state === 'sending' || state === 'failed'}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={newestRows}
        keyExtractor={({ message }) => message.id}
        renderItem={renderRow}
        initialNumToRender={Math.max(MIN_INITIAL_ROW_COUNT, firstUnreadIndex + 1)}
        onScrollToIndexFailed={({ averageItemLength, index }) =>
          list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false })
        }
        ListHeaderComponent={<ConnectionNotice />}
        ListHeaderComponentStyle={styles.notice}
        ListFooterComponent={
          hasEarlierMessages ? (
            <Button variant="plain" label={t('chat.showEarlier')} onPress={onLoadEarlier} />
          ) : (
            <ThreadIntroduction contact={conversation.contact} isEmpty={messages.length === 0} />
          )
        }
        ListFooterComponentStyle={styles.top}
        onEndReached={onLoadEarlier}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      />
      {isScrolledBack && (
        <View pointerEvents="box-none" style={[contentStyle, styles.latestRow]}>
          <IconButton
            icon="chevron-down"
            label={t('chat.showLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
            style={styles.latestButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1 },
  notice: { paddingVertical: SPACING.sm },
  top: { flexGrow: 1, justifyContent: 'center' },
  introduction: { paddingVertical: SPACING.md },
  privacy: { maxWidth: 280 },
  separator: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
  latestRow: { position: 'absolute', bottom: SPACING.sm, alignItems: 'flex-end' },
  latestButton: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
