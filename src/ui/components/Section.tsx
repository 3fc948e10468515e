import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { HStack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as secondary text. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <HStack gap="md" style={styles.header}>
      <Text variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing}
    </HStack>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  title: { flex: 1 },
});
