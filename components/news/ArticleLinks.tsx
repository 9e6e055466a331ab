import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import type { Article } from '@/domain/news';
import { useFontScale } from '@/hooks/useFontScale';

import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ArticleByline } from './ArticleByline';
import { ArticleCover } from './ArticleCover';

const THUMBNAIL_SIZE = 64;
/** Larger text needs the thumbnail's room, or its words would break. */
const MAX_THUMBNAIL_FONT_SCALE = 1.5;
const FEATURED_COVER_HEIGHT = 132;

function openArticle({ id }: Article): void {
  router.push({ pathname: '/news/[articleId]', params: { articleId: id } });
}

interface RowProps {
  article: Article;
  showsSummary?: boolean;
}

export function ArticleRow({ article, showsSummary }: RowProps): ReactNode {
  const showsThumbnail = useFontScale() <= MAX_THUMBNAIL_FONT_SCALE;
  return (
    <Touchable onPress={() => openArticle(article)} style={styles.row}>
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong">{article.title}</Text>
        {showsSummary && (
          <Text color="secondaryText" numberOfLines={3} style={styles.rowSummary}>
            {article.summary}
          </Text>
        )}
        <ArticleByline article={article} />
      </Column>
      {showsThumbnail && (
        <ArticleCover
          category={article.category}
          height={THUMBNAIL_SIZE}
          style={styles.thumbnail}
        />
      )}
    </Touchable>
  );
}

export function FeaturedArticle({ article }: { article: Article }): ReactNode {
  return (
    <Touchable onPress={() => openArticle(article)}>
      <ArticleCover
        category={article.category}
        height={FEATURED_COVER_HEIGHT}
        style={styles.featuredCover}
      />
      <Column gap="xs" style={styles.featuredText}>
        <Text variant="title">{article.title}</Text>
        <Text color="secondaryText">{article.summary}</Text>
        <ArticleByline article={article} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.md },
  rowSummary: { fontSize: 15, lineHeight: 21 },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
  featuredCover: { borderTopLeftRadius: RADIUS.lg - 1, borderTopRightRadius: RADIUS.lg - 1 },
  featuredText: { padding: SPACING.md },
});
