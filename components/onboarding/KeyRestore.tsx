import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PHRASE_INPUT_PROPS } from '@/constants/inputs';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useSessionService } from '@/context/SessionContext';
import { extractWords, PHRASE_WORD_COUNT, suggestWords } from '@/crypto/recoveryPhrase';
import { useAction } from '@/hooks/useAction';
import { useBlockScreenCapture } from '@/hooks/useBlockScreenCapture';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { ErrorText } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { LostPhrase } from './LostPhrase';

const MAX_SUGGESTION_COUNT = 6;
const UNFINISHED_WORD = /[a-z]+$/i;

interface Props {
  email: string;
  /** Set on a phone that still holds an earlier key, and can return to that key's data. */
  onBack?(): void;
}

export function KeyRestore({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { clipboard } = useAdapters();
  const [phrase, setPhrase] = useState('');
  const [isPhraseLost, setIsPhraseLost] = useState(false);
  const restoration = useAction(() => session.restoreKey(phrase));
  const pasting = useAction(async () => setPhrase((await clipboard.readText()) || phrase), {
    showsErrorToast: true,
  });
  useBlockScreenCapture();
  useHardwareBack(isPhraseLost ? null : onBack);

  if (isPhraseLost) return <LostPhrase email={email} onBack={() => setIsPhraseLost(false)} />;

  const [prefix] = UNFINISHED_WORD.exec(phrase) ?? [];
  const suggestions = prefix ? suggestWords(prefix, MAX_SUGGESTION_COUNT) : [];
  const wordCount = extractWords(phrase).length;
  const footer = (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map((word) => (
          <Chip
            key={word}
            label={word}
            onPress={() => setPhrase(phrase.replace(UNFINISHED_WORD, `${word} `))}
          />
        ))}
      </ScrollView>
      <ErrorText message={restoration.errorMessage} />
      <Button
        label={t('keyRestore.submit')}
        isLoading={restoration.isRunning}
        onPress={restoration.run}
      />
    </>
  );

  return (
    <SubScreen
      title={t(onBack ? 'keyRestore.newTitle' : 'keyRestore.title')}
      subtitle={email}
      onBack={onBack ?? null}
      footer={footer}
    >
      <Text color="secondaryText">
        {t(onBack ? 'keyRestore.newMessage' : 'keyRestore.message')}
      </Text>
      <TextField
        {...PHRASE_INPUT_PROPS}
        multiline
        label={t('keyRestore.label')}
        hint={t('keyRestore.wordCount', { typed: wordCount, total: PHRASE_WORD_COUNT })}
        isInvalid={restoration.errorMessage !== null}
        value={phrase}
        onChangeText={setPhrase}
        style={styles.phrase}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('keyRestore.paste')}
        onPress={pasting.run}
      />
      <Column gap="none">
        <Button
          variant="plain"
          label={t('keyRestore.lost')}
          onPress={() => setIsPhraseLost(true)}
        />
        {!onBack && (
          <Button variant="plain" label={t('keyRestore.otherAccount')} onPress={session.signOut} />
        )}
      </Column>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  phrase: { minHeight: 148, lineHeight: 24 },
  suggestions: { gap: SPACING.sm },
});
