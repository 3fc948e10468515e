import { useKeepAwake } from 'expo-keep-awake';
import Redo2 from 'lucide-react-native/icons/redo-2';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PatternProject } from '@/core/project';
import { useLayout } from '@/hooks/useLayout';
import { useAreaUsage } from '@/hooks/viewer/useAreaUsage';
import { usePatternEditor } from '@/hooks/viewer/usePatternEditor';
import { useToolActions } from '@/hooks/viewer/useToolActions';
import { useToolState } from '@/hooks/viewer/useToolState';
import { useViewer } from '@/hooks/viewer/useViewer';
import { GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Screen } from '../components/Screen';
import { HStack } from '../components/Stack';
import { BoardBar } from './BoardBar';
import { CanvasButton } from './canvas/CanvasButton';
import { BUTTON_AREA_HEIGHT, PatternCanvas } from './canvas/PatternCanvas';
import { ColourList } from './ColourList';
import { TimerButton } from './TimerButton';
import { Toolbar } from './Toolbar';
import { ToolPanel } from './ToolPanel';
import { ViewerHeader } from './ViewerHeader';
import { ViewerSheet } from './ViewerSheet';

const SIDE_PANEL_WIDTH = 200;

export function PatternViewer({ project }: { project: PatternProject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const viewer = useViewer(project);
  const usage = useAreaUsage(viewer);
  const tools = useToolState(project);
  const { runEdit, replayStep, canUndo, canRedo } = usePatternEditor(project);
  const actions = useToolActions(viewer, tools, runEdit);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // A tap shows in the cells first, and the colours' counts follow in a later render.
  const colourList = useDeferredValue(
    <ColourList
      viewer={viewer}
      tools={tools}
      usage={usage}
      isVertical={isWide}
      onPress={actions.pressColour}
    />,
  );
  const usesColours = !tools.isRowMode && tools.tool !== 'original' && tools.tool !== 'copy';
  const footer = (
    <View style={styles.footer}>
      {(viewer.boards.length > 1 || viewer.area.isBoard) && (
        <BoardBar viewer={viewer} usage={usage} />
      )}
      <ToolPanel viewer={viewer} tools={tools} runEdit={runEdit} />
      {!isWide && usesColours && colourList}
      <Toolbar tools={tools} />
    </View>
  );
  const buttons = (
    <>
      {canRedo && (
        <CanvasButton icon={Redo2} label={t('viewer.redo')} onPress={() => replayStep('redo')} />
      )}
      {project.status !== 'completed' && tools.tool !== 'edit' && <TimerButton project={project} />}
    </>
  );

  return (
    <Screen
      width="full"
      footer={footer}
      toastOffset={BUTTON_AREA_HEIGHT}
      header={
        <ViewerHeader
          viewer={viewer}
          canUndo={canUndo}
          onUndo={() => replayStep('undo')}
          onOpenMenu={() => tools.updateTools({ sheet: { name: 'menu' } })}
        />
      }
    >
      <HStack fill align="stretch">
        <PatternCanvas viewer={viewer} tools={tools} actions={actions} buttons={buttons} />
        {isWide && <View style={styles.sidePanel}>{colourList}</View>}
      </HStack>
      <ViewerSheet viewer={viewer} tools={tools} runEdit={runEdit} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Takes back the padding of the screen's footer, which is meant for buttons.
  footer: { marginHorizontal: -GUTTER, marginVertical: -spacing.md },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
