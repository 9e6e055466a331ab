import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { findMarkConflict } from '@/domain/medications/doses';
import type { DoseEvent, Medication } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';

import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { DoseLine } from './DoseLine';

interface SharedProps {
  profile: Profile;
  medication: Medication;
  /** Follows the amount, such as the cycle day. */
  details: string[];
  /** Names the dose for a screen reader. */
  doseLabel: string;
  onOpen(mark: DoseEvent): void;
}

function MarkLine(props: SharedProps & { mark: DoseEvent }): ReactNode {
  const { profile, medication, mark, details, doseLabel, onOpen } = props;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { formatAmount } = useMedicationLabels();
  const { undoMark } = useDoseActions(profile);
  const time = t(mark.actedDate === mark.localDate ? 'doses.atTime' : 'doses.onDate', {
    date: formatDate(mark.actedDate, 'short'),
    time: formatTime(mark.actedTime),
  });
  return (
    <DoseLine
      state={mark.status}
      title={medication.name}
      sideControl={{
        text: t('common.undo'),
        label: t('doses.undoLabel', { dose: doseLabel }),
        onPress: () => undoMark(mark),
      }}
      onOpenDetails={() => onOpen(mark)}
    >
      <Text variant="small" color="text">
        {[formatAmount(mark), ...details].join(' · ')}
      </Text>
      {medication.instructions !== '' && <Text variant="small">{medication.instructions}</Text>}
      <Text variant="small">{t(`doses.states.${mark.status}`, { time, name: mark.markedBy })}</Text>
      {mark.givenBy !== '' && (
        <Text variant="small">{t('doses.givenBy', { name: mark.givenBy })}</Text>
      )}
      {mark.isVomited && (
        <Text variant="smallStrong" color="warning">
          {t('doses.vomited')}
        </Text>
      )}
      {mark.note !== '' && (
        <Text variant="small" numberOfLines={3}>
          {mark.note}
        </Text>
      )}
    </DoseLine>
  );
}

/** The marks of one dose, and a notice if they conflict. */
export function MarkLines({ marks, ...shared }: SharedProps & { marks: DoseEvent[] }): ReactNode {
  const { t } = useTranslation();
  const conflict = findMarkConflict(marks);
  return (
    <>
      {marks.map((mark) => (
        <MarkLine key={mark.id} mark={mark} {...shared} />
      ))}
      {conflict && (
        <View style={styles.notice}>
          <Banner
            tone={conflict === 'takenTwice' ? 'warning' : 'info'}
            title={t(`doses.conflicts.${conflict}.title`)}
            message={t(`doses.conflicts.${conflict}.message`)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
