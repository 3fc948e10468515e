import { useTranslation } from 'react-i18next';

import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { BrandChips } from '../stock/BrandChips';

export function DefaultBrandField(props: { value: string; onChange: (brand: string) => void }) {
  const { t } = useTranslation();
  return (
    <VStack>
      <Text variant="label">{t('stockImport.defaultBrand')}</Text>
      <BrandChips {...props} />
    </VStack>
  );
}
