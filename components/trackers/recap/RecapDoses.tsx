import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import { calculateAdherence } from '@/domain/medications/adherence';
import type { LocalDate } from '@/domain/time';
import { useFontScale } from '@/hooks/useFontScale';
import type { Recap } from '@/services/recap';
import { groupBy } from '@/utils/collections';

import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { DoseChangeList } from '../DoseChangeList';
import { PageHeading } from '../PageHeading';
import { WeekStrip, type StripDay } from './WeekStrip';

const COUNT_NAMES = ['taken', 'skipped', 'missed'] as const;
const OPTIONAL_COUNT_NAMES = ['vomited', 'due'] as const;
const MIN_COUNTS_WIDTH = 140;

function CountRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible justify="space-between">
      <Text>{label}</Text>
      <Text variant="bodyStrong" style={{ flexShrink: 0 }}>
        {value}
      </Text>
    </Row>
  );
}

interface Props {
  recap: Recap;
  now: number;
  today: LocalDate;
}

export function RecapDoses({ recap, now, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const fontScale = useFontScale();
  const { doses, unscheduledDoses } = recap.doseLog;
  const adherence = calculateAdherence(doses, now);
  const countNames = [
    ...COUNT_NAMES,
    ...OPTIONAL_COUNT_NAMES.filter((name) => adherence[name] > 0),
  ];
  const unscheduledGroups = groupBy(unscheduledDoses, ({ medication }) => medication);

  function getDay(date: LocalDate): StripDay | null {
    const dayDoses = doses.filter((dose) => dose.date === date);
    const total = dayDoses.length;
    if (total === 0) return null;
    const { taken } = calculateAdherence(dayDoses, now);
    return {
      share: taken === 0 ? null : taken / total,
      text: `${taken}/${total}`,
      spokenText: t('recap.dosesTaken', { taken, total }),
    };
  }

  return (
    <>
      <PageHeading icon="medkit" title={t('recap.dosesTitle')} />
      {doses.length > 0 && (
        <Card>
          <Row gap="md" justify="center" wraps>
            <Ring
              progress={adherence.taken / doses.length}
              value={formatNumber(adherence.taken)}
              caption={t('recap.ofTotal', { total: doses.length })}
              label={t('recap.dosesTaken', { taken: adherence.taken, total: doses.length })}
            />
            <Column gap="sm" style={{ flexGrow: 1, flexBasis: MIN_COUNTS_WIDTH * fontScale }}>
              {countNames.map((name) => (
                <CountRow
                  key={name}
                  label={t(`recap.doseCounts.${name}`)}
                  value={formatNumber(adherence[name])}
                />
              ))}
            </Column>
          </Row>
          <WeekStrip week={recap.week} color={colors.accent} getDay={getDay} />
        </Card>
      )}
      {unscheduledDoses.length > 0 && (
        <Card caption={t('recap.unscheduled')}>
          {[...unscheduledGroups].map(([medication, { length }]) => (
            <CountRow
              key={medication.id}
              label={medication.name}
              value={t('recap.times', { count: length })}
            />
          ))}
        </Card>
      )}
      <DoseChangeList doseChanges={recap.doseChanges} today={today} />
    </>
  );
}
