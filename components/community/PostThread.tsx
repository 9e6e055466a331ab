import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { replyFormSchema } from '@/domain/community/posts';
import { useAction } from '@/hooks/useAction';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMessages } from '@/hooks/useMessages';
import { useNow } from '@/hooks/useNow';
import { usePost, useQueuedPosts, useReplies } from '@/hooks/usePosts';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { IconButton } from '../ui/Button';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';
import { PostCard } from './PostCard';
import { PostList, type PostListHandle } from './PostList';
import { QueuedPostCard } from './QueuedPostCard';
import { MissingData, OutdatedNotice } from './ServerState';

function ReplyBox({ postId, onQueued }: { postId: string; onQueued(): void }): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { haptics } = useAdapters();
  const { postQueue } = useAccount();
  const { id: profileId, displayName: name } = useActiveProfile().activeProfile;
  const form = useForm({ resolver: zodResolver(replyFormSchema), defaultValues: { text: '' } });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  const hasText = value.trim() !== '';
  const guard = useDiscardGuard(hasText);

  const sending = useAction(() =>
    form.handleSubmit(async ({ text }) => {
      onQueued();
      await postQueue.enqueuePost({ profileId, parentId: postId, text });
      haptics.signalSuccess();
      form.reset();
    })(),
  );

  return (
    <>
      <ErrorText
        message={
          hasText ? (describeIssue(fieldState.error?.message) ?? sending.errorMessage) : null
        }
      />
      <Text variant="small">{t('wall.replyAudience', { name })}</Text>
      <Row align="flex-end">
        <Input
          label={t('wall.replyLabel')}
          placeholder={t('wall.replyPlaceholder')}
          multiline
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          size={52}
          label={t('wall.sendReply')}
          disabled={!hasText}
          onPress={sending.run}
        />
      </Row>
      <DiscardSheet {...guard} />
    </>
  );
}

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

  function scrollToNewReply(): void {
    if (isScrollPendingRef.current) listRef.current?.scrollToEnd({ animated: false });
    isScrollPendingRef.current = false;
  }

  // The box stays if the post goes while it is open, so that typed text is not lost.
  const footer = post?.status === 'visible' && (
    <ReplyBox postId={postId} onQueued={() => (isScrollPendingRef.current = true)} />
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
    <Text color="secondaryText" isCentered style={styles.noReplies}>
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

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 52, maxHeight: 140, borderRadius: RADIUS.lg },
  noReplies: { padding: SPACING.md },
});
