import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSessionService } from '@/context/SessionContext';
import { emailFormSchema } from '@/domain/signIn';
import { useAction } from '@/hooks/useAction';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { CodeScreen } from './CodeScreen';

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const request = useAction(() =>
    form.handleSubmit(async ({ email }) => {
      await session.requestCode(email);
      setRecipient(email);
    })(),
  );

  if (recipient) {
    return (
      <CodeScreen
        email={recipient}
        submitLabel={t('signIn.submit')}
        onSubmit={(code) => session.signIn(recipient, code)}
        onBack={() => setRecipient(null)}
      />
    );
  }
  const buttonLabel = t(request.errorMessage ? 'common.tryAgain' : 'signIn.sendCode');
  return (
    <SubScreen
      title={t('signIn.title')}
      footer={<Button label={buttonLabel} isLoading={request.isRunning} onPress={request.run} />}
    >
      <Text color="secondaryText">{t('signIn.message')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.emailLabel')}
        error={request.errorMessage}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => request.run()}
      />
      <Banner
        icon="people"
        title={t('signIn.secondParentTitle')}
        message={t('signIn.secondParentMessage')}
      />
    </SubScreen>
  );
}
