import { useTranslation } from 'react-i18next';

import type { BillingPeriod } from '@/core/entitlement';
import type { Offer } from '@/services/billing/billing';
import { playHaptic } from '@/services/device/haptics';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

interface PeriodPickerProps {
  /** The offers of one tier. */
  offers: readonly Offer[];
  selectedPeriod: BillingPeriod;
  onSelect: (period: BillingPeriod) => void;
}

export function PeriodPicker({ offers, selectedPeriod, onSelect }: PeriodPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HStack wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('paywall.periodLabel')}>
      {offers.map(({ period, price }) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === selectedPeriod}
          style={[styles.option, period === selectedPeriod && styles.selected]}
          onPress={() => {
            playHaptic('selection');
            onSelect(period);
          }}
        >
          <Text variant="secondary">{t(`paywall.periods.${period}`)}</Text>
          <Text variant="heading">{price}</Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
}));
