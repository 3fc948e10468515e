export const lightColors = {
  background: '#EEEDE9',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F4F1',
  /** The selected segment, on a track of `border`. */
  surfaceRaised: '#FFFFFF',
  text: '#1D2024',
  textSecondary: '#5A6068',
  /** On a fill of `text`, such as the primary button. */
  textInverse: '#FFFFFF',
  border: '#DBDAD4',
  controlBorder: '#80858C',
  accent: '#FFC93C',
  textOnAccent: '#1D2024',
  success: '#1E6B45',
  successSurface: '#E3F2E9',
  warning: '#7D5200',
  warningSurface: '#FFF1CC',
  error: '#B0321C',
  errorSurface: '#FBE9E4',
  /** Keeps a white or black bead visible on a surface of its own colour. */
  beadEdge: '#00000030',
  scrim: '#00000073',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#141517',
  surface: '#1D1F22',
  surfaceMuted: '#26292D',
  surfaceRaised: '#565B63',
  text: '#EBEBE8',
  textSecondary: '#A5AAB1',
  textInverse: '#141517',
  border: '#32363B',
  controlBorder: '#70767E',
  accent: '#F5C242',
  textOnAccent: '#1D2024',
  success: '#7FD6A6',
  successSurface: '#1B3327',
  warning: '#F5CF70',
  warningSurface: '#3B3115',
  error: '#FF9A80',
  errorSurface: '#3D221C',
  beadEdge: '#FFFFFF40',
  scrim: '#000000A6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 10, card: 12, sheet: 20, pill: 999 };

export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 48;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const FORM_MAX_WIDTH = 640;
export const GRID_MAX_WIDTH = 1120;
