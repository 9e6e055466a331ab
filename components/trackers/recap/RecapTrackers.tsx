import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import type { DateRange, LocalDate } from '@/domain/time';
import { calculateValueAxis } from '@/domain/trackers/axes';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import type { TrackerWeek } from '@/domain/trackers/recap';
import type { DailyPoint, SeriesSummary } from '@/domain/trackers/series';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { Recap } from '@/services/recap';

import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PageHeading } from '../PageHeading';
import { WeekStrip, type StripDay } from './WeekStrip';

function TrackerWeekCard({
  trackerWeek,
  week,
}: {
  trackerWeek: TrackerWeek;
  week: DateRange;
}): ReactNode {
  const { tracker, points, unableDates, summary, previousSummary } = trackerWeek;
  const { t } = useTranslation();
  const { accents } = useTheme();
  const { formatNumber } = useFormatter();
  const { getTrackerName, getUnitLabel, formatBareValue, formatValue, formatMean } =
    useTrackerLabels();
  const appearance = getTrackerAppearance(tracker);
  const { valueType } = tracker;

  const getDayValue = (point: DailyPoint): number =>
    valueType === 'count' ? point.total : point.mean;
  const axis = calculateValueAxis(valueType, points.map(getDayValue), true);

  function getDay(date: LocalDate): StripDay | null {
    const point = points.find((candidate) => candidate.date === date);
    if (!point) {
      return unableDates.includes(date)
        ? { share: null, text: '×', spokenText: t('entries.unable') }
        : null;
    }
    const value = getDayValue(point);
    const isYesOrNo = valueType === 'boolean' && Number.isInteger(value);
    const spokenText = isYesOrNo ? formatBareValue(value === 1) : formatMean(tracker, value);
    const thousands = formatNumber(value / 1000, value < 10_000 ? 1 : 0);
    return {
      share: (value - axis.min) / (axis.max - axis.min),
      text: value >= 1000 ? t('recap.thousands', { value: thousands }) : spokenText,
      spokenText,
    };
  }

  function describeSummary({ mean, total, entryCount }: SeriesSummary): string {
    const unit = getUnitLabel(tracker);
    if (entryCount === 1 && valueType !== 'count') {
      return formatValue(tracker, valueType === 'boolean' ? total === 1 : total);
    }
    if (valueType === 'boolean') return t('recap.yesCount', { total, entryCount });
    return valueType === 'count'
      ? t('recap.total', { value: `${formatNumber(total)} ${unit}`.trim() })
      : t('recap.average', { value: `${formatMean(tracker, mean)} ${unit}`.trim() });
  }

  const results = [
    summary && describeSummary(summary),
    unableDates.length > 0 && t('history.unableDays', { count: unableDates.length }),
  ];
  return (
    <Card>
      <Row align="flex-start" style={{ gap: 12 }}>
        <IconBadge {...appearance} />
        <Column accessible gap="none" isFlexible>
          <Text variant="smallStrong" style={{ color: accents[appearance.color].color }}>
            {getTrackerName(tracker)}
          </Text>
          <Text variant="heading">{results.filter(Boolean).join(' · ')}</Text>
          {previousSummary && (
            <Text variant="small">
              {t('recap.weekBefore', { summary: describeSummary(previousSummary) })}
            </Text>
          )}
        </Column>
      </Row>
      {points.length + unableDates.length > 1 && (
        <WeekStrip week={week} color={accents[appearance.color].color} getDay={getDay} />
      )}
    </Card>
  );
}

export function RecapTrackers({ recap }: { recap: Recap }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading icon="pulse" title={t('recap.trackersTitle')} />
      {recap.trackerWeeks.map((trackerWeek) => (
        <TrackerWeekCard key={trackerWeek.tracker.id} trackerWeek={trackerWeek} week={recap.week} />
      ))}
    </>
  );
}
