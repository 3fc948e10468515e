import Blend from 'lucide-react-native/icons/blend';
import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findColourCells } from '@/core/cellSelection';
import type { Colour } from '@/core/colour';
import { filterUnplacedCells } from '@/core/placement';
import { findSimilarColours } from '@/core/similarColours';
import { selectReservedCounts } from '@/db/selectors/plan';
import { selectStockCounts } from '@/db/selectors/stock';
import { useColourLookup } from '@/hooks/useColours';
import { useTables } from '@/hooks/useDatabase';
import type { RunEdit } from '@/hooks/viewer/usePatternEditor';
import type { Viewer } from '@/hooks/viewer/useViewer';

import { ColourPickerSheet } from '../colours/ColourPickerSheet';
import { ColourRow } from '../colours/ColourRow';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SwitchRow } from '../components/SwitchRow';

interface ReplaceSheetProps {
  viewer: Viewer;
  colourId: string;
  runEdit: RunEdit;
  onClose: () => void;
}

/** Replaces or removes one colour in the whole pattern, whichever board is open. */
export function ReplaceSheet({ viewer, colourId, runEdit, onClose }: ReplaceSheetProps) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const stockCounts = useTables(selectStockCounts);
  const reservedCounts = useTables(selectReservedCounts);
  const [isUnplacedOnly, setIsUnplacedOnly] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const { project, grid, placedMask } = viewer;
  const colour = getColour(colourId);
  const { code } = colour;
  const allCells = useMemo(() => findColourCells(grid, colourId), [grid, colourId]);
  const unplacedCells = filterUnplacedCells(placedMask, allCells);
  const isPartlyPlaced = unplacedCells.length > 0 && unplacedCells.length < allCells.length;

  function replaceColour(replacement: Colour) {
    const cells = isUnplacedOnly ? unplacedCells : allCells;
    const message = t('viewer.replace.replaced', {
      from: code,
      to: replacement.code,
      count: cells.length,
    });
    runEdit((editor) => editor.replaceCells(cells, replacement.id), message);
  }

  function removeColour(edit: Parameters<RunEdit>[0]) {
    onClose();
    runEdit(edit, t('viewer.replace.removed', { code }));
  }

  if (isPicking) {
    const similarColours = findSimilarColours(colour, project, {
      stockCounts,
      reservedCounts,
      getColour,
    });
    return (
      <ColourPickerSheet
        title={t('viewer.replace.pickerTitle', { code })}
        initialBrand={colour.brand}
        suggestedColourIds={similarColours.map((similar) => similar.colour.id)}
        onSelect={replaceColour}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('viewer.replace.title', { code })}
      onClose={onClose}
      footer={<Button label={t('viewer.replace.choose')} onPress={() => setIsPicking(true)} />}
    >
      <RowGroup>
        <ColourRow colour={colour} trailing={t('common.beadCount', { count: allCells.length })} />
        {!isUnplacedOnly && (
          <ListRow
            leading={<Icon icon={Blend} />}
            title={t('viewer.replace.blend')}
            subtitle={t('viewer.replace.blendDescription')}
            onPress={() => removeColour((editor) => editor.blendColour(colourId))}
          />
        )}
        {!isUnplacedOnly && (
          <ListRow
            leading={<Icon icon={Eraser} />}
            title={t('viewer.replace.erase')}
            subtitle={t('viewer.replace.eraseDescription')}
            onPress={() => removeColour((editor) => editor.paintCells(allCells, null))}
          />
        )}
      </RowGroup>
      {isPartlyPlaced && (
        <RowGroup>
          <SwitchRow
            title={t('viewer.replace.unplacedOnly')}
            subtitle={t('viewer.remaining', { remaining: unplacedCells.length })}
            value={isUnplacedOnly}
            onChange={setIsUnplacedOnly}
          />
        </RowGroup>
      )}
    </BottomSheet>
  );
}
