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

import { SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_SUGGESTION_COUNT = 6;
const UNFINISHED_WORD = /[a-z]+$/i;

export function KeyRestore({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { clipboard } = useAdapters();
  const [phrase, setPhrase] = useState('');
  const restoration = useAction(() => session.restoreKey(phrase));
  const pasting = useAction(async () => setPhrase((await clipboard.readText()) || phrase), {
    showsErrorToast: true,
  });
  useBlockScreenCapture();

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
      <Button
        label={t('keyRestore.submit')}
        isLoading={restoration.isRunning}
        onPress={restoration.run}
      />
    </>
  );

  return (
    <SubScreen title={t('keyRestore.title')} subtitle={email} onBack={null} footer={footer}>
      <Text color="secondaryText">{t('keyRestore.message')}</Text>
      <TextField
        {...PHRASE_INPUT_PROPS}
        multiline
        label={t('keyRestore.label')}
        hint={t('keyRestore.wordCount', { typed: wordCount, total: PHRASE_WORD_COUNT })}
        error={restoration.errorMessage}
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
      <Button variant="plain" label={t('keyRestore.otherAccount')} onPress={session.signOut} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  phrase: { minHeight: 168, lineHeight: 24 },
  suggestions: { gap: SPACING.sm },
});
