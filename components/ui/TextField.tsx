import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMessages } from '@/hooks/useMessages';
import { createStyleHook } from '@/hooks/useStyles';

import { Field, type FieldProps } from './Field';

type InputProps = ComponentProps<typeof TextInput> & { label: string; isInvalid?: boolean };

/** The text box alone. `label` is for screen readers. */
export function Input({ label, isInvalid, style, onBlur, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} accessibilityHint={error ?? hint} isInvalid={!!error} {...props} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField of a react-hook-form form, which shows its schema's message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { describeIssue } = useMessages();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={describeIssue(fieldState.error?.message) ?? error}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: 52,
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
