import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useNow } from '@/hooks/useNow';
import type { PostListQuery } from '@/hooks/usePosts';
import type { Post } from '@/services/community/posts';

import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { PostCard } from './PostCard';
import { MissingData } from './ServerState';

export type PostListHandle = FlatList<Post>;

interface Props {
  ref: Ref<PostListHandle>;
  query: PostListQuery;
  header: ReactElement;
  footer?: ReactNode;
  /** Shown when the list has loaded and has no posts. */
  emptyState: ReactNode;
  contentStyle: ViewStyle;
  onContentSizeChange?(width: number, height: number): void;
}

/** An endless list of posts or replies, with pull to refresh. */
export function PostList(props: Props): ReactNode {
  const { ref, query, header, footer, emptyState, contentStyle, onContentSizeChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const [isPulled, setIsPulled] = useState(false);

  function refreshList(): void {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlatList
      ref={ref}
      data={query.data}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} now={now} isPreview={!item.parentId} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<>{query.data ? emptyState : <MissingData query={query} />}</>}
      ListFooterComponent={
        <Column>
          {query.hasNextPage && (
            <Button
              variant="plain"
              label={t(query.isFetchNextPageError ? 'wall.loadMoreFailed' : 'wall.loadMore')}
              isLoading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          )}
          {footer}
        </Column>
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressViewOffset={Number(contentStyle.paddingTop ?? 0)}
          onRefresh={refreshList}
        />
      }
      initialNumToRender={6}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => !query.isFetchNextPageError && loadNextPage()}
      onContentSizeChange={onContentSizeChange}
      contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
    />
  );
}
