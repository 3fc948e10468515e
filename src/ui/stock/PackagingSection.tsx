import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { savePackaging } from '@/actions/stock';
import { MAX_BAG_SIZE, MAX_BEADS_PER_GRAM, type Packaging } from '@/core/packaging';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { RowGroup } from '../components/Card';
import { createIntegerSchema } from '../components/fieldSchemas';
import { InputSheet } from '../components/InputSheet';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';

const FIELD_NAMES = ['bagSize', 'beadsPerGram'] as const;

function createBeadsPerGramSchema(t: TFunction) {
  const message = t('stock.bags.invalidRate', { max: MAX_BEADS_PER_GRAM });
  return (
    z
      .string()
      .normalize('NFKC')
      .trim()
      // Three digits after a separator could be thousands.
      .regex(/^\d*([.,]\d{1,2})?$/, t('stock.amount.invalid'))
      .transform((text) => Number(text.replace(',', '.')))
      .pipe(z.number(message).positive(message).max(MAX_BEADS_PER_GRAM, message))
  );
}

/** The bag size and the beads per gram of one brand. */
export function PackagingSection({ packaging }: { packaging: Packaging }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const database = useDatabase();
  const [editedField, setEditedField] = useState<(typeof FIELD_NAMES)[number] | null>(null);
  const isBagSize = editedField === 'bagSize';
  return (
    <Section title={packaging.brand}>
      <RowGroup>
        {FIELD_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`stock.bags.${name}`)}
            trailing={formatNumber(packaging[name])}
            hasChevron
            onPress={() => setEditedField(name)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <InputSheet
          title={`${packaging.brand} · ${t(`stock.bags.${editedField}`)}`}
          inputMode={isBagSize ? 'numeric' : 'decimal'}
          initialText={String(packaging[editedField])}
          schema={isBagSize ? createIntegerSchema(t, 1, MAX_BAG_SIZE) : createBeadsPerGramSchema(t)}
          onSubmit={(value) => savePackaging(database, { ...packaging, [editedField]: value })}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
