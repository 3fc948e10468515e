import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Crop from 'lucide-react-native/icons/crop';
import Highlighter from 'lucide-react-native/icons/highlighter';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { findCells } from '@/core/cellSelection';
import { getPlacedPercentage } from '@/core/project';
import { useColourLookup } from '@/hooks/useColours';

import { ColourPickerSheet } from '../colours/ColourPickerSheet';
import { MenuSheet } from '../components/MenuSheet';
import { ReplaceSheet } from './ReplaceSheet';
import type { ToolProps } from './ToolPanel';

function ViewerMenu({ viewer, tools, runEdit, onClose }: ToolProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { project, grid, placedMask, area, highlights } = viewer;
  const placedCells = findCells(grid, area, (cellIndex) => placedMask[cellIndex] === 1);
  const items = compact([
    {
      label: t(area.isMirrored ? 'viewer.menu.unmirror' : 'viewer.menu.mirror'),
      description: t('viewer.menu.mirrorDescription'),
      icon: ArrowLeftRight,
      onPress: () => viewer.setIsMirrored(!area.isMirrored),
    },
    {
      label: t('viewer.menu.copy'),
      description: t('viewer.menu.copyDescription'),
      icon: Crop,
      onPress: () => tools.selectTool('copy'),
    },
    highlights.length > 0 && {
      label: t('viewer.menu.clearHighlights'),
      icon: Highlighter,
      onPress: () => viewer.updateProgress({ highlights: [] }),
    },
    placedCells.length > 0 && {
      label: t(area.isBoard ? 'viewer.menu.clearBoardMarks' : 'viewer.menu.clearMarks'),
      icon: RotateCcw,
      isDestructive: true,
      onPress: () =>
        runEdit((editor) => editor.markCells(placedCells, false), t('viewer.menu.marksCleared')),
    },
  ]);
  const title = `${project.title} · ${t('viewer.placed', { percentage: getPlacedPercentage(project) })}`;
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}

/** The sheet that `tools.sheet` names, if any. */
export function ViewerSheet({ viewer, tools, runEdit }: ToolProps) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { sheet, paintColourId, updateTools } = tools;
  const closeSheet = () => updateTools({ sheet: null });

  switch (sheet?.name) {
    case 'menu':
      return <ViewerMenu viewer={viewer} tools={tools} runEdit={runEdit} onClose={closeSheet} />;
    case 'replace':
      return (
        <ReplaceSheet
          viewer={viewer}
          colourId={sheet.colourId}
          runEdit={runEdit}
          onClose={closeSheet}
        />
      );
    case 'paintColour':
      return (
        <ColourPickerSheet
          title={t('viewer.edit.chooseColour')}
          initialBrand={paintColourId === null ? undefined : getColour(paintColourId).brand}
          onClose={closeSheet}
          onSelect={({ id }) => {
            tools.selectPaintColour(id);
            runEdit((editor) => editor.paintCells(sheet.cellIndices, id));
          }}
        />
      );
    default:
      return null;
  }
}
