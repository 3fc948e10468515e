import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPlacedPercentage } from '@/core/project';
import type { RunEdit } from '@/hooks/viewer/usePatternEditor';
import { EDIT_MODES, MARK_MODES, type ToolState } from '@/hooks/viewer/useToolState';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { spacing } from '@/theme/tokens';

import { Chip } from '../components/Chip';
import { SegmentedControl } from '../components/SegmentedControl';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { BoardsPanel } from './BoardsPanel';
import { CopyPanel } from './CopyPanel';
import { OriginalPanel } from './OriginalPanel';
import { RowPanel } from './RowPanel';

export interface ToolProps {
  viewer: Viewer;
  tools: ToolState;
  runEdit: RunEdit;
}

interface ModeRowProps {
  isDragging: boolean;
  onToggleDrag: () => void;
}

function ModeRow({ isDragging, onToggleDrag, children }: PropsWithChildren<ModeRowProps>) {
  const { t } = useTranslation();
  return (
    <HStack gap="sm">
      <VStack fill>{children}</VStack>
      <Chip label={t('viewer.drag')} isSelected={isDragging} onPress={onToggleDrag} />
    </HStack>
  );
}

function MarkPanel({ viewer, tools, runEdit }: ToolProps) {
  const { t } = useTranslation();
  const { markMode, updateTools } = tools;
  const isDragging = tools.dragShape !== null;
  return (
    <>
      {markMode === 'row' ? (
        <RowPanel viewer={viewer} runEdit={runEdit} />
      ) : (
        <HStack gap="sm">
          <Text variant="caption" style={styles.hint}>
            {t(isDragging ? 'viewer.dragHint' : `viewer.mark.hints.${markMode}`)}
          </Text>
          <Text variant="captionStrong">{getPlacedPercentage(viewer.project)}%</Text>
        </HStack>
      )}
      <ModeRow
        isDragging={isDragging}
        onToggleDrag={() => updateTools({ isDragEnabled: !isDragging, markMode: 'cell' })}
      >
        <SegmentedControl
          label={t('viewer.tools.mark')}
          options={MARK_MODES.map((value) => ({ value, label: t(`viewer.mark.modes.${value}`) }))}
          value={markMode}
          onChange={(value) => updateTools({ markMode: value })}
        />
      </ModeRow>
    </>
  );
}

function EditPanel({ tools }: { tools: ToolState }) {
  const { t } = useTranslation();
  const { editMode, updateTools } = tools;
  const isDragging = tools.dragShape !== null;
  const dragMode = editMode === 'erase' ? 'erase' : 'paint';
  return (
    <>
      <Text variant="caption">
        {t(isDragging ? 'viewer.dragHint' : `viewer.edit.hints.${editMode}`)}
      </Text>
      <ModeRow
        isDragging={isDragging}
        onToggleDrag={() => updateTools({ isDragEnabled: !isDragging, editMode: dragMode })}
      >
        <SegmentedControl
          label={t('viewer.tools.edit')}
          options={EDIT_MODES.map((value) => ({ value, label: t(`viewer.edit.modes.${value}`) }))}
          value={editMode}
          onChange={(value) => updateTools({ editMode: value })}
        />
      </ModeRow>
    </>
  );
}

/** The controls of the active tool. */
export function ToolPanel({ viewer, tools, runEdit }: ToolProps) {
  const { t } = useTranslation();
  const { project } = viewer;
  const { tool } = tools;
  if (tool === 'highlight') return null;
  return (
    <VStack gap="sm" style={styles.panel}>
      {tool === 'boards' && <BoardsPanel viewer={viewer} />}
      {tool === 'original' && (
        <OriginalPanel imageKey={project.pattern.sourceImageKey} tools={tools} />
      )}
      {tool === 'mark' && <MarkPanel viewer={viewer} tools={tools} runEdit={runEdit} />}
      {tool === 'edit' && <EditPanel tools={tools} />}
      {tool === 'replace' && <Text variant="caption">{t('viewer.replace.hint')}</Text>}
      {tool === 'copy' && <CopyPanel project={project} tools={tools} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  panel: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
