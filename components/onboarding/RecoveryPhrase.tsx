import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useAction } from '@/hooks/useAction';
import { useBlockScreenCapture } from '@/hooks/useBlockScreenCapture';
import { useFontScale } from '@/hooks/useFontScale';
import { buildRecoverySheetHtml } from '@/services/recoverySheet';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Fits a number and a word of 8 letters, the longest, with a share of the margins. */
const MIN_COLUMN_WIDTH = 150;
const NUMBER_WIDTH = 18;

/** The numbered words, hidden from screenshots, and the button that prints them. */
export function RecoveryPhrase({ email, words }: { email: string; words: string[] }): ReactNode {
  const { t } = useTranslation();
  const { printer } = useAdapters();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const printing = useAction(() => printer.printHtml(buildRecoverySheetHtml(t, email, words)));
  const columnCount = Math.max(
    1,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / fontScale / MIN_COLUMN_WIDTH),
  );
  useBlockScreenCapture();

  return (
    <>
      <Card>
        <Row role="list" gap="none" wraps>
          {words.map((word, index) => (
            <Row
              key={index}
              accessible
              role="listitem"
              align="baseline"
              style={[styles.word, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <Text variant="small" style={[styles.number, { minWidth: NUMBER_WIDTH * fontScale }]}>
                {index + 1}
              </Text>
              <Text variant="bodyStrong">{word}</Text>
            </Row>
          ))}
        </Row>
      </Card>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('keySetup.print')}
        isLoading={printing.isRunning}
        onPress={printing.run}
      />
      <ErrorText message={printing.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  word: { paddingVertical: 6 },
  number: { flexShrink: 0, textAlign: 'right' },
});
