import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName, type IconName } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import { getDayState, type DayState } from '@/domain/medications/adherence';
import type { DoseLog } from '@/domain/medications/doses';
import { getIsoWeekday, ISO_WEEKDAYS } from '@/domain/medications/recurrence';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/time';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { groupBy } from '@/utils/collections';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DAY_ICONS: Record<DayState, { name: IconName; color: ColorName } | null> = {
  complete: { name: 'checkmark-circle', color: 'accent' },
  skipped: { name: 'remove-circle', color: 'secondaryText' },
  missed: { name: 'alert-circle', color: 'warning' },
  open: { name: 'ellipse-outline', color: 'secondaryText' },
  empty: null,
};

const PADDING = 2;
/** Seven targets, inside the screen's margins, the card's border and this padding. */
const MIN_WEEK_WINDOW_WIDTH = 7 * MIN_TARGET_SIZE + 2 * (SPACING.md + 1 + PADDING);
const NARROW_COLUMN_COUNT = 5;

export function DayIcon({ state }: { state: DayState }): ReactNode {
  const { colors } = useTheme();
  const icon = DAY_ICONS[state];
  return (
    <View style={styles.icon}>
      {icon && <Icon name={icon.name} size={20} color={colors[icon.color]} />}
    </View>
  );
}

interface Props {
  log: Pick<DoseLog, 'range' | 'doses'>;
  now: number;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** The log's days in weeks or, on a phone too narrow for seven targets, in rows of five. */
export function AdherenceCalendar({ log, now, selectedDate, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { formatWeekday } = useMedicationLabels();
  const { startDate, endDate } = log.range;
  const dosesByDate = groupBy(log.doses, (dose) => dose.date);
  const showsWeeks = useWindowDimensions().width >= MIN_WEEK_WINDOW_WIDTH;
  const columnCount = showsWeeks ? 7 : NARROW_COLUMN_COUNT;
  const firstDate = showsWeeks ? addDays(startDate, 1 - getIsoWeekday(startDate)) : startDate;
  const rowCount = Math.floor(countDaysBetween(firstDate, endDate) / columnCount) + 1;
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: columnCount }, (_, column) =>
      addDays(firstDate, row * columnCount + column),
    ),
  );

  function renderDay(date: LocalDate): ReactNode {
    if (date < startDate || date > endDate) return <View key={date} style={styles.cell} />;
    const state = getDayState(dosesByDate.get(date) ?? [], now);
    const isSelected = date === selectedDate;
    const day = Number(date.slice(8));
    const selection = { borderColor: colors.accent, backgroundColor: colors.accentTint };
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(date, 'long')}: ${t(`doseLog.dayStates.${state}`)}`}
        onPress={() => onSelect(date)}
        style={[styles.cell, isSelected && selection]}
      >
        <Text
          variant={isSelected ? 'smallStrong' : 'small'}
          color="text"
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {showsWeeks ? day : `${formatWeekday(getIsoWeekday(date))} ${day}`}
        </Text>
        <DayIcon state={state} />
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      {showsWeeks && (
        <Row aria-hidden gap="none">
          {ISO_WEEKDAYS.map((weekday) => (
            <Text key={weekday} variant="small" allowFontScaling={false} style={styles.weekday}>
              {formatWeekday(weekday)}
            </Text>
          ))}
        </Row>
      )}
      <View role="radiogroup" aria-label={t('dateBar.day')}>
        {rows.map((dates) => (
          <Row key={dates[0]} gap="none" align="stretch">
            {dates.map(renderDay)}
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, paddingHorizontal: PADDING, paddingVertical: SPACING.sm },
  weekday: { flex: 1, textAlign: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  icon: { width: 20, height: 22, justifyContent: 'center' },
});
