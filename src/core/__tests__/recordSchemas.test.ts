import { readFileSync } from 'node:fs';

import { mapValues, pick } from 'es-toolkit';
import * as z from 'zod';

import { CUSTOM_COLOUR } from '@test/factories';

import { syncRecordSchema } from '../recordSchemas';

const ID = '0a000000-0000-4000-8000-000000000001';
const RECORD = {
  type: 'projectNotes',
  id: ID,
  updatedAt: '2026-02-28T10:00:00.000Z',
  deleted: false,
  data: { projectId: ID, notes: '🦊' },
};

test('accepts a record and a tombstone', () => {
  const records = [RECORD, { ...RECORD, deleted: true, data: null }];

  expect(records.map((record) => syncRecordSchema.parse(record))).toEqual(records);
});

test.each([
  { id: ID.toUpperCase() },
  { type: 'layer' },
  { deleted: true },
  { data: null },
  { updatedAt: '2026-02-28T10:00:00Z' },
  { updatedAt: '2026-02-28T10:00:00.000+00:00' },
  { updatedAt: '2026-02-29T10:00:00.000Z' },
  { updatedAt: '2026-02-28T24:00:00.000Z' },
  { updatedAt: '0000-02-28T10:00:00.000Z' },
  { data: { projectId: ID, notes: '\0' } },
  { data: { projectId: ID, notes: '\ud83e' } },
  { type: 'recognitionUsage', data: { localDate: '2026-02-30', count: 1 } },
  { type: 'colour', data: CUSTOM_COLOUR },
])('refuses a record with %j', (values) => {
  expect(syncRecordSchema.safeParse({ ...RECORD, ...values }).success).toBe(false);
});

describe("the fields and bounds equal the server's", () => {
  type JsonSchema = z.core.JSONSchema.JSONSchema;
  const serverSchemas = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components.schemas;
  const KEYWORDS = ['minimum', 'maximum', 'exclusiveMinimum', 'maxLength', 'maxItems', 'enum'];

  function getConstraints(schema: JsonSchema): unknown {
    if (schema.$ref) return getConstraints(serverSchemas[schema.$ref.split('/')[3]]);
    if (schema.anyOf) return schema.anyOf.map(getConstraints);
    // A refinement, which JSON Schema cannot show, checks `cells`.
    const { cells, ...properties } = (schema.properties ?? {}) as Record<string, JsonSchema>;
    const itemSchema = schema.items ?? schema.additionalProperties;
    return {
      ...pick(schema, ['type', ...KEYWORDS]),
      ...(schema.exclusiveMaximum ? { maximum: Number(schema.exclusiveMaximum) - 1 } : {}),
      minLength: schema.minLength ?? 0,
      properties: mapValues(properties, getConstraints),
      items: itemSchema && getConstraints(itemSchema as JsonSchema),
    };
  }

  test.each(syncRecordSchema.options.map(({ shape }) => [shape.type.value, shape.data] as const))(
    '%s',
    (type, dataSchema) => {
      const serverSchema = serverSchemas[`${type[0].toUpperCase()}${type.slice(1)}Data`];

      const schema = z.toJSONSchema(dataSchema.unwrap(), { unrepresentable: 'any' });

      expect(getConstraints(schema)).toEqual(getConstraints(serverSchema));
    },
  );
});
