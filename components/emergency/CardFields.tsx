import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { STEROID_ANSWERS } from '@/domain/emergency/records';
import { getEarliestStopDate, type SteroidStatus } from '@/domain/emergency/steroidWarning';
import type { Profile } from '@/domain/profiles';
import type { CardForm } from '@/hooks/useCardForm';
import { useMessages } from '@/hooks/useMessages';
import { useLocalNow } from '@/hooks/useNow';

import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { PickerButton } from '../ui/DateTimeField';
import { ErrorText, Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { RadioRow } from '../ui/RadioRow';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

export interface CardFieldsProps {
  profile: Profile;
  control: CardForm['control'];
  steroidStatus: SteroidStatus;
}

export function AboutFields({ control }: CardFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('cardForm.about.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="otherConditions"
        label={t('cardForm.about.otherConditions')}
        hint={t('cardForm.about.otherConditionsHint')}
        multiline
      />
    </>
  );
}

export function SteroidFields({ profile, control, steroidStatus }: CardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeIssue } = useMessages();
  const today = useLocalNow(profile.timeZone).date;
  const { field: answer, fieldState } = useController({ control, name: 'steroidAnswer' });
  const { field: stopDate } = useController({ control, name: 'steroidStopDate' });
  const { listedAnswer, steroids } = steroidStatus;
  // An answer weaker than the medication list would change nothing, so it is not offered.
  const answers = STEROID_ANSWERS.slice(0, STEROID_ANSWERS.indexOf(listedAnswer) + 1);
  const names = steroids.map(({ history }) => history.medication.name).join(', ');
  return (
    <>
      {listedAnswer !== 'none' && (
        <Banner icon="medkit" message={t(`cardForm.steroids.listed.${listedAnswer}`, { names })} />
      )}
      <Column role="radiogroup" aria-label={t('cardForm.steroids.label')}>
        <ListCard>
          {answers.map((value) => (
            <RadioRow
              key={value}
              title={t(`cardForm.steroids.${value}`)}
              isSelected={value === answer.value}
              onPress={() => answer.onChange(value)}
            />
          ))}
        </ListCard>
      </Column>
      <ErrorText message={describeIssue(fieldState.error?.message)} />
      {answer.value === 'stopped' && (
        <Field label={t('cardForm.steroids.stopDate')}>
          <Row>
            <PickerButton
              mode="date"
              label={t('cardForm.steroids.stopDate')}
              value={stopDate.value}
              minDate={getEarliestStopDate(today)}
              maxDate={today}
              text={formatDate(stopDate.value, 'medium')}
              onChange={stopDate.onChange}
            />
          </Row>
        </Field>
      )}
      {answer.value === 'current' && listedAnswer !== 'current' && (
        <Text color="secondaryText">{t('cardForm.steroids.notListed')}</Text>
      )}
    </>
  );
}

export function NeedsFields({ control }: CardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const allergies = useWatch({ control, name: 'allergies' });
  const { field: hasNone } = useController({ control, name: 'hasNoKnownAllergies' });
  return (
    <>
      <FormTextField
        control={control}
        name="allergies"
        label={t('cardForm.needs.allergies')}
        multiline
      />
      {allergies.trim() === '' && (
        <ListCard>
          <SwitchRow
            title={t('cardForm.needs.noKnownAllergies')}
            value={hasNone.value}
            onChange={hasNone.onChange}
          />
        </ListCard>
      )}
      {(['mobility', 'ventilation'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`cardForm.needs.${name}`)}
          hint={t(`cardForm.needs.${name}Hint`)}
          multiline
        />
      ))}
    </>
  );
}
