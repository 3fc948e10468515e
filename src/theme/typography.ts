import type { TextStyle } from 'react-native';

/** One family a weight: Android ignores `fontWeight` for a font loaded at run time. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
};

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] } satisfies TextStyle;
}

export const textStyles = {
  title: { ...createTextStyle(fontFamilies.extraBold, 32, 40), letterSpacing: -0.4 },
  subtitle: createTextStyle(fontFamilies.bold, 22, 28),
  heading: createTextStyle(fontFamilies.bold, 19, 24),
  body: createTextStyle(fontFamilies.regular, 17, 24),
  bodyStrong: createTextStyle(fontFamilies.bold, 17, 22),
  secondary: createTextStyle(fontFamilies.regular, 15, 20),
  label: createTextStyle(fontFamilies.semiBold, 15, 20),
  caption: createTextStyle(fontFamilies.regular, 13, 18),
  captionStrong: createTextStyle(fontFamilies.semiBold, 13, 18),
};

export type TextVariant = keyof typeof textStyles;
