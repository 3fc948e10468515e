import type { TFunction } from 'i18next';
import * as z from 'zod';

import { SURFACE_FINISHES } from '@/core/colour';
import type { ColourIndex } from '@/core/colourList/colourIndex';
import { normaliseHex } from '@/core/colourSpace';
import {
  MAX_BEAD_COUNT,
  MAX_BRAND_LENGTH,
  MAX_CODE_LENGTH,
  MAX_COLOUR_NAME_LENGTH,
} from '@/core/limits';

import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../components/fieldSchemas';

type ColourFormSchema = ReturnType<typeof createColourFormSchema>;
export type ColourFormInput = z.input<ColourFormSchema>;
export type ColourFormValues = z.output<ColourFormSchema>;

/** `otherColours` indexes every colour but the one being edited. */
export function createColourFormSchema(t: TFunction, otherColours: ColourIndex) {
  return z
    .object({
      // One spelling for each brand keeps its colours in one group.
      brand: createRequiredTextSchema(t, MAX_BRAND_LENGTH).overwrite(
        (brand) => otherColours.findBrandSample(brand)?.brand ?? brand,
      ),
      code: createRequiredTextSchema(t, MAX_CODE_LENGTH),
      name: createOptionalTextSchema(t, MAX_COLOUR_NAME_LENGTH),
      hex: z
        .string()
        .overwrite((text) => normaliseHex(text) ?? '')
        .min(1, t('stock.form.invalidHex')),
      beadSizeMm: z.number(),
      surfaceFinish: z.enum(SURFACE_FINISHES),
      count: createOptionalIntegerSchema(t, 0, MAX_BEAD_COUNT),
    })
    .superRefine((values, context) => {
      const duplicate = otherColours.findByCode(values.brand, values.code);
      if (!duplicate) return;
      const { brand, code } = duplicate;
      context.addIssue({
        code: 'custom',
        path: ['code'],
        message: t('stock.form.duplicate', { brand, code }),
      });
    });
}
