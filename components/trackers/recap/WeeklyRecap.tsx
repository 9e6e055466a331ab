import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { formatDateRange } from '@/domain/trackers/labels';
import { getWeekRange } from '@/domain/trackers/recap';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useNow } from '@/hooks/useNow';
import { useWeeklyRecap } from '@/hooks/useTrackers';
import type { Recap } from '@/services/recap';

import { navigateBack } from '../../navigation/SubScreen';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { EmptyState, QueryView } from '../../ui/States';
import { Text } from '../../ui/Text';
import { PagedScreen } from '../PagedScreen';
import { PeriodPager } from '../PeriodPager';
import { RecapDoses } from './RecapDoses';
import { RecapNotes } from './RecapNotes';
import { RecapTrackers } from './RecapTrackers';

type Page = 'doses' | 'trackers' | 'notes';

function listPages({ doseLog, doseChanges, trackerWeeks, notes }: Recap): Page[] {
  const itemCounts: Record<Page, number> = {
    doses: doseLog.doses.length + doseLog.unscheduledDoses.length + doseChanges.length,
    trackers: trackerWeeks.length,
    notes: notes.length,
  };
  return (['doses', 'trackers', 'notes'] as const).filter((page) => itemCounts[page] > 0);
}

/** Opens on the last complete week, Monday to Sunday. */
export function WeeklyRecap({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isShort = useIsShortWindow();
  const now = useNow();
  const today = toLocalDateTime(now, profile.timeZone).date;
  const [weekOffset, setWeekOffset] = useState(-1);
  const [selectedPage, setSelectedPage] = useState<Page>('doses');
  const week = getWeekRange(today, weekOffset);
  const query = useWeeklyRecap(profile, week, today);

  const pages = query.data ? listPages(query.data) : [];
  const pageIndex = Math.max(0, pages.indexOf(selectedPage));
  const previousPage = pages[pageIndex - 1];
  const nextPage = pages[pageIndex + 1];

  function renderPage(recap: Recap): ReactNode {
    switch (pages[pageIndex]) {
      case 'doses':
        return <RecapDoses recap={recap} now={now} today={today} />;
      case 'trackers':
        return <RecapTrackers recap={recap} />;
      case 'notes':
        return <RecapNotes notes={recap.notes} />;
      default:
        return (
          <Column justify="center" isFlexible>
            <EmptyState
              icon="calendar-outline"
              title={t('recap.emptyTitle')}
              message={t('recap.emptyMessage')}
              action={
                weekOffset < 0
                  ? { label: t('recap.showThisWeek'), onPress: () => setWeekOffset(0) }
                  : undefined
              }
            />
          </Column>
        );
    }
  }

  const pager = (
    <PeriodPager
      hasEarlier
      hasLater={weekOffset < 0}
      onMove={(direction) => setWeekOffset(weekOffset + direction)}
    >
      {weekOffset >= -1 && (
        <Text variant="smallStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
          {t(weekOffset === 0 ? 'recap.thisWeek' : 'recap.lastWeek')}
        </Text>
      )}
      <Text variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
        {formatDateRange(formatter, week)}
      </Text>
    </PeriodPager>
  );
  const footer = (
    <>
      {!isShort && pager}
      <Row wraps>
        {isShort && <Column isFlexible>{pager}</Column>}
        {previousPage && (
          <Button
            variant="neutral"
            label={t('common.back')}
            onPress={() => setSelectedPage(previousPage)}
          />
        )}
        <Button
          label={t(nextPage ? 'common.next' : 'common.done')}
          disabled={query.status === 'loading'}
          onPress={nextPage ? () => setSelectedPage(nextPage) : navigateBack}
          style={{ flexGrow: isShort ? 0.6 : 1 }}
        />
      </Row>
    </>
  );
  return (
    <PagedScreen
      caption={t('recap.titleFor', { name: profile.displayName })}
      pageIndex={pageIndex}
      pageCount={Math.max(1, pages.length)}
      footer={footer}
    >
      <QueryView query={query}>{renderPage}</QueryView>
    </PagedScreen>
  );
}
