import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleReader } from '@/components/news/ArticleReader';

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleReader articleId={articleId} />;
}
