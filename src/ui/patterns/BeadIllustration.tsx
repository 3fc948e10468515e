import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { createCellGrid } from '@/core/pattern';

import { PatternPreview } from './PatternPreview';

const HEX_BY_SYMBOL: Partial<Record<string, string>> = {
  r: '#F0424B',
  p: '#FFB3BA',
  d: '#B3202F',
  y: '#FFC93C',
  b: '#2BA8E0',
  g: '#3CB35A',
  v: '#9A6BD6',
  n: '#8A5A44',
  t: '#DDA36B',
};

const DRAWINGS = {
  heart: [
    '.................',
    '.....rr...rr.....',
    '....rppr.rrrd..y.',
    '....rprrrrrrd....',
    '.b..rrrrrrrrd....',
    '.....rrrrrrd.....',
    '......rrrrd...b..',
    '...y...rrd.......',
    '........d........',
    '.................',
  ],
  basket: [
    '.................',
    '......nnnnn......',
    '.y...n.....n.....',
    '....n.rbyg..n..b.',
    '....nvygprbyn....',
    '...nnnnnnnnnnn...',
    '....tntntntnt....',
    '.g..ntntntntn....',
    '.....ntntntn..r..',
    '.................',
  ],
  parcel: [
    '.................',
    '.....yy...yy.....',
    '.r...y.y.y.y.....',
    '......yyyyy....g.',
    '...vvvvvyvvvvv...',
    '....bbbbybbbb....',
    '....bbbbybbbb....',
    '.g..bbbbybbbb....',
    '....bbbbybbbb.r..',
    '.................',
  ],
};

/** Their palettes hold hex values instead of colour ids. */
const GRIDS = mapValues(DRAWINGS, (rows) => {
  const hexValues = [...rows.join('')].map((symbol) => HEX_BY_SYMBOL[symbol] ?? null);
  return createCellGrid(rows[0].length, rows.length, hexValues);
});

const getColour = (hex: string) => ({ hex });

/** A small picture in beads, for an empty state. */
export function BeadIllustration({ name }: { name: keyof typeof DRAWINGS }) {
  return (
    <PatternPreview grid={GRIDS[name]} getColour={getColour} variant="large" style={styles.frame} />
  );
}

const styles = StyleSheet.create({ frame: { height: 184 } });
