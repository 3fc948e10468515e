import { findBuiltInColour } from '@/core/catalogue';
import { createCellGrid, type CellGrid } from '@/core/pattern';

export function getColourId(code: string, brand = 'MARD'): string {
  const colour = findBuiltInColour(brand, code);
  if (!colour) throw new Error(`brand ${brand} has no code ${code}`);
  return colour.id;
}

/** `getCode` returns a MARD code, or undefined for an empty cell. */
export function drawGrid(
  cols: number,
  rows: number,
  getCode: (col: number, row: number) => string | undefined,
): CellGrid {
  const colourIds = Array.from({ length: cols * rows }, (_, cellIndex) => {
    const code = getCode(cellIndex % cols, Math.floor(cellIndex / cols));
    return code === undefined ? null : getColourId(code);
  });
  return createCellGrid(cols, rows, colourIds);
}

/** `leftHalf` includes the centre column. Each of its characters is a key of `codes`, or empty. */
export function drawSymmetricGrid(codes: Record<string, string>, leftHalf: string): CellGrid {
  const lines = leftHalf.trim().split(/\s+/);
  const cols = 2 * lines[0].length - 1;
  return drawGrid(
    cols,
    lines.length,
    (col, row) => codes[lines[row][Math.min(col, cols - 1 - col)]],
  );
}
