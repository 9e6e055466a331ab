import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFeedback } from '@/hooks/useAction';
import { useMembership } from '@/hooks/useMembership';
import { usePostActions } from '@/hooks/usePosts';
import { useStartChat } from '@/hooks/useStartChat';
import type { Post } from '@/services/community/posts';

import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface Props {
  post: Post;
  onRemoved?(): void;
  onClose(): void;
}

export function PostOptionsSheet({ post, onRemoved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { reportPost, deletePost } = usePostActions(post.id);
  const startChat = useStartChat();
  const confirmSave = useSaveFeedback();
  const [step, setStep] = useState<'report' | 'block' | 'delete' | null>(null);
  const isOwn = post.author.id === useMembership().memberId;
  const name = post.author.displayName;
  const keyPrefix = `wall.actions.${post.parentId ? 'reply' : 'post'}` as const;

  function messageAuthor(): void {
    onClose();
    void startChat.run(post.author.id);
  }

  async function confirmDeletion(): Promise<void> {
    await deletePost();
    confirmSave(t(`${keyPrefix}.deleted`));
    onClose();
    onRemoved?.();
  }

  return (
    <Sheet title={t(`${keyPrefix}.sheetTitle`, { name })} onClose={onClose}>
      {isOwn ? (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="trash" color="red" />}
            title={t(`${keyPrefix}.delete`)}
            onPress={() => setStep('delete')}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="chatbubble" />}
            title={t('wall.messageNamed', { name })}
            onPress={messageAuthor}
          />
          <ListRow
            leading={<IconBadge icon="flag" color="orange" />}
            title={t(`${keyPrefix}.report`)}
            onPress={() => setStep('report')}
          />
          <ListRow
            leading={<IconBadge icon="ban" color="red" />}
            title={t('blocks.blockNamed', { name })}
            onPress={() => setStep('block')}
          />
        </ListCard>
      )}
      {step === 'report' && (
        <ReportSheet
          title={t(`${keyPrefix}.report`)}
          message={t('wall.reportMessage', { name })}
          onSubmit={reportPost}
          onClose={onClose}
        />
      )}
      {step === 'block' && (
        <BlockSheet member={post.author} onBlocked={onRemoved} onClose={onClose} />
      )}
      {step === 'delete' && (
        <ConfirmSheet
          title={t(`${keyPrefix}.deleteTitle`)}
          message={t(`${keyPrefix}.deleteMessage`)}
          confirmLabel={t(`${keyPrefix}.delete`)}
          onConfirm={confirmDeletion}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
