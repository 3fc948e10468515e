import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ScrollBody } from '../components/ScreenBody';
import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { BeadButterfly } from './BeadButterfly';

/** Leaves room for a form below the illustration on a short screen. */
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.44;

/** The body of the screens that come before the tabs. */
export function WelcomeLayout({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const { height } = useWindowDimensions();
  return (
    <ScrollBody>
      <VStack gap="xl" justify="center" style={styles.content}>
        <BeadButterfly maxWidth={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT} />
        <VStack gap="xs">
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </VStack>
        {children}
      </VStack>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: spacing.xl } });
