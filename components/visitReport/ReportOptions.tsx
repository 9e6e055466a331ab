import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { addDays, getRangeEndingOn, type DateRange, type LocalDate } from '@/domain/time';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { TrackerSelection } from '@/hooks/useVisitReport';
import { MAX_REPORT_TRACKER_COUNT } from '@/services/visitReport/loadReport';

import { Chip, SegmentedControl } from '../ui/Choices';
import { PickerButton } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const DAY_COUNTS = [30, 90, 183, 365] as const;
const MAX_AGE_DAY_COUNT = 5 * 366;

/** A number of days up to today, or fixed dates. */
export type Period = (typeof DAY_COUNTS)[number] | DateRange;

export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  return typeof period === 'number' ? getRangeEndingOn(today, period) : period;
}

interface PeriodProps {
  period: Period;
  today: LocalDate;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, today, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { startDate, endDate } = getPeriodRange(period, today);
  const options = DAY_COUNTS.map((value) => ({
    value,
    label: t(`visitReport.periods.days${value}`),
  }));
  const renderPicker = (
    label: string,
    value: LocalDate,
    getRange: (date: LocalDate) => DateRange,
  ): ReactNode => (
    <Column style={{ flexGrow: 1 }}>
      <Field label={label}>
        <PickerButton
          mode="date"
          label={label}
          value={value}
          minDate={addDays(today, -MAX_AGE_DAY_COUNT)}
          maxDate={today}
          text={formatter.formatDate(value, 'medium')}
          onChange={(date) => onChange(getRange(date))}
        />
      </Field>
    </Column>
  );
  return (
    <Column gap="sm">
      <Text role="heading" variant="heading">
        {t('visitReport.period')}
      </Text>
      <SegmentedControl
        label={t('visitReport.period')}
        options={options}
        value={typeof period === 'number' ? period : null}
        onChange={onChange}
      />
      {/* A date that passes the other end takes that end with it. */}
      <Row wraps>
        {renderPicker(t('visitReport.from'), startDate, (date) => ({
          startDate: date,
          endDate: date > endDate ? date : endDate,
        }))}
        {renderPicker(t('visitReport.to'), endDate, (date) => ({
          startDate: date < startDate ? date : startDate,
          endDate: date,
        }))}
      </Row>
    </Column>
  );
}

export function TrackerPicker({ query, selected, toggleTracker }: TrackerSelection): ReactNode {
  const choices = query.data ?? [];
  const { t } = useTranslation();
  const { getTrackerName } = useTrackerLabels();
  const isFull = selected.length >= MAX_REPORT_TRACKER_COUNT;
  return (
    <Column gap="sm">
      <Text role="heading" variant="heading">
        {t('visitReport.trackers')}
      </Text>
      <Row wraps>
        {choices.length === 0 && <Text color="secondaryText">{t('visitReport.noTrackers')}</Text>}
        {choices.map(({ tracker, hasEntries }) => {
          const isSelected = selected.includes(tracker);
          const name = getTrackerName(tracker);
          return (
            <Chip
              key={tracker.id}
              role="checkbox"
              aria-checked={isSelected}
              label={hasEntries ? name : t('visitReport.withoutEntries', { tracker: name })}
              isSelected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() => toggleTracker(tracker)}
            />
          );
        })}
      </Row>
      {isFull && (
        <Text variant="small">
          {t('visitReport.trackerLimit', { max: MAX_REPORT_TRACKER_COUNT })}
        </Text>
      )}
    </Column>
  );
}
