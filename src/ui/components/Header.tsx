import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { closeScreen } from '../navigation';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

interface HeaderProps extends Partial<TabHeaderProps> {
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  onBack?: () => void;
}

export function Header({
  title,
  subtitle,
  actions,
  isModal = false,
  onBack = closeScreen,
}: HeaderProps) {
  const { t } = useTranslation();
  return (
    <HStack style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <VStack fill>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {title !== undefined && (
            <Text variant="bodyStrong" role="heading" align="center" numberOfLines={1}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="caption" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </MaxFontScaleContext>
      </VStack>
      <HStack style={styles.actions}>{actions}</HStack>
    </HStack>
  );
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <HStack gap="sm" style={styles.tabHeader}>
      <VStack fill>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        </MaxFontScaleContext>
      </VStack>
      {actions}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  actions: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: { paddingHorizontal: GUTTER, paddingVertical: spacing.md },
});
