import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const MAX_SHOWN_COUNT = 4;

interface LikelyColoursProps {
  /** The most likely first. */
  colours: readonly Colour[];
  onSelect: (colour: Colour) => void;
}

export function LikelyColours({ colours, onSelect }: LikelyColoursProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (colours.length === 0) return null;
  return (
    <VStack gap="xs">
      <Text variant="label">{t('recognition.edit.alternatives')}</Text>
      <HStack gap="sm" wrap>
        {colours.slice(0, MAX_SHOWN_COUNT).map((colour) => (
          <Touchable
            key={colour.id}
            aria-label={t('recognition.edit.changeTo', { code: colour.code })}
            style={styles.option}
            onPress={() => onSelect(colour)}
          >
            <Bead colour={colour} size={32} />
            <Text variant="bodyStrong">{colour.code}</Text>
          </Touchable>
        ))}
      </HStack>
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
