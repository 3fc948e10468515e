import { Circle, Polyline, Text as SvgText } from 'react-native-svg';

import type { CellRect } from '@/core/cellRect';
import type { IronRoute } from '@/core/ironing';
import { fontFamilies } from '@/theme/typography';
import { useThemeColors } from '@/theme/useTheme';

import { getScaledCentre, scaleRect } from './PatternMap';

const MARKER_RADIUS = 13;
const CURRENT_MARKER_RADIUS = 17;

interface ZoneMarkerProps {
  x: number;
  y: number;
  zoneIndex: number;
  currentIndex: number;
}

function ZoneMarker({ x, y, zoneIndex, currentIndex }: ZoneMarkerProps) {
  const colors = useThemeColors();
  const isCurrent = zoneIndex === currentIndex;
  const radius = isCurrent ? CURRENT_MARKER_RADIUS : MARKER_RADIUS;
  const label = String(zoneIndex + 1);
  const fontSize = Math.min(15, (2.6 * radius) / label.length);

  function getFills() {
    if (isCurrent) return [colors.accent, colors.textOnAccent];
    if (zoneIndex < currentIndex) return [colors.text, colors.textInverse];
    return [colors.surface, colors.text];
  }

  const [circleFill, textFill] = getFills();
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={circleFill} stroke={colors.text} strokeWidth={1.5} />
      <SvgText
        x={x}
        y={y + 0.35 * fontSize}
        fill={textFill}
        fontFamily={fontFamilies.bold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </>
  );
}

interface RouteLinesProps {
  route: IronRoute;
  rect: CellRect;
  currentIndex: number;
  scale: number;
}

/** The route is solid up to the current zone and dashed after it. Only zones in `rect` are numbered. */
export function RouteLines({ route, rect, currentIndex, scale }: RouteLinesProps) {
  const stroke = useThemeColors().text;
  const { x: left, y: top, width, height } = scaleRect(rect, scale);
  const centres = route.zones.map((zone, zoneIndex) => ({
    ...getScaledCentre(zone, scale),
    zoneIndex,
  }));
  const points = centres.map(({ x, y }) => `${x},${y}`);
  const visibleCentres = centres.filter(
    ({ x, y }) => x > left && x < left + width && y > top && y < top + height,
  );
  const line = { fill: 'none', stroke, strokeWidth: 2 };
  return (
    <>
      <Polyline {...line} points={points.join(' ')} strokeDasharray="5 5" />
      {currentIndex > 0 && (
        <Polyline {...line} points={points.slice(0, currentIndex + 1).join(' ')} />
      )}
      {visibleCentres.map((centre) => (
        <ZoneMarker key={centre.zoneIndex} currentIndex={currentIndex} {...centre} />
      ))}
    </>
  );
}
