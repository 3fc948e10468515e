import { useTranslation } from 'react-i18next';

import type { Language } from '@/core/settings';
import { getFormatters, type Formatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language as Language);
}
