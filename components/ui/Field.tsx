import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { LineIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  const { colors } = useTheme();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <LineIcon
        lineHeight={TYPOGRAPHY.smallStrong.lineHeight}
        name="alert-circle"
        size={18}
        color={colors.danger}
      />
      <Text variant="smallStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A label above any input, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="smallStrong" color="secondaryText">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}
