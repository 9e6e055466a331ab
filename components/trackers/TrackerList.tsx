import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { getTrackerAppearance, isClinicMeasurement } from '@/domain/trackers/catalogue';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useScaledWindowWidth } from '@/hooks/useFontScale';
import { useLocalNow } from '@/hooks/useNow';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { useTrackerOverviews } from '@/hooks/useTrackers';
import type { TrackerOverview } from '@/services/trackers';

import { TabScreen } from '../navigation/TabScreen';
import { SubjectSwitcher } from '../profiles/SubjectSwitcher';
import { SyncIndicator } from '../sync/SyncIndicator';
import { IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon, IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState, QueryView } from '../ui/States';
import { CatalogueSheet } from './CatalogueSheet';
import { InsightLinks } from './InsightLinks';
import { getEntryHref, getHistoryHref } from './trackerRoutes';

const MAX_PREVIEW_LENGTH = 40;
// A row gives up its icons before it breaks a name.
const MIN_WIDTH_WITH_ADD_ICON = 360;
const MIN_WIDTH_WITH_BADGE = 260;

export function TrackerList(): ReactNode {
  const { t } = useTranslation();
  const { subject } = useActiveProfile();
  const query = useTrackerOverviews(subject.id);
  const today = useLocalNow(subject.timeZone).date;
  const { describeDate } = useDateLabels();
  const { getTrackerName, formatValue } = useTrackerLabels();
  const width = useScaledWindowWidth();
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);

  function describeLatest({ tracker, latestEntry }: TrackerOverview): string {
    if (!latestEntry) return t('trackers.noEntries');
    const characters = Array.from(formatValue(tracker, latestEntry.value));
    const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
    const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
    return `${preview} · ${describeDate(latestEntry.localDate, today)}`;
  }

  function renderRow(overview: TrackerOverview): ReactNode {
    const { tracker } = overview;
    const name = getTrackerName(tracker);
    const openHistory = (): void => router.push(getHistoryHref(tracker.id));
    const logging = {
      'aria-label': `${t('trackers.logNamed', { tracker: name })}. ${describeLatest(overview)}`,
      trailing: width >= MIN_WIDTH_WITH_ADD_ICON && <Icon name="add-circle-outline" size={26} />,
      accessory: (
        <IconButton
          variant="secondary"
          icon="stats-chart"
          label={t('trackers.historyOf', { tracker: name })}
          onPress={openHistory}
        />
      ),
      onPress: () => router.push(getEntryHref(tracker.id)),
    };
    return (
      <ListRow
        key={tracker.id}
        leading={
          width >= MIN_WIDTH_WITH_BADGE && (
            <IconBadge {...getTrackerAppearance(tracker)} size={44} />
          )
        }
        title={name}
        subtitle={describeLatest(overview)}
        {...(tracker.enabled ? logging : { onPress: openHistory })}
      />
    );
  }

  function renderLists(overviews: TrackerOverview[]): ReactNode {
    const enabled = overviews.filter(({ tracker }) => tracker.enabled);
    const frequent = enabled.filter(({ tracker }) => !isClinicMeasurement(tracker));
    const clinic = enabled.filter(({ tracker }) => isClinicMeasurement(tracker));
    const disabled = overviews.filter(
      ({ tracker, latestEntry }) => !tracker.enabled && latestEntry,
    );
    return (
      <>
        {enabled.length > 0 ? (
          <InsightLinks profile={subject} overviews={overviews} />
        ) : (
          <EmptyState
            icon="pulse"
            title={t('trackers.emptyTitle')}
            message={t('trackers.emptyMessage', { name: subject.displayName })}
          />
        )}
        {frequent.length > 0 && <ListCard>{frequent.map(renderRow)}</ListCard>}
        {clinic.length > 0 && (
          <ListCard caption={t('trackers.groups.clinic')}>{clinic.map(renderRow)}</ListCard>
        )}
        {disabled.length > 0 && (
          <ListCard caption={t('trackers.turnedOff')}>{disabled.map(renderRow)}</ListCard>
        )}
        {isCatalogueOpen && (
          <CatalogueSheet
            profile={subject}
            trackers={overviews.map(({ tracker }) => tracker)}
            onClose={() => setIsCatalogueOpen(false)}
          />
        )}
      </>
    );
  }

  const mainAction = { label: t('trackers.add'), onPress: () => setIsCatalogueOpen(true) };
  return (
    <TabScreen
      title={t('tabs.trackers')}
      mainAction={query.status === 'error' ? undefined : mainAction}
    >
      <SubjectSwitcher />
      <QueryView query={query}>{renderLists}</QueryView>
      <SyncIndicator />
    </TabScreen>
  );
}
