import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppError } from '@/api/errors';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useMessages } from '@/hooks/useMessages';
import { useIsOnline, useIsSessionExpired } from '@/hooks/useSession';
import { isRefused, listPhotoNames } from '@/services/community/postQueue';
import type { QueuedPost } from '@/storage/postQueue';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AuthorRow } from './AuthorRow';
import { getComposerHref } from './communityRoutes';
import { DraftPhotos } from './DraftPhotos';
import { QuestionTag } from './QuestionTag';

type SendState = 'sending' | 'offline' | 'signedOut' | 'failed';

function useSendState({ failureCode }: QueuedPost): SendState {
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  if (failureCode) return 'failed';
  if (isSessionExpired) return 'signedOut';
  return isOnline ? 'sending' : 'offline';
}

export function QueuedPostCard({ post }: { post: QueuedPost }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeError } = useMessages();
  const { postQueue } = useAccount();
  const { activeProfile } = useActiveProfile();
  const state = useSendState(post);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retrying = useAction(() => postQueue.retryPost(post.id), { showsErrorToast: true });
  // A post whose response was lost may be on the wall already, where an edit would not reach it.
  const canEdit = isRefused(post) && !post.parentId;

  return (
    <Card role="article" style={{ gap: 12 }}>
      <AuthorRow
        author={activeProfile}
        title={post.parentId ? t('wall.replyLabel') : undefined}
        detail={t(`postQueue.states.${state}`)}
      >
        {state === 'sending' && <ActivityIndicator aria-hidden color={colors.accent} />}
        {state === 'offline' && <Icon name="cloud-offline-outline" />}
      </AuthorRow>
      {post.isQuestion && <QuestionTag />}
      {post.text !== '' && <Text selectable>{post.text}</Text>}
      <DraftPhotos names={listPhotoNames([post])} />
      {post.failureCode && <ErrorText message={describeError(new AppError(post.failureCode))} />}
      {state !== 'sending' && (
        <Row wraps justify="flex-end">
          <Button
            variant="plainDanger"
            label={t('common.discard')}
            onPress={() => setIsDiscarding(true)}
          />
          {canEdit && (
            <Button
              variant="secondary"
              label={t('postQueue.edit')}
              onPress={() => router.push(getComposerHref({ queuedId: post.id }))}
            />
          )}
          {state === 'failed' && (
            <Button variant="secondary" label={t('common.tryAgain')} onPress={retrying.run} />
          )}
        </Row>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title={t('postQueue.discardTitle')}
          message={t('postQueue.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('postQueue.keep')}
          onConfirm={() => postQueue.discardPost(post.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
