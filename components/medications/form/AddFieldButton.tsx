import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';

/** Adds an optional field. It lines up with the fields' labels, and takes a label's height. */
export function AddFieldButton(props: { label: string; onPress(): void }): ReactNode {
  return <Button variant="plain" icon="add" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -12, paddingLeft: 0 },
});
