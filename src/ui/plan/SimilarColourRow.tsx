import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Colour } from '@/core/colour';
import type { SimilarColour } from '@/core/similarColours';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';

interface SimilarColourRowProps {
  target: Colour;
  suggestion: SimilarColour;
  isPreviewed: boolean;
  onPreview: () => void;
  onUse: () => void;
}

function SuggestionNotes({
  target,
  suggestion,
}: Pick<SimilarColourRowProps, 'target' | 'suggestion'>) {
  const { t } = useTranslation();
  const { colour, availableCount, stockCount, hasTooFew, hasOtherFinish } = suggestion;
  const identity = [colour.brand !== target.brand && colour.brand, colour.name]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {identity !== '' && <Text variant="secondary">{identity}</Text>}
      <Text variant="secondary" color={hasTooFew ? 'warning' : undefined}>
        {t(hasTooFew ? 'plan.similar.tooFew' : 'plan.similar.available', {
          available: availableCount,
        })}
      </Text>
      {hasTooFew && availableCount < stockCount && (
        <Text variant="caption">{t('plan.similar.reserved', { stock: stockCount })}</Text>
      )}
      {hasOtherFinish && (
        <Text variant="secondary" color="warning">
          {t('plan.similar.otherFinish', { finish: t(`colours.finishes.${colour.surfaceFinish}`) })}
        </Text>
      )}
    </>
  );
}

export function SimilarColourRow({
  target,
  suggestion,
  isPreviewed,
  onPreview,
  onUse,
}: SimilarColourRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colour, deltaE } = suggestion;
  return (
    <View style={[styles.row, isPreviewed && styles.previewed]}>
      <ListRow
        testID="similar-row"
        role="radio"
        aria-checked={isPreviewed}
        leading={
          <View style={[styles.comparison, { backgroundColor: colour.hex }]}>
            <View style={[styles.targetPart, { backgroundColor: target.hex }]} />
          </View>
        }
        title={
          <Text variant="heading">
            {colour.code}{' '}
            <Text variant="secondary">{t('plan.deltaE', { value: deltaE.toFixed(1) })}</Text>
          </Text>
        }
        subtitle={<SuggestionNotes target={target} suggestion={suggestion} />}
        control={
          <Button
            isCompact
            variant={isPreviewed ? 'primary' : 'secondary'}
            label={t('plan.similar.use')}
            aria-label={t('plan.similar.useColour', { code: colour.code })}
            onPress={onUse}
          />
        }
        onPress={onPreview}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderLeftWidth: 3, borderLeftColor: 'transparent' },
  previewed: { borderLeftColor: colors.text, backgroundColor: colors.surfaceMuted },
  // The two colours touch, since a small difference shows best along a shared edge.
  comparison: {
    width: 56,
    height: 44,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  targetPart: { width: '40%', height: '100%' },
}));
