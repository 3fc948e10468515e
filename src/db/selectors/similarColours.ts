import type { Project } from '@/core/project';
import { findSimilarColours } from '@/core/similarColours';

import type { Tables } from '../tables';
import { selectColourLookup } from './colours';
import { createSelector } from './memoize';
import { selectReservedCounts } from './plan';
import { selectStockCounts } from './stock';

export const selectSimilarColours = createSelector(
  [
    (tables: Tables) => selectStockCounts(tables),
    (tables: Tables) => selectReservedCounts(tables),
    (tables: Tables) => selectColourLookup(tables),
    (_tables: Tables, project: Project) => project,
    (_tables: Tables, _project: Project, colourId: string) => colourId,
  ],
  (stockCounts, reservedCounts, getColour, project, colourId) =>
    findSimilarColours(getColour(colourId), project, { stockCounts, reservedCounts, getColour }),
);
