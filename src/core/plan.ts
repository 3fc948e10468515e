import { isActiveProject, type Project } from './project';
import { createUsage, sortUsage, sumUsages, type Usage } from './usage';

type PlanStatus = 'ok' | 'short' | 'missing';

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

export function computeShortfall(reservedCount: number, stockCount = 0): number {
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

/** The reserved count of a colour with `project` in the plan, whether or not it is in it now. */
export function getReservedCountWith(
  project: PlannedProject,
  reservedCounts: Usage,
  colourId: string,
): number {
  const addedCount = isReservingStock(project) ? 0 : (project.plannedUsage[colourId] ?? 0);
  return (reservedCounts[colourId] ?? 0) + addedCount;
}

/** For a project that reserves no stock, the rows show what would happen if it joined the plan. */
export function checkPlan(
  project: PlannedProject,
  reservedCounts: Usage,
  stockCounts: Usage,
): PlanRow[] {
  return sortUsage(project.plannedUsage).map(([colourId, neededCount]) => {
    const stockCount = stockCounts[colourId] ?? 0;
    const reservedCount = getReservedCountWith(project, reservedCounts, colourId);
    const shortfall = computeShortfall(reservedCount, stockCount);
    const status = getPlanStatus(stockCount, shortfall);
    return { colourId, neededCount, stockCount, reservedCount, shortfall, status };
  });
}
