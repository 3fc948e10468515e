import { useTranslation } from 'react-i18next';

import type { CountMode } from '@/core/stock';

import { SegmentedControl } from '../components/SegmentedControl';

const COUNT_MODES: CountMode[] = ['add', 'set'];

export function CountModeControl(props: { value: CountMode; onChange: (mode: CountMode) => void }) {
  const { t } = useTranslation();
  const options = COUNT_MODES.map((value) => ({ value, label: t(`stock.amount.modes.${value}`) }));
  return <SegmentedControl label={t('stock.amount.mode')} options={options} {...props} />;
}
