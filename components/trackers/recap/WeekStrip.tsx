import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import type { DateRange, LocalDate } from '@/domain/time';
import { listWeekDates } from '@/domain/trackers/recap';
import { createStyleHook } from '@/hooks/useStyles';

import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

const TRACK_HEIGHT = 36;
const MIN_BAR_HEIGHT = 3;

export interface StripDay {
  /** The height of the bar, from 0 to 1, or `null` for no bar. */
  share: number | null;
  text: string;
  /** What a screen reader says in place of `text`. */
  spokenText?: string;
}

interface Props {
  week: DateRange;
  color: string;
  /** Returns `null` for a day with nothing recorded. */
  getDay(date: LocalDate): StripDay | null;
}

/** Seven small bars with their values, Monday first. */
export function WeekStrip({ week, color, getDay }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  return (
    <Row gap="none" align="flex-end">
      {listWeekDates(week).map((date) => {
        const day = getDay(date);
        const spokenText = day ? (day.spokenText ?? day.text) : t('recap.nothingRecorded');
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'longWeekday')}: ${spokenText}`}
            gap="xs"
            align="center"
            isFlexible
          >
            <Text
              variant="smallStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {day?.text ?? '–'}
            </Text>
            <View style={styles.track}>
              {day && day.share !== null && (
                <View
                  style={{
                    height: Math.max(MIN_BAR_HEIGHT, day.share * TRACK_HEIGHT),
                    backgroundColor: color,
                  }}
                />
              )}
            </View>
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {formatDate(date, 'weekday')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { fontSize: 12 },
  track: {
    width: 22,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.sm - 2,
    backgroundColor: `${colors.controlBorder}80`,
  },
}));
