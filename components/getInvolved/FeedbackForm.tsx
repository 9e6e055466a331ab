import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveProfile } from '@/context/ProfilesContext';
import { generateId } from '@/crypto/random';
import { FEEDBACK_TOPICS, feedbackFormSchema, MAX_FEEDBACK_LENGTH } from '@/domain/feedback';
import { countCharacters } from '@/domain/validation';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSendFeedback } from '@/hooks/useGetInvolved';
import { useMessages } from '@/hooks/useMessages';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText, Field } from '../ui/Field';
import { FormTextField } from '../ui/TextField';

const TOPIC_ICONS = {
  idea: 'bulb-outline',
  problem: 'construct-outline',
  accessibility: 'hand-left-outline',
  articles: 'newspaper-outline',
  other: 'chatbubble-outline',
} as const;

export function FeedbackForm(): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useActiveProfile();
  const { describeIssue } = useMessages();
  const confirmSave = useSaveFeedback();
  const sendFeedback = useSendFeedback();
  // One id for every attempt, so that a retry after a lost response does not send it twice.
  const [clientId] = useState(() => generateId());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { topic: null, text: '' },
  });
  const topic = useController({ control, name: 'topic' });
  const characterCount = countCharacters(useWatch({ control, name: 'text' }));
  const guard = useDiscardGuard(characterCount > 0);
  const sending = useAction(() =>
    handleSubmit(async (values) => {
      await sendFeedback({ ...values, clientId, profileId: activeProfile.id });
      confirmSave(t('feedback.sent'));
      guard.leaveScreen(navigateBack);
    })(),
  );

  const footer = (
    <>
      <ErrorText message={sending.errorMessage} />
      <Button label={t('feedback.send')} isLoading={sending.isRunning} onPress={sending.run} />
    </>
  );
  return (
    <SubScreen
      title={t('feedback.title')}
      subtitle={t('feedback.from', { name: activeProfile.displayName })}
      footer={footer}
    >
      <Field
        label={t('feedback.topicLabel')}
        error={describeIssue(topic.fieldState.error?.message)}
      >
        <ChoiceChips
          label={t('feedback.topicLabel')}
          options={FEEDBACK_TOPICS.map((value) => ({
            value,
            icon: TOPIC_ICONS[value],
            label: t(`feedback.topics.${value}`),
          }))}
          value={topic.field.value}
          onChange={topic.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="text"
        label={t('feedback.textLabel')}
        hint={t('feedback.characterCount', { used: characterCount, max: MAX_FEEDBACK_LENGTH })}
        multiline
        style={styles.text}
      />
      <Banner
        icon="eye"
        title={t('feedback.privacyTitle')}
        message={t('feedback.privacyMessage')}
      />
      <DiscardSheet {...guard} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160, maxHeight: 240 },
});
