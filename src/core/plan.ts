import { isActiveProject, type Project } from './project';
import { createUsage, sortUsage, sumUsages, type Usage } from './usage';

export type PlanStatus = 'ok' | 'short' | 'missing';

export interface PlanRow {
  colourId: string;
  neededCount: number;
  stockCount: number;
  reservedCount: number;
  shortfall: number;
  status: PlanStatus;
}

type PlannedProject = Pick<Project, 'inPlan' | 'status' | 'plannedUsage'>;

export function isReservingStock(project: PlannedProject): boolean {
  return project.inPlan && isActiveProject(project);
}

export function computeReservedCounts(projects: readonly PlannedProject[]): Usage {
  return sumUsages(projects.filter(isReservingStock).map((project) => project.plannedUsage));
}

function computeShortfall(reservedCount: number, stockCount = 0): number {
  return Math.max(0, reservedCount - stockCount);
}

export function computeShortfalls(reservedCounts: Usage, stockCounts: Usage): Usage {
  return createUsage(
    Object.entries(reservedCounts).map(([colourId, reservedCount]) => [
      colourId,
      computeShortfall(reservedCount, stockCounts[colourId]),
    ]),
  );
}

function getPlanStatus(stockCount: number, shortfall: number): PlanStatus {
  if (stockCount === 0) return 'missing';
  return shortfall > 0 ? 'short' : 'ok';
}

/** For a project that reserves no stock, the rows show what would happen if it joined the plan. */
export function checkPlan(
  project: PlannedProject,
  reservedCounts: Usage,
  stockCounts: Usage,
): PlanRow[] {
  const isReserving = isReservingStock(project);
  return sortUsage(project.plannedUsage).map(([colourId, neededCount]) => {
    const stockCount = stockCounts[colourId] ?? 0;
    const reservedCount = (reservedCounts[colourId] ?? 0) + (isReserving ? 0 : neededCount);
    const shortfall = computeShortfall(reservedCount, stockCount);
    const status = getPlanStatus(stockCount, shortfall);
    return { colourId, neededCount, stockCount, reservedCount, shortfall, status };
  });
}
