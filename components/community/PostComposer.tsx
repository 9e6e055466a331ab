import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';
import { useAdapters } from '@/context/AdaptersContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import {
  MAX_PHOTO_COUNT,
  MAX_POST_LENGTH,
  postFormSchema,
  type PostContent,
} from '@/domain/community/posts';
import { countCharacters } from '@/domain/validation';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useQueuedPosts } from '@/hooks/usePosts';
import { useIsOnline } from '@/hooks/useSession';
import { listPhotoNames } from '@/services/community/postQueue';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { AuthorRow } from './AuthorRow';
import { DraftPhotos } from './DraftPhotos';

interface PhotoFieldProps {
  names: string[];
  onChange(names: string[]): void;
}

function PhotoField({ names, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const picking = useAction(async () => {
    const picked = await photos.pickPhotos(MAX_PHOTO_COUNT - names.length);
    onChange([...names, ...picked.names]);
    if (picked.unreadableCount > 0) throw new AppError('invalid_image');
  });
  return (
    <Column gap="sm">
      <DraftPhotos
        names={names}
        onRemove={(removed) => onChange(names.filter((name) => name !== removed))}
      />
      {names.length < MAX_PHOTO_COUNT && (
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('composer.addPhotos')}
          isLoading={picking.isRunning}
          onPress={picking.run}
        />
      )}
      <ErrorText message={picking.errorMessage} />
      <Text variant="small">{t('composer.photoHint', { max: MAX_PHOTO_COUNT })}</Text>
    </Column>
  );
}

interface Props {
  /** The refused post to edit. */
  queuedId?: string;
  startsAsQuestion: boolean;
}

export function PostComposer({ queuedId, startsAsQuestion }: Props): ReactNode {
  const { t } = useTranslation();
  const { postQueue } = useAccount();
  const { activeProfile } = useActiveProfile();
  const isOnline = useIsOnline();
  const confirmSave = useSaveFeedback();
  const [refused] = useState(useQueuedPosts().find((post) => post.id === queuedId));
  const { control, formState, handleSubmit, setValue, trigger } = useForm<PostContent>({
    resolver: zodResolver(postFormSchema),
    defaultValues: {
      text: refused?.text ?? '',
      isQuestion: refused?.isQuestion ?? startsAsQuestion,
      photoNames: refused ? listPhotoNames([refused]) : [],
    },
  });
  const [text, isQuestion, photoNames] = useWatch({
    control,
    name: ['text', 'isQuestion', 'photoNames'],
  });
  const isShort = useIsShortWindow();
  const guard = useDiscardGuard(formState.isDirty);

  // A failed cleanup is repeated when the composer next closes.
  useEffect(() => () => void postQueue.removeUnusedPhotos().catch(() => undefined), [postQueue]);

  const posting = useAction(() =>
    handleSubmit(async (content) => {
      await postQueue.enqueuePost({ ...content, id: refused?.id, profileId: activeProfile.id });
      confirmSave(t(isOnline ? 'composer.queued' : 'composer.queuedOffline'));
      guard.leaveScreen(navigateBack);
    })(),
  );

  const footer = (
    <>
      <ErrorText message={posting.errorMessage} />
      <Button label={t('composer.submit')} isLoading={posting.isRunning} onPress={posting.run} />
    </>
  );
  return (
    <SubScreen title={t(refused ? 'composer.editTitle' : 'composer.title')} footer={footer}>
      <AuthorRow
        author={activeProfile}
        title={t('composer.postingAs', { name: activeProfile.displayName })}
        detail={t('composer.audience')}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('composer.textLabel')}
        placeholder={t('composer.placeholder')}
        hint={t('composer.characterCount', { used: countCharacters(text), max: MAX_POST_LENGTH })}
        multiline
        style={{ minHeight: isShort ? 96 : 160, maxHeight: 260 }}
      />
      <PhotoField
        names={photoNames}
        onChange={(names) => {
          setValue('photoNames', names, { shouldDirty: true });
          if (formState.isSubmitted) void trigger('text');
        }}
      />
      <Card isFlush>
        <SwitchRow
          leading={<IconBadge icon="help" />}
          title={t('composer.isQuestion')}
          subtitle={t('composer.isQuestionHint')}
          value={isQuestion}
          onChange={(value) => setValue('isQuestion', value, { shouldDirty: true })}
        />
      </Card>
      <DiscardSheet {...guard} />
    </SubScreen>
  );
}
