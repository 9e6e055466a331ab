import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONTS, MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useSessionService } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { codeFormSchema } from '@/domain/signIn';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

interface Props {
  email: string;
  submitLabel: string;
  /** For an action that cannot be undone. Only the button submits it, not the keyboard. */
  finalWarning?: string;
  onSubmit(code: string): Promise<void>;
  onBack(): void;
}

/** Takes the code that has just been sent to `email`. */
export function CodeScreen(props: Props): ReactNode {
  const { email, submitLabel, finalWarning, onSubmit, onBack } = props;
  const { t } = useTranslation();
  const session = useSessionService();
  const { showToast } = useToast();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const submission = useAction(() => form.handleSubmit(({ code }) => onSubmit(code))());
  const resending = useAction(async () => {
    await session.requestCode(email);
    showToast({ message: t('signIn.codeSent') });
  });
  useHardwareBack(onBack);

  return (
    <SubScreen
      title={t('signIn.codeTitle')}
      onBack={onBack}
      footer={
        <Button
          variant={finalWarning ? 'danger' : 'primary'}
          label={submitLabel}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <Column accessible gap="none">
        <Text color="secondaryText">{t('signIn.codeMessage')}</Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {email}
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint')}
        error={submission.errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={finalWarning ? undefined : () => submission.run()}
        style={styles.code}
      />
      {finalWarning && <Banner tone="danger" message={finalWarning} />}
      <Button
        variant="plain"
        label={t('signIn.resend')}
        isLoading={resending.isRunning}
        onPress={resending.run}
      />
      <ErrorText message={resending.errorMessage} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
