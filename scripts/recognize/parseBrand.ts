import { CATALOGUES, findCatalogues, type Catalogue } from '@/core/catalogue';

export function parseBrand(brand: string): Catalogue {
  const catalogues = findCatalogues(brand);
  if (catalogues.length === 1) return catalogues[0];
  const brands = CATALOGUES.map((catalogue) => catalogue.brand).join(', ');
  throw new Error(`--brand is "${brand}", expected one of: ${brands}`);
}
