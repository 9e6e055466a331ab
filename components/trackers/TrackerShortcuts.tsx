import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';
import { getTrackerAppearance, isClinicMeasurement } from '@/domain/trackers/catalogue';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useScaledWindowWidth } from '@/hooks/useFontScale';
import { useLocalNow } from '@/hooks/useNow';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { useTrackerOverviews } from '@/hooks/useTrackers';
import type { TrackerOverview } from '@/services/trackers';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { EmptyState, QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CatalogueSheet } from './CatalogueSheet';
import { InsightLinks } from './InsightLinks';
import { Sparkline } from './Sparkline';
import { getEntryHref } from './trackerRoutes';

const MIN_TWO_COLUMN_WIDTH = 300;
/** Below this, two columns leave no room for the add icon beside a name. */
const MIN_ROOMY_WIDTH = 360;

interface ShortcutProps extends TrackerOverview {
  profile: Profile;
  today: LocalDate;
  isCompact: boolean;
}

function Shortcut(props: ShortcutProps): ReactNode {
  const { tracker, latestEntry, recentPoints, profile, today, isCompact } = props;
  const { t } = useTranslation();
  const { accents } = useTheme();
  const { describeDate } = useDateLabels();
  const { getTrackerName, getUnitLabel, formatBareValue, formatValue } = useTrackerLabels();
  const appearance = getTrackerAppearance(tracker);
  const { color } = accents[appearance.color];
  const name = getTrackerName(tracker);
  const dateLabel = latestEntry
    ? describeDate(latestEntry.localDate, today)
    : t('trackers.tapToLog');
  const latestLabel = latestEntry
    ? t('trackers.latest', { value: formatValue(tracker, latestEntry.value), date: dateLabel })
    : t('trackers.noEntries');
  const hasSparkline = tracker.valueType !== 'text' && tracker.valueType !== 'boolean';

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={`${t('trackers.logFor', { tracker: name, name: profile.displayName })}. ${latestLabel}`}
        onPress={() => router.push(getEntryHref(tracker.id))}
        style={styles.shortcut}
      >
        <Row style={styles.title}>
          <Icon name={appearance.icon} size={18} color={color} />
          <Text variant="smallStrong" numberOfLines={2} style={[styles.name, { color }]}>
            {name}
          </Text>
          {!isCompact && <Icon name="add-circle-outline" />}
        </Row>
        <Text variant={tracker.valueType === 'text' ? 'body' : 'display'} numberOfLines={2}>
          {latestEntry ? formatBareValue(latestEntry.value) : '–'}
          {typeof latestEntry?.value === 'number' && (
            <Text color="secondaryText"> {getUnitLabel(tracker)}</Text>
          )}
        </Text>
        <Row justify="space-between" style={styles.footer}>
          <Text variant="small">{dateLabel}</Text>
          {hasSparkline && (
            <Sparkline
              values={recentPoints.map((point) => point.mean)}
              color={color}
              width={isCompact ? 32 : 56}
            />
          )}
        </Row>
      </Touchable>
    </Card>
  );
}

interface Props {
  profile: Profile;
  isHiddenWhenEmpty: boolean;
}

export function TrackerShortcuts({ profile, isHiddenWhenEmpty }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTrackerOverviews(profile.id);
  const today = useLocalNow(profile.timeZone).date;
  const width = useScaledWindowWidth();
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);
  const enabled = query.data?.filter(({ tracker }) => tracker.enabled) ?? [];
  if (isHiddenWhenEmpty && enabled.length === 0) return null;

  // Twice-yearly measurements stay on the Trackers tab, unless nothing else is tracked.
  const frequent = enabled.filter(({ tracker }) => !isClinicMeasurement(tracker));
  const shown = frequent.length > 0 ? frequent : enabled;
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const isCompact = hasTwoColumns && width < MIN_ROOMY_WIDTH;
  const cellWidth = hasTwoColumns ? '50%' : '100%';
  const grid = (
    <View style={styles.grid}>
      {shown.map((overview) => (
        <View key={overview.tracker.id} style={[styles.cell, { width: cellWidth }]}>
          <Shortcut {...overview} profile={profile} today={today} isCompact={isCompact} />
        </View>
      ))}
    </View>
  );
  const emptyState = (
    <Card>
      <EmptyState
        icon="pulse"
        title={t('trackers.emptyTitle')}
        message={t('trackers.emptyMessage', { name: profile.displayName })}
        action={{
          label: t('trackers.choose'),
          icon: 'add',
          onPress: () => setIsCatalogueOpen(true),
        }}
      />
    </Card>
  );
  return (
    <Column style={styles.section}>
      <Text role="heading" variant="heading">
        {t('trackers.ofProfile', { name: profile.displayName })}
      </Text>
      <QueryView query={query} errorNotice={t('trackers.loadFailed')}>
        {(overviews) => (
          <>
            {enabled.length === 0 && emptyState}
            <InsightLinks profile={profile} overviews={overviews} />
            {enabled.length > 0 && grid}
          </>
        )}
      </QueryView>
      {isCatalogueOpen && query.data && (
        <CatalogueSheet
          profile={profile}
          trackers={query.data.map(({ tracker }) => tracker)}
          onClose={() => setIsCatalogueOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  cell: { flexGrow: 1, padding: 6 },
  card: { flexGrow: 1 },
  shortcut: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: 14 },
  title: { gap: 6 },
  name: { flex: 1, fontSize: 14 },
  footer: { minHeight: 28 },
});
