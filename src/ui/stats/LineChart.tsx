import { clamp, range, uniq } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { computeAxisTicks } from '@/core/chartAxis';
import { useFormatters } from '@/hooks/useFormatters';
import { fontFamilies } from '@/theme/typography';
import { useThemeColors } from '@/theme/useTheme';

const HEIGHT = 168;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 24;
const MARKER_RADIUS = 6;
const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_GAP = 8;
const X_LABEL_COUNT = 4;
const AREA_OPACITY = 0.35;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartPoint {
  value: number;
  axisLabel: string;
}

interface PlotProps {
  /** At least two. */
  points: readonly ChartPoint[];
  selectedIndex: number | null;
}

function useChartScale(points: readonly ChartPoint[], width: number) {
  const { formatNumber } = useFormatters();
  const ticks = computeAxisTicks(Math.max(...points.map(({ value }) => value)));
  const maxTick = ticks[ticks.length - 1];
  const left = formatNumber(maxTick).length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const right = width - MARKER_RADIUS - 1;
  const pointSpacing = (right - left) / (points.length - 1);
  return {
    ticks,
    left,
    right,
    getX: (index: number) => left + index * pointSpacing,
    getY: (value: number) => PLOT_BOTTOM - (value / maxTick) * (PLOT_BOTTOM - PLOT_TOP),
    getIndex: (x: number) => Math.round((x - left) / pointSpacing),
  };
}

type ChartScale = ReturnType<typeof useChartScale>;

function Axes({ points, scale }: Pick<PlotProps, 'points'> & { scale: ChartScale }) {
  const colors = useThemeColors();
  const { formatNumber } = useFormatters();
  const { ticks, left, right, getX, getY } = scale;
  const lastIndex = points.length - 1;
  const labelledIndices = uniq(
    range(X_LABEL_COUNT).map((index) => Math.round((index * lastIndex) / (X_LABEL_COUNT - 1))),
  );
  const font = { fontFamily: fontFamilies.regular, fontSize: LABEL_FONT_SIZE };

  function getTextAnchor(index: number) {
    if (index === 0) return 'start';
    return index === lastIndex ? 'end' : 'middle';
  }

  return (
    <G fill={colors.textSecondary}>
      <Path
        d={ticks.map((tick) => `M${left} ${getY(tick)}H${right}`).join('')}
        stroke={colors.border}
      />
      {ticks.map((tick) => (
        <SvgText
          key={tick}
          x={left - LABEL_GAP}
          y={getY(tick) + LABEL_FONT_SIZE / 3}
          textAnchor="end"
          {...font}
        >
          {formatNumber(tick)}
        </SvgText>
      ))}
      {labelledIndices.map((index) => (
        <SvgText
          key={index}
          x={getX(index)}
          y={PLOT_BOTTOM + LABEL_GAP + LABEL_FONT_SIZE}
          textAnchor={getTextAnchor(index)}
          {...font}
        >
          {points[index].axisLabel}
        </SvgText>
      ))}
    </G>
  );
}

/** A line through `coordinates`, over an area that reaches down to `baselineY`. */
export function FilledLine(props: { coordinates: readonly number[][]; baselineY: number }) {
  const { coordinates, baselineY } = props;
  const colors = useThemeColors();
  const linePath = `M${coordinates.join('L')}`;
  return (
    <>
      <Path
        d={`${linePath}V${baselineY}H${coordinates[0][0]}z`}
        fill={colors.accent}
        fillOpacity={AREA_OPACITY}
      />
      <Path d={linePath} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

function SelectionMarker({ x, y }: { x: number; y: number }) {
  const { accent, controlBorder, text } = useThemeColors();
  return (
    <>
      <Path d={`M${x} ${PLOT_TOP}V${PLOT_BOTTOM}`} stroke={controlBorder} strokeDasharray="3 3" />
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={accent} stroke={text} strokeWidth={2} />
    </>
  );
}

interface LineChartProps extends PlotProps {
  /** Read by screen readers, as is `valueText`. */
  label: string;
  valueText: string;
  onSelect: (index: number) => void;
}

/** A touch or drag selects the nearest point. Screen readers step through the points. */
export function LineChart({ points, selectedIndex, label, valueText, onSelect }: LineChartProps) {
  const [width, setWidth] = useState(0);
  const scale = useChartScale(points, width);
  const lastIndex = points.length - 1;
  const coordinates = points.map(({ value }, index) => [scale.getX(index), scale.getY(value)]);

  function selectPoint(requestedIndex: number) {
    const index = clamp(requestedIndex, 0, lastIndex);
    if (index !== selectedIndex) onSelect(index);
  }

  function selectTouchedPoint(event: GestureResponderEvent) {
    selectPoint(scale.getIndex(event.nativeEvent.locationX));
  }

  return (
    <View
      accessible
      // VoiceOver offers increment and decrement for this role, but not for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex ?? lastIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectPoint(selectedIndex === null ? lastIndex : selectedIndex + step);
      }}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Axes points={points} scale={scale} />
          <FilledLine coordinates={coordinates} baselineY={PLOT_BOTTOM} />
          {selectedIndex !== null && (
            <SelectionMarker x={coordinates[selectedIndex][0]} y={coordinates[selectedIndex][1]} />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes the chart the target of every touch, so that `locationX` is relative to it.
  chart: { height: HEIGHT, pointerEvents: 'box-only' },
});
