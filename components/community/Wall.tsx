import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useFeed, useQueuedPosts } from '@/hooks/usePosts';

import { TabFrame, useTabContentStyle } from '../navigation/TabScreen';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/FilterChips';
import { Column, Row } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { getComposerHref } from './communityRoutes';
import { PostList, type PostListHandle } from './PostList';
import { QueuedPostCard } from './QueuedPostCard';
import { OutdatedNotice } from './ServerState';

const FILTERS = ['all', 'questions'] as const;

export function Wall({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<PostListHandle>(null);
  const contentStyle = useTabContentStyle(true);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const questionsOnly = filter === 'questions';
  const query = useFeed(questionsOnly);
  // A failed reply is listed here too: its post may be gone, and with it the thread.
  const queuedPosts = useQueuedPosts(query.data)
    .filter((post) => !post.parentId || post.failureCode)
    .reverse();

  const newestQueuedId = queuedPosts.find((post) => !post.parentId)?.id;
  const isScrollPendingRef = useRef(false);
  useEffect(() => {
    if (newestQueuedId) isScrollPendingRef.current = true;
  }, [newestQueuedId]);
  // The composer covers the wall when a post is queued, and a covered list may not scroll.
  useFocusEffect(
    useCallback(() => {
      if (isScrollPendingRef.current)
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      isScrollPendingRef.current = false;
    }, []),
  );

  function openComposer(): void {
    router.push(getComposerHref(questionsOnly ? { kind: 'question' } : {}));
  }

  const listHeader = (
    <Column>
      {header}
      <Row justify="space-between" style={{ marginVertical: -SPACING.sm }}>
        <FilterChips
          label={t('wall.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`wall.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        <IconButton
          icon="refresh"
          label={t('wall.refresh')}
          disabled={query.isFetching}
          onPress={() => query.refetch()}
        />
      </Row>
      <OutdatedNotice query={query} />
      {queuedPosts.map((post) => (
        <QueuedPostCard key={post.id} post={post} />
      ))}
    </Column>
  );
  const emptyState = queuedPosts.length === 0 && (
    <Card>
      <EmptyState
        icon={questionsOnly ? 'help-circle-outline' : 'people-outline'}
        title={t(`wall.empty.${filter}.title`)}
        message={t(`wall.empty.${filter}.message`)}
      />
    </Card>
  );

  return (
    <TabFrame mainAction={{ label: t('wall.newPost'), onPress: openComposer }}>
      <PostList
        ref={listRef}
        query={query}
        header={listHeader}
        emptyState={emptyState}
        contentStyle={contentStyle}
      />
    </TabFrame>
  );
}
