import { calculateSum, groupBy } from '@/utils/collections';

export interface PlotPoint {
  x: number;
  y: number;
}

/** A line breaks at a vertex whose `y` is `null`. */
export interface LineVertex {
  x: number;
  y: number | null;
}

export interface SplitLine {
  /** Joins consecutive days. */
  segments: LineVertex[];
  /** Joins the two ends of each gap. */
  connectors: LineVertex[];
  /** The points that no segment touches. */
  isolatedPoints: PlotPoint[];
}

/** Splits `points`, whose `x` are ascending day indexes, at the days that have no value. */
export function splitLineAtGaps(points: readonly PlotPoint[]): SplitLine {
  const line: SplitLine = { segments: [], connectors: [], isolatedPoints: [] };
  points.forEach((point, index) => {
    const next = points[index + 1];
    const hasPreviousDay = points[index - 1]?.x === point.x - 1;
    const hasNextDay = next?.x === point.x + 1;
    const lineBreak = { x: point.x + 0.5, y: null };

    if (hasPreviousDay || hasNextDay) line.segments.push(point);
    else line.isolatedPoints.push(point);
    if (hasPreviousDay && !hasNextDay) line.segments.push(lineBreak);

    const endsGap = index > 0 && !hasPreviousDay;
    const startsGap = next !== undefined && !hasNextDay;
    if (endsGap || startsGap) line.connectors.push(point);
    if (endsGap && !startsGap) line.connectors.push(lineBreak);
  });
  return line;
}

/** Returns the mean of each seven days of `points`. The line breaks at a week without any. */
export function buildWeeklyLine(points: readonly PlotPoint[]): LineVertex[] {
  const weeks = groupBy(points, ({ x }) => Math.floor(x / 7));
  return [...weeks].flatMap(([weekIndex, weekPoints]): LineVertex[] => {
    const x = calculateSum(weekPoints.map((point) => point.x)) / weekPoints.length;
    const y = calculateSum(weekPoints.map((point) => point.y)) / weekPoints.length;
    const lineBreak = { x: x + 0.5, y: null };
    return weeks.has(weekIndex + 1) ? [{ x, y }] : [{ x, y }, lineBreak];
  });
}

/** Returns one SVG path for all of `points`: an element for each is slow without a JIT. */
function joinShapes(points: readonly PlotPoint[], getShape: (point: PlotPoint) => string): string {
  return points
    .map((point) => `M${point.x.toFixed(1)} ${point.y.toFixed(1)}${getShape(point)}z`)
    .join('');
}

export function buildCirclePath(centers: readonly PlotPoint[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const shape = `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  return joinShapes(centers, () => shape);
}

export function buildSquarePath(centers: readonly PlotPoint[], radius: number): string {
  const shape = `m${-radius} ${-radius}h${2 * radius}v${2 * radius}h${-2 * radius}`;
  return joinShapes(centers, () => shape);
}

export function buildCrossPath(centers: readonly PlotPoint[], radius: number): string {
  const size = 2 * radius;
  const shape = `m${-radius} ${-radius}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  return joinShapes(centers, () => shape);
}

export function buildTrianglePath(apexes: readonly PlotPoint[], size: number): string {
  const shape = `l${size * 0.6} ${size}h${-size * 1.2}`;
  return joinShapes(apexes, () => shape);
}

/** Draws a bar from `baselineY` to each of `ends`, with rounded corners at that end. */
export function buildBarPath(ends: readonly PlotPoint[], baselineY: number, width: number): string {
  return joinShapes(ends, ({ y }) => {
    const height = baselineY - y;
    const radius = Math.min(4, width / 3, Math.abs(height));
    const cornerHeight = Math.sign(height) * radius;
    return (
      `h${width / 2 - radius}q${radius} 0 ${radius} ${cornerHeight}V${baselineY}h${-width}` +
      `V${y + cornerHeight}q0 ${-cornerHeight} ${radius} ${-cornerHeight}`
    );
  });
}
