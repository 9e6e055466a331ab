import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MINUTE_MS } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import type { Post } from '@/services/community/posts';

import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AuthorRow } from './AuthorRow';
import { getPostHref } from './communityRoutes';
import { PostImages } from './PostImages';
import { PostOptionsSheet } from './PostOptionsSheet';
import { QuestionTag } from './QuestionTag';
import { ReactionBar } from './ReactionBar';

const PREVIEW_LINE_COUNT = 6;
const PREVIEW_LENGTH = 320;

interface Props {
  post: Post;
  /** Epoch milliseconds. One clock in the list serves every card. */
  now: number;
  /** On the wall, a card shortens its text and leads to the replies. */
  isPreview?: boolean;
  /** Runs after the viewer deleted the post or blocked its author. */
  onRemoved?(): void;
}

function PreviewText({ text, onOpen }: { text: string; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const isLong = text.length > PREVIEW_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;
  if (!isLong) return <Text>{text}</Text>;
  return (
    <Touchable onPress={onOpen}>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{text}</Text>
      <Text variant="bodyStrong" color="accent">
        {t('wall.readMore')}
      </Text>
    </Touchable>
  );
}

/** A post or a reply. */
export function PostCard({ post, now, isPreview, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeInstant } = useDateLabels();
  const [showsOptions, setShowsOptions] = useState(false);
  const { author, status, text } = post;
  const kind = post.parentId ? 'reply' : 'post';
  const openPost = (): void => router.push(getPostHref(post.id));

  function describeAge(): string {
    const createdAt = Date.parse(post.createdAt);
    const count = Math.floor((now - createdAt) / MINUTE_MS);
    if (count < 1) return t('wall.justNow');
    return count < 60 ? t('wall.minutesAgo', { count }) : describeInstant(createdAt);
  }

  return (
    <Card role="article" style={styles.card}>
      <AuthorRow
        author={author}
        detail={t('wall.byline', { role: t(`profiles.roles.${author.role}`), time: describeAge() })}
      >
        <IconButton
          icon="ellipsis-horizontal"
          label={t(`wall.actions.${kind}.options`, { name: author.displayName })}
          onPress={() => setShowsOptions(true)}
          style={styles.options}
        />
      </AuthorRow>
      {status !== 'visible' && (
        <Banner
          tone="warning"
          icon="eye-off"
          title={t(`wall.status.${status}.title`)}
          message={t(`wall.status.${status}.message`)}
        />
      )}
      {post.isQuestion && <QuestionTag />}
      {text !== '' &&
        (isPreview ? (
          <PreviewText text={text} onOpen={openPost} />
        ) : (
          <Text selectable>{text}</Text>
        ))}
      <PostImages images={post.images} />
      <ReactionBar post={post} onOpenReplies={isPreview ? openPost : undefined} />
      {showsOptions && (
        <PostOptionsSheet
          post={post}
          onRemoved={onRemoved}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: 12, paddingBottom: SPACING.xs },
  options: { marginRight: -SPACING.sm },
});
