import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Colour } from '@/core/colour';
import { useColourNamer } from '@/hooks/useColours';
import { useFormatters } from '@/hooks/useFormatters';
import { GUTTER, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const MIN_SWATCH_WIDTH = 64;
/** A longer code is a product number, and people know such a colour by its name. */
const MAX_SWATCH_CODE_LENGTH = 6;

/** `maxWidth` is that of the screen's content. */
export function useSwatchColumnCount(maxWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, maxWidth) - 2 * GUTTER;
  return Math.max(2, Math.floor(gridWidth / (MIN_SWATCH_WIDTH * Math.max(1, fontScale))));
}

interface SwatchProps {
  colour: Colour;
  count: number;
  isLow: boolean;
  /** Makes the swatch a checkbox. */
  isSelected?: boolean;
  onPress: (colourId: string) => void;
}

export const Swatch = memo(function Swatch({
  colour,
  count,
  isLow,
  isSelected,
  onPress,
}: SwatchProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const name = useColourNamer()(colour);
  const styles = useStyles();
  const showsName = colour.code.length > MAX_SWATCH_CODE_LENGTH && colour.name !== '';
  const [title, description] = showsName ? [name, colour.code] : [colour.code, name];
  const countText = count > 0 || isLow ? formatNumber(count) : '–';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[title, countText, isLow && t('stock.low'), description]
        .filter(Boolean)
        .join(', ')}
      style={[styles.swatch, isSelected && styles.selected]}
      onPress={() => onPress(colour.id)}
    >
      <Bead colour={colour} size={42} />
      <Text
        variant={showsName ? 'captionStrong' : 'label'}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {title}
      </Text>
      <Text
        variant={isLow ? 'captionStrong' : 'caption'}
        color={isLow ? 'warning' : undefined}
        style={isLow && styles.lowCount}
      >
        {countText}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={Check} size={14} color="textInverse" />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.surfaceMuted },
  label: { maxWidth: '100%', marginTop: 2 },
  lowCount: {
    paddingHorizontal: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.warningSurface,
  },
  checkMark: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
