import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { listSchedulesAfter, type MedicationHistory } from '@/domain/medications/history';
import type { Schedule } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';
import { useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { removePlannedStep } from '@/services/medicationChanges';

import { IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  profile: Profile;
  history: MedicationHistory;
  today: LocalDate;
  onPlanStep(): void;
}

export function PlannedSteps({ profile, history, today, onPlanStep }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { describeDate } = useDateLabels();
  const { describeSchedule } = useMedicationLabels();
  const [removedStep, setRemovedStep] = useState<Schedule | null>(null);
  const steps = listSchedulesAfter(history, today).filter((step) => step !== history.timeline[0]);
  const describeStep = (step: Schedule): { date: string; schedule: string } => ({
    date: describeDate(step.startDate, today),
    schedule: describeSchedule(step),
  });

  async function removeStep(step: Schedule): Promise<void> {
    await removePlannedStep(account, profile, history, step);
    setRemovedStep(null);
    confirmSave(t('medications.stepRemoved'));
  }

  return (
    <>
      <ListCard caption={steps.length > 0 ? t('medications.plannedChanges') : undefined}>
        {steps.map((step) => (
          <ListRow
            key={step.id}
            title={t('medications.stepFrom', describeStep(step))}
            subtitle={describeSchedule(step)}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('medications.removeStep', describeStep(step))}
                onPress={() => setRemovedStep(step)}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconBadge icon="swap-vertical" size={44} />}
          title={t('medications.planStep')}
          subtitle={t('medications.planStepHint')}
          onPress={onPlanStep}
        />
      </ListCard>
      {removedStep && (
        <ConfirmSheet
          title={t('medications.removeStepTitle')}
          message={t('medications.removeStepMessage', describeStep(removedStep))}
          confirmLabel={t('medications.removeStepConfirm')}
          onConfirm={() => removeStep(removedStep)}
          onClose={() => setRemovedStep(null)}
        />
      )}
    </>
  );
}
