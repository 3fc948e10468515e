import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Screen } from '../components/Screen';
import { HStack, VStack } from '../components/Stack';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../components/Text';
import { BUTTON_AREA_HEIGHT } from './canvas/PatternCanvas';

const COLOUR_PANEL_WIDTH = 200;
const CONTROL_PANEL_WIDTH = 360;

/** Whether the colours have a vertical panel of their own. */
export function useHasColourPanel(): boolean {
  const { isWide, isShort } = useLayout();
  return isWide && !isShort;
}

interface ViewerLayoutProps {
  header: ReactNode;
  /** The board bar and the active tool's controls. */
  controls: ReactNode;
  colourList: ReactNode;
  toolbar: ReactNode;
}

/** Arranges the controls below the canvas in `children`, or beside it in a short window. */
export function ViewerLayout({
  header,
  controls,
  colourList,
  toolbar,
  children,
}: PropsWithChildren<ViewerLayoutProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const hasColourPanel = useHasColourPanel();

  const footer = (
    <View style={styles.footer}>
      {controls}
      {!hasColourPanel && colourList}
      {toolbar}
    </View>
  );
  const controlPanel = (
    <View style={[styles.panel, styles.controlPanel]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {header}
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {controls}
          {colourList}
        </ScrollView>
        {toolbar}
      </MaxFontScaleContext>
    </View>
  );

  return (
    <Screen
      width="full"
      header={!isShort && header}
      footer={!isShort && footer}
      toastOffset={BUTTON_AREA_HEIGHT}
    >
      <HStack fill align="stretch" style={isShort && { paddingBottom: insets.bottom }}>
        <VStack fill>{children}</VStack>
        {hasColourPanel && <View style={[styles.panel, styles.colourPanel]}>{colourList}</View>}
        {isShort && controlPanel}
      </HStack>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Takes back the padding of the screen's footer, which is meant for buttons.
  footer: { marginHorizontal: -GUTTER, marginVertical: -spacing.md },
  panel: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  controlPanel: { width: CONTROL_PANEL_WIDTH },
  colourPanel: { width: COLOUR_PANEL_WIDTH, borderTopWidth: 1 },
}));
