import { useTranslation } from 'react-i18next';

import { TIER_LIMITS, type LimitName, type Tier } from '@/core/entitlement';
import { useSubscriptionText } from '@/hooks/billing/useSubscriptionText';

import { VStack } from '../components/Stack';
import { Text } from '../components/Text';

interface PaywallHeadingProps {
  tier: Tier;
  /** The limit that opened the paywall. */
  limitName?: LimitName;
}

function useHeadingText({ tier, limitName }: PaywallHeadingProps) {
  const { t } = useTranslation();
  const subscriptionText = useSubscriptionText();
  if (limitName) {
    const limit = TIER_LIMITS.free[limitName];
    return {
      title: t(`paywall.limits.${limitName}.title`),
      message: t(`paywall.limits.${limitName}.message`, { limit: String(limit) }),
    };
  }
  const titleKey = tier === 'free' ? 'paywall.heading' : 'paywall.subscribedHeading';
  return {
    title: t(titleKey, { tier: t(`paywall.tiers.${tier}`) }),
    message: subscriptionText ?? t('paywall.message'),
  };
}

export function PaywallHeading(props: PaywallHeadingProps) {
  const { title, message } = useHeadingText(props);
  return (
    <VStack gap="xs">
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </VStack>
  );
}
