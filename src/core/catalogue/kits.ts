import { DEFAULT_CATALOGUE } from '.';
import mardKits from './data/mardKits.json';

/** The colour ids of the kits that sellers offer, smallest kit first. */
const MARD_KITS = Object.values(mardKits).map((codes) =>
  codes.split(' ').flatMap((code) => DEFAULT_CATALOGUE.coloursByCode.get(code)?.id ?? []),
);

export function getKits(brand: string): readonly string[][] {
  return brand === DEFAULT_CATALOGUE.brand ? MARD_KITS : [];
}
