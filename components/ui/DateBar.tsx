import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { addDays, type LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useScaledWindowWidth } from '@/hooks/useFontScale';

import { Button, IconButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_TODAY_LABEL = 340;

interface Props {
  date: LocalDate;
  /** The last date that can be chosen. */
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateBar({ date, today, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const dateLabel = useDateLabels().describeDate(date, today);
  const isToday = date >= today;
  const hasRoomForLabel = useScaledWindowWidth() >= MIN_WIDTH_FOR_TODAY_LABEL;
  return (
    <Card isFlush style={styles.bar}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('dateBar.previous')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={`${t('dateBar.day')}: ${dateLabel}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
          {dateLabel}
        </Text>
        <Icon name="calendar-outline" size={18} />
      </Touchable>
      {!isToday && !hasRoomForLabel && (
        <IconButton
          variant="secondary"
          icon="play-skip-forward"
          label={t('dateBar.returnToToday')}
          onPress={() => onChange(today)}
        />
      )}
      {!isToday && hasRoomForLabel && (
        <Button
          variant="secondary"
          label={t('common.today')}
          aria-label={t('dateBar.returnToToday')}
          onPress={() => onChange(today)}
          style={styles.todayChip}
        />
      )}
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('dateBar.next')}
        disabled={isToday}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <PickerSheet
          mode="date"
          label={t('dateBar.day')}
          value={date}
          maxDate={today}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  todayChip: { minHeight: 48, paddingHorizontal: 12 },
});
