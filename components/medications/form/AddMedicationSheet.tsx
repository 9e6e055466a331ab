import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { listDosesBeforeAdding, type ScheduledDose } from '@/domain/medications/doses';
import { buildEmptyFormInput } from '@/domain/medications/formValues';
import {
  parsePrescription,
  type MedicationFormInput,
  type MedicationFormOutput,
} from '@/domain/medications/medicationForm';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { useSaveFeedback } from '@/hooks/useAction';
import { useMarkContext } from '@/hooks/useDoseActions';
import { useMedicationForm } from '@/hooks/useMedicationForm';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useNow } from '@/hooks/useNow';
import { markTakenOnTime } from '@/services/doseMarks';
import { addMedication, buildNewHistory } from '@/services/medicationChanges';

import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DateField, EndDateField } from './DateFields';
import { DosePreview } from './DosePreview';
import { MedicationFormSheet } from './MedicationFormSheet';

interface QuestionProps {
  profile: Profile;
  dose: ScheduledDose;
  onAnswered(): void;
}

function EarlierDoseQuestion({ profile, dose, onAnswered }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const context = useMarkContext(profile);
  const time = useFormatter().formatTime(dose.time);
  const amount = useMedicationLabels().formatAmount(dose);
  const values = { time, amount, medicine: dose.medication.name, name: profile.displayName };
  return (
    <ConfirmSheet
      title={t('medicationForm.earlierTitle', values)}
      message={t('medicationForm.earlierMessage', values)}
      confirmLabel={t('medicationForm.earlierYes')}
      confirmVariant="primary"
      cancelLabel={t('common.no')}
      onConfirm={() => markTakenOnTime(account, context, [dose]).then(onAnswered)}
      onClose={onAnswered}
    />
  );
}

export function AddMedicationSheet(props: { profile: Profile; onClose(): void }): ReactNode {
  const { profile, onClose } = props;
  const { timeZone } = profile;
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const now = useNow();
  const today = toLocalDateTime(now, timeZone).date;
  const [unaskedDoses, setUnaskedDoses] = useState<ScheduledDose[]>([]);
  const form = useMedicationForm(buildEmptyFormInput(today), {
    today,
    allowsPastStart: true,
    changesSchedule: () => true,
    hasLaterSteps: () => false,
  });
  const { control } = form;
  const input = useWatch({ control }) as MedicationFormInput;
  const prescription = parsePrescription(input, today);

  function askOrFinish(doses: ScheduledDose[]): void {
    setUnaskedDoses(doses);
    if (doses.length > 0) return;
    confirmSave(t('medicationForm.added', { name: input.name.trim() }));
    onClose();
    // If the prompt cannot be shown, the banner on Medications offers it again.
    if (input.type === 'scheduled') account.reminders.requestPermission().catch(() => undefined);
  }

  async function saveMedication(output: MedicationFormOutput): Promise<void> {
    const history = await addMedication(account, profile, output.details, output.prescription);
    askOrFinish(listDosesBeforeAdding(history, timeZone));
  }

  const [askedDose, ...laterDoses] = unaskedDoses;
  const previewed =
    prescription && buildNewHistory(profile, { ...input, isSteroid: false }, prescription, now);
  return (
    <MedicationFormSheet
      title={t('medications.add')}
      {...{ profile, form, today, onClose }}
      onSave={saveMedication}
    >
      <DateField {...{ control, today }} name="startDate" label={t('medicationForm.startDate')} />
      <EndDateField {...{ control, today }} />
      {input.type === 'scheduled' && (
        <DosePreview history={previewed} marks={[]} {...{ today, timeZone }} />
      )}
      {askedDose && (
        <EarlierDoseQuestion
          profile={profile}
          dose={askedDose}
          onAnswered={() => askOrFinish(laterDoses)}
        />
      )}
    </MedicationFormSheet>
  );
}
