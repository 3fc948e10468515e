import { weakMapMemoize } from 'reselect';

import { checkPlan, computeReservedCounts, computeShortfalls, type PlanRow } from '@/core/plan';
import type { Project } from '@/core/project';

import type { Tables } from '../tables';
import { createSelector } from './memoize';
import { selectProjects } from './projects';
import { selectStockCounts } from './stock';

export const selectReservedCounts = createSelector([selectProjects], computeReservedCounts);

export const selectShortfalls = createSelector(
  [selectReservedCounts, selectStockCounts],
  computeShortfalls,
);

const getPlanRows = weakMapMemoize(checkPlan);

export function selectPlanRows(tables: Tables, project: Project): PlanRow[] {
  return getPlanRows(project, selectReservedCounts(tables), selectStockCounts(tables));
}
