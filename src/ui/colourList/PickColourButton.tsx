import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import type { ColourCount } from '@/core/colourList/types';
import { MAX_BEAD_COUNT } from '@/core/limits';

import { ColourPickerSheet } from '../colours/ColourPickerSheet';
import { Button } from '../components/Button';
import { createIntegerSchema } from '../components/fieldSchemas';
import { InputSheet } from '../components/InputSheet';

/** Asks for a colour from the catalogue, then for its count. */
export function PickColourButton({
  brand,
  onPick,
}: {
  brand: string;
  onPick: (entry: ColourCount) => void;
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [colour, setColour] = useState<Colour | null>(null);
  const label = t('plan.colourList.pickColour');
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Palette}
        label={label}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ColourPickerSheet
          title={label}
          initialBrand={brand}
          onSelect={setColour}
          onClose={() => setIsPicking(false)}
        />
      )}
      {colour && (
        <InputSheet
          title={t('plan.colourList.countTitle', { code: colour.code })}
          inputMode="numeric"
          initialText=""
          schema={createIntegerSchema(t, 1, MAX_BEAD_COUNT)}
          onSubmit={(count) => onPick({ colour, count })}
          onClose={() => setColour(null)}
        />
      )}
    </>
  );
}
