import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNews, type News } from '@/hooks/useNews';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LoadingState } from '../ui/States';
import { Text } from '../ui/Text';
import { ArticleRow } from './ArticleLinks';
import { CachedCopyLabel } from './NewsStates';

const LATEST_ARTICLE_COUNT = 3;

function ArticleCard({ news }: { news: News }): ReactNode {
  const { t } = useTranslation();
  if (news.isLoading) return <LoadingState />;
  if (!news.list) {
    const action = { label: t('common.tryAgain'), onPress: news.refresh };
    return <Banner tone="warning" message={t('news.unavailable')} action={action} />;
  }
  if (news.list.articles.length === 0) {
    return (
      <Card>
        <Row gap="md">
          <IconBadge icon="newspaper-outline" />
          <Text color="secondaryText">{t('news.emptyMessage')}</Text>
        </Row>
      </Card>
    );
  }
  return (
    <ListCard>
      {news.list.articles.slice(0, LATEST_ARTICLE_COUNT).map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </ListCard>
  );
}

/** Home's section. Showing it also refreshes the offline copy. */
export function LatestArticles(): ReactNode {
  const { t } = useTranslation();
  const news = useNews();
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {t('news.latest')}
        </Text>
        <Button
          variant="plain"
          label={t('news.seeAll')}
          aria-label={t('news.seeAllLabel')}
          onPress={() => router.push('/news')}
          style={styles.seeAll}
        />
      </Row>
      <CachedCopyLabel news={news} />
      <ArticleCard news={news} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -8 },
  seeAll: { paddingHorizontal: 0 },
});
