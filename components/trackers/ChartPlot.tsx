import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryLine, VictoryScatter } from 'victory-native';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AXIS_INTERVAL_COUNT, type ValueAxis } from '@/domain/trackers/axes';

export const PLOT_HEIGHT = 200;
const MAX_DAY_COUNT_WITH_DOTS = 31;
const LABEL_SIZE = 11;

export interface PlotSeries {
  style: 'line' | 'dashedLine' | 'bar';
  color: string;
  axis: ValueAxis;
  /** From the bottom of the axis to its top, one more than AXIS_INTERVAL_COUNT. */
  axisLabels: string[];
  /** One for each day of the range; `null` is a day without entries. */
  values: (number | null)[];
}

export interface PlotModel {
  dayCount: number;
  dateLabels: Map<number, string>;
  primary: PlotSeries;
  overlay: PlotSeries | null;
}

export function getPlotPadding({
  primary,
  overlay,
}: PlotModel): Record<'top' | 'bottom' | 'left' | 'right', number> {
  const measureAxis = (series: PlotSeries): number =>
    14 + 7 * Math.max(2, ...series.axisLabels.map((label) => label.length));
  return {
    top: 16,
    bottom: 28,
    left: measureAxis(primary),
    right: overlay ? measureAxis(overlay) : 30,
  };
}

/** The only module that draws with victory-native. It takes no touches. */
export const ChartPlot = memo(function ChartPlot({
  model,
  width,
}: {
  model: PlotModel;
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  const { dayCount, dateLabels, primary, overlay } = model;
  const padding = getPlotPadding(model);
  const dayWidth = (width - padding.left - padding.right) / dayCount;
  const labelStyle = { fontFamily: FONTS.regular, fontSize: LABEL_SIZE, padding: 6 };

  const getFrame = ({ min, max }: ValueAxis): object => ({
    standalone: false,
    width,
    height: PLOT_HEIGHT,
    padding,
    domain: { x: [-0.5, dayCount - 0.5], y: [min, max] },
  });

  function renderValueAxis(series: PlotSeries, orientation: 'left' | 'right'): ReactNode {
    return (
      <VictoryAxis
        {...getFrame({ min: 0, max: AXIS_INTERVAL_COUNT })}
        dependentAxis
        crossAxis={false}
        orientation={orientation}
        offsetX={padding[orientation]}
        tickValues={series.axisLabels.map((_, index) => index)}
        tickFormat={(index: number) => series.axisLabels[index] ?? ''}
        style={{
          axis: { stroke: 'none' },
          grid: {
            stroke: orientation === 'left' ? colors.controlBorder : 'none',
            strokeDasharray: '3 4',
          },
          tickLabels: { ...labelStyle, fill: overlay ? series.color : colors.secondaryText },
        }}
      />
    );
  }

  function renderSeries({ style, color, axis, values }: PlotSeries): ReactNode {
    const frame = getFrame(axis);
    const data = values.map((y, x) => ({ x, y }));
    const points = data.filter(({ y }) => y !== null);
    // A day between two gaps has no line, and a zero has no bar, so each needs a dot.
    const needsDot = ({ x, y }: (typeof data)[number]): boolean =>
      style === 'bar'
        ? y === 0
        : dayCount <= MAX_DAY_COUNT_WITH_DOTS || (values[x - 1] ?? values[x + 1] ?? null) === null;
    const dots = points.filter(needsDot);
    const barWidth = Math.min(24, dayWidth * 0.7);
    if (points.length === 0) return null;
    return (
      <>
        {style === 'bar' ? (
          <VictoryBar
            {...frame}
            data={points}
            barWidth={barWidth}
            cornerRadius={{ top: Math.min(4, barWidth / 3) }}
            style={{ data: { fill: color, strokeWidth: 0 } }}
          />
        ) : (
          <VictoryLine
            {...frame}
            data={data}
            style={{
              data: {
                stroke: color,
                strokeWidth: dayWidth < 2 ? 1.25 : 2,
                strokeLinejoin: 'round',
                strokeDasharray: style === 'dashedLine' ? '5 3' : undefined,
              },
            }}
          />
        )}
        {dots.length > 0 && (
          <VictoryScatter
            {...frame}
            data={dots}
            size={Math.min(4, Math.max(points.length > 100 ? 1.25 : 2.5, dayWidth / 3.5))}
            symbol={style === 'dashedLine' ? 'square' : 'circle'}
            style={{ data: { fill: color } }}
          />
        )}
      </>
    );
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <VictoryAxis
        {...getFrame(primary.axis)}
        crossAxis={false}
        offsetY={padding.bottom}
        tickValues={[...dateLabels.keys()]}
        tickFormat={(dayIndex: number) => dateLabels.get(dayIndex) ?? ''}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: 'none' },
          tickLabels: { ...labelStyle, fill: colors.secondaryText },
        }}
      />
      {renderValueAxis(primary, 'left')}
      {overlay && renderValueAxis(overlay, 'right')}
      {renderSeries(primary)}
      {overlay && renderSeries(overlay)}
    </Svg>
  );
});
