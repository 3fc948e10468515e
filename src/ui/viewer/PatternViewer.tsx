import { useKeepAwake } from 'expo-keep-awake';
import Redo2 from 'lucide-react-native/icons/redo-2';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveProject, type PatternProject } from '@/core/project';
import { useAreaUsage } from '@/hooks/viewer/useAreaUsage';
import { usePatternEditor } from '@/hooks/viewer/usePatternEditor';
import { useToolActions } from '@/hooks/viewer/useToolActions';
import { useToolState } from '@/hooks/viewer/useToolState';
import { useViewer } from '@/hooks/viewer/useViewer';

import { AllPlacedBanner } from './AllPlacedBanner';
import { BoardBar } from './BoardBar';
import { CanvasButton } from './canvas/CanvasButton';
import { PatternCanvas } from './canvas/PatternCanvas';
import { ColourList } from './ColourList';
import { TimerButton } from './TimerButton';
import { Toolbar } from './Toolbar';
import { ToolPanel } from './ToolPanel';
import { ViewerHeader } from './ViewerHeader';
import { useHasColourPanel, ViewerLayout } from './ViewerLayout';
import { ViewerSheet } from './ViewerSheet';

export function PatternViewer({ project }: { project: PatternProject }) {
  const { t } = useTranslation();
  const hasColourPanel = useHasColourPanel();
  const viewer = useViewer(project);
  const usage = useAreaUsage(viewer);
  const tools = useToolState(project);
  const { runEdit, replayStep, canUndo, canRedo } = usePatternEditor(project);
  const actions = useToolActions(viewer, tools, runEdit);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const usesColours = !tools.isRowMode && tools.tool !== 'original' && tools.tool !== 'copy';
  // A tap shows in the cells first, and the colours' counts follow in a later render.
  const colourListProps = useDeferredValue({ viewer, tools, usage, onPress: actions.pressColour });

  const header = (
    <ViewerHeader
      viewer={viewer}
      canUndo={canUndo}
      onUndo={() => replayStep('undo')}
      onOpenMenu={() => tools.updateTools({ sheet: { name: 'menu' } })}
    />
  );
  const controls = (
    <>
      <AllPlacedBanner project={project} />
      {(viewer.boards.length > 1 || viewer.area.isBoard) && (
        <BoardBar viewer={viewer} usage={usage} />
      )}
      <ToolPanel viewer={viewer} tools={tools} runEdit={runEdit} />
    </>
  );
  const buttons = (
    <>
      {canRedo && (
        <CanvasButton icon={Redo2} label={t('viewer.redo')} onPress={() => replayStep('redo')} />
      )}
      {isActiveProject(project) && tools.tool !== 'edit' && <TimerButton project={project} />}
    </>
  );

  return (
    <ViewerLayout
      header={header}
      controls={controls}
      colourList={
        (hasColourPanel || usesColours) && (
          <ColourList {...colourListProps} isVertical={hasColourPanel} />
        )
      }
      toolbar={<Toolbar tools={tools} />}
    >
      <PatternCanvas viewer={viewer} tools={tools} actions={actions} buttons={buttons} />
      <ViewerSheet viewer={viewer} tools={tools} runEdit={runEdit} />
    </ViewerLayout>
  );
}
