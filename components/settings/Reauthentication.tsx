import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useSessionService } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SubScreen } from '../navigation/SubScreen';
import { CodeScreen } from '../onboarding/CodeScreen';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Text } from '../ui/Text';

interface Props {
  email: string;
  title: string;
  /** The button under the code, which says what happens then. */
  confirmLabel: string;
  /** Shown with the code. It marks the action as one that cannot be undone. */
  finalWarning?: string;
  onConfirmed(): Promise<void>;
  /** For a step that is not a route. The default is the previous screen. */
  onBack?(): void;
}

/** Explains an action in `children`, then runs it once the user has entered a fresh email code. */
export function Reauthentication(props: PropsWithChildren<Props>): ReactNode {
  const { email, title, confirmLabel, finalWarning, onConfirmed, onBack, children } = props;
  const { t } = useTranslation();
  const session = useSessionService();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const redeemedCode = useRef<string | null>(null);
  const request = useAction(async () => {
    await session.requestCode(email);
    setIsCodeSent(true);
  });
  useHardwareBack(isCodeSent ? null : onBack);

  async function confirmWithCode(code: string): Promise<void> {
    // A code works once, so a retry after a failed action must not redeem it again.
    if (code !== redeemedCode.current) await session.reauthenticate(code);
    redeemedCode.current = code;
    try {
      await onConfirmed();
    } catch (error) {
      if (hasErrorCode(error, 'reauthentication_required')) redeemedCode.current = null;
      throw error;
    }
  }

  if (isCodeSent) {
    return (
      <CodeScreen
        email={email}
        submitLabel={confirmLabel}
        finalWarning={finalWarning}
        onSubmit={confirmWithCode}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  const footer = (
    <>
      <ErrorText message={request.errorMessage} />
      <Button
        variant={finalWarning ? 'danger' : 'primary'}
        icon="mail-outline"
        label={t('reauthentication.sendCode')}
        isLoading={request.isRunning}
        onPress={request.run}
      />
    </>
  );
  return (
    <SubScreen title={title} footer={footer} onBack={onBack}>
      {children}
      <Text color="secondaryText">{t('reauthentication.message', { email })}</Text>
    </SubScreen>
  );
}
