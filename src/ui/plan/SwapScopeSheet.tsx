import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import { useTranslation } from 'react-i18next';

import { findColourCells } from '@/core/cellSelection';
import type { Colour } from '@/core/colour';
import { filterUnplacedCells } from '@/core/placement';
import type { PatternProject } from '@/core/project';
import { selectPlacedMask } from '@/db/selectors/patterns';
import { useTables } from '@/hooks/useDatabase';
import { usePatternEditor } from '@/hooks/viewer/usePatternEditor';

import { MenuSheet, type MenuItem } from '../components/MenuSheet';

interface SwapScopeSheetProps {
  project: PatternProject;
  target: Colour;
  substitute: Colour;
  hasTooFewForSwap: boolean;
  onSwapAll: () => void;
  /** Called after the unplaced cells have been replaced. */
  onReplaced: () => void;
  onClose: () => void;
}

/** Asks whether `substitute` replaces only the unplaced cells of `target`, or all of them. */
export function SwapScopeSheet({
  project,
  target,
  substitute,
  hasTooFewForSwap,
  onSwapAll,
  onReplaced,
  onClose,
}: SwapScopeSheetProps) {
  const { t } = useTranslation();
  const { runEdit } = usePatternEditor(project);
  const placedMask = useTables((tables) => selectPlacedMask(tables, project.patternId));
  const allCells = findColourCells(project.swappedGrid, target.id);
  const unplacedCells = filterUnplacedCells(placedMask, allCells);
  const codes = { from: target.code, to: substitute.code };

  function replaceUnplacedCells() {
    const message = t('viewer.replace.replaced', { ...codes, count: unplacedCells.length });
    const outcome = runEdit((editor) => editor.replaceCells(unplacedCells, substitute.id), message);
    if (outcome === 'applied') onReplaced();
  }

  const items: MenuItem[] = [
    {
      label: t('plan.swapScope.unplaced', { remaining: unplacedCells.length }),
      description: t('plan.swapScope.unplacedDescription', codes),
      icon: CircleDashed,
      onPress: replaceUnplacedCells,
    },
    {
      label: t('plan.swapScope.all', { total: allCells.length }),
      description: t(`plan.swapScope.${hasTooFewForSwap ? 'allTooFew' : 'allDescription'}`, codes),
      icon: ReplaceAll,
      onPress: onSwapAll,
    },
  ];
  return <MenuSheet title={t('plan.swapScope.title', codes)} items={items} onClose={onClose} />;
}
