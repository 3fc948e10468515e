import { useTranslation } from 'react-i18next';

import type { OffersNotice, PurchaseNotice } from '@/hooks/billing/useBilling';

import { Banner } from '../components/Banner';
import type { Tone } from '../components/tones';

type Notice = OffersNotice | PurchaseNotice;

const NOTICE_TONES: Partial<Record<Notice, Tone>> = {
  offline: 'warning',
  offersFailed: 'error',
  purchaseFailed: 'error',
  restoreFailed: 'error',
};

export function PaywallNotice({ notice, onRetry }: { notice: Notice; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      message={t(`paywall.notices.${notice}`)}
      tone={NOTICE_TONES[notice]}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
