import type { TFunction } from 'i18next';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import type { Series } from '@/core/stockView';

const NAMED_MARD_SERIES = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'M'] as const;

export function getSeriesTitle(
  t: TFunction,
  { brand, prefix, entries }: Series,
  showsBrand: boolean,
): string {
  const isMard = brand === DEFAULT_CATALOGUE.brand;
  const label = isMard && prefix && !showsBrand ? prefix : `${brand} ${prefix}`.trim();
  const namedSeries = isMard && NAMED_MARD_SERIES.find((name) => name === prefix);
  if (namedSeries) return `${label} · ${t(`stock.series.names.${namedSeries}`)}`;
  const { surfaceFinish } = entries[0].colour;
  const hasOneFinish = entries.every(({ colour }) => colour.surfaceFinish === surfaceFinish);
  const isFinishSeries = prefix !== '' && hasOneFinish && surfaceFinish !== 'solid';
  return isFinishSeries ? `${label} · ${t(`colours.finishes.${surfaceFinish}`)}` : label;
}
