import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { listAsNeededOptions, type AsNeededOption } from '@/domain/medications/asNeeded';
import type { UnscheduledDose } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime, type LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useFontScale } from '@/hooks/useFontScale';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useLastTakenMark, type ProfileDoseLog } from '@/hooks/useMedications';

import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MarkLines } from './MarkLines';
import type { MarkDraft } from './MarkSheet';

const MIN_TEXT_WIDTH = 150;

interface RowProps {
  profile: Profile;
  option: AsNeededOption;
  today: LocalDate;
}

function AsNeededRow({ profile, option, today }: RowProps): ReactNode {
  const { medication, maxPerDay, takenCount } = option;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeDate } = useDateLabels();
  const { formatAmount } = useMedicationLabels();
  const { markAs } = useDoseActions(profile);
  const lastMark = useLastTakenMark(medication.id).data;
  const fontScale = useFontScale();
  const [isWarning, setIsWarning] = useState(false);
  const isAtLimit = takenCount >= maxPerDay;
  const values = { medicine: medication.name, count: takenCount, max: maxPerDay };

  function describeLastDose(): string {
    // A blank line holds the row's height, so that its button does not move when this loads.
    if (lastMark === undefined) return ' ';
    if (lastMark === null) return t('doses.noLastDose');
    const date = describeDate(lastMark.actedDate, today);
    return t('doses.lastDose', { date, time: formatTime(lastMark.actedTime) });
  }

  function logDose(): void {
    setIsWarning(false);
    void markAs('taken', [option]);
  }

  return (
    <Row wraps style={styles.row}>
      <Column gap="none" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{medication.name}</Text>
        <Text variant="small" color={isAtLimit ? 'warning' : 'text'}>
          {`${formatAmount(option)} · ${t('doses.countToday', values)}`}
        </Text>
        {medication.instructions !== '' && <Text variant="small">{medication.instructions}</Text>}
        <Text variant="small">{describeLastDose()}</Text>
      </Column>
      <Button
        variant="secondary"
        icon="add"
        label={t('doses.logDose')}
        aria-label={t('doses.logDoseLabel', { ...values, name: profile.displayName })}
        onPress={isAtLimit ? () => setIsWarning(true) : logDose}
      />
      {isWarning && (
        <ConfirmSheet
          title={t('doses.limitTitle')}
          message={t('doses.limitMessage', values)}
          confirmLabel={t('doses.limitConfirm')}
          onConfirm={logDose}
          onClose={() => setIsWarning(false)}
        />
      )}
    </Row>
  );
}

interface Props {
  log: ProfileDoseLog;
  now: number;
  onOpenDraft(draft: MarkDraft): void;
}

/** The as-needed and extra doses of the log's last day and, if that is today, their buttons. */
export function UnscheduledDoses({ log, now, onOpenDraft }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { profile } = log;
  const localNow = toLocalDateTime(now, profile.timeZone);
  const date = log.range.endDate;
  const options = date === localNow.date ? listAsNeededOptions(log, localNow) : [];
  const doses = log.unscheduledDoses.filter(({ mark }) => mark.localDate === date);
  if (options.length === 0 && doses.length === 0) return null;

  function renderDose({ medication, mark, marks, isExtra }: UnscheduledDose): ReactNode {
    const doseLabel = t('doses.subject', {
      medicine: medication.name,
      name: profile.displayName,
      time: formatTime(mark.actedTime),
    });
    return (
      <MarkLines
        key={mark.id}
        {...{ profile, medication, marks, doseLabel }}
        details={isExtra ? [t('doses.extra')] : []}
        onOpen={(opened) =>
          onOpenDraft({
            subject: { medication, amount: opened.amount, unit: opened.unit },
            mark: opened,
          })
        }
      />
    );
  }

  return (
    <View style={styles.section}>
      <Divider />
      <Text role="heading" variant="heading" style={styles.heading}>
        {t(doses.some(({ isExtra }) => isExtra) ? 'doses.otherDoses' : 'doses.asNeeded')}
      </Text>
      {options.map((option) => (
        <AsNeededRow
          key={option.medication.id}
          profile={profile}
          option={option}
          today={localNow.date}
        />
      ))}
      {doses.map(renderDose)}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  heading: { paddingHorizontal: SPACING.md, paddingTop: 12, paddingBottom: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
