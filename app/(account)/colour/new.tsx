import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { addCustomColour } from '@/actions/customColours';
import { selectBrandSamples } from '@/db/selectors/stockEntries';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { ColourForm } from '@/ui/stock/ColourForm';
import type { ColourFormValues } from '@/ui/stock/colourFormSchema';

export default function NewColourScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const [{ beadSizeMm }] = useTables(selectBrandSamples);

  function saveColour({ count, ...values }: ColourFormValues) {
    const colourId = addCustomColour(database, { ...values, hidden: false }, count ?? 0);
    router.replace(`/colour/${colourId}`);
  }

  return (
    <ColourForm
      title={t('stock.menu.addColour')}
      defaultValues={{ brand: '', code, name: '', hex: '', beadSizeMm, surfaceFinish: 'solid' }}
      onSubmit={saveColour}
    />
  );
}
