import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostComposer } from '@/components/community/PostComposer';

export default function NewPostRoute(): ReactNode {
  const { kind, queuedId } = useLocalSearchParams<{ kind?: string; queuedId?: string }>();
  return <PostComposer queuedId={queuedId} startsAsQuestion={kind === 'question'} />;
}
