import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { CardFormInput } from '@/domain/emergency/forms';
import type { Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useCardForm } from '@/hooks/useCardForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useCardSetupState } from '@/hooks/useEmergencyCard';
import { saveCardDetails } from '@/services/emergency/cardRecords';
import type { CardSetupState } from '@/services/emergency/loadCard';

import { navigateBack, QueryScreen, SubScreen } from '../navigation/SubScreen';
import { WizardScreen } from '../navigation/WizardScreen';
import { Button } from '../ui/Button';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { Text } from '../ui/Text';
import { AboutFields, NeedsFields, SteroidFields, type CardFieldsProps } from './CardFields';
import { ContactsAndPlan } from './ContactsAndPlan';

interface Section {
  key: 'about' | 'steroids' | 'needs' | 'help';
  Fields: ComponentType<CardFieldsProps>;
  fieldNames: (keyof CardFormInput)[];
}

const SECTIONS: [Section, ...Section[]] = [
  { key: 'steroids', Fields: SteroidFields, fieldNames: ['steroidAnswer'] },
  { key: 'about', Fields: AboutFields, fieldNames: ['fullName', 'otherConditions'] },
  { key: 'needs', Fields: NeedsFields, fieldNames: ['allergies', 'mobility', 'ventilation'] },
  { key: 'help', Fields: ContactsAndPlan, fieldNames: [] },
];

/** The first set-up asks one section a step. Later edits show them all on one screen. */
function CardForm({ profile, state }: { profile: Profile; state: CardSetupState }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, trigger, formState } = useCardForm(profile, state);
  const guard = useDiscardGuard(formState.isDirty);
  const [isFirstSetup] = useState(state.details === null);
  const [stepIndex, setStepIndex] = useState(0);
  const saving = useAction(() =>
    handleSubmit(async (details) => {
      await saveCardDetails(account, profile.id, details);
      confirmSave(t('cardForm.saved'));
      guard.leaveScreen(navigateBack);
    })(),
  );
  const name = profile.displayName;
  const fieldsProps = { profile, control, steroidStatus: state.steroidStatus };
  const hasFieldErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;
  const errorMessage = hasFieldErrors ? t('cardForm.hasErrors') : saving.errorMessage;

  if (isFirstSetup) {
    const { key, Fields, fieldNames } = SECTIONS[stepIndex] ?? SECTIONS[0];
    const isLastStep = stepIndex === SECTIONS.length - 1;
    // In landscape the field's own error may be out of view.
    const hasStepErrors = fieldNames.some((fieldName) => formState.errors[fieldName]);
    const advanceStep = async (): Promise<void> => {
      if (await trigger(fieldNames)) setStepIndex(stepIndex + 1);
    };
    return (
      <WizardScreen
        stepIndex={stepIndex}
        stepCount={SECTIONS.length}
        title={t(`cardForm.${key}.title`, { name })}
        message={t(`cardForm.${key}.message`, { name })}
        nextLabel={isLastStep ? t('cardForm.finish') : undefined}
        isLoading={saving.isRunning}
        errorMessage={hasStepErrors ? t('cardForm.hasErrors') : errorMessage}
        onBack={stepIndex === 0 ? navigateBack : () => setStepIndex(stepIndex - 1)}
        onNext={isLastStep ? saving.run : advanceStep}
      >
        <Fields {...fieldsProps} />
        <DiscardSheet {...guard} />
      </WizardScreen>
    );
  }

  return (
    <SubScreen
      title={t('cardForm.title')}
      subtitle={t('common.forProfile', { name })}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={t('cardForm.finish')} isLoading={saving.isRunning} onPress={saving.run} />
        </>
      }
    >
      {SECTIONS.map(({ key, Fields }, index) => (
        <Fragment key={key}>
          <Text role="heading" variant="heading" style={index > 0 && { marginTop: 12 }}>
            {t(`cardForm.${key}.title`, { name })}
          </Text>
          <Fields {...fieldsProps} />
        </Fragment>
      ))}
      <DiscardSheet {...guard} />
    </SubScreen>
  );
}

export function CardEditor({ profile }: { profile: Profile }): ReactNode {
  const query = useCardSetupState(profile);
  return (
    <QueryScreen query={query}>
      {(state) => <CardForm profile={profile} state={state} />}
    </QueryScreen>
  );
}
