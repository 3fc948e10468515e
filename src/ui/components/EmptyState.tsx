import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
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
  return (
    <Card style={styles.card}>
      {illustration}
      {icon && <IconTile icon={icon} />}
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

const styles = StyleSheet.create({ card: { padding: 20, gap: spacing.lg } });
