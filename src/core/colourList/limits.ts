export const MAX_LIST_MEGABYTES = 1;
export const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;
export const MAX_LIST_ROW_COUNT = 10_000;
/** No colour with its count is longer. The bound keeps pattern matching fast on any input. */
export const MAX_ENTRY_LENGTH = 200;
