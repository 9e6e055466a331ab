import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AppError } from '@/api/errors';
import { PHRASE_INPUT_PROPS } from '@/constants/inputs';
import { useSessionService } from '@/context/SessionContext';
import { extractWords, listPhraseWords, pickChallengeIndexes } from '@/crypto/recoveryPhrase';
import { useAction } from '@/hooks/useAction';

import { WizardScreen } from '../navigation/WizardScreen';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';
import { RecoveryPhrase } from './RecoveryPhrase';

const STEP_COUNT = 3;
const FACTS = [
  { key: 'locked', icon: 'lock-closed' },
  { key: 'phrase', icon: 'key' },
  { key: 'otherPhone', icon: 'phone-portrait' },
] as const;

export function KeySetup({ email, entropy }: { email: string; entropy: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const [stepIndex, setStepIndex] = useState(0);
  const [challengeIndexes] = useState(pickChallengeIndexes);
  const [answers, setAnswers] = useState<Record<number, string>>({});
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const words = listPhraseWords(entropy);
  const step = { stepIndex, stepCount: STEP_COUNT };

  const confirmation = useAction(async () => {
    const isCorrect = challengeIndexes.every(
      (index) => extractWords(answers[index] ?? '').join(' ') === words[index],
    );
    if (!isCorrect) throw new AppError('words_mismatch');
    await session.confirmKey();
  });

  if (stepIndex === 0) {
    return (
      <WizardScreen
        {...step}
        title={t('keySetup.introTitle')}
        message={t('keySetup.introMessage', { email })}
        backLabel={t('signOut.action')}
        nextLabel={t('keySetup.showPhrase')}
        onBack={session.signOut}
        onNext={() => setStepIndex(1)}
      >
        <ListCard>
          {FACTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconBadge icon={icon} />}
              title={t(`keySetup.${key}.title`)}
              subtitle={t(`keySetup.${key}.message`)}
            />
          ))}
        </ListCard>
        <Banner tone="warning" message={t('keySetup.warning')} />
      </WizardScreen>
    );
  }
  if (stepIndex === 1) {
    return (
      <WizardScreen
        {...step}
        title={t('keySetup.phraseTitle')}
        message={t('keySetup.phraseMessage')}
        nextLabel={t('keySetup.saved')}
        onBack={() => setStepIndex(0)}
        onNext={() => setStepIndex(2)}
      >
        <RecoveryPhrase email={email} words={words} />
      </WizardScreen>
    );
  }
  return (
    <WizardScreen
      {...step}
      title={t('keySetup.confirmTitle')}
      message={t('keySetup.confirmMessage')}
      nextLabel={t('keySetup.confirm')}
      isLoading={confirmation.isRunning}
      errorMessage={confirmation.errorMessage}
      onBack={() => setStepIndex(1)}
      onNext={confirmation.run}
    >
      {challengeIndexes.map((wordIndex, inputIndex) => {
        const isLast = inputIndex === challengeIndexes.length - 1;
        return (
          <TextField
            key={wordIndex}
            ref={(input) => void (inputs.current[inputIndex] = input)}
            {...PHRASE_INPUT_PROPS}
            label={t('keySetup.wordLabel', { number: wordIndex + 1 })}
            value={answers[wordIndex] ?? ''}
            onChangeText={(text) => setAnswers({ ...answers, [wordIndex]: text })}
            autoFocus={inputIndex === 0}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() =>
              isLast ? confirmation.run() : inputs.current[inputIndex + 1]?.focus()
            }
          />
        );
      })}
    </WizardScreen>
  );
}
