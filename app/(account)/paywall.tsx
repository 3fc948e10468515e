import { useTranslation } from 'react-i18next';

import { usePaywall } from '@/hooks/billing/usePaywall';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { LoadingState } from '@/ui/components/LoadingState';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Text } from '@/ui/components/Text';
import { closeScreen } from '@/ui/navigation';
import { PaywallHeading } from '@/ui/paywall/PaywallHeading';
import { PaywallNotice } from '@/ui/paywall/PaywallNotice';
import { PeriodPicker } from '@/ui/paywall/PeriodPicker';
import { TierTable } from '@/ui/paywall/TierTable';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const paywall = usePaywall(closeScreen);
  const { currentTier, limitName, selectedOffer, offersNotice, purchaseNotice } = paywall;
  const notice = purchaseNotice ?? offersNotice;
  const canReloadOffers = notice === offersNotice && notice !== 'unavailable';
  const canPurchase = selectedOffer !== undefined && notice !== 'pending';

  const restoreButton = (
    <Button
      label={t('paywall.restore')}
      variant={canPurchase ? 'plain' : 'secondary'}
      isLoading={paywall.activeRequest === 'restore'}
      onPress={paywall.restorePurchases}
    />
  );
  const footer = (
    <>
      {notice && (
        <PaywallNotice notice={notice} onRetry={canReloadOffers ? paywall.loadOffers : undefined} />
      )}
      {canPurchase ? (
        <Button
          label={t(`paywall.purchase.${selectedOffer.period}`, {
            tier: t(`paywall.tiers.${selectedOffer.tier}`),
            price: selectedOffer.price,
          })}
          isLoading={paywall.activeRequest === 'purchase'}
          onPress={() => paywall.purchaseOffer(selectedOffer)}
        />
      ) : (
        // Not while loading: the purchase button would then replace it under the user's finger.
        !paywall.isLoadingOffers && restoreButton
      )}
    </>
  );

  return (
    <Screen header={<Header isModal title={t('paywall.title')} />} footer={footer}>
      <ScrollBody>
        <PaywallHeading tier={currentTier} limitName={limitName} />
        <TierTable
          currentTier={currentTier}
          selectedTier={paywall.selectedTier}
          limitName={limitName}
          onSelect={paywall.selectTier}
        />
        {paywall.isLoadingOffers && <LoadingState />}
        {selectedOffer && (
          <>
            <PeriodPicker
              offers={paywall.tierOffers}
              selectedPeriod={selectedOffer.period}
              onSelect={paywall.selectPeriod}
            />
            <Text variant="caption">
              {t(
                selectedOffer.period === 'lifetime'
                  ? 'paywall.lifetimeTerms'
                  : 'paywall.renewalTerms',
              )}
            </Text>
          </>
        )}
        {canPurchase && restoreButton}
      </ScrollBody>
    </Screen>
  );
}
