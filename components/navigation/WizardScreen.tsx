import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStyleHook } from '@/hooks/useStyles';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Screen } from './Screen';

interface Props {
  stepIndex: number;
  stepCount: number;
  title: string;
  message?: string;
  nextLabel?: string;
  backLabel?: string;
  isLoading?: boolean;
  errorMessage?: string | null;
  onBack?(): void;
  onNext?(): void;
}

export function WizardScreen(props: PropsWithChildren<Props>): ReactNode {
  const { stepIndex, stepCount, onBack, onNext } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  useHardwareBack(stepIndex > 0 ? onBack : null);

  const dots = (
    <Row
      accessible
      role="img"
      aria-label={t('common.stepOf', { step: stepIndex + 1, total: stepCount })}
      justify="center"
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </Row>
  );
  const footer = (onBack ?? onNext) && (
    <>
      <ErrorText message={props.errorMessage} />
      <Row justify="center" wraps>
        {onBack && (
          <Button
            variant="neutral"
            label={props.backLabel ?? t('common.back')}
            onPress={onBack}
            style={onNext && styles.back}
          />
        )}
        {onNext && (
          <Button
            label={props.nextLabel ?? t('common.next')}
            isLoading={props.isLoading}
            onPress={onNext}
            style={styles.next}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen key={stepIndex} header={dots} footer={footer}>
      <Column gap="sm">
        <Text role="heading" variant="display">
          {props.title}
        </Text>
        {props.message && <Text color="secondaryText">{props.message}</Text>}
      </Column>
      {props.children}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dots: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.controlBorder },
  currentDot: { width: 24, backgroundColor: colors.accent },
  // Back grows only noticeably when large text wraps it onto a line of its own.
  back: { flexGrow: 1 },
  next: { flexGrow: 20, flexShrink: 1 },
}));
