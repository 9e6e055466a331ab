import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Profile } from '@/domain/profiles';
import { addDays, getRangeEndingOn, type LocalDate } from '@/domain/time';
import { CUSTOM_TRACKER_KIND, type Tracker } from '@/domain/trackers/records';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useLocalNow } from '@/hooks/useNow';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { useTrackerHistory } from '@/hooks/useTrackers';
import { groupBy } from '@/utils/collections';

import { SubScreen } from '../navigation/SubScreen';
import { Button, IconButton } from '../ui/Button';
import { Chip, SegmentedControl } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { EmptyState, QueryView } from '../ui/States';
import { CompareSheet } from './CompareSheet';
import { CustomTrackerSheet } from './CustomTrackerSheet';
import { DayEntries } from './DayEntries';
import { HistoryCard } from './HistoryCard';
import type { ChartStyle } from './HistoryChart';
import { getEntryHref } from './trackerRoutes';

const RANGE_DAY_COUNTS = [7, 30, 90, 365] as const;

interface Props {
  profile: Profile;
  tracker: Tracker;
  siblings: Tracker[];
}

export function TrackerHistoryScreen({ profile, tracker, siblings }: Props): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { getTrackerName, describeDay } = useTrackerLabels();
  const today = useLocalNow(profile.timeZone).date;
  const isContinuous = tracker.valueType === 'scale0to10' || tracker.valueType === 'number';
  const [chartStyle, setChartStyle] = useState<ChartStyle>(isContinuous ? 'line' : 'bar');
  const [period, setPeriod] = useState({ dayCount: 7, offset: 0 });
  const [overlayId, setOverlayId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'compare' | 'rename' | null>(null);

  const overlayTracker = siblings.find(({ id }) => id === overlayId) ?? null;
  const range = getRangeEndingOn(addDays(today, period.offset * period.dayCount), period.dayCount);
  const query = useTrackerHistory(tracker, overlayTracker, range);
  const { primary, overlay } = query.data ?? {};
  const entriesByDate = useMemo(
    () => groupBy(primary?.entries ?? [], (entry) => entry.localDate),
    [primary],
  );
  const dates = useMemo(() => [...entriesByDate.keys()].sort().reverse(), [entriesByDate]);

  function renderDay({ item: date }: { item: LocalDate }): ReactNode {
    const overlayPoint = overlay?.points.find((point) => point.date === date);
    return (
      <View style={contentStyle}>
        <DayEntries
          tracker={tracker}
          date={date}
          point={primary?.points.find((point) => point.date === date)}
          entries={entriesByDate.get(date) ?? []}
          today={today}
          overlayText={
            overlay && overlayPoint
              ? `${getTrackerName(overlay.tracker)}: ${describeDay(overlay.tracker, overlayPoint)}`
              : undefined
          }
        />
      </View>
    );
  }

  const header = (
    <Column style={[contentStyle, { paddingTop: SPACING.xs }]}>
      <SegmentedControl
        label={t('history.rangeLabel')}
        options={RANGE_DAY_COUNTS.map((value) => ({
          value,
          label: t(`history.ranges.days${value}`),
        }))}
        value={period.dayCount}
        onChange={(dayCount) => setPeriod({ dayCount, offset: 0 })}
      />
      <QueryView query={query}>
        {(history) => (
          <HistoryCard
            history={history}
            chartStyle={chartStyle}
            hasLaterPeriod={period.offset < 0}
            onMovePeriod={(direction) =>
              setPeriod({ ...period, offset: period.offset + direction })
            }
          />
        )}
      </QueryView>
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
      layout="list"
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
      <FlashList
        data={dates}
        keyExtractor={(date) => date}
        renderItem={(info) => <>{renderDay(info)}</>}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: SPACING.md }}
      />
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
