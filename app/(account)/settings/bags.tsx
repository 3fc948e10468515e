import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPackaging } from '@/core/packaging';
import { selectSettings } from '@/db/selectors/settings';
import { selectBrandSamples, selectOwnBrands } from '@/db/selectors/stockEntries';
import { useTables } from '@/hooks/useDatabase';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Text } from '@/ui/components/Text';
import { PackagingSection } from '@/ui/stock/PackagingSection';

export default function BagSettingsScreen() {
  const { t } = useTranslation();
  const settings = useTables(selectSettings);
  const brandSamples = useTables(selectBrandSamples);
  const ownBrandCount = useTables(selectOwnBrands).length;
  const [showsAllBrands, setShowsAllBrands] = useState(ownBrandCount === 0);
  const shownSamples = showsAllBrands ? brandSamples : brandSamples.slice(0, ownBrandCount);
  return (
    <Screen header={<Header title={t('stock.bags.title')} />}>
      <ScrollBody>
        <Text variant="secondary">{t('stock.bags.intro')}</Text>
        {shownSamples.map((sample) => (
          <PackagingSection key={sample.brand} packaging={getPackaging(settings, sample)} />
        ))}
        {shownSamples.length < brandSamples.length && (
          <Button
            variant="secondary"
            label={t('stock.bags.showAll')}
            onPress={() => setShowsAllBrands(true)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
