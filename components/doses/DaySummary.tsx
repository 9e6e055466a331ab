import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { calculateAdherence } from '@/domain/medications/adherence';
import type { Dose } from '@/domain/medications/doses';

import { Column, Row } from '../ui/Layout';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';

interface Props {
  caption: string;
  /** The doses of one day: at least one. */
  doses: Dose[];
  /** The first dose that is still due, which may be last night's. */
  nextDose: Dose | undefined;
  now: number;
}

/** The head of Home's dose card. It has three lines in every state, so a mark moves no dose. */
export function DaySummary({ caption, doses, nextDose, now }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { taken, missed } = calculateAdherence(doses, now);
  const total = doses.length;
  const takenLabel = t('doses.takenOf', { taken, total });
  const missedLabel = t('doses.summary.missed', { count: missed });

  function getHeadline(): string {
    if (nextDose && nextDose.dueAt <= now) return t('doses.summary.dueNow');
    if (nextDose) return t('doses.summary.next', { time: formatTime(nextDose.time) });
    if (missed > 0) return missedLabel;
    return t(taken === total ? 'doses.summary.allTaken' : 'doses.summary.allRecorded');
  }

  return (
    <Row style={styles.summary}>
      <Column gap="none" isFlexible>
        <Text role="heading" variant="caption">
          {caption}
        </Text>
        <Text variant="title" style={styles.headline}>
          {getHeadline()}
        </Text>
        {nextDose && missed > 0 ? (
          <Text variant="smallStrong" color="warning">
            {missedLabel}
          </Text>
        ) : (
          <Text variant="small">{nextDose ? t('doses.summary.tapHint') : takenLabel}</Text>
        )}
      </Column>
      <Ring size="small" progress={taken / total} value={`${taken}/${total}`} label={takenLabel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.md, paddingVertical: 12 },
  headline: { paddingTop: 2 },
});
