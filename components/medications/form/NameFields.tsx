import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findSuggestion, listSuggestions, type Suggestion } from '@/domain/medications/suggestions';
import type { MedicationFormControl } from '@/hooks/useMedicationForm';
import { useMessages } from '@/hooks/useMessages';

import { Chip, SegmentedControl } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Layout';
import { FormTextField } from '../../ui/TextField';

function formatSuggestion({ name, brandNames }: Suggestion): string {
  return brandNames.length > 0 ? `${name} (${brandNames.join(', ')})` : name;
}

/** The name with its suggestions, and the steroid question that a known name answers. */
export function NameFields({ control }: { control: MedicationFormControl }): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const name = useController({ control, name: 'name' });
  const steroid = useController({ control, name: 'isSteroid' });
  const [isSteroidPreset, setIsSteroidPreset] = useState(false);
  const typedName = name.field.value;
  const isTyping = name.fieldState.isDirty && !findSuggestion(typedName);
  const suggestions = isTyping ? listSuggestions(typedName) : [];

  function changeName(text: string): void {
    name.field.onChange(text);
    const suggestion = findSuggestion(text);
    // An answer that came from another name says nothing about this one.
    if (suggestion || isSteroidPreset) steroid.field.onChange(suggestion?.isSteroid ?? null);
    setIsSteroidPreset(suggestion !== undefined);
  }

  function answerSteroid(isSteroid: boolean): void {
    steroid.field.onChange(isSteroid);
    setIsSteroidPreset(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('medicationForm.name')}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={changeName}
      />
      {suggestions.length > 0 && (
        <Row role="group" aria-label={t('medicationForm.suggestions')} wraps>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={formatSuggestion(suggestion)}
              onPress={() => changeName(suggestion.name)}
            />
          ))}
        </Row>
      )}
      <Field
        label={t('medicationForm.steroid')}
        hint={steroid.field.value === null ? t('medicationForm.steroidHint') : undefined}
        error={describeIssue(steroid.fieldState.error?.message)}
      >
        <SegmentedControl
          label={t('medicationForm.steroid')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
          value={steroid.field.value}
          onChange={answerSteroid}
        />
      </Field>
    </>
  );
}
