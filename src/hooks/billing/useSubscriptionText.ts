import { useTranslation } from 'react-i18next';

import { useDatabaseState } from '../useDatabase';
import { useFormatters } from '../useFormatters';
import { useTier } from './useEntitlement';

/** Says how long the subscription lasts or when it ended; undefined if there has been none. */
export function useSubscriptionText(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tier, period, expiresAt } = useDatabaseState((state) => state.entitlement);
  const hasExpired = useTier() !== tier;
  if (tier === 'free') return undefined;
  if (expiresAt === null) return t(`paywall.periods.${period}`);
  const date = formatDate(expiresAt);
  return hasExpired
    ? t('paywall.endedOn', { tier: t(`paywall.tiers.${tier}`), date })
    : t('paywall.validUntil', { date });
}
