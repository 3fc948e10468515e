import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
}

/** An empty, locked or failed state. `children` are the buttons that offer the next step. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {illustration}
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={28} />
        </View>
      )}
      <VStack gap="sm">
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </VStack>
      {children && <VStack gap="sm">{children}</VStack>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 20, gap: spacing.lg },
  icon: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
