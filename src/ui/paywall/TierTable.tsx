import Check from 'lucide-react-native/icons/check';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIER_LIMITS, TIERS, type LimitName, type PaidTier, type Tier } from '@/core/entitlement';
import { playHaptic } from '@/services/device/haptics';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const LIMIT_NAMES = Object.keys(TIER_LIMITS.free) as LimitName[];
const TIER_BEADS = {
  free: { hex: '#D5D8DC' },
  vip: { hex: '#FE9F3C' },
  svip: { hex: '#6B4BC3', surfaceFinish: 'glitter' },
} as const;
const COLUMN_WIDTH = 60;
/** The columns have a fixed width, so their text grows less than the row labels. */
const MAX_COLUMN_FONT_SCALE = 1.3;

interface TierTableProps {
  currentTier: Tier;
  selectedTier: PaidTier;
  /** The row to emphasise. */
  limitName?: LimitName;
  onSelect: (tier: PaidTier) => void;
}

function TierHeader({
  tier,
  currentTier,
  selectedTier,
  onSelect,
}: TierTableProps & { tier: Tier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = tier === selectedTier;
  const content = (
    <>
      <Bead colour={TIER_BEADS[tier]} size={32} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {t(`paywall.tiers.${tier}`)}
      </Text>
      {tier === currentTier && (
        <Text variant="caption" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {t('paywall.currentTier')}
        </Text>
      )}
    </>
  );
  const isDowngrade = TIERS.indexOf(tier) < TIERS.indexOf(currentTier);
  if (tier === 'free' || isDowngrade) return <View style={styles.header}>{content}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.header}
      onPress={() => {
        playHaptic('selection');
        onSelect(tier);
      }}
    >
      {content}
      {tier !== currentTier && (
        <Icon
          icon={isSelected ? CircleCheck : CircleIcon}
          size={20}
          color={isSelected ? 'text' : 'controlBorder'}
        />
      )}
    </Touchable>
  );
}

function getLimitSymbol(limit: number | boolean) {
  if (limit === true) return { icon: Check, color: 'success', name: 'included' } as const;
  if (limit === false) return { icon: Minus, color: 'controlBorder', name: 'notIncluded' } as const;
  if (limit === Infinity) return { icon: InfinityIcon, color: 'text', name: 'unlimited' } as const;
  return null;
}

function LimitCell({ tier, limitName }: { tier: Tier; limitName: LimitName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const limit = TIER_LIMITS[tier][limitName];
  const symbol = getLimitSymbol(limit);
  const valueText = symbol ? t(`paywall.${symbol.name}`) : String(limit);
  const label = `${t(`paywall.tiers.${tier}`)}: ${valueText}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {symbol ? (
        <Icon icon={symbol.icon} color={symbol.color} />
      ) : (
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {valueText}
        </Text>
      )}
    </View>
  );
}

/** The tiers side by side. A paid tier's header selects it. */
export function TierTable(props: TierTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const followingColumnCount = TIERS.length - 1 - TIERS.indexOf(props.selectedTier);
  return (
    <Card style={styles.card}>
      <View style={[styles.selection, { marginRight: followingColumnCount * COLUMN_WIDTH }]} />
      <View style={styles.headers}>
        {TIERS.map((tier) => (
          <TierHeader key={tier} tier={tier} {...props} />
        ))}
      </View>
      {LIMIT_NAMES.map((limitName) => (
        <View key={limitName} style={styles.row}>
          <Text variant={limitName === props.limitName ? 'label' : 'secondary'} style={styles.name}>
            {t(`paywall.features.${limitName}`)}
          </Text>
          {TIERS.map((tier) => (
            <LimitCell key={tier} tier={tier} limitName={limitName} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.sm, paddingLeft: spacing.md, gap: 0 },
  selection: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    width: COLUMN_WIDTH,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surfaceMuted,
  },
  headers: { flexDirection: 'row', justifyContent: 'flex-end' },
  header: { width: COLUMN_WIDTH, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingVertical: spacing.sm },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
}));
