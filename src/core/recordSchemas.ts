// Validates records that come from a file. The rules are those of the server's record_data.py.

import * as z from 'zod';

import { deriveColourId, SURFACE_FINISHES } from './colour';
import * as limits from './limits';
import { MAX_BAG_SIZE, MAX_BEADS_PER_GRAM } from './packaging';
import { EMPTY_CELL } from './pattern';
import type { RecordType, SyncRecord } from './records';
import { removeUnstorableCharacters } from './text';

const MAX_CELL_COUNT = limits.MAX_PATTERN_SIZE ** 2;

export const CELL_OUTSIDE_PALETTE = 'cells has an index outside palette';

function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine((text) => text === removeUnstorableCharacters(text), 'has NUL or a lone surrogate');
}

function createIntegerSchema(min: number, max: number) {
  return z.int().min(min).max(max);
}

/** The server's calendar starts at year 1. */
const NONZERO_YEAR = /^(?!0000)/;

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(NONZERO_YEAR);
export const notesSchema = createTextSchema(0, limits.MAX_NOTES_LENGTH);

const titleSchema = createTextSchema(1, limits.MAX_TITLE_LENGTH);
const brandSchema = createTextSchema(1, limits.MAX_BRAND_LENGTH);
const beadCountSchema = createIntegerSchema(0, limits.MAX_BEAD_COUNT);
const patternSizeSchema = createIntegerSchema(1, limits.MAX_PATTERN_SIZE);
const coordinateSchema = createIntegerSchema(0, limits.MAX_PATTERN_SIZE - 1);
const usageSchema = z
  .record(idSchema, beadCountSchema)
  .refine((usage) => Object.keys(usage).length <= limits.MAX_PROJECT_COLOUR_COUNT);
const imageFractionSchema = z.number().min(-10).max(10);
const imagePointSchema = z.strictObject({ x: imageFractionSchema, y: imageFractionSchema });

export const colourSchema = z.strictObject({
  brand: brandSchema,
  code: createTextSchema(1, limits.MAX_CODE_LENGTH),
  name: createTextSchema(0, limits.MAX_COLOUR_NAME_LENGTH),
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  surfaceFinish: z.enum(SURFACE_FINISHES),
  beadSizeMm: z.number().min(limits.MIN_BEAD_SIZE_MM).max(limits.MAX_BEAD_SIZE_MM),
  hidden: z.boolean(),
});

const stockItemSchema = z.strictObject({
  colourId: idSchema,
  lowThreshold: beadCountSchema.nullable(),
  favourite: z.boolean(),
});

const stockChangeSchema = z.strictObject({
  colourId: idSchema,
  delta: createIntegerSchema(-limits.MAX_BEAD_COUNT, limits.MAX_BEAD_COUNT),
  reason: z.enum(['manual', 'purchase', 'projectComplete', 'import']),
  projectId: idSchema.nullable(),
  at: timestampSchema,
});

export const projectSchema = z.strictObject({
  title: titleSchema,
  paused: z.boolean(),
  patternId: idSchema.nullable(),
  photoKeys: z.array(mediaKeySchema).max(limits.MAX_PHOTO_COUNT),
  inPlan: z.boolean(),
  createdAt: timestampSchema,
  manualUsage: usageSchema.nullable(),
});

const projectNotesSchema = z.strictObject({ projectId: idSchema, notes: notesSchema });

const completionSchema = z.strictObject({
  projectId: idSchema,
  projectTitle: titleSchema,
  actualUsage: usageSchema,
  completedAt: timestampSchema,
  deductsStock: z.boolean(),
});

const timerRunSchema = z.strictObject({
  projectId: idSchema,
  startedAt: timestampSchema,
  stoppedAt: timestampSchema.nullable(),
  addedSeconds: createIntegerSchema(0, 36_000_000),
});

