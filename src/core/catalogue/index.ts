import { normaliseBrand, normaliseCode, type Colour, type SurfaceFinish } from '../colour';
import { convertHexToLab } from '../colourSpace';
import artkalCRows from './data/artkalC.json';
import artkalSRows from './data/artkalS.json';
import hamaRows from './data/hama.json';
import mardRows from './data/mard.json';
import perlerRows from './data/perler.json';

/** The built-in colours of one brand, all of one bead size. */
export interface Catalogue {
  brand: string;
  /** Differs from `brand` where a manufacturer has one catalogue for each bead size. */
  manufacturer: string;
  beadSizeMm: number;
  /** Prefix of every code that charts and lists may omit. */
  optionalCodePrefix: string;
  colours: readonly Colour[];
  /** Keyed by normalised code. */
  coloursByCode: ReadonlyMap<string, Colour>;
}

/** `id` is the stored result of `deriveColourId`, which is too slow to run for each row at start-up. */
type CatalogueRow = [id: string, code: string, name: string, hex: string, finish: SurfaceFinish];

interface CatalogueSource {
  brand: string;
  beadSizeMm: number;
  rows: string[][];
  manufacturer?: string;
  optionalCodePrefix?: string;
}

function createCatalogue(source: CatalogueSource): Catalogue {
  const { brand, beadSizeMm, manufacturer = brand, optionalCodePrefix = '' } = source;
  const colours = (source.rows as CatalogueRow[]).map(([id, code, name, hex, surfaceFinish]) => ({
    id,
    brand,
    code,
    name,
    hex,
    lab: convertHexToLab(hex),
    surfaceFinish,
    beadSizeMm,
    builtIn: true,
    hidden: false,
  }));
  const coloursByCode = new Map(colours.map((colour) => [normaliseCode(colour.code), colour]));
  return { brand, manufacturer, beadSizeMm, optionalCodePrefix, colours, coloursByCode };
}

export const DEFAULT_CATALOGUE = createCatalogue({
  brand: 'MARD',
  beadSizeMm: 2.6,
  rows: mardRows,
});

export const CATALOGUES: readonly Catalogue[] = [
  DEFAULT_CATALOGUE,
  createCatalogue({ brand: 'Perler', beadSizeMm: 5, rows: perlerRows, optionalCodePrefix: '80-' }),
  createCatalogue({ brand: 'Hama', beadSizeMm: 5, rows: hamaRows, optionalCodePrefix: 'H' }),
  createCatalogue({ brand: 'Artkal S', beadSizeMm: 5, rows: artkalSRows, manufacturer: 'Artkal' }),
  createCatalogue({
    brand: 'Artkal C',
    beadSizeMm: 2.6,
    rows: artkalCRows,
    manufacturer: 'Artkal',
  }),
];

/** Keyed by colour id. */
export const BUILT_IN_COLOURS: ReadonlyMap<string, Colour> = new Map(
  CATALOGUES.flatMap((catalogue) => catalogue.colours).map((colour) => [colour.id, colour]),
);

/** Returns the catalogues whose brand or manufacturer is `name`. */
export function findCatalogues(name: string): Catalogue[] {
  const normalisedName = normaliseBrand(name);
  return CATALOGUES.filter(({ brand, manufacturer }) =>
    [brand.toUpperCase(), manufacturer.toUpperCase()].includes(normalisedName),
  );
}

export function findBuiltInColour(brand: string, code: string): Colour | undefined {
  for (const { coloursByCode, optionalCodePrefix } of findCatalogues(brand)) {
    const normalisedCode = normaliseCode(code);
    const colour =
      coloursByCode.get(normalisedCode) ?? coloursByCode.get(optionalCodePrefix + normalisedCode);
    if (colour) return colour;
  }
  return undefined;
}
