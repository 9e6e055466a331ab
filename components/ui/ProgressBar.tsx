import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useStyles';

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, 3)}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