export const patternSchema = z
  .strictObject({
    cols: patternSizeSchema,
    rows: patternSizeSchema,
    palette: z.array(idSchema).max(limits.MAX_PROJECT_COLOUR_COUNT),
    // `z.array` would run a schema, and collect an issue, for each of up to 90,000 cells.
    cells: z.custom<number[]>((cells) => Array.isArray(cells) && cells.every(Number.isInteger)),
    sourceImageKey: mediaKeySchema.nullable(),
    sourceCorners: z
      .strictObject({
        topLeft: imagePointSchema,
        topRight: imagePointSchema,
        bottomRight: imagePointSchema,
        bottomLeft: imagePointSchema,
      })
      .nullable(),
  })
  .refine(({ cols, rows, cells }) => cells.length === cols * rows, 'cells.length != cols * rows')
  .refine(
    ({ palette, cells }) => cells.every((cell) => cell >= EMPTY_CELL && cell < palette.length),
    CELL_OUTSIDE_PALETTE,
  );

const patternProgressSchema = z.strictObject({
  patternId: idSchema,
  currentCell: createIntegerSchema(0, MAX_CELL_COUNT - 1).nullable(),
  highlights: z.array(idSchema).max(limits.MAX_HIGHLIGHT_COUNT),
  splitIntoBoards: z.boolean(),
  boardSize: patternSizeSchema,
  boardOffsetCols: coordinateSchema,
  boardOffsetRows: coordinateSchema,
  ironProgress: createIntegerSchema(0, MAX_CELL_COUNT),
});

const placedRowSchema = z.strictObject({
  patternId: idSchema,
  row: coordinateSchema,
  placedCols: z.array(coordinateSchema).max(limits.MAX_PATTERN_SIZE),
});

export const swapSchema = z.strictObject({
  projectId: idSchema,
  fromColourId: idSchema,
  toColourId: idSchema,
  deltaE: z.number().min(0).max(1000),
});

const shoppingItemSchema = z.strictObject({ colourId: idSchema, bought: z.boolean() });

const recognitionUsageSchema = z.strictObject({
  localDate: z.iso.date().regex(NONZERO_YEAR),
  count: createIntegerSchema(0, 1_000_000),
});

const brandSettingsSchema = z.strictObject({
  brand: brandSchema,
  bagSize: createIntegerSchema(1, MAX_BAG_SIZE),
  beadsPerGram: z.number().positive().max(MAX_BEADS_PER_GRAM),
});

const settingsSchema = z.strictObject({
  language: z.enum(['en', 'zh', 'ja', 'ko']).nullable(),
  defaultBoardSize: patternSizeSchema,
  defaultLowThreshold: beadCountSchema,
  brands: z.array(brandSettingsSchema).max(200),
});

function createRecordSchema<Type extends RecordType, Data>(type: Type, data: z.ZodType<Data>) {
  return z.strictObject({
    type: z.literal(type),
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    data: data.nullable(),
  });
}

export const syncRecordSchema = z
  .discriminatedUnion('type', [
    createRecordSchema('colour', colourSchema).refine(
      ({ id, data }) => data === null || id === deriveColourId(data.brand, data.code),
      'id is not derived from brand and code',
    ),
    createRecordSchema('stockItem', stockItemSchema),
    createRecordSchema('stockChange', stockChangeSchema),
    createRecordSchema('project', projectSchema),
    createRecordSchema('projectNotes', projectNotesSchema),
    createRecordSchema('completion', completionSchema),
    createRecordSchema('timerRun', timerRunSchema),
    createRecordSchema('pattern', patternSchema),
    createRecordSchema('patternProgress', patternProgressSchema),
    createRecordSchema('placedRow', placedRowSchema),
    createRecordSchema('swap', swapSchema),
    createRecordSchema('shoppingItem', shoppingItemSchema),
    createRecordSchema('recognitionUsage', recognitionUsageSchema),
    createRecordSchema('settings', settingsSchema),
  ])
  .refine(
    ({ deleted, data }) => deleted === (data === null),
    'data must be null exactly when deleted is true',
  ) satisfies z.ZodType<SyncRecord>;
