import { mapKeys } from 'es-toolkit';

import { createCustomColour, normaliseBrand, type Colour } from '@/core/colour';
import { computeDeltaE } from '@/core/colourSpace';
import { applySwapsToGrid, countCells } from '@/core/pattern';
import { checkPlan } from '@/core/plan';
import { applySwapsToUsage } from '@/core/usage';
import { selectColourLookup, selectColoursById } from '@/db/selectors/colours';
import { selectReservedCounts } from '@/db/selectors/plan';
import { selectStockCounts } from '@/db/selectors/stock';
import type { Tables } from '@/db/tables';

import { resolveColourId, type PackageDesign, type PackageManifest } from './packageManifest';

/** A package in terms of the recipient's colours. */
interface ResolvedPackage extends PackageDesign {
  /** The colours that the recipient lacks or has deleted. */
  addedColours: Colour[];
  getColour(colourId: string): Colour;
}

/** Returns the recipient's colours by the manifest's ids. An existing colour keeps its values. */
function mergeColours(manifest: PackageManifest, ownColours: ReadonlyMap<string, Colour>) {
  // One spelling for each brand keeps its colours in one group.
  const ownBrands = new Set([...ownColours.values()].map(({ brand }) => brand));
  const spellings = new Map([...ownBrands].map((brand) => [normaliseBrand(brand), brand]));
  return Object.fromEntries(
    manifest.colours.map((colour) => {
      const id = resolveColourId(colour);
      const brand = spellings.get(normaliseBrand(colour.brand)) ?? colour.brand;
      const data = { ...colour, brand, hidden: false };
      return [colour.id, ownColours.get(id) ?? createCustomColour(data, id)];
    }),
  );
}

export function resolvePackage(tables: Tables, manifest: PackageManifest): ResolvedPackage {
  const { project, pattern } = manifest;
  const ownColours = selectColoursById(tables);
  const getOwnColour = selectColourLookup(tables);
  const colours = mergeColours(manifest, ownColours);
  const coloursById = new Map(Object.values(colours).map((colour) => [colour.id, colour]));
  return {
    project: {
      ...project,
      manualUsage: project.manualUsage && mapKeys(project.manualUsage, (_, id) => colours[id].id),
    },
    pattern: pattern && { ...pattern, palette: pattern.palette.map((id) => colours[id].id) },
    swaps: manifest.swaps.map(({ fromColourId, toColourId }) => ({
      fromColourId: colours[fromColourId].id,
      toColourId: colours[toColourId].id,
      deltaE: computeDeltaE(colours[fromColourId].lab, colours[toColourId].lab),
    })),
    addedColours: Object.values(colours).filter(({ id, hidden }) => hidden || !ownColours.has(id)),
    getColour: (colourId) => coloursById.get(colourId) ?? getOwnColour(colourId),
  };
}

/** Returns the project as it would be shown after importing, with its plan check. */
export function previewPackage(tables: Tables, manifest: PackageManifest) {
  const { project, pattern, swaps, addedColours, getColour } = resolvePackage(tables, manifest);
  const unsavedSwaps = swaps.map((swap) => ({ ...swap, projectId: '' }));
  const grid = pattern && applySwapsToGrid(pattern, unsavedSwaps);
  const usage = grid
    ? countCells(grid)
    : applySwapsToUsage(project.manualUsage ?? {}, unsavedSwaps);
  const planRows = checkPlan(
    { inPlan: false, status: 'inProgress', plannedUsage: usage },
    selectReservedCounts(tables),
    selectStockCounts(tables),
  );
  return { grid, usage, planRows, addedColours, getColour };
}
