import type { SettingsData } from './records';

export type Language = NonNullable<SettingsData['language']>;

/** Pegs along one side of the common square boards. */
export const STANDARD_BOARD_SIZES = [29, 52, 78, 104];

export const DEFAULT_SETTINGS: SettingsData = {
  language: null,
  defaultBoardSize: 29,
  defaultLowThreshold: 100,
  brands: [],
};
