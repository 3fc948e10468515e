import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findProjectsUsingColour, updateCustomColour } from '@/actions/customColours';
import type { Colour } from '@/core/colour';
import { useDatabase } from '@/hooks/useDatabase';
import { closeScreen, openColour } from '@/ui/navigation';
import { ColourForm } from '@/ui/stock/ColourForm';
import type { ColourFormValues } from '@/ui/stock/colourFormSchema';
import { ColourRoute } from '@/ui/stock/ColourRoute';

export default function EditColourScreen() {
  const { t } = useTranslation();
  const database = useDatabase();

  function saveColour(colour: Colour, values: ColourFormValues) {
    const colourId = updateCustomColour(database, colour, { ...values, hidden: false });
    if (colourId === colour.id) return closeScreen();
    // The detail screen below shows the previous id.
    router.dismissTo('/');
    openColour(colourId);
  }

  return (
    <ColourRoute>
      {(colour) =>
        colour.builtIn ? (
          <Redirect href={`/colour/${colour.id}`} />
        ) : (
          <ColourForm
            title={t('stock.form.editTitle')}
            defaultValues={colour}
            editedColourId={colour.id}
            isIdentityLocked={findProjectsUsingColour(database, colour.id).length > 0}
            onSubmit={(values) => saveColour(colour, values)}
          />
        )
      }
    </ColourRoute>
  );
}
