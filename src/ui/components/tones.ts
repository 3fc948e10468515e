/** The text and surface colours of each status. */
export const TONE_COLORS = {
  neutral: { text: 'text', surface: 'surfaceMuted' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  error: { text: 'error', surface: 'errorSurface' },
  accent: { text: 'textOnAccent', surface: 'accent' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
