/** In pixels a cell. Smaller cells are matched by their fill alone. */
export const MIN_LEGIBLE_PITCH = 9;
/** Pixels a cell from which text is read reliably. */
export const RELIABLE_PITCH = 14;
