import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { replyFormSchema } from '@/domain/community/posts';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMessages } from '@/hooks/useMessages';

import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { SendField } from '../ui/SendField';
import { Text } from '../ui/Text';

interface Props {
  postId: string;
  /** Runs just before a valid reply is queued. */
  onSend(): void;
}

export function ReplyBox({ postId, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { haptics } = useAdapters();
  const { postQueue } = useAccount();
  const { id: profileId, displayName: name } = useActiveProfile().activeProfile;
  const form = useForm({ resolver: zodResolver(replyFormSchema), defaultValues: { text: '' } });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  const hasText = value.trim() !== '';
  const guard = useDiscardGuard(hasText);

  const sending = useAction(() =>
    form.handleSubmit(async ({ text }) => {
      onSend();
      await postQueue.enqueuePost({ profileId, parentId: postId, text });
      haptics.signalSuccess();
      form.reset();
    })(),
  );
  const error = hasText ? (describeIssue(fieldState.error?.message) ?? sending.errorMessage) : null;

  return (
    <>
      <ErrorText message={error} />
      <Text variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('wall.replyAudience', { name })}
      </Text>
      <SendField
        label={t('wall.replyLabel')}
        placeholder={t('wall.replyPlaceholder')}
        value={value}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        sendLabel={t('wall.sendReply')}
        canSend={hasText}
        onSend={sending.run}
      />
      <DiscardSheet {...guard} />
    </>
  );
}
