import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { generateId } from '@/crypto/random';
import { buildFormInput } from '@/domain/medications/formValues';
import {
  parsePrescription,
  type MedicationFormInput,
  type MedicationFormOutput,
} from '@/domain/medications/medicationForm';
import { mayRepeatDose } from '@/domain/medications/preview';
import type { Prescription } from '@/domain/medications/records';
import {
  addSchedules,
  buildEditedSchedules,
  changesSchedule,
  getEditStart,
  listLaterSteps,
  type EditIntent,
} from '@/domain/medications/scheduleEdits';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationForm } from '@/hooks/useMedicationForm';
import type { MedicationRecords } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';
import { editMedication } from '@/services/medicationChanges';

import { Banner } from '../../ui/Banner';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ChangeStartField, DateField, EndDateField, LaterStepsField } from './DateFields';
import { DosePreview } from './DosePreview';
import { MedicationFormSheet } from './MedicationFormSheet';

interface Props extends MedicationRecords {
  profile: Profile;
  intent: EditIntent;
  onClose(): void;
}

export function EditMedicationSheet(props: Props): ReactNode {
  const { profile, recentMarks, intent, onClose } = props;
  const { timeZone } = profile;
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { decimalSeparator } = useFormatter();
  const { describeDate } = useDateLabels();
  const now = useNow();
  const today = toLocalDateTime(now, timeZone).date;

  // An edit that arrives by sync must not change what this one was made from.
  const [history] = useState(props.history);
  const [start] = useState(() => getEditStart(history, intent, recentMarks.length > 0, today));
  const [unconfirmedOutput, setUnconfirmedOutput] = useState<MedicationFormOutput | null>(null);
  const isChanged = (prescription: Prescription): boolean =>
    changesSchedule(history, { ...start, prescription });

  const form = useMedicationForm(
    buildFormInput(history.medication, start.prescription, today, decimalSeparator),
    {
      today,
      allowsPastStart: start.isCorrection,
      changesSchedule: isChanged,
      hasLaterSteps: (startDate) => listLaterSteps(history, start, startDate).length > 0,
    },
  );
  const { control } = form;
  const input = useWatch({ control }) as MedicationFormInput;
  const prescription = parsePrescription(input, today);
  const keepsLaterSteps = input.keepsLaterSteps ?? true;
  const edit = prescription && { ...start, prescription, keepsLaterSteps };
  const previewed =
    edit && addSchedules(history, buildEditedSchedules(history, edit, { today, now, generateId }));
  const laterSteps =
    prescription && !isChanged(prescription) ? [] : listLaterSteps(history, start, input.startDate);
  const isRepeatRisk =
    previewed !== null && mayRepeatDose(history, previewed, recentMarks, today, timeZone);

  async function saveEdit({ details, ...changes }: MedicationFormOutput): Promise<void> {
    await editMedication(account, profile, history, details, { ...start, ...changes });
    const { startDate } = changes.prescription;
    const isDated = !start.isCorrection && isChanged(changes.prescription);
    confirmSave(
      isDated
        ? t('medicationForm.savedFrom', { date: describeDate(startDate, today) })
        : t('medicationForm.saved'),
    );
    onClose();
  }

  const startField = start.isCorrection ? (
    <DateField {...{ control, today }} name="startDate" label={t('medicationForm.startDate')} />
  ) : (
    <ChangeStartField {...{ control, today }} />
  );
  return (
    <MedicationFormSheet
      title={t(`medicationForm.titles.${intent.type}`)}
      {...{ profile, form, today, startField, onClose }}
      showsDetails={intent.type === 'edit'}
      onSave={isRepeatRisk ? async (output) => setUnconfirmedOutput(output) : saveEdit}
    >
      <EndDateField {...{ control, today }} />
      {laterSteps.length > 0 && <LaterStepsField {...{ control, today }} steps={laterSteps} />}
      {input.type === 'scheduled' && (
        <DosePreview history={previewed} marks={recentMarks} {...{ today, timeZone }} />
      )}
      {isRepeatRisk && <Banner tone="warning" message={t('medicationForm.repeatMessage')} />}
      {unconfirmedOutput && (
        <ConfirmSheet
          title={t('medicationForm.repeatTitle')}
          message={t('medicationForm.repeatMessage')}
          confirmLabel={t('medicationForm.repeatConfirm')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => saveEdit(unconfirmedOutput)}
          onClose={() => setUnconfirmedOutput(null)}
        />
      )}
    </MedicationFormSheet>
  );
}
