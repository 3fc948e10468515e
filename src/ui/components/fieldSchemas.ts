import type { TFunction } from 'i18next';
import * as z from 'zod';

import { parseInteger } from '@/core/parseInteger';
import { removeUnstorableCharacters } from '@/core/text';

export function createOptionalTextSchema(t: TFunction, max: number) {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(max, t('common.validation.tooLong', { max }));
}

export function createRequiredTextSchema(t: TFunction, max: number) {
  return createOptionalTextSchema(t, max).min(1, t('common.validation.required'));
}

/** Parses a field's text into an integer from `min` to `max`. */
export function createIntegerSchema(t: TFunction, min: number, max: number) {
  const message = t('common.validation.integerRange', { min, max });
  return z
    .string()
    .transform(parseInteger)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Like `createIntegerSchema`, but parses an empty field into null. */
export function createOptionalIntegerSchema(t: TFunction, min: number, max: number) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createIntegerSchema(t, min, max).nullable());
}
