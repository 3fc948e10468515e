import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { changeStockCounts } from '@/actions/stock';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { isActiveProject } from '@/core/project';
import type { CountMode } from '@/core/stock';
import { selectProjects } from '@/db/selectors/projects';
import { selectStockCounts } from '@/db/selectors/stock';
import { requestConfirmation } from '@/providers/confirmations';
import { showToast } from '@/providers/toasts';

import { useDatabase } from '../useDatabase';

/** Returns a function that saves a typed count of one colour. */
export function useCountEntry(colourId: string): (count: number, mode: CountMode) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();

  /** A recount misses the beads on a board, which completing the project would deduct again. */
  async function offerPlacedBeads(typedCount: number): Promise<number> {
    const projects = selectProjects(database.getTables()).filter(
      (project) => isActiveProject(project) && colourId in project.placedUsage,
    );
    if (projects.length === 0) return typedCount;
    const placedCount = sumBy(projects, (project) => project.placedUsage[colourId]);
    const total = Math.min(MAX_BEAD_COUNT, typedCount + placedCount);
    const isAccepted = await requestConfirmation({
      title: t('stock.placedOffer.title'),
      message: t('stock.placedOffer.message', {
        count: placedCount,
        projects: projects.map(({ title }) => title).join(', '),
      }),
      confirmLabel: t('stock.placedOffer.add', { total }),
      cancelLabel: t('stock.placedOffer.keep', { total: typedCount }),
    });
    return isAccepted ? total : typedCount;
  }

  return async (typedCount, mode) => {
    const count = mode === 'set' ? await offerPlacedBeads(typedCount) : typedCount;
    const onUndo = changeStockCounts(database, { [colourId]: count }, mode);
    const stockCount = selectStockCounts(database.getTables())[colourId] ?? 0;
    showToast({ message: t('stock.detail.saved', { count: stockCount }), onUndo });
  };
}
