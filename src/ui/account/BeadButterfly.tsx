import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createCellGrid } from '@/core/pattern';
import { useThemeColors } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { PatternShapes } from '../patterns/PatternPreview';

const HEX_BY_SYMBOL: Record<string, string> = {
  v: '#6B4BC3',
  p: '#F2569B',
  r: '#FB6A55',
  o: '#FE9F3C',
  y: '#FFD945',
  c: '#FFF0C9',
  b: '#2E9BEA',
  t: '#2CCBC8',
  g: '#9BE36B',
  n: '#8A5A44',
};

/** The left half, up to and including the middle column. */
const HALF_ROWS = [
  '.............',
  '..vvv....n...',
  '.vpppvv...n..',
  '.vpcpppvv..n.',
  '.vpprrrppv..n',
  '.vprrooorrv.n',
  '.vpcroyyoorvn',
  '..vprooyyyovn',
  '..vpprrooyyvn',
  '...vvpprroovn',
  '.....vvvvvvvn',
  '....vbbttggvn',
  '...vbbttggtvn',
  '...vbcbtttbvn',
  '...vbbbbtbv.n',
  '...vbbcbbv...',
  '....vvvvv....',
  '.............',
];

/** Beads beside the board. The numbers are percentages of the illustration's size. */
const LOOSE_BEADS = [
  { symbol: 'y', left: 0, top: 60, size: 8 },
  { symbol: 'p', left: 5, top: 80, size: 10 },
  { symbol: 't', left: 19, top: 90, size: 6 },
  { symbol: 'g', left: 1, top: 6, size: 5 },
  { symbol: 'b', left: 87, top: 1, size: 9 },
  { symbol: 'o', left: 93, top: 20, size: 6 },
  { symbol: 'r', left: 88, top: 80, size: 8 },
];

const ROWS = HALF_ROWS.map((halfRow) => [...halfRow, ...[...halfRow].reverse().slice(1)]);
const GRID = createCellGrid(
  ROWS[0].length,
  ROWS.length,
  ROWS.flat().map((symbol) => (symbol === '.' ? null : symbol)),
);
const HIGHLIGHT_PATH = ROWS.flatMap((symbols, row) =>
  symbols.map((symbol, col) =>
    symbol === '.' ? '' : `M${col}.16 ${row}.38a.36 .36 0 0 1 .24-.23`,
  ),
).join('');

// In cells.
const BOARD_PADDING = 0.5;
const VIEW_WIDTH = GRID.cols + 6;
const VIEW_HEIGHT = GRID.rows + 4;
const VIEW_BOX = `${-VIEW_WIDTH / 2} ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`;

const getColour = (symbol: string) => ({ hex: HEX_BY_SYMBOL[symbol] });

/** A butterfly on a pegboard, with loose beads around it. */
export const BeadButterfly = memo(function BeadButterfly({ maxWidth }: { maxWidth: number }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[styles.frame, { maxWidth }]}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <G transform={`rotate(-4) translate(${-GRID.cols / 2} ${-GRID.rows / 2})`}>
            <Rect
              x={-BOARD_PADDING}
              y={-BOARD_PADDING}
              width={GRID.cols + 2 * BOARD_PADDING}
              height={GRID.rows + 2 * BOARD_PADDING}
              rx={1.3}
              fill={colors.surface}
              stroke={colors.border}
              strokeWidth={0.09}
            />
            <PatternShapes grid={GRID} getColour={getColour} variant="large" />
            <Path
              d={HIGHLIGHT_PATH}
              fill="none"
              stroke="white"
              strokeOpacity={0.5}
              strokeWidth={0.07}
              strokeLinecap="round"
            />
          </G>
        </Svg>
        {LOOSE_BEADS.map(({ symbol, left, top, size }) => (
          <View key={symbol} style={{ position: 'absolute', left: `${left}%`, top: `${top}%` }}>
            <Bead colour={getColour(symbol)} size={(size * maxWidth) / 100} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  canvas: { aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
});
