import { useState } from 'react';

import type { CellRect } from '@/core/cellRect';
import type { PatternProject } from '@/core/project';
import { sortUsage } from '@/core/usage';

import { usePatternPreference } from './usePatternPreference';

export type Tool = 'boards' | 'original' | 'highlight' | 'mark' | 'edit' | 'replace' | 'copy';

export const MARK_MODES = ['cell', 'row', 'colour'] as const;
export const EDIT_MODES = ['paint', 'erase', 'fill', 'pick'] as const;
type MarkMode = (typeof MARK_MODES)[number];

type Sheet =
  | { name: 'menu' }
  | { name: 'replace'; colourId: string }
  /** `cellIndices` are painted once a colour is chosen. */
  | { name: 'paintColour'; cellIndices: readonly number[] };

interface ToolValues {
  tool: Tool;
  markMode: MarkMode;
  editMode: (typeof EDIT_MODES)[number];
  isDragEnabled: boolean;
  paintColourId: string | null;
  originalOpacity: number;
  isOriginalPinned: boolean;
  selection: CellRect | null;
  sheet: Sheet | null;
}

const INITIAL_ORIGINAL_OPACITY = 0.5;

/** What a one-finger drag draws. Null if it pans. */
function getDragShape({ tool, markMode, editMode, isDragEnabled }: ToolValues) {
  if (tool === 'copy') return 'rectangle';
  const isBrush =
    (tool === 'mark' && markMode === 'cell') ||
    (tool === 'edit' && (editMode === 'paint' || editMode === 'erase'));
  return isBrush && isDragEnabled ? 'line' : null;
}

export type ToolState = ReturnType<typeof useToolState>;

export function useToolState({ patternId, plannedUsage }: PatternProject) {
  // Only marking is resumed: in a resumed editing tool, the first tap would change the pattern.
  const [resumedMarkMode, setResumedMarkMode] = usePatternPreference<MarkMode | null>(
    'viewerMarkMode',
    patternId,
    null,
  );
  const [values, setValues] = useState((): ToolValues => {
    const paintColourId = sortUsage(plannedUsage).at(0)?.[0] ?? null;
    const isBlank = paintColourId === null;
    const resumedTool = resumedMarkMode ? 'mark' : 'highlight';
    return {
      tool: isBlank ? 'edit' : resumedTool,
      markMode: resumedMarkMode ?? 'cell',
      editMode: 'paint',
      isDragEnabled: isBlank,
      paintColourId,
      originalOpacity: INITIAL_ORIGINAL_OPACITY,
      isOriginalPinned: false,
      selection: null,
      sheet: null,
    };
  });

  function updateTools(changes: Partial<ToolValues>) {
    setValues((current) => ({ ...current, ...changes }));
    if (!changes.tool && !changes.markMode) return;
    const { tool, markMode } = { ...values, ...changes };
    setResumedMarkMode(tool === 'mark' ? markMode : null);
  }

  const { tool, markMode } = values;
  return {
    ...values,
    dragShape: getDragShape(values),
    /** Taps follow each other quickly, so two of them are not a double tap. */
    hasImmediateTaps:
      tool === 'edit' || tool === 'copy' || (tool === 'mark' && markMode === 'cell'),
    isRowMode: tool === 'mark' && markMode === 'row',
    updateTools,
    selectPaintColour: (paintColourId: string) =>
      updateTools({ paintColourId, editMode: values.editMode === 'fill' ? 'fill' : 'paint' }),
    selectTool: (nextTool: Tool) =>
      updateTools({ tool: nextTool, isDragEnabled: false, selection: null }),
  };
}
