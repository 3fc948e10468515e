import { partition, sortBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { Colour } from '@/core/colour';
import type { PlanRow } from '@/core/plan';

import { createSectionRows, type SectionRow } from '../components/SectionedList';

/** The colours that run short, missing ones first, then those that stock covers. */
export function createPlanSections(
  t: TFunction,
  rows: readonly PlanRow[],
  getColour: (colourId: string) => Colour,
  renderRow: (row: PlanRow, showsBrand: boolean) => ReactNode,
): SectionRow[][] {
  const [coveredRows, shortRows] = partition(rows, (row) => row.status === 'ok');
  const brandCount = new Set(rows.map(({ colourId }) => getColour(colourId).brand)).size;
  const renderItem = (row: PlanRow) => renderRow(row, brandCount > 1);
  return [
    createSectionRows({
      key: 'short',
      title: t('plan.check.shortSection'),
      items: sortBy(shortRows, [(row) => (row.status === 'missing' ? 0 : 1)]),
      renderItem,
    }),
    createSectionRows({
      key: 'covered',
      title: t('plan.check.coveredSection'),
      items: coveredRows,
      renderItem,
    }),
  ];
}
