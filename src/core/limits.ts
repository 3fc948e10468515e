/** Input limits. The server's record schemas enforce the same values. */
export const MAX_PATTERN_SIZE = 300;
export const MAX_BEAD_COUNT = 9_999_999;
export const MAX_PROJECT_COLOUR_COUNT = 2000;
export const MAX_PHOTO_COUNT = 50;
export const MAX_HIGHLIGHT_COUNT = 5;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_BRAND_LENGTH = 40;
export const MAX_CODE_LENGTH = 20;
export const MAX_COLOUR_NAME_LENGTH = 60;
export const MIN_BEAD_SIZE_MM = 1;
export const MAX_BEAD_SIZE_MM = 20;
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;
