import { use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { IsDarkContext } from './ThemeProvider';
import { darkColors, lightColors, type ThemeColors } from './tokens';

export function useThemeColors(): ThemeColors {
  return use(IsDarkContext) ? darkColors : lightColors;
}

/** Builds the styles of both colour schemes once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ThemeColors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return use(IsDarkContext) ? darkStyles : lightStyles;
  };
}
