import { deriveColourId } from '@/core/colour';
import type { ColourData } from '@/core/records';
import type { RecordChange } from '@/db/tables';

/** Accepts a whole `Colour`, and leaves out its derived values, which the server rejects. */
export function buildColourWrite(colour: ColourData): RecordChange {
  const { brand, code, name, hex, surfaceFinish, beadSizeMm, hidden } = colour;
  const data = { brand, code, name, hex, surfaceFinish, beadSizeMm, hidden };
  return { type: 'colour', id: deriveColourId(brand, code), data };
}
