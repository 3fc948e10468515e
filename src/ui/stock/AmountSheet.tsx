import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { parseAmount } from '@/core/colourList/parseAmount';
import { isProblem } from '@/core/colourList/types';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { convertToBeadCount, getPackaging } from '@/core/packaging';
import type { CountMode } from '@/core/stock';
import { countBeads, type Usage } from '@/core/usage';
import { selectSettings } from '@/db/selectors/settings';
import { useTables } from '@/hooks/useDatabase';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { SegmentedControl } from '../components/SegmentedControl';
import { TextField } from '../components/TextField';
import { CountModeControl } from './CountModeControl';

const UNITS = ['beads', 'bags', 'grams'] as const;
/** Each is one common bag of mini beads. */
const DEFAULT_AMOUNT_TEXTS = { beads: '1000', bags: '1', grams: '10' };

interface AmountSheetProps {
  title: string;
  colours: readonly Colour[];
  /** `counts` holds the amount in beads for each of `colours`. */
  onSubmit: (counts: Usage, mode: CountMode) => void;
  onClose: () => void;
}

/** Asks for one amount, in beads, bags or grams, to add to or set for each of `colours`. */
export function AmountSheet({ title, colours, onSubmit, onClose }: AmountSheetProps) {
  const { t } = useTranslation();
  const settings = useTables(selectSettings);
  const submitOnce = useSubmitGuard();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('beads');
  const [mode, setMode] = useState<CountMode>('add');
  const [typedText, setTypedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const text = typedText ?? DEFAULT_AMOUNT_TEXTS[unit];
  const packagings = colours.map((colour) => getPackaging(settings, colour));

  function parseCounts(): { counts: Usage; error?: string } {
    const range = { min: 0, max: MAX_BEAD_COUNT };
    const amount = parseAmount(text, { defaultUnit: unit });
    if (isProblem(amount)) {
      return {
        counts: {},
        error:
          unit === 'beads' ? t('common.validation.integerRange', range) : t('stock.amount.invalid'),
      };
    }
    const entries = colours.map(
      ({ id }, index) => [id, convertToBeadCount(amount, packagings[index])] as const,
    );
    return entries.every(([, count]) => count <= range.max)
      ? { counts: Object.fromEntries(entries) }
      : { counts: {}, error: t('stock.amount.tooLarge', range) };
  }
  const { counts, error } = parseCounts();

  function submitAmount() {
    if (error) return setWasSubmitted(true);
    submitOnce(() => {
      onClose();
      onSubmit(counts, mode);
    });
  }

  const rateKey = unit === 'bags' ? 'stock.amount.bagRate' : 'stock.amount.gramRate';
  const rates =
    unit === 'beads'
      ? []
      : uniqBy(packagings, ({ brand }) => brand).map((packaging) => t(rateKey, packaging));
  return (
    <BottomSheet
      title={title}
      hasUnsavedInput={typedText !== null}
      onClose={onClose}
      footer={<Button label={t(`stock.amount.submit.${mode}`)} onPress={submitAmount} />}
    >
      <SegmentedControl
        label={t('stock.amount.unit')}
        options={UNITS.map((value) => ({ value, label: t(`stock.amount.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <TextField
        label={t(colours.length > 1 ? 'stock.amount.labelEach' : 'stock.amount.label')}
        inputMode={unit === 'beads' ? 'numeric' : 'decimal'}
        selectTextOnFocus
        value={text}
        hint={[t('stock.amount.total', { count: countBeads(counts) }), ...rates].join(' · ')}
        error={wasSubmitted ? error : undefined}
        onChangeText={setTypedText}
        onSubmitEditing={submitAmount}
      />
      <CountModeControl value={mode} onChange={setMode} />
    </BottomSheet>
  );
}
