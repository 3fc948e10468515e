import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestConfirmation, type Confirmation } from '@/providers/confirmations';
import { showToast } from '@/providers/toasts';
import { spacing } from '@/theme/tokens';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

export const PREVIEW_HEIGHT = 140;

interface Resolution {
  run(): Promise<void>;
  /** Asked before `run`. */
  question?: Pick<Confirmation, 'title' | 'message'>;
}

interface ProblemCardProps {
  title: string;
  cause: string;
  retry: Resolution & { label: string };
  discard: Resolution;
}

function ResolutionButton({
  label,
  question,
  run,
  isDestructive = false,
}: Resolution & { label: string; isDestructive?: boolean }) {
  const { t } = useTranslation();

  async function resolveProblem() {
    const confirmation = question && { ...question, confirmLabel: label, isDestructive };
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    await run().catch(() => showToast({ tone: 'error', message: t('common.storageError') }));
  }

  const variant = isDestructive ? 'destructive' : 'secondary';
  return <Button fill isCompact label={label} variant={variant} onPress={resolveProblem} />;
}

/** Something that did not sync. `children` preview it. */
export function ProblemCard({
  title,
  cause,
  retry,
  discard,
  children,
}: PropsWithChildren<ProblemCardProps>) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <VStack gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{cause}</Text>
      </VStack>
      {children}
      <HStack gap="sm">
        <ResolutionButton {...retry} />
        <ResolutionButton {...discard} label={t('sync.discard.action')} isDestructive />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
