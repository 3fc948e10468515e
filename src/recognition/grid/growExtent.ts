import { countAxisCells, type Extent, type Lattice } from './lattice';
import type { Raster } from './raster';
import { findRepeatedCells } from './repeatedCells';
import type { Steps } from './steps';
import { insetExtent, listOuterStrips, shiftStrip, type Strip } from './strip';

/** Either this number or this share of a strip's inked cells must repeat. */
const CONCLUSIVE_REPEAT_COUNT = 2;
const CONCLUSIVE_REPEAT_SHARE = 0.3;

function continuesPattern(strip: Strip): boolean {
  const { repeatedCols, sampleCount } = findRepeatedCells(strip);
  return (
    repeatedCols.length >= CONCLUSIVE_REPEAT_COUNT ||
    repeatedCols.length > CONCLUSIVE_REPEAT_SHARE * sampleCount
  );
}

function isWithinRaster({ raster, lattice, row }: Strip): boolean {
  return row >= 0 && row < countAxisCells(lattice.y, raster.height);
}

/** Adds the rows and columns of beads around `extent` whose edges were too few to count. */
export function* growExtent(raster: Raster, lattice: Lattice, extent: Extent): Steps<Extent> {
  let grownExtent = extent;
  for (;;) {
    const insets = [];
    for (const outerStrip of listOuterStrips(raster, lattice, grownExtent)) {
      const strip = shiftStrip(outerStrip, -1);
      insets.push(isWithinRaster(strip) && continuesPattern(strip) ? -1 : 0);
      yield;
    }
    if (!insets.includes(-1)) return grownExtent;
    grownExtent = insetExtent(grownExtent, insets);
  }
}
