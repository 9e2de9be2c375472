import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { useFormats, useLanguage } from '@/i18n/use-language';
import {
  layOutChart,
  type ChartGeometry,
  type Plot,
} from '@/lib/charts/geometry';
import type { Series } from '@/lib/charts/series';
import { shiftDay, type Day } from '@/lib/time/days';
import type { ColorName } from '@/theme/palettes';
import { textStyle } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';

export interface ChartLook {
  mark: 'bars' | 'line';
  color: ColorName;
  /** Values that the axis always reaches. */
  alwaysShown: number[];
}

interface ChartProps extends ChartLook {
  series: Series;
  lastDay: Day;
  spokenSummary: string;
}

const height = 190;

/** Room for the axes' labels. */
const margin = { left: 44, right: 24, top: 10, bottom: 26 };

export function Chart({
  series,
  lastDay,
  spokenSummary,
  mark,
  color,
  alwaysShown,
}: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const markColor = usePalette()[color];
  const plot = {
    ...margin,
    right: width - margin.right,
    bottom: height - margin.bottom,
  };
  const geometry = layOutChart(series, alwaysShown, plot);
  const Marks = mark === 'bars' ? Bars : DottedLine;

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Axes geometry={geometry} plot={plot} lastDay={lastDay} />
          <Marks geometry={geometry} color={markColor} />
        </Svg>
      )}
    </View>
  );
}

interface AxesProps {
  geometry: ChartGeometry;
  plot: Plot;
  lastDay: Day;
}

function Axes({ geometry, plot, lastDay }: AxesProps): ReactNode {
  const palette = usePalette();
  const formats = useFormats();
  const { fontFamily = 'sans-serif' } = textStyle('caption', useLanguage());
  const font = { fontFamily, fontSize: 12, fill: palette.muted };

  return (
    <>
      {geometry.valueTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={palette.divider}
          />
          <Text {...font} x={plot.left - 6} y={y + 4} textAnchor="end">
            {formats.number(value)}
          </Text>
        </Fragment>
      ))}
      {geometry.dayTicks.map(({ daysAgo, x }) => (
        <Text
          key={daysAgo}
          {...font}
          x={x}
          y={plot.bottom + 20}
          textAnchor="middle"
        >
          {formats.day(shiftDay(lastDay, -daysAgo), 'short')}
        </Text>
      ))}
    </>
  );
}

interface MarksProps {
  geometry: ChartGeometry;
  color: string;
}

function Bars({ geometry, color }: MarksProps): ReactNode {
  return geometry.bars.map((bar) => <Rect key={bar.x} {...bar} fill={color} />);
}

function DottedLine({ geometry, color }: MarksProps): ReactNode {
  return (
    <>
      <Path
        d={geometry.line}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {geometry.points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={geometry.pointRadius} fill={color} />
      ))}
    </>
  );
}
