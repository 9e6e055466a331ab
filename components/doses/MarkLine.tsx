import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import type { DoseEvent, Medication } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';

import { Text } from '../ui/Text';
import { DoseLine } from './DoseLine';

interface Props {
  profile: Profile;
  medication: Medication;
  mark: DoseEvent;
  /** Follows the amount, such as the cycle day. */
  details: string[];
  /** Names the dose for a screen reader. */
  doseLabel: string;
  onOpen(): void;
}

export function MarkLine(props: Props): ReactNode {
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
      onOpenDetails={onOpen}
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
