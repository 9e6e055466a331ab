import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import type { LocalDate } from '@/domain/time';
import type { Entry, Tracker } from '@/domain/trackers/records';
import { buildDailySeries } from '@/domain/trackers/series';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { getEntryHref } from './trackerRoutes';

const EntryRow = memo(function EntryRow(props: { tracker: Tracker; entry: Entry }): ReactNode {
  const { tracker, entry } = props;
  const { t } = useTranslation();
  const value = useTrackerLabels().formatValue(tracker, entry.value);
  const time = useFormatter().formatTime(entry.localTime);
  const description = [value, time, entry.note].filter(Boolean).join(', ');
  return (
    <ListRow
      title={value}
      subtitle={entry.note}
      trailing={
        <Row>
          <Text variant="small">{time}</Text>
          <Icon name="create-outline" size={20} />
        </Row>
      }
      aria-label={t('entries.editNamed', { description })}
      onPress={() => router.push(getEntryHref(tracker.id, entry.id))}
    />
  );
});

interface Props {
  tracker: Tracker;
  date: LocalDate;
  entries: Entry[];
  today: LocalDate;
  /** The overlaid tracker's value on this day, in words. */
  overlayText: string | undefined;
}

/** Each reload builds new arrays, but an unchanged entry stays the same object. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.tracker === next.tracker &&
    previous.today === next.today &&
    previous.overlayText === next.overlayText &&
    previous.entries.length === next.entries.length &&
    previous.entries.every((entry, index) => entry === next.entries[index])
  );
}

/** One day of the chart as text: its plotted value and its entries. */
export const DayEntries = memo(function DayEntries(props: Props): ReactNode {
  const { tracker, date, entries, today, overlayText } = props;
  const { describeDate } = useDateLabels();
  const { describeDay } = useTrackerLabels();
  const [point] = buildDailySeries(entries);
  const dayTexts = [point && point.entryCount > 1 && describeDay(tracker, point), overlayText];
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.md }}>
      <Row justify="space-between" wraps>
        <Text role="heading" variant="caption">
          {describeDate(date, today)}
        </Text>
        <Text variant="small">{dayTexts.filter(Boolean).join(' · ')}</Text>
      </Row>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} tracker={tracker} entry={entry} />
        ))}
      </ListCard>
    </Column>
  );
}, arePropsEqual);
