import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostThread } from '@/components/community/PostThread';

export default function PostRoute(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return <PostThread postId={postId} />;
}
