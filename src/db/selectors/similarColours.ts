import type { Project } from '@/core/project';
import { findSimilarColours, proposeSubstitutions } from '@/core/similarColours';

import type { Tables } from '../tables';
import { selectColourLookup } from './colours';
import { createSelector } from './memoize';
import { selectPlanRows, selectReservedCounts } from './plan';
import { selectStockCounts } from './stock';

const selectStockState = createSelector(
  [selectStockCounts, selectReservedCounts, selectColourLookup],
  (stockCounts, reservedCounts, getColour) => ({ stockCounts, reservedCounts, getColour }),
);

export const selectSimilarColours = createSelector(
  [
    (tables: Tables) => selectStockState(tables),
    (_tables: Tables, project: Project) => project,
    (_tables: Tables, _project: Project, colourId: string) => colourId,
  ],
  (stock, project, colourId) => findSimilarColours(stock.getColour(colourId), project, stock),
);

/** A substitute for each short colour that has one, the most used colour first. */
export const selectSubstitutions = createSelector(
  [
    (tables: Tables) => selectStockState(tables),
    (_tables: Tables, project: Project) => project,
    selectPlanRows,
  ],
  (stock, project, planRows) => {
    const shortRows = planRows.filter(({ status }) => status !== 'ok');
    const targets = shortRows.map(({ colourId }) => stock.getColour(colourId));
    return proposeSubstitutions(targets, project, stock);
  },
);
