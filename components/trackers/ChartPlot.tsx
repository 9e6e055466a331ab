import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { VictoryAxis, VictoryLine } from 'victory-native';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AXIS_INTERVAL_COUNT, type ValueAxis } from '@/domain/trackers/axes';
import {
  buildBarPath,
  buildCirclePath,
  buildCrossPath,
  buildSquarePath,
  buildWeeklyLine,
  splitLineAtGaps,
  type LineVertex,
  type PlotPoint,
} from '@/domain/trackers/plotShapes';

import { PLOT_HEIGHT, type PlotLayout, type PlotModel, type PlotSeries } from './plotModel';

const MAX_POINT_COUNT_WITH_DOTS = 31;
const LABEL_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7.5;
const STROKES = {
  bold: { strokeWidth: 2 },
  faint: { strokeWidth: 2, strokeOpacity: 0.4 },
  hairline: { strokeWidth: 1, strokeOpacity: 0.3 },
};

/** Leaves out every second date, keeping the last, if the labels would touch. */
function listFittingTicks(dateLabels: Map<number, string>, dayWidth: number): number[] {
  const ticks = [...dateLabels.keys()];
  const [first = 0, second = Infinity] = ticks;
  const characterCount = Math.max(...[...dateLabels.values()].map((label) => label.length));
  if ((second - first) * dayWidth >= characterCount * LABEL_CHARACTER_WIDTH) return ticks;
  return ticks.filter((_, index) => (ticks.length - 1 - index) % 2 === 0);
}

interface Props {
  model: PlotModel;
  layout: PlotLayout;
}

/** The only module that draws with victory-native. It takes no touches. */
export const ChartPlot = memo(function ChartPlot({ model, layout }: Props): ReactNode {
  const { colors } = useTheme();
  const { dayCount, dateLabels, primary, overlay } = model;
  const { width, padding, dayWidth, getX, getY } = layout;
  const labelStyle = { fontFamily: FONTS.regular, fontSize: LABEL_SIZE, padding: 8 };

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

  function toPixels(points: PlotPoint[], axis: ValueAxis): PlotPoint[] {
    return points.map(({ x, y }) => ({ x: getX(x), y: getY(y, axis) }));
  }

  function renderDots(series: PlotSeries, dots: PlotPoint[]): ReactNode {
    const { style, color, axis, points, isDense } = series;
    const radius = isDense ? 1.25 : points.length > 20 ? 2.5 : 3.75;
    const buildPath = style === 'dashedLine' ? buildSquarePath : buildCirclePath;
    const path = buildPath(toPixels(dots, axis), radius);
    return dots.length > 0 && <Path d={path} fill={color} fillOpacity={isDense ? 0.5 : 1} />;
  }

  function renderLine(
    series: PlotSeries,
    data: LineVertex[],
    weight: keyof typeof STROKES,
  ): ReactNode {
    const isDashed = series.style === 'dashedLine' && weight !== 'hairline';
    const stroke = {
      ...STROKES[weight],
      stroke: series.color,
      strokeLinejoin: 'round',
      strokeDasharray: isDashed ? '5 3' : undefined,
    };
    return (
      data.length > 0 && (
        <VictoryLine
          {...getFrame(series.axis)}
          data={data}
          groupComponent={<G />}
          style={{ data: stroke }}
        />
      )
    );
  }

  function renderLineSeries(series: PlotSeries): ReactNode {
    const { segments, connectors, isolatedPoints } = splitLineAtGaps(series.points);
    if (series.isDense) {
      return (
        <>
          {renderLine(series, segments, 'hairline')}
          {renderDots(series, isolatedPoints)}
          {renderLine(series, buildWeeklyLine(series.points), 'bold')}
        </>
      );
    }
    const hasAllDots = series.points.length <= MAX_POINT_COUNT_WITH_DOTS;
    return (
      <>
        {renderLine(series, connectors, 'faint')}
        {renderLine(series, segments, 'bold')}
        {renderDots(series, hasAllDots ? series.points : isolatedPoints)}
      </>
    );
  }

  function renderBarSeries(series: PlotSeries): ReactNode {
    const { color, axis, points } = series;
    const barWidth = Math.min(24, Math.max(dayWidth * 0.7, series.isDense ? 0.6 : 2));
    const ends = toPixels(
      points.filter(({ y }) => y !== 0),
      axis,
    );
    // A zero has no bar, so a dot tells it from a day without entries.
    const zeros = points.filter(({ y }) => y === 0);
    return (
      <>
        {ends.length > 0 && <Path d={buildBarPath(ends, getY(0, axis), barWidth)} fill={color} />}
        {renderDots(series, zeros)}
      </>
    );
  }

  function renderSeries(series: PlotSeries): ReactNode {
    const crosses = series.unableDayIndexes.map((index) => ({
      x: getX(index),
      y: padding.top / 2,
    }));
    return (
      <>
        {series.style === 'bar' ? renderBarSeries(series) : renderLineSeries(series)}
        {crosses.length > 0 && (
          <Path
            d={buildCrossPath(crosses, 3.5)}
            stroke={series.color}
            strokeWidth={2}
            strokeLinejoin="round"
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
        tickValues={listFittingTicks(dateLabels, dayWidth)}
        tickFormat={(dayIndex: number) => dateLabels.get(dayIndex) ?? ''}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: 'none' },
          tickLabels: { ...labelStyle, padding: 13, fill: colors.secondaryText },
        }}
      />
      {renderValueAxis(primary, 'left')}
      {overlay && renderValueAxis(overlay, 'right')}
      {renderSeries(primary)}
      {overlay && renderSeries(overlay)}
    </Svg>
  );
});
