import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CATALOGUES } from '@/core/catalogue';
import { MAX_PATTERN_SIZE } from '@/core/limits';
import type { GridEditor } from '@/hooks/recognition/useGridEditor';
import { useRecognitionDraft } from '@/hooks/recognition/useRecognitionDraft';
import { textStyles } from '@/theme/typography';

import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { OptionSheet } from '../components/OptionSheet';
import { SegmentedControl } from '../components/SegmentedControl';
import { HStack, VStack } from '../components/Stack';
import { Stepper } from '../components/Stepper';
import { Text } from '../components/Text';

const EXAMPLE_CODE_COUNT = 3;

const BRAND_OPTIONS = CATALOGUES.map(({ brand, colours }) => {
  const exampleCodes = colours.slice(0, EXAMPLE_CODE_COUNT).map((colour) => colour.code);
  return { value: brand, label: brand, description: `${exampleCodes.join(', ')}…` };
});

function BrandChip() {
  const { t } = useTranslation();
  const { catalogue, setBrand } = useRecognitionDraft();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={t('recognition.grid.brand', { brand: catalogue.brand })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('recognition.grid.brandTitle')}
          options={BRAND_OPTIONS}
          value={catalogue.brand}
          onChange={setBrand}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function GridControls({ editor }: { editor: GridEditor }) {
  const { t } = useTranslation();
  return (
    <>
      <HStack gap="sm" style={styles.status}>
        <VStack fill>
          <Text
            variant="secondary"
            color={editor.status === 'notFound' ? 'warning' : undefined}
            accessibilityLiveRegion="polite"
          >
            {t(`recognition.grid.status.${editor.status}`)}
          </Text>
        </VStack>
        {editor.isAdjusted && (
          <Button
            variant="secondary"
            isCompact
            label={t('recognition.grid.reset')}
            onPress={editor.resetGrid}
          />
        )}
      </HStack>
      <HStack gap="md" wrap>
        <VStack style={styles.field}>
          <SegmentedControl
            label={t('recognition.grid.cornerMode')}
            options={(['crop', 'perspective'] as const).map((value) => ({
              value,
              label: t(`recognition.grid.${value}`),
            }))}
            value={editor.cornerMode}
            onChange={editor.setCornerMode}
          />
        </VStack>
        <BrandChip />
      </HStack>
      <HStack gap="md" wrap>
        {(['cols', 'rows'] as const).map((dimension) => (
          <VStack key={dimension} gap="xs" style={styles.field}>
            <Text variant="label">{t(`recognition.grid.${dimension}`)}</Text>
            <Stepper
              label={t(`recognition.grid.${dimension}`)}
              value={editor.grid[dimension]}
              min={1}
              max={MAX_PATTERN_SIZE}
              onChange={(count) => editor.setSize({ [dimension]: count })}
            />
          </VStack>
        ))}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that a change of status does not resize the canvas during a drag.
  status: { minHeight: 2 * textStyles.secondary.lineHeight },
  field: { flexGrow: 1 },
});
