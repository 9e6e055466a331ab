import Slider from '@react-native-community/slider';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONTS, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import { formatNumberForInput, parseCount, parseDecimal } from '@/domain/numbers';
import { getNumberRule, isTimedTest } from '@/domain/trackers/catalogue';
import { UNABLE_INPUT } from '@/domain/trackers/forms';
import type { EntryValue, Tracker } from '@/domain/trackers/records';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Choices';
import { ErrorText } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Input, TextField } from '../ui/TextField';
import { AnswerGrid } from './checkIn/AnswerGrid';

const MAX_LARGE_VALUE_LENGTH = 4;

interface Props {
  tracker: Tracker;
  /** Where the step buttons of an empty measurement start. */
  latestValue: EntryValue | undefined;
  text: string;
  error: string | undefined;
  onChange(text: string): void;
}

function NumberInput({ tracker, latestValue, text, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { decimalSeparator } = useFormatter();
  const { getTrackerName, getScaleEnds } = useTrackerLabels();
  const { isInteger, min, max, step } = getNumberRule(tracker);
  const parsed = isInteger ? parseCount(text) : parseDecimal(text);
  const value = 'value' in parsed ? parsed.value : null;
  const isUnable = text === UNABLE_INPUT && isTimedTest(tracker);
  const clampValue = (candidate: number): number => Math.min(max, Math.max(min, candidate));

  function stepValue(direction: 1 | -1): void {
    const startValue =
      tracker.valueType === 'number' && typeof latestValue === 'number' ? latestValue : 0;
    const next = Number(((value ?? startValue) + direction * step).toFixed(6));
    onChange(formatNumberForInput(clampValue(next), decimalSeparator));
  }

  // iOS's decimal pad has no minus sign.
  const decimalKeyboard = min < 0 ? 'numbers-and-punctuation' : 'decimal-pad';
  const [lowLabel, highLabel] = getScaleEnds(tracker);
  return (
    <>
      <Column gap="xs">
        <Row justify="center">
          <IconButton
            variant="secondary"
            icon="remove"
            size={60}
            label={t('entries.decrease')}
            onPress={() => stepValue(-1)}
          />
          <Input
            label={tracker.unit ? t('entries.valueIn', { unit: tracker.unit }) : t('entries.value')}
            value={isUnable ? '' : text}
            onChangeText={onChange}
            isInvalid={error !== undefined}
            placeholder="–"
            keyboardType={isInteger ? 'number-pad' : decimalKeyboard}
            maxFontSizeMultiplier={1.2}
            selectTextOnFocus
            style={[styles.value, text.length > MAX_LARGE_VALUE_LENGTH && styles.longValue]}
          />
          <IconButton
            variant="secondary"
            icon="add"
            size={60}
            label={t('entries.increase')}
            onPress={() => stepValue(1)}
          />
        </Row>
        {tracker.unit && (
          <Text color="secondaryText" isCentered>
            {tracker.unit}
          </Text>
        )}
      </Column>
      {isTimedTest(tracker) && (
        <Chip
          role="checkbox"
          aria-checked={isUnable}
          icon={isUnable ? 'checkbox' : 'square-outline'}
          label={t('entries.unableOption')}
          isSelected={isUnable}
          onPress={() => onChange(isUnable ? '' : UNABLE_INPUT)}
          style={styles.unable}
        />
      )}
      {tracker.valueType === 'scale0to10' && (
        <Column gap="none">
          <Slider
            accessibilityLabel={getTrackerName(tracker)}
            minimumValue={min}
            maximumValue={max}
            step={step}
            aria-valuenow={clampValue(value ?? min)}
            tapToSeek
            value={clampValue(value ?? min)}
            onValueChange={(next) => onChange(String(next))}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.controlBorder}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <Row justify="space-between" wraps>
            <Text
              variant="small"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >{`${min} · ${lowLabel}`}</Text>
            <Text
              variant="small"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >{`${max} · ${highLabel}`}</Text>
          </Row>
        </Column>
      )}
    </>
  );
}

export const ValueInput = memo(function ValueInput(props: Props): ReactNode {
  const { tracker, text, error, onChange } = props;
  const { t } = useTranslation();
  const { getPrompt } = useTrackerLabels();
  if (tracker.valueType === 'text') {
    return (
      <TextField
        multiline
        label={getPrompt(tracker)}
        value={text}
        error={error}
        onChangeText={onChange}
      />
    );
  }
  const yesNoOptions = [
    { value: 'true', label: t('common.yes') },
    { value: 'false', label: t('common.no') },
  ];
  return (
    <Card style={styles.card}>
      <Text variant="heading" isCentered>
        {getPrompt(tracker)}
      </Text>
      {tracker.valueType === 'boolean' ? (
        <AnswerGrid
          label={t('entries.value')}
          options={yesNoOptions}
          value={text}
          onChange={onChange}
        />
      ) : (
        <NumberInput {...props} />
      )}
      <ErrorText message={error} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12 },
  value: {
    flex: 1,
    maxWidth: 180,
    minHeight: 72,
    paddingHorizontal: SPACING.xs,
    fontFamily: FONTS.bold,
    fontSize: 36,
    textAlign: 'center',
  },
  longValue: { fontSize: 26 },
  unable: { alignSelf: 'center' },
  slider: { height: MIN_TARGET_SIZE },
});
