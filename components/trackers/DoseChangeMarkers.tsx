import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import { buildTrianglePath } from '@/domain/trackers/plotShapes';

import { PLOT_HEIGHT, type PlotLayout } from './plotModel';

interface Props {
  dayIndexes: number[];
  layout: PlotLayout;
}

/** A layer behind ChartPlot, so that medicines that load later do not redraw the series. */
export function DoseChangeMarkers({ dayIndexes, layout }: Props): ReactNode {
  const { colors } = useTheme();
  const { width, padding, getX } = layout;
  if (dayIndexes.length === 0) return null;
  const apexes = dayIndexes.map((index) => ({
    x: getX(index),
    y: PLOT_HEIGHT - padding.bottom + 4,
  }));
  return (
    <Svg
      testID="dose-change-markers"
      width={width}
      height={PLOT_HEIGHT}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={apexes.map(({ x, y }) => `M${x} ${y}V${padding.top}`).join('')}
        stroke={colors.secondaryText}
        strokeOpacity={0.4}
      />
      <Path d={buildTrianglePath(apexes, 7)} fill={colors.text} />
    </Svg>
  );
}
