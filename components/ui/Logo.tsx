import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

/** Two figures, side by side, whose bodies meet as a heart. The same drawing as assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  const { accent } = useTheme().colors;
  const stroke = { stroke: accent, strokeWidth: 22, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={72} cy={29} r={9} fill={accent} opacity={0.55} />
      <Path d="M70 55 50 77" {...stroke} opacity={0.55} />
      <Circle cx={26} cy={21} r={11} fill={accent} />
      <Path d="M27 50 50 77" {...stroke} />
    </Svg>
  );
}
