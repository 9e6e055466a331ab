import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useNow } from '@/hooks/useNow';
import { usePost, useQueuedPosts, useReplies } from '@/hooks/usePosts';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { Column } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { PostCard } from './PostCard';
import { PostList, type PostListHandle } from './PostList';
import { QueuedPostCard } from './QueuedPostCard';
import { ReplyBox } from './ReplyBox';
import { MissingData, OutdatedNotice } from './ServerState';

/** A post with its replies. */
export function PostThread({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const contentStyle = useContentStyle();
  const listRef = useRef<PostListHandle>(null);
  const isScrollPendingRef = useRef(false);
  const postQuery = usePost(postId);
  const replyQuery = useReplies(postId);
  const queuedReplies = useQueuedPosts(replyQuery.data).filter((post) => post.parentId === postId);
  const post = postQuery.data;
  const isGone = hasErrorCode(postQuery.error, 'not_found');

  // scrollToEnd would stop short: the list has yet to measure the footer that holds the reply.
  function scrollToNewReply(_width: number, height: number): void {
    if (isScrollPendingRef.current)
      listRef.current?.scrollToOffset({ offset: height, animated: false });
    isScrollPendingRef.current = false;
  }

  // The box stays if the post goes while it is open, so that typed text is not lost.
  const footer = post?.status === 'visible' && (
    <ReplyBox postId={postId} onSend={() => (isScrollPendingRef.current = true)} />
  );

  if (isGone || !post) {
    return (
      <SubScreen title={t('wall.postTitle')} layout="centered" footer={footer}>
        {isGone ? (
          <EmptyState
            icon="eye-off-outline"
            title={t('wall.missingTitle')}
            message={t('wall.missingMessage')}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        ) : (
          <MissingData query={postQuery} />
        )}
      </SubScreen>
    );
  }

  const header = (
    <Column>
      <OutdatedNotice query={replyQuery} />
      <PostCard post={post} now={now} onRemoved={navigateBack} />
      {post.replyCount > 0 && (
        <Text role="heading" variant="caption">
          {t('wall.replyCount', { count: post.replyCount })}
        </Text>
      )}
    </Column>
  );
  const emptyState = queuedReplies.length === 0 && post.status === 'visible' && (
    <Text color="secondaryText" isCentered style={{ padding: SPACING.md }}>
      {t('wall.noReplies')}
    </Text>
  );
  return (
    <SubScreen title={t('wall.postTitle')} layout="list" footer={footer}>
      <PostList
        ref={listRef}
        query={replyQuery}
        header={header}
        footer={queuedReplies.map((reply) => (
          <QueuedPostCard key={reply.id} post={reply} />
        ))}
        emptyState={emptyState}
        contentStyle={{ ...contentStyle, paddingTop: SPACING.sm, paddingBottom: SPACING.md }}
        onContentSizeChange={scrollToNewReply}
      />
    </SubScreen>
  );
}
