import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';
import type { ToolState } from '@/hooks/viewer/useToolState';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { Chip } from '../components/Chip';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';

const OPACITY_STEP = 0.05;

export function OriginalPanel({ imageKey, tools }: { imageKey: string | null; tools: ToolState }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { uri, isUnavailable } = useMediaUri(imageKey);
  const { originalOpacity, isOriginalPinned, updateTools } = tools;
  if (imageKey === null) return <Text variant="secondary">{t('viewer.original.none')}</Text>;
  if (isUnavailable) return <Text variant="secondary">{t('viewer.original.unavailable')}</Text>;

  const percentage = Math.round(originalOpacity * 100);
  return (
    <>
      <Text variant="caption">
        {uri === null ? t('common.loading') : `${t('viewer.original.opacity')} · ${percentage}%`}
      </Text>
      <HStack gap="md">
        <Slider
          // The native slider ignores `aria-label`.
          accessibilityLabel={t('viewer.original.opacity')}
          aria-valuenow={percentage}
          step={OPACITY_STEP}
          minimumValue={0}
          maximumValue={1}
          value={originalOpacity}
          onValueChange={(value) => updateTools({ originalOpacity: value })}
          minimumTrackTintColor={colors.text}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
        <Chip
          label={t('viewer.original.pin')}
          isSelected={isOriginalPinned}
          onPress={() => updateTools({ isOriginalPinned: !isOriginalPinned })}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
