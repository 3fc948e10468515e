import { selectBrands } from '@/db/selectors/stockEntries';
import { useTables } from '@/hooks/useDatabase';

import { Chip, ChipRow } from '../components/Chip';

interface BrandChipsProps {
  value: string;
  onChange: (brand: string) => void;
  /** Shown beside the brands that have one. */
  getCount?: (brand: string) => number;
}

/** Chooses one brand. The user's own come first. */
export function BrandChips({ value, onChange, getCount }: BrandChipsProps) {
  const brands = useTables(selectBrands);
  return (
    <ChipRow>
      {brands.map((brand) => (
        <Chip
          key={brand}
          label={[brand, getCount?.(brand)].filter(Boolean).join(' · ')}
          isSelected={brand === value}
          onPress={() => onChange(brand)}
        />
      ))}
    </ChipRow>
  );
}
