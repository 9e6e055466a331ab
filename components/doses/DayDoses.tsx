import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { isRecentDose, listDaysOff } from '@/domain/medications/doses';
import { toLocalDateTime } from '@/domain/time';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import type { ProfileDoseLog } from '@/hooks/useMedications';

import { Divider } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { DoseGroups } from './DoseGroups';
import { MarkSheet, type MarkDraft } from './MarkSheet';
import { UnscheduledDoses } from './UnscheduledDoses';

interface Props {
  /** The day to show, and the day before. */
  log: ProfileDoseLog;
  now: number;
  startsWithDivider?: boolean;
}

/** Everything about one profile's day, for a flush Card. Today's list starts with last night's. */
export function DayDoses({ log, now, startsWithDivider }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeCycleDay } = useMedicationLabels();
  const [draft, setDraft] = useState<MarkDraft | null>(null);
  const { profile, histories } = log;
  const date = log.range.endDate;
  const localNow = toLocalDateTime(now, profile.timeZone);
  const isToday = date === localNow.date;
  const doses = log.doses.filter((dose) =>
    isToday ? isRecentDose(dose, date, now) : dose.date === date,
  );
  const daysOff = listDaysOff(histories, isToday ? localNow : { date, time: '23:59' });

  return (
    <>
      <DoseGroups {...{ profile, doses, date, now, startsWithDivider }} onOpenDraft={setDraft} />
      {doses.length + daysOff.length === 0 && (
        <Text color="secondaryText" style={styles.empty}>
          {t('doses.none')}
        </Text>
      )}
      {daysOff.map(({ medication, cycleDay }, index) => (
        <View key={medication.id}>
          {doses.length + index > 0 && <Divider />}
          <ListRow
            leading={<IconBadge icon="moon-outline" size={36} />}
            title={medication.name}
            subtitle={`${t('medicationForm.previewNoDose')} · ${describeCycleDay(cycleDay)}`}
          />
        </View>
      ))}
      <UnscheduledDoses log={log} now={now} onOpenDraft={setDraft} />
      {draft && <MarkSheet {...{ profile, draft, histories }} onClose={() => setDraft(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACING.md } });
