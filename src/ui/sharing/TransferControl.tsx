import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_IMAGE_BYTES } from '@/core/limits';
import type { TransferState } from '@/hooks/sharing/useTransfer';
import { MAX_PACKAGE_BYTES } from '@/services/sharing/packageManifest';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

const BYTES_PER_MB = 1024 * 1024;
const SIZE_LIMITS = {
  packageMb: MAX_PACKAGE_BYTES / BYTES_PER_MB,
  imageMb: MAX_IMAGE_BYTES / BYTES_PER_MB,
};

interface TransferControlProps {
  state: TransferState;
  progressLabel: string;
  onCancel?: () => void;
}

/** Shows the buttons in `children` below the last problem, or a running transfer in their stead. */
export function TransferControl({
  state: { progress, problem },
  progressLabel,
  onCancel,
  children,
}: PropsWithChildren<TransferControlProps>) {
  const { t } = useTranslation();
  if (progress === null) {
    return (
      <>
        {problem && <Banner tone="error" message={t(`sharing.problems.${problem}`, SIZE_LIMITS)} />}
        {children}
      </>
    );
  }
  return (
    <HStack gap="md" style={styles.progress}>
      <VStack fill gap="xs">
        <Text variant="secondary" accessibilityLiveRegion="polite">
          {progressLabel}
        </Text>
        <ProgressBar label={progressLabel} fraction={progress} />
      </VStack>
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </HStack>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: 50 } });
