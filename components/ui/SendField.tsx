import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Layout';
import { Input } from './TextField';

const CONTROL_SIZE = 52;
const MAX_WINDOW_SHARE = 0.2;

type Props = ComponentProps<typeof Input> & {
  sendLabel: string;
  canSend: boolean;
  /** Controls at the left of the text box. */
  leading?: ReactNode;
  onSend(): void;
};

/** A text box that grows with its text, and the button that sends it. */
export function SendField({ sendLabel, canSend, leading, onSend, ...props }: Props): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  return (
    <Row align="flex-end">
      {leading}
      <Input
        multiline
        rows={props.value ? undefined : 1}
        style={[styles.input, { maxHeight }]}
        {...props}
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        size={CONTROL_SIZE}
        label={sendLabel}
        disabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingVertical: 13,
    borderRadius: CONTROL_SIZE / 2,
    lineHeight: 22,
  },
});
