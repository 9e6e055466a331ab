import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { listUsedCategories, type Article, type ArticleCategory } from '@/domain/news';
import { useAction } from '@/hooks/useAction';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useNews, type News } from '@/hooks/useNews';

import { SubScreen } from '../navigation/SubScreen';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/FilterChips';
import { Column } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { ArticleRow, FeaturedArticle } from './ArticleLinks';
import { CachedCopyLabel, MissingListState } from './NewsStates';

function FilteredArticles({ news, articles }: { news: News; articles: Article[] }): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const refreshing = useAction(() => news.refresh());
  const [selection, setSelection] = useState<ArticleCategory | 'all'>('all');
  const categories = listUsedCategories(articles);
  // A refresh can remove the last article of the selected category.
  const category = categories.find((value) => value === selection) ?? 'all';
  const options = [
    { value: 'all', label: t('news.allCategories') } as const,
    ...categories.map((value) => ({ value, label: t(`news.categories.${value}`) })),
  ];

  const refreshButton = (
    <IconButton
      icon="refresh"
      label={t('news.refresh')}
      disabled={refreshing.isRunning}
      onPress={refreshing.run}
    />
  );
  const header = (
    <Column gap="sm" style={[contentStyle, styles.header]}>
      <CachedCopyLabel news={news} />
      <FilterChips<typeof selection>
        label={t('news.categoryLabel')}
        options={options}
        value={category}
        onChange={setSelection}
      />
    </Column>
  );
  return (
    <SubScreen title={t('news.title')} action={refreshButton} layout="list">
      <FlashList
        data={articles.filter((article) => category === 'all' || article.category === category)}
        keyExtractor={(article) => article.id}
        getItemType={(_, index) => (index === 0 ? 'featured' : 'row')}
        renderItem={({ item, index }) => (
          <View style={[contentStyle, styles.item]}>
            <Card isFlush>
              {index === 0 ? (
                <FeaturedArticle article={item} />
              ) : (
                <ArticleRow article={item} showsSummary />
              )}
            </Card>
          </View>
        )}
        ListHeaderComponent={header}
        refreshing={refreshing.isRunning}
        onRefresh={refreshing.run}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      />
    </SubScreen>
  );
}

export function NewsList(): ReactNode {
  const { t } = useTranslation();
  const news = useNews();
  if (news.list?.articles.length) {
    return <FilteredArticles news={news} articles={news.list.articles} />;
  }
  return (
    <SubScreen title={t('news.title')} layout="centered">
      <CachedCopyLabel news={news} />
      {news.list ? (
        <EmptyState
          icon="newspaper-outline"
          title={t('news.emptyTitle')}
          message={t('news.emptyMessage')}
          action={{ label: t('news.refresh'), icon: 'refresh', onPress: news.refresh }}
        />
      ) : (
        <MissingListState news={news} />
      )}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  item: { paddingBottom: 12 },
});
