import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { textStyles, type TextVariant } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

export const MAX_FONT_SCALE = 2;
/** For a header or footer, in which larger text would leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, else to `text`. */
  color?: ColorName;
  align?: keyof typeof alignStyles;
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = use(MaxFontScaleContext);
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        colorStyles[color ?? defaultColor],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));
