import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { estimateReadingMinutes, type Article } from '@/domain/news';
import { useArticleBody, useNews } from '@/hooks/useNews';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Layout';
import { EmptyState, LoadingState } from '../ui/States';
import { Text } from '../ui/Text';
import { ArticleByline } from './ArticleByline';
import { ArticleCover } from './ArticleCover';
import { ArticleMarkdown } from './ArticleMarkdown';
import { CachedCopyLabel, DownloadFailure, MissingListState } from './NewsStates';

const COVER_HEIGHT = 132;

function RemovedState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('news.removedTitle')}
      message={t('news.removedMessage')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const { data: body, error, isPending, refetch } = useArticleBody(article);
  if (body === null) return <RemovedState />;
  return (
    <>
      <ArticleCover category={article.category} height={COVER_HEIGHT} style={styles.cover} />
      <Column gap="sm">
        <ArticleByline
          article={article}
          readingMinutes={body ? estimateReadingMinutes(body) : undefined}
        />
        <Text role="heading" variant="display">
          {article.title}
        </Text>
        <Text color="secondaryText" style={styles.summary}>
          {article.summary}
        </Text>
      </Column>
      {isPending && <LoadingState />}
      {body && (
        <>
          <ArticleMarkdown source={body} />
          <Banner message={t('news.disclaimer')} />
        </>
      )}
      {error && !body && (
        <DownloadFailure
          error={error}
          offlineMessage={t('news.articleOfflineMessage')}
          onRetry={refetch}
        />
      )}
    </>
  );
}

export function ArticleReader({ articleId }: { articleId: string }): ReactNode {
  const { t } = useTranslation();
  const news = useNews();
  const article = news.list?.articles.find(({ id }) => id === articleId);
  if (!article) {
    return (
      <SubScreen title={t('news.title')} layout="centered">
        {news.list ? <RemovedState /> : <MissingListState news={news} />}
      </SubScreen>
    );
  }
  return (
    <SubScreen title={t('news.title')}>
      <CachedCopyLabel news={news} />
      <ArticleContent article={article} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.lg },
  summary: { fontSize: 18, lineHeight: 26 },
});
