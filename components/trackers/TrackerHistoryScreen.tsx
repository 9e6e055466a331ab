import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Profile } from '@/domain/profiles';
import { addDays, getRangeEndingOn, type DateRange, type LocalDate } from '@/domain/time';
import { getTrackerAppearance, isClinicMeasurement } from '@/domain/trackers/catalogue';
import { CUSTOM_TRACKER_KIND, type Tracker } from '@/domain/trackers/records';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLocalNow } from '@/hooks/useNow';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { useDoseChanges, useFirstEntryDate, useTrackerHistory } from '@/hooks/useTrackers';
import { groupBy } from '@/utils/collections';

import { SubScreen } from '../navigation/SubScreen';
import { Button, IconButton } from '../ui/Button';
import { Chip, SegmentedControl } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { EmptyState, QueryView } from '../ui/States';
import { CompareSheet } from './CompareSheet';
import { ConnectionCard } from './ConnectionCard';
import { CustomTrackerSheet } from './CustomTrackerSheet';
import { DayEntries } from './DayEntries';
import { DoseChangeList } from './DoseChangeList';
import { HistoryCard } from './HistoryCard';
import type { ChartStyle } from './plotModel';
import { getEntryHref } from './trackerRoutes';

const RANGE_DAY_COUNTS = [7, 30, 90, 365] as const;

interface Period {
  length: (typeof RANGE_DAY_COUNTS)[number] | 'all';
  /** How many periods after the one that ends today. */
  offset: number;
}

function getInitialPeriod(tracker: Tracker): Period {
  if (isClinicMeasurement(tracker)) return { length: 'all', offset: 0 };
  return { length: tracker.kind === 'weight' ? 90 : 7, offset: 0 };
}

function getPeriodRange({ length, offset }: Period, today: LocalDate): DateRange | null {
  return length === 'all' ? null : getRangeEndingOn(addDays(today, offset * length), length);
}

interface Props {
  profile: Profile;
  tracker: Tracker;
  siblings: Tracker[];
}

export function TrackerHistoryScreen({ profile, tracker, siblings }: Props): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { getTrackerName, describeSeriesDay } = useTrackerLabels();
  const today = useLocalNow(profile.timeZone).date;
  const isContinuous = tracker.valueType === 'scale0to10' || tracker.valueType === 'number';
  const [chartStyle, setChartStyle] = useState<ChartStyle>(isContinuous ? 'line' : 'bar');
  const [period, setPeriod] = useState(getInitialPeriod(tracker));
  const [overlayId, setOverlayId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'compare' | 'rename' | null>(null);

  const overlayTracker = siblings.find(({ id }) => id === overlayId) ?? null;
  const range = getPeriodRange(period, today);
  const query = useTrackerHistory(tracker, overlayTracker, range, today);
  // Separate queries, so that the chart does not wait for them.
  const doseChanges = useDoseChanges(profile.id, query.data?.range);
  const firstEntryDate = useFirstEntryDate(tracker.id);
  const { primary, overlay } = query.data ?? {};
  const hasNoEntries = firstEntryDate === null && !primary?.entries.length;
  const entriesByDate = useMemo(
    () => groupBy(primary?.entries ?? [], (entry) => entry.localDate),
    [primary],
  );
  const dates = useMemo(() => [...entriesByDate.keys()].sort().reverse(), [entriesByDate]);

  function renderDay({ item: date }: { item: LocalDate }): ReactElement {
    const overlayValue = overlay && describeSeriesDay(overlay, date);
    return (
      <View style={contentStyle}>
        <DayEntries
          tracker={tracker}
          date={date}
          entries={entriesByDate.get(date) ?? []}
          today={today}
          overlayText={
            overlay && overlayValue
              ? `${getTrackerName(overlay.tracker)}: ${overlayValue}`
              : undefined
          }
        />
      </View>
    );
  }

  const header = (
    <Column style={[contentStyle, { paddingTop: SPACING.xs }]}>
      <SegmentedControl<Period['length']>
        label={t('history.rangeLabel')}
        options={[
          ...RANGE_DAY_COUNTS.map((value) => ({
            value,
            label: t(`history.ranges.days${value}`),
            shortLabel: t(`history.shortRanges.days${value}`),
          })),
          { value: 'all', label: t('history.ranges.all') },
        ]}
        value={period.length}
        onChange={(length) => setPeriod({ length, offset: 0 })}
      />
      <QueryView query={query}>
        {(history) => (
          <HistoryCard
            history={history}
            doseChanges={doseChanges}
            chartStyle={chartStyle}
            hasEarlierPeriod={!!firstEntryDate && firstEntryDate < history.range.startDate}
            hasLaterPeriod={period.offset < 0}
            onMovePeriod={(direction) =>
              setPeriod({ ...period, offset: period.offset + direction })
            }
          />
        )}
      </QueryView>
      {primary && overlay && <ConnectionCard primary={primary} overlay={overlay} />}
      {primary && (
        <Row wraps>
          <Chip
            icon={chartStyle === 'line' ? 'stats-chart-outline' : 'analytics-outline'}
            label={t(chartStyle === 'line' ? 'history.showBars' : 'history.showLine')}
            onPress={() => setChartStyle(chartStyle === 'line' ? 'bar' : 'line')}
          />
          <Chip
            icon="git-compare-outline"
            label={
              overlayTracker
                ? t('history.comparedWith', { tracker: getTrackerName(overlayTracker) })
                : t('history.compare')
            }
            isSelected={overlayTracker !== null}
            onPress={() => setOpenSheet('compare')}
          />
        </Row>
      )}
      <DoseChangeList doseChanges={doseChanges} today={today} />
      {primary?.entries.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      )}
    </Column>
  );

  return (
    <SubScreen
      layout={hasNoEntries ? 'centered' : 'list'}
      title={getTrackerName(tracker)}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      action={
        tracker.kind === CUSTOM_TRACKER_KIND && (
          <IconButton
            icon="create-outline"
            label={t('trackers.rename')}
            onPress={() => setOpenSheet('rename')}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={t('entries.log')}
          onPress={() => router.push(getEntryHref(tracker.id))}
        />
      }
    >
      {hasNoEntries ? (
        <EmptyState
          icon={getTrackerAppearance(tracker).icon}
          title={t('history.neverLoggedTitle')}
          message={t('history.neverLoggedMessage')}
        />
      ) : (
        <FlashList
          data={dates}
          keyExtractor={(date) => date}
          renderItem={renderDay}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: SPACING.md }}
        />
      )}
      {openSheet === 'compare' && (
        <CompareSheet
          trackers={siblings}
          selectedId={overlayId}
          onSelect={setOverlayId}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'rename' && (
        <CustomTrackerSheet
          profile={profile}
          tracker={tracker}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </SubScreen>
  );
}
