import { minBy, sumBy } from 'es-toolkit';

import type { Colour } from '@/core/colour';
import { computeChroma, computeDeltaE, type Lab } from '@/core/colourSpace';

import { averageAppearance, type CellGroup } from '../clustering/cellGroup';
import type { CellSample } from '../sampling/sampleCells';
import type { Task } from '../task';

const SHADING_LIGHTNESS_WEIGHT = 0.55;
/** The chroma weighting of CIE94. */
const CHROMA_COMPRESSION = 0.045;
const MAX_SHADING_DISTANCE = 12;

const LIGHTNESS_GAINS = [1, 1.1, 1.2, 1.3];
const CHROMA_GAINS = [1, 0.9, 0.8, 1.1];
const FITTED_GROUP_COUNT = 8;

/** Shrinks differences of lightness and chroma, which lighting causes, relative to those of hue. */
function discountShading(lab: Lab): Lab {
  const [lightness, a, b] = lab;
  const chroma = CHROMA_COMPRESSION * computeChroma(lab) + Number.EPSILON;
  const gain = Math.log1p(chroma) / chroma;
  return [SHADING_LIGHTNESS_WEIGHT * lightness, gain * a, gain * b];
}

/** Merges each of `groups`, which start with the largest, into a larger one of the same hue. */
export function mergeShades(groups: readonly CellGroup[]): CellGroup[] {
  const shades: { lab: Lab; cells: CellSample[] }[] = [];
  for (const { fill, cells } of groups) {
    const lab = discountShading(fill.lab);
    const nearest = minBy(shades, (shade) => computeDeltaE(shade.lab, lab));
    if (nearest && computeDeltaE(nearest.lab, lab) < MAX_SHADING_DISTANCE) {
      nearest.cells = nearest.cells.concat(cells);
    } else {
      shades.push({ lab, cells });
    }
  }
  return shades.map(({ cells }) => ({ ...averageAppearance(cells), cells }));
}

function applyGains(group: CellGroup, lightnessGain: number, chromaGain: number): CellGroup {
  const [lightness, a, b] = group.fill.lab;
  const lab: Lab = [Math.min(100, lightness * lightnessGain), a * chromaGain, b * chromaGain];
  return { ...group, fill: { ...group.fill, lab } };
}

/** Applies the exposure and saturation that bring the whole photo nearest to `colours`. */
export function* correctExposure(
  groups: CellGroup[],
  colours: readonly Colour[],
): Task<CellGroup[]> {
  let best = { groups, error: Infinity };
  for (const lightnessGain of LIGHTNESS_GAINS) {
    for (const chromaGain of CHROMA_GAINS) {
      yield { stage: 'reading', fraction: 0 };
      const corrected = groups.map((group) => applyGains(group, lightnessGain, chromaGain));
      const error = sumBy(corrected.slice(0, FITTED_GROUP_COUNT), ({ fill, cells }) => {
        const deltaE = Math.min(...colours.map((colour) => computeDeltaE(colour.lab, fill.lab)));
        return deltaE * deltaE * Math.sqrt(cells.length);
      });
      if (error < best.error) best = { groups: corrected, error };
    }
  }
  return best.groups;
}
