import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

const HEIGHT = 28;
const INSET = 3;

interface Props {
  values: number[];
  color: string;
  width: number;
}

/** The shape of `values`, oldest first. Decorative: the latest value is written beside it. */
export function Sparkline({ values, color, width }: Props): ReactNode {
  if (values.length < 2) return null;
  const min = Math.min(...values);
  const spread = Math.max(...values) - min;
  const points = values.map((value, index) => ({
    x: INSET + (index / (values.length - 1)) * (width - 2 * INSET),
    y: HEIGHT - INSET - (spread === 0 ? 0.5 : (value - min) / spread) * (HEIGHT - 2 * INSET),
  }));
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={points.at(-1)?.x} cy={points.at(-1)?.y} r={INSET} fill={color} />
    </Svg>
  );
}
