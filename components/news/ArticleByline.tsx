import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/context/ThemeContext';
import type { Article } from '@/domain/news';
import { useDescribeTimestamp } from '@/hooks/useDescribeTimestamp';

import { Text } from '../ui/Text';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

interface Props {
  article: Article;
  readingMinutes?: number;
}

export function ArticleByline({ article, readingMinutes }: Props): ReactNode {
  const { t } = useTranslation();
  const describeTimestamp = useDescribeTimestamp();
  const { color } = useTheme().accents[CATEGORY_APPEARANCE[article.category].color];
  return (
    <Text variant="small">
      <Text variant="smallStrong" style={{ color }}>
        {t(`news.categories.${article.category}`)}
      </Text>
      {` · ${describeTimestamp(article.publishedAt)}`}
      {readingMinutes ? ` · ${t('news.readingTime', { count: readingMinutes })}` : null}
    </Text>
  );
}
